import type { ReviewedField } from '@chageun/domain/rules/receipt-review';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { coversServices } from '../../forms/expense';
import type { ExpenseFormModel } from '../../hooks/expense/useExpenseForm';
import { fieldErrorText } from '../../i18n/validationText';
import { CATEGORY_ICON } from '../../theme/icons';
import { usePalette } from '../../theme/usePalette';
import { today } from '../../utils/dates';
import { Chip, ChipRow, DateField, FieldNote, FormField, TileGrid, ToggleRow } from '../kit';
import { WholeNumberField } from './WholeNumberField';
import { ServiceItemChooser } from '../maintenance/ServiceItemChooser';

// The narrowest screen, at normal text size, on which two fields fit in a row.
const WIDTH_FOR_PAIRS = 340;

export function ExpenseInputs({
  model,
  autoFocus,
}: {
  model: ExpenseFormModel;
  autoFocus: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const { values, change, unit, check, hints } = model;
  const { control } = model.form;
  const { errors, dirtyFields } = useFormState({ control });
  const paired = width / fontScale >= WIDTH_FOR_PAIRS;
  const pair = paired ? 'flex-row gap-2.5' : 'gap-3';

  const labelOf = (field: ReviewedField): string =>
    field === 'quantity' && unit ? t(`expense.quantityIn.${unit}`) : t(`expense.field.${field}`);
  const doubtNotes = (...fields: ReviewedField[]): ReactNode =>
    fields.map((field) => {
      const doubt = check.doubtOf(field);
      return (
        doubt && (
          <FieldNote key={field} tone="warning" text={t(`scan.doubt.${doubt}`, { field: labelOf(field) })} />
        )
      );
    });
  const choose = <Field extends 'category' | 'date' | 'merchant'>(
    field: Field,
    value: (typeof values)[Field],
  ): void => {
    change({ [field]: value });
    check.markChecked(field);
  };
  const typed = (name: Exclude<ReviewedField, 'category' | 'date'>) => ({
    control,
    name,
    label: labelOf(name),
    doubt: check.doubtOf(name) !== undefined,
    onFocus: () => check.focus(name),
    onChangeText: () => check.markChecked(name),
  });

  return (
    <>
      <View className="gap-1">
        <WholeNumberField
          {...typed('amountKrw')}
          large
          autoFocus={autoFocus}
          placeholder="0"
          suffix={t('expense.won')}
        />
        {doubtNotes('amountKrw')}
      </View>

      <View className="gap-1">
        <TileGrid
          label={labelOf('category')}
          tiles={model.categories.map((value) => ({
            value,
            label: t(`log.category.${value}`),
            icon: CATEGORY_ICON[value],
            tint: palette.category[value],
          }))}
          chosen={values.category}
          onChoose={(category) => choose('category', category)}
          doubtful={check.doubtOf('category') !== undefined}
        />
        {doubtNotes('category')}
      </View>

      <View className="gap-1.5">
        <View className={pair}>
          <DateField
            fill={paired}
            label={labelOf('date')}
            value={values.date}
            latest={today()}
            doubt={check.doubtOf('date') !== undefined}
            error={fieldErrorText(errors.date?.message)}
            onOpen={() => check.focus('date')}
            onChange={(date) => choose('date', date)}
          />
          <FormField {...typed('merchant')} fill={paired} autoCorrect={false} />
        </View>
        {doubtNotes('date', 'merchant')}
        {hints.merchants.length > 0 && (values.merchant === '' || dirtyFields.merchant) && (
          <ChipRow scrolls>
            {hints.merchants.map((merchant) => (
              <Chip
                key={merchant}
                icon="history"
                label={merchant}
                onPress={() => choose('merchant', merchant)}
              />
            ))}
          </ChipRow>
        )}
      </View>

      <View className="gap-1">
        <View className={pair}>
          {unit && <FormField {...typed('quantity')} fill={paired} suffix={unit} inputMode="decimal" />}
          <WholeNumberField {...typed('odometerKm')} fill={paired} suffix="km" placeholder={hints.lastKm} />
        </View>
        {doubtNotes('quantity', 'odometerKm')}
        {hints.workedOut !== '' && <FieldNote text={hints.workedOut} />}
      </View>

      {unit && (
        <View className="-my-1.5 px-1">
          {values.category === 'fuel' && (
            <ToggleRow
              flush
              title={t('expense.fullTank.title')}
              detail={t('expense.fullTank.detail')}
              value={model.fullTank}
              onChange={(fullTank) => change({ fullTank })}
            />
          )}
          <ToggleRow
            flush
            title={t('expense.missed.title')}
            detail={t(`expense.missed.${unit}`)}
            value={values.missedPrevious}
            onChange={(missedPrevious) => change({ missedPrevious })}
          />
        </View>
      )}

      {coversServices(values.category) && (
        <>
          <ServiceItemChooser
            vehicle={model.vehicle}
            value={model.serviceItemIds}
            onChange={(serviceItemIds) => change({ serviceItemIds })}
          />
          {values.serviceItemIds === null && model.serviceItemIds.length > 0 && (
            <FieldNote text={t('expense.servicesRead')} />
          )}
        </>
      )}

      <FormField
        multiline
        control={control}
        name="note"
        label={t('expense.field.note')}
        style={{ minHeight: 64 }}
      />
    </>
  );
}
