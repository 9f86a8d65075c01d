import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Divider, Text } from '../kit';

interface LicenceCardProps {
  licence: string;
  terms: string;
  works: readonly { name: string; copyright: string }[];
}

export function LicenceCard({ licence, terms, works }: LicenceCardProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <View className="-my-2 -mr-2 flex-row items-center">
        <Text role="heading" variant="subtitle" fill>
          {licence}
        </Text>
        <Button
          small
          kind="text"
          label={t(open ? 'legal.licences.hideTerms' : 'legal.licences.showTerms')}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && (
        <Text selectable variant="small" colour="muted">
          {terms}
        </Text>
      )}
      <Divider />
      {works.map(({ name, copyright }) => (
        <View key={name}>
          <Text variant="smallStrong">{name}</Text>
          {copyright !== '' && (
            <Text variant="caption" colour="muted">
              {copyright}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}
