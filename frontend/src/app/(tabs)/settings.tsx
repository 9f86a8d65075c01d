import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Screen, Text } from '../../components/kit';
import { BusyRow } from '../../components/settings/BusyRow';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { ContactRow } from '../../components/settings/ContactRow';
import { ExportRow } from '../../components/settings/ExportRow';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { RowGroup } from '../../components/settings/RowGroup';
import { useSettingsScreen } from '../../hooks/settings/useSettingsScreen';

const IDENTIFIER_ICON = { email: 'email-outline', phone: 'cellphone' } as const;

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsScreen();
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard user={settings.user} onPress={() => router.push('/settings/profile')} />
      <RowGroup title={t('settings.groups.app')}>
        <ChoiceRow
          icon="translate"
          title={t('settings.language')}
          labels={t('settings.languages', { returnObjects: true })}
          value={settings.locale}
          onChange={settings.chooseLocale}
        />
        <ChoiceRow
          icon="theme-light-dark"
          title={t('settings.theme')}
          labels={t('settings.themes', { returnObjects: true })}
          value={settings.appearance}
          onChange={settings.chooseAppearance}
        />
        <ListRow
          chevron
          icon="bell-outline"
          title={t('settings.notifications.title')}
          onPress={() => router.push('/settings/notifications')}
        />
      </RowGroup>
      {settings.user.role === 'owner' && (
        <RowGroup title={t('settings.groups.records')}>
          <ExportRow title={t('settings.exportLog')} />
          <ListRow
            chevron
            icon="account-cancel-outline"
            title={t('settings.blockedUsers')}
            onPress={() => router.push('/blocked-users')}
          />
        </RowGroup>
      )}
      <RowGroup title={t('settings.groups.signIn')}>
        {settings.identifiers.map(({ kind, shown }) => (
          <ListRow
            key={kind}
            chevron
            icon={IDENTIFIER_ICON[kind]}
            title={t(`settings.${kind}`)}
            detail={shown ?? t('settings.notAdded')}
            onPress={() => router.push(`/settings/identifier?kind=${kind}`)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.groups.about')}>
        <ListRow
          chevron
          icon="file-document-outline"
          title={t('legal.terms.title')}
          onPress={() => router.push('/legal/terms')}
        />
        <ListRow
          chevron
          icon="shield-check-outline"
          title={t('legal.privacy.title')}
          onPress={() => router.push('/legal/privacy')}
        />
        <ListRow
          chevron
          icon="code-tags"
          title={t('legal.licences.title')}
          onPress={() => router.push('/legal/licences')}
        />
        <ContactRow />
      </RowGroup>
      <RowGroup>
        <BusyRow icon="logout" title={t('settings.signOut.here')} {...settings.signOut} />
        <BusyRow icon="devices" title={t('settings.signOut.everywhere')} {...settings.signOutEverywhere} />
        <ListRow
          chevron
          icon="account-remove-outline"
          tone="error"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
      <Text variant="small" colour="muted" align="center">
        {t('settings.version', { version: settings.version })}
      </Text>
    </Screen>
  );
}
