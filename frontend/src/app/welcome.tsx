import { DISPLAY_NAME_LENGTH } from '@chageun/domain/contracts/auth';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntranceSheet } from '../components/auth/EntranceSheet';
import { Button, FormField, Text } from '../components/kit';
import { useDisplayNameForm } from '../hooks/auth/useDisplayNameForm';
import { useUser } from '../hooks/common/useUser';
import { wantedAddress } from '../stores/arrival';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, save, saving } = useDisplayNameForm();
  if (useUser().displayName !== '') return <Redirect href={wantedAddress()} />;
  return (
    <EntranceSheet title={t('auth.welcomeTitle')}>
      <Text colour="muted">{t('auth.welcomeIntro')}</Text>
      <FormField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        autoFocus
        maxLength={DISPLAY_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button label={t('auth.start')} busy={saving} onPress={save} />
    </EntranceSheet>
  );
}
