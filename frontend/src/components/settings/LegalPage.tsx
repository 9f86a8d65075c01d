import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Screen, Text } from '../kit';
import { ContactRow } from './ContactRow';
import { RowGroup } from './RowGroup';

export function LegalPage({ document }: { document: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${document}`, { returnObjects: true });
  return (
    <Screen title={title}>
      <Notice icon={document === 'privacy' ? 'shield-check-outline' : undefined} message={summary} />
      {sections.map(({ heading, paragraphs }, index) => (
        <Card key={heading}>
          <Text role="heading" variant="subtitle">{`${index + 1}. ${heading}`}</Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable colour="muted">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <RowGroup title={t('legal.contact')}>
        <ContactRow />
      </RowGroup>
    </Screen>
  );
}
