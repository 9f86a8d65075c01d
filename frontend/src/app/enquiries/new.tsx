import { LIMITS } from '@chageun/domain/contracts/limits';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SharedPreview } from '../../components/enquiries/SharedPreview';
import { CarChooser } from '../../components/garage/CarChooser';
import { Button, Card, ListRow, Loaded, Notice, Screen, SectionTitle, TextField } from '../../components/kit';
import { PhotoTray } from '../../components/photos/PhotoTray';
import { useEnquiryForm } from '../../hooks/enquiries/useEnquiryForm';
import { useShop } from '../../hooks/shops/useShop';

export default function NewEnquiryScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ shopId: string; vehicleId?: string }>();
  const query = useShop(params.shopId);
  const { composer, vehicles, vehicle, contactPhone, errors, submit } = useEnquiryForm(
    params.shopId,
    params.vehicleId,
  );
  const { draft, edit, uploads, problem, sending } = composer;

  const footer = query.data?.certified && (
    <>
      {problem !== null && <Notice tone="error" message={problem} />}
      <Button label={t('enquiries.form.send')} busy={sending || uploads.isUploading} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('enquiries.form.title')} back="/shops" footer={footer}>
      <Loaded query={query} skeleton={[72, 120, 160]}>
        {(shop) => (
          <>
            <Card style={{ padding: 0 }}>
              <ListRow icon="storefront-outline" title={shop.name} detail={shop.address} />
            </Card>
            {!shop.certified && <Notice tone="warning" message={t('enquiries.form.uncertified')} />}
            {vehicles.length > 1 && (
              <>
                <SectionTitle title={t('enquiries.form.car')} />
                <CarChooser
                  vehicles={vehicles}
                  value={vehicle?.id}
                  onChange={(vehicleId) => edit({ vehicleId })}
                />
              </>
            )}
            <TextField
              multiline
              label={t('enquiries.form.body')}
              placeholder={t('enquiries.form.example')}
              maxLength={LIMITS.textLength}
              value={draft.body}
              error={errors.body}
              onChangeText={(body) => edit({ body })}
            />
            <PhotoTray uploads={uploads} />
            <TextField
              label={t('enquiries.form.phone')}
              hint={t('enquiries.form.phoneHint')}
              inputMode="tel"
              autoComplete="tel"
              value={draft.contactPhone ?? ''}
              error={errors.contactPhone}
              onChangeText={(typed) => edit({ contactPhone: typed })}
            />
            <SharedPreview vehicle={vehicle} contactPhone={contactPhone} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
