import { LIMITS } from '@chageun/domain/contracts/limits';
import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import type { ScannedQuote } from '@chageun/domain/contracts/quotes';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { totalWithVat } from '@chageun/domain/rules/quote-flag';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFieldArray, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { offerPush } from '../../data/notifications';
import { sendQuote } from '../../data/quotes';
import {
  BLANK_LINE,
  blankQuote,
  type CheckedQuote,
  isTyped,
  lineOfReading,
  quoteFormSchema,
  type QuoteValues,
} from '../../forms/quote';
import { readGrouped } from '../../forms/typedNumber';
import { confirm, toast } from '../../stores/feedback';
import { useDraft } from '../common/useDraft';
import { useVehicles } from '../garage/useVehicles';
import { useServiceItems } from '../maintenance/useServiceItems';
import { type QuotePhoto, useQuotePhoto } from './useQuotePhoto';

export type QuoteFields = UseFormReturn<QuoteValues, unknown, CheckedQuote>;

export interface QuoteFormModel {
  cars: ReturnType<typeof useVehicles>;
  activeCars: Vehicle[];
  vehicle: Vehicle | undefined;
  chooseCar: (id: string) => void;
  serviceItems: ServiceItem[] | undefined;
  form: QuoteFields;
  values: QuoteValues;
  lineKeys: string[];
  addLine: (() => void) | undefined;
  removeLine: (index: number) => void;
  totalKrw: number;
  photo: QuotePhoto;
  sending: boolean;
  send: () => void;
}

export function useQuoteForm(): QuoteFormModel {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(useLocalSearchParams<{ vehicleId?: string }>().vehicleId);
  const { draft, updateDraft, clearDraft } = useDraft<QuoteValues & { vehicleId?: string }>(
    'quote',
    blankQuote(),
  );
  const cars = useVehicles();
  const activeCars = cars.data?.filter(({ status }) => status === 'active') ?? [];
  const vehicle = activeCars.find(({ id }) => id === (chosenId ?? draft.vehicleId)) ?? activeCars[0];
  const vehicleId = vehicle?.id;

  const form: QuoteFields = useForm({ resolver: zodResolver(quoteFormSchema), defaultValues: draft });
  const lines = useFieldArray({ control: form.control, name: 'lines' });
  // The form changes its values in place, so the draft takes a copy.
  const { subscribe } = form;
  const [sent, setSent] = useState(false);
  useEffect(() => {
    if (sent) return clearDraft();
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        updateDraft({ ...values, vehicleId, lines: values.lines.map((line) => ({ ...line })) }),
    });
  }, [subscribe, updateDraft, clearDraft, vehicleId, sent]);

  // A service item belongs to one model, so a choice made for another car no longer holds.
  function chooseCar(id: string): void {
    setChosenId(id);
    lines.replace(form.getValues('lines').map((line) => ({ ...line, serviceItemId: undefined })));
  }

  async function fillFrom({ imageUrl, merchant, vatIncluded, lines: read }: ScannedQuote): Promise<void> {
    form.setValue('imageUrl', imageUrl);
    if (merchant && !form.getValues('shopName')) form.setValue('shopName', merchant);
    if (read.length === 0) return toast.info(t('quotes.form.nothingRead'));
    const question = {
      title: t('quotes.form.replace.title'),
      message: t('quotes.form.replace.message', { found: read.length }),
      confirmLabel: t('quotes.form.replace.confirm'),
      cancelLabel: t('quotes.form.replace.keep'),
    };
    if (form.getValues('lines').some(isTyped) && !(await confirm(question))) return;
    form.setValue('vatIncluded', vatIncluded);
    lines.replace(read.slice(0, LIMITS.quoteLines).map(lineOfReading));
  }

  async function submit(checked: CheckedQuote): Promise<void> {
    if (!vehicleId) return;
    const { id } = await sendQuote({ ...checked, vehicleId });
    void offerPush();
    setSent(true);
    clearDraft();
    router.replace({ pathname: '/quotes/[id]', params: { id } });
  }

  function send(): void {
    const all = form.getValues('lines');
    if (all.some(isTyped)) lines.remove(all.flatMap((line, index) => (isTyped(line) ? [] : index)));
    form.handleSubmit(submit)().catch(toast.failure);
  }

  return {
    cars,
    activeCars,
    vehicle,
    chooseCar,
    form,
    send,
    serviceItems: useServiceItems(vehicle).data,
    values: draft,
    lineKeys: lines.fields.map(({ id }) => id),
    addLine: lines.fields.length < LIMITS.quoteLines ? () => lines.append(BLANK_LINE) : undefined,
    removeLine: lines.remove,
    totalKrw: totalWithVat(
      draft.lines.map(({ priceKrw }) => ({ priceKrw: readGrouped(priceKrw) ?? 0 })),
      draft.vatIncluded,
    ),
    photo: useQuotePhoto((scanned) => void fillFrom(scanned)),
    sending: form.formState.isSubmitting,
  };
}
