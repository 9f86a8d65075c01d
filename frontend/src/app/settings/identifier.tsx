import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/auth/CodeStep';
import { IdentifierStep } from '../../components/auth/IdentifierStep';
import { Card, Notice, Screen } from '../../components/kit';
import { useIdentifierChange } from '../../hooks/settings/useIdentifierChange';

export default function IdentifierScreen(): ReactElement {
  const { t } = useTranslation();
  const { kind, current, flow } = useIdentifierChange();
  return (
    <Screen title={t(`settings.${kind}`)} back="/settings">
      {current !== null && <Notice message={t('settings.identifier.replaces', { current })} />}
      <Card>
        {flow.sentTo ? (
          <CodeStep flow={flow} submitLabel={t('settings.identifier.confirm')} />
        ) : (
          <IdentifierStep flow={flow} intro={t(`settings.identifier.${kind}.intro`)} />
        )}
      </Card>
    </Screen>
  );
}
