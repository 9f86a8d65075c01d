import type { QuoteLine } from '@chageun/domain/contracts/quotes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWon } from '../../utils/format';
import { Card, Text } from '../kit';
import { PriceAgainstStandard } from './PriceAgainstStandard';

export function QuoteLineCard({
  line,
  vatIncluded,
  children,
}: {
  line: QuoteLine;
  vatIncluded: boolean;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="quote-line" style={{ gap: 8 }}>
      <View className="flex-row gap-3">
        <Text fill variant="strong">
          {line.item}
          {line.quantity > 1 && (
            <Text colour="muted">{` ${t('quotes.times', { quantity: line.quantity })}`}</Text>
          )}
        </Text>
        <Text variant="subtitle">{formatWon(line.priceKrw)}</Text>
      </View>
      <PriceAgainstStandard line={line} vatIncluded={vatIncluded} />
      {children}
    </Card>
  );
}
