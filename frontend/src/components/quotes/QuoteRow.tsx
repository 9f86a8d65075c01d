import type { Quote } from '@chageun/domain/contracts/quotes';
import { carName } from '@chageun/domain/rules/car-names';
import { countsAsHigh, totalWithVat } from '@chageun/domain/rules/quote-flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { formatAgo } from '../../utils/dates';
import { dotted, formatWon } from '../../utils/format';
import { Card, Pill, Text } from '../kit';
import { STATUS_TONE } from './quoteTones';

export function QuoteRow({
  quote,
  chosen,
  onPress,
}: {
  quote: Quote;
  chosen?: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { lines, status } = quote;
  const item = lines[0]?.item ?? '';
  const highCount = lines.filter(countsAsHigh).length;
  return (
    <Card ground={chosen ? 'tertiaryContainer' : 'card'} style={{ gap: 10 }} onPress={onPress}>
      <View>
        <Text variant="subtitle" numberOfLines={2}>
          {lines.length > 1 ? t('quotes.summary', { item, others: lines.length - 1 }) : item}
        </Text>
        <Text variant="small" colour="muted" numberOfLines={2}>
          {dotted(carName(quote.car, locale), formatAgo(quote.createdAt), quote.shopName)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Pill tone={STATUS_TONE[status]} label={t(`quotes.status.${status}`)} />
        {highCount > 0 && <Pill tone="error" label={t('quotes.highCount', { count: highCount })} />}
        <Text variant="strong" style={{ marginLeft: 'auto' }}>
          {formatWon(totalWithVat(lines, quote.vatIncluded))}
        </Text>
      </View>
    </Card>
  );
}
