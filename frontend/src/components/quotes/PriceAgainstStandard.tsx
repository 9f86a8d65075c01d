import type { QuoteLine } from '@chageun/domain/contracts/quotes';
import { comparedPrice, FLAG_PERCENT, priceStanding } from '@chageun/domain/rules/quote-flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Tone, TONES } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { formatWon, formatWonRange } from '../../utils/format';
import { Pill, Text } from '../kit';
import { STANDING_TONE, VERDICT_TONE } from './quoteTones';

/** A line's price drawn on its standard range, with the verdict or else the automatic flag. */
export function PriceAgainstStandard({
  line,
  vatIncluded,
}: {
  line: QuoteLine;
  vatIncluded: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { standard, verdict } = line;
  const standing = priceStanding(line, vatIncluded);
  const tone = verdict ? VERDICT_TONE[verdict] : STANDING_TONE[standing];
  const price = comparedPrice(line, vatIncluded);
  const perUnit = line.quantity > 1 ? t('quotes.each', { price: formatWon(price) }) : formatWon(price);
  return (
    <View className="gap-2">
      {standard && (
        <RangeBar price={price} low={standard.priceLowKrw} high={standard.priceHighKrw} tone={tone} />
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="small" colour="muted">
            {standard
              ? t('quotes.standard', { range: formatWonRange(standard.priceLowKrw, standard.priceHighKrw) })
              : t('quotes.noStandard')}
          </Text>
          {standard && price !== line.priceKrw && (
            <Text variant="smallStrong">
              {vatIncluded ? perUnit : t('quotes.withVat', { price: perUnit })}
            </Text>
          )}
        </View>
        <Pill
          tone={tone}
          label={verdict ? t(`quotes.verdict.${verdict}`) : t(`quotes.standing.${standing}`)}
        />
      </View>
    </View>
  );
}

function RangeBar({
  price,
  low,
  high,
  tone,
}: {
  price: number;
  low: number;
  high: number;
  tone: Tone;
}): ReactElement {
  const palette = usePalette();
  const flagAt = (high * FLAG_PERCENT) / 100;
  const from = 0.6 * Math.min(low, price);
  const to = 1.12 * Math.max(flagAt, price);
  const at = (won: number): `${number}%` => `${(100 * (won - from)) / (to - from)}%`;
  return (
    <View aria-hidden className="h-5 justify-center">
      <View className="h-2 overflow-hidden rounded-full" style={{ backgroundColor: palette.disc }}>
        <View
          className="absolute right-0 h-2"
          style={{ left: at(flagAt), backgroundColor: palette.errorContainer }}
        />
        <View
          className="absolute h-2 min-w-2 rounded-full"
          style={{ left: at(low), width: at(from + high - low), backgroundColor: palette.primary }}
        />
      </View>
      <View
        className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px]"
        style={{ left: at(price), backgroundColor: palette[TONES[tone].ink], borderColor: palette.card }}
      />
    </View>
  );
}
