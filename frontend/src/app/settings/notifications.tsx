import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldNote, Loaded, Screen, ToggleRow } from '../../components/kit';
import { KIND_ICONS } from '../../components/notifications/kindIcons';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { RowGroup } from '../../components/settings/RowGroup';
import { useNotificationPreferences } from '../../hooks/notifications/useNotificationPreferences';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, setEnabled } = useNotificationPreferences();
  return (
    <Screen title={t('settings.notifications.title')} back="/settings">
      <PushPermissionNotice />
      <Loaded query={query} skeleton={[320]}>
        {(kinds) => (
          <>
            <RowGroup>
              {kinds.map(({ kind, enabled }) => (
                <ToggleRow
                  key={kind}
                  icon={KIND_ICONS[kind]}
                  title={t(`notifications.kinds.${kind}.name`)}
                  detail={t(`notifications.kinds.${kind}.detail`)}
                  value={enabled}
                  onChange={(on) => setEnabled(kind, on)}
                />
              ))}
            </RowGroup>
            <FieldNote text={t('settings.notifications.stillListed')} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
