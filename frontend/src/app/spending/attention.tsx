import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, EmptyState, Notice, Screen, Text } from '../../components/kit';
import { EntryRow } from '../../components/log/EntryRow';
import { useRefusedWrites } from '../../hooks/log/useRefusedWrites';
import { goBack } from '../../utils/navigation';

export default function NeedsAttentionScreen(): ReactElement {
  const { t } = useTranslation();
  const refused = useRefusedWrites();
  return (
    <Screen title={t('log.attention.title')}>
      {refused.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          message={t('log.attention.empty')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      ) : (
        <Text colour="muted" style={{ paddingHorizontal: 4 }}>
          {t('log.attention.intro')}
        </Text>
      )}
      {refused.map(({ entry, place, cause, remedies, discard }) => (
        <Card key={entry.id}>
          <Text variant="small" colour="muted">
            {place}
          </Text>
          <EntryRow entry={entry} />
          <Notice tone="warning" message={cause} />
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button small kind="text" label={t('log.attention.discard')} onPress={discard} />
            {remedies.map((remedy, index) => (
              <Button
                key={index}
                small
                kind={index === remedies.length - 1 ? 'primary' : 'tonal'}
                {...remedy}
              />
            ))}
          </View>
        </Card>
      ))}
    </Screen>
  );
}
