import { DISPLAY_NAME_LENGTH } from '@chageun/domain/contracts/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormField, Screen } from '../../components/kit';
import { useProfileForm } from '../../hooks/settings/useProfileForm';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, asksDistrict, save, saving } = useProfileForm();
  return (
    <Screen
      title={t('settings.profile.title')}
      back="/settings"
      footer={<Button label={t('common.save')} busy={saving} onPress={save} />}
    >
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={t('auth.displayName')}
          hint={t('settings.profile.nameHint')}
          maxLength={DISPLAY_NAME_LENGTH}
          enterKeyHint="done"
          onSubmitEditing={save}
        />
        {asksDistrict && (
          <FormField
            control={control}
            name="district"
            label={t('settings.profile.district')}
            placeholder={t('settings.profile.districtExample')}
            hint={t('settings.profile.districtHint')}
            enterKeyHint="done"
            onSubmitEditing={save}
          />
        )}
      </Card>
    </Screen>
  );
}
