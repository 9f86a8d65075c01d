import type { ScannedReceipt } from '@chageun/domain/contracts/receipts';
import type { ReviewedField } from '@chageun/domain/rules/receipt-review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReceiptCheck } from '../../hooks/expense/useReceiptCheck';
import { i18n } from '../../i18n';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { formatDate } from '../../utils/dates';
import { formatKm, formatNumber, formatWon } from '../../utils/format';
import { Button, Card, Text, Touchable } from '../kit';

const WORDING: Record<ReviewedField, (reading: ScannedReceipt) => string> = {
  amountKrw: ({ amountKrw }) => formatWon(amountKrw ?? 0),
  category: ({ category }) => i18n.t(`log.category.${category ?? 'other'}`),
  date: ({ date }) => formatDate(date),
  merchant: ({ merchant }) => merchant ?? '',
  quantity: ({ quantity, unit }) => `${formatNumber(quantity ?? 0, 3)} ${unit ?? ''}`,
  odometerKm: ({ odometerKm }) => formatKm(odometerKm ?? 0),
};

/** What a late reading would change. Nothing changes until the owner says so. */
export function ReadingSuggestions({ check }: { check: ReceiptCheck }): ReactElement | null {
  const { t } = useTranslation();
  const { reading, suggested, accept } = check;
  if (!reading || suggested.length === 0) return null;
  return (
    <Card ground="tertiaryContainer" style={{ gap: 4, paddingVertical: 12 }}>
      <Text role="heading" aria-live="polite" variant="strong" colour="onTertiaryContainer">
        {t('scan.suggestions.title')}
      </Text>
      <View>
        {suggested.map((field) => {
          const words = { field: t(`expense.field.${field}`), value: WORDING[field](reading) };
          return (
            <Touchable
              key={field}
              aria-label={t('scan.suggestions.useOne', words)}
              onPress={() => accept([field])}
              style={{
                minHeight: TOUCH_TARGET,
                flexDirection: 'row',
                alignItems: 'center',
                gap: 12,
                borderRadius: RADIUS.control,
              }}
            >
              <Text variant="small" colour="onTertiaryContainer" style={{ minWidth: 60 }}>
                {words.field}
              </Text>
              <Text fill variant="strong">
                {words.value}
              </Text>
              <Text variant="smallStrong" colour="primary">
                {t('scan.suggestions.use')}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View className="flex-row gap-2">
        <Button
          small
          fill
          kind="text"
          label={t('scan.suggestions.keepMine')}
          onPress={check.declineSuggestions}
        />
        <Button
          small
          fill
          kind="outline"
          label={t('scan.suggestions.useAll')}
          onPress={() => accept(suggested)}
        />
      </View>
    </Card>
  );
}
