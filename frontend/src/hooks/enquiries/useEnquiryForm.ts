import { contactPhoneSchema, type NewEnquiry } from '@chageun/domain/contracts/enquiries';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendEnquiry } from '../../data/enquiries';
import { offerPush } from '../../data/notifications';
import { fieldErrorText } from '../../i18n/validationText';
import { toast } from '../../stores/feedback';
import { useVehicles } from '../garage/useVehicles';
import { BLANK_MESSAGE, useComposer, type MessageComposer } from '../thread/useComposer';

interface EnquiryForm {
  composer: MessageComposer<NewEnquiry>;
  vehicles: Vehicle[];
  vehicle: Vehicle | undefined;
  /** The typed number, once it is a valid one. */
  contactPhone: string | null;
  errors: { body?: string; contactPhone?: string };
  submit: () => void;
}

export function useEnquiryForm(shopId: string, suggestedVehicleId: string | undefined): EnquiryForm {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const vehicles = useVehicles().data?.filter(({ status }) => status === 'active') ?? [];
  const vehicleOf = ({ vehicleId }: NewEnquiry): Vehicle | undefined =>
    vehicles.find(({ id }) => id === (vehicleId ?? suggestedVehicleId)) ?? vehicles[0];

  const composer = useComposer<NewEnquiry>({
    draftKey: `new-enquiry:${shopId}`,
    blank: { ...BLANK_MESSAGE, shopId },
    async send(draft) {
      const { id } = await sendEnquiry({ ...draft, vehicleId: vehicleOf(draft)?.id });
      toast.success(t('enquiries.form.sent'));
      router.replace(`/enquiries/${id}`);
      void offerPush();
    },
  });

  const { draft } = composer;
  const phone = contactPhoneSchema.safeParse(draft.contactPhone ?? '');
  const errors = {
    body: draft.body.trim() === '' ? t('common.field.required') : undefined,
    contactPhone: fieldErrorText(phone.error?.issues[0]?.message),
  };
  const submit = (): void => {
    setTried(true);
    if (!errors.body && !errors.contactPhone) composer.send();
  };
  return {
    composer,
    vehicles,
    vehicle: vehicleOf(draft),
    contactPhone: phone.data || null,
    errors: tried ? errors : {},
    submit,
  };
}
