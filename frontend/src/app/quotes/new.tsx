import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CarChooser } from '../../components/garage/CarChooser';
import {
  Button,
  DetailRow,
  EmptyState,
  FormField,
  Loaded,
  Screen,
  SectionTitle,
  Text,
  ToggleRow,
} from '../../components/kit';
import { QuoteLineEditor } from '../../components/quotes/QuoteLineEditor';
import { QuotePhotoCard } from '../../components/quotes/QuotePhotoCard';
import { QUOTE_LIST } from '../../hooks/quotes/useQuoteDetail';
import { useQuoteForm } from '../../hooks/quotes/useQuoteForm';
import { formatWon } from '../../utils/format';

export default function NewQuoteScreen(): ReactElement {
  const { t } = useTranslation();
  const quote = useQuoteForm();
  const { vehicle, values, lineKeys } = quote;
  const { control, setValue } = quote.form;
  if (!vehicle) {
    const addCar = { label: t('quotes.form.noCar.action'), onPress: () => router.push('/cars/add') };
    return (
      <Screen title={t('quotes.start')} back={QUOTE_LIST}>
        <Loaded query={quote.cars}>
          {() => <EmptyState icon="car-outline" message={t('quotes.form.noCar.message')} action={addCar} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('quotes.start')}
      back={QUOTE_LIST}
      footer={
        <>
          {quote.totalKrw > 0 && (
            <DetailRow
              label={t('quotes.total')}
              value={<Text variant="subtitle">{formatWon(quote.totalKrw)}</Text>}
            />
          )}
          <Button
            label={t('quotes.form.send')}
            busy={quote.sending}
            disabled={quote.photo.readingUri !== undefined}
            onPress={quote.send}
          />
        </>
      }
    >
      <CarChooser vehicles={quote.activeCars} value={vehicle.id} onChange={quote.chooseCar} />
      <QuotePhotoCard
        photo={quote.photo}
        imageUrl={values.imageUrl}
        onRemove={() => setValue('imageUrl', null)}
      />
      <SectionTitle title={t('quotes.form.lines')} />
      {lineKeys.map((key, index) => (
        <QuoteLineEditor
          key={key}
          control={control}
          setValue={setValue}
          index={index}
          vatIncluded={values.vatIncluded}
          serviceItems={quote.serviceItems}
          onRemove={lineKeys.length > 1 ? quote.removeLine : undefined}
        />
      ))}
      {quote.addLine && (
        <Button small kind="outline" icon="plus" label={t('quotes.form.addLine')} onPress={quote.addLine} />
      )}
      <ToggleRow
        flush
        title={t('quotes.form.vat.title')}
        detail={t('quotes.form.vat.detail')}
        value={values.vatIncluded}
        onChange={(included) => setValue('vatIncluded', included)}
      />
      <FormField control={control} name="shopName" label={t('quotes.form.shopName')} />
      <FormField
        multiline
        control={control}
        name="note"
        label={t('quotes.form.note')}
        style={{ minHeight: 72 }}
      />
    </Screen>
  );
}
