import type { ExpenseCategory } from '@chageun/domain/contracts/log';
import type { CategoryShare } from '@chageun/domain/rules/spending';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../i18n';
import { CATEGORY_ICON } from '../../theme/icons';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { formatWon } from '../../utils/format';
import { Icon, Meter, Text, Touchable } from '../kit';

interface CategorySharesProps {
  shares: readonly CategoryShare[];
  onOpen: (category: ExpenseCategory) => void;
}

// Rough widths of one character, which give each column the room of its longest cell so that the meters line up.
const LETTER_WIDTH = { ko: 13, en: 7.6 };
const DIGIT_WIDTH = 9.4;
const PERCENT_WIDTH = 36;

// The margins, icon and gaps of a row, and the shortest meter that is still worth reading.
const WIDTH_BESIDE_WORDS = 100 + 56;

export function CategoryShares({ shares, onOpen }: CategorySharesProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const rows = shares.map((share) => ({
    ...share,
    name: t(`log.category.${share.category}`),
    amount: formatWon(share.amountKrw),
  }));
  const nameWidth =
    Math.max(...rows.map(({ name }) => name.length)) * LETTER_WIDTH[useLocale()] * fontScale + 6;
  const amountWidth = Math.max(...rows.map(({ amount }) => amount.length)) * DIGIT_WIDTH * fontScale + 4;
  const percentWidth = PERCENT_WIDTH * fontScale;
  const meterFits = nameWidth + percentWidth + amountWidth + WIDTH_BESIDE_WORDS <= width;
  return (
    <View className="-mx-2 -my-2">
      {rows.map(({ category, percent, name, amount }) => {
        const meter = <Meter fraction={percent / 100} tint={palette.category[category]} />;
        return (
          <Touchable
            key={category}
            aria-label={`${name}, ${amount}, ${percent}%`}
            onPress={() => onOpen(category)}
            style={styles.row}
          >
            <View className="flex-row items-center gap-1.5">
              <Icon name={CATEGORY_ICON[category]} size={19} tint={palette.category[category]} />
              <Text fill={!meterFits} style={[styles.name, meterFits && { minWidth: nameWidth }]}>
                {name}
              </Text>
              {meterFits && <View className="flex-1">{meter}</View>}
              <Text
                variant="small"
                colour="muted"
                align="right"
                style={{ minWidth: percentWidth }}
              >{`${percent}%`}</Text>
              <Text variant="strong" align="right" style={{ minWidth: amountWidth }}>
                {amount}
              </Text>
            </View>
            {!meterFits && meter}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  name: { fontSize: 14 },
});
