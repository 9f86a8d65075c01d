import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, Screen, ToggleRow } from '../components/kit';
import { ExportRow } from '../components/settings/ExportRow';
import { RowGroup } from '../components/settings/RowGroup';
import { useAccountRemoval } from '../hooks/settings/useAccountRemoval';

const ICONS = {
  cars: 'car-outline',
  advice: 'account-wrench-outline',
  bookings: 'calendar-remove-outline',
  profile: 'account-outline',
  posts: 'forum-outline',
  replies: 'message-text-outline',
} as const;

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { account, isOwner, erasePosts, setErasePosts, start, busy } = useAccountRemoval();
  const row = (subject: keyof typeof ICONS): ReactElement => (
    <ListRow
      key={subject}
      icon={ICONS[subject]}
      title={t(`settings.deletion.${subject}`)}
      detail={t(`settings.deletion.${subject}Detail`)}
    />
  );
  return (
    <Screen
      title={t('settings.deletion.title')}
      back="/settings"
      footer={<Button kind="danger" label={t('settings.deletion.start')} busy={busy} onPress={start} />}
    >
      <Notice tone="warning" message={t('settings.deletion.warning', { account })} />
      {isOwner && (
        <RowGroup>
          <ExportRow title={t('settings.deletion.exportFirst')} />
        </RowGroup>
      )}
      <RowGroup title={t('settings.deletion.goes')}>
        {isOwner && [row('cars'), row('advice'), row('bookings')]}
        {row('profile')}
      </RowGroup>
      <RowGroup title={t('settings.deletion.stays')}>
        {!isOwner && row('replies')}
        {row('posts')}
        <ToggleRow
          control="checkbox"
          icon="eraser"
          title={t('settings.deletion.erasePosts')}
          value={erasePosts}
          onChange={setErasePosts}
        />
      </RowGroup>
    </Screen>
  );
}
