import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PHONE_COLUMN, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string;
  /** For words that stand in for a missing figure. */
  muted?: boolean;
  onPress?: () => void;
}

const CARD_MARGINS = 56;
const DIGIT_WIDTH_EM = 0.62;

/** The largest type in which the figures share one line of a card. */
function fittingSize(stats: readonly Stat[], screenWidth: number): number {
  const room = Math.min(screenWidth, PHONE_COLUMN) - CARD_MARGINS - 10 * stats.length;
  const letters = stats.reduce((sum, { value, muted }) => sum + (muted ? 8 : Math.max(7, value.length)), 0);
  return Math.max(12, Math.min(17, Math.floor(room / letters / DIGIT_WIDTH_EM)));
}

/** Figures side by side, divided by hairlines. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const palette = usePalette();
  const fontSize = fittingSize(stats, useWindowDimensions().width);
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {stats.map(({ label, value, muted, onPress }, index) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            {...(onPress && { onPress })}
            style={{
              flexGrow: 1,
              flexBasis: muted ? '28%' : 'auto',
              minWidth: '26%',
              gap: 2,
              minHeight: TOUCH_TARGET,
              paddingHorizontal: 2,
              borderLeftWidth: index > 0 ? 1 : 0,
              borderColor: palette.hairline,
            }}
          >
            <Text variant="caption" colour="muted" align="center">
              {label}
            </Text>
            <Text
              variant={muted ? 'small' : 'subtitle'}
              colour={muted ? 'muted' : 'text'}
              align="center"
              style={[{ lineHeight: 24 }, !muted && { fontSize }]}
            >
              {value}
            </Text>
          </Cell>
        );
      })}
    </View>
  );
}

/** A label on the left and its value on the right. */
export function DetailRow({
  label,
  value,
  strong,
}: {
  label: string;
  value: ReactNode;
  strong?: boolean;
}): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text colour="muted" style={{ fontSize: 14, maxWidth: '60%' }}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text fill align="right" variant={strong ? 'strong' : 'body'}>
          {value}
        </Text>
      )}
    </View>
  );
}

/** Hidden from screen readers: the figures that it draws stand beside it as text. */
export function Meter({ fraction, tint }: { fraction: number; tint?: string }): ReactElement {
  const palette = usePalette();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full" style={{ backgroundColor: palette.disc }}>
      <View
        className="h-2 rounded-full"
        style={{
          width: `${percent}%`,
          minWidth: percent > 0 ? 8 : 0,
          backgroundColor: tint ?? palette.primary,
        }}
      />
    </View>
  );
}
