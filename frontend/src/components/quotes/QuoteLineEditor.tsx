import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import { heldAgainst, serviceItemFor } from '@chageun/domain/rules/quote-flag';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BLANK_LINE } from '../../forms/quote';
import { readGrouped } from '../../forms/typedNumber';
import type { QuoteFields } from '../../hooks/quotes/useQuoteForm';
import { Card, FieldNote, FormField, IconButton } from '../kit';
import { WholeNumberField } from '../expense/WholeNumberField';
import { PriceAgainstStandard } from './PriceAgainstStandard';
import { StandardPicker } from './StandardPicker';

interface QuoteLineEditorProps extends Pick<QuoteFields, 'control' | 'setValue'> {
  index: number;
  vatIncluded: boolean;
  serviceItems: readonly ServiceItem[] | undefined;
  onRemove?: (index: number) => void;
}

export const QuoteLineEditor = memo(function QuoteLineEditor({
  control,
  setValue,
  index,
  vatIncluded,
  serviceItems = [],
  onRemove,
}: QuoteLineEditorProps): ReactElement {
  const { t } = useTranslation();
  const name = `lines.${index}` as const;
  const typed = { ...BLANK_LINE, ...useWatch({ control, name }) };
  const priced = {
    item: typed.item,
    priceKrw: readGrouped(typed.priceKrw) ?? 0,
    quantity: readGrouped(typed.quantity) ?? 0,
  };
  const line = heldAgainst(priced, serviceItemFor(typed, serviceItems), vatIncluded);
  const field = { control, doubt: typed.doubtful, onChangeText: () => setValue(`${name}.doubtful`, false) };
  const number = index + 1;
  return (
    <Card testID="quote-line" style={{ gap: 8, padding: 12 }}>
      <FormField
        {...field}
        name={`${name}.item`}
        label={t('quotes.form.item', { number })}
        placeholder={index === 0 ? t('quotes.form.itemExample') : undefined}
        suffix={
          onRemove && (
            <IconButton
              icon="close"
              colour="muted"
              label={t('quotes.form.removeLine', { number })}
              onPress={() => onRemove(index)}
            />
          )
        }
      />
      <View className="flex-row gap-2">
        <WholeNumberField
          {...field}
          fill
          name={`${name}.priceKrw`}
          label={t('quotes.form.price')}
          suffix={t('expense.won')}
        />
        <View className="w-24">
          <FormField
            {...field}
            name={`${name}.quantity`}
            label={t('quotes.form.quantity')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      </View>
      {typed.doubtful && <FieldNote tone="warning" text={t('quotes.form.doubt')} />}
      {typed.item.trim() !== '' && serviceItems.length > 0 && (
        <View className="gap-2 px-1">
          <StandardPicker
            items={serviceItems}
            chosenId={line.serviceItemId}
            onChoose={(id) => setValue(`${name}.serviceItemId`, id)}
          />
          {line.standard && line.priceKrw > 0 && line.quantity > 0 && (
            <PriceAgainstStandard line={line} vatIncluded={vatIncluded} />
          )}
        </View>
      )}
    </Card>
  );
});
