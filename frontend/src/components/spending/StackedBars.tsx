import type { Interval } from '@chageun/domain/rules/periods';
import type { IntervalSpend } from '@chageun/domain/rules/spending';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';
import { RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { formatWon } from '../../utils/format';
import { intervalTitle } from '../../utils/periodWords';
import { roundScale, tickLabel } from '../../utils/plotScale';
import { Text, Touchable } from '../kit';

interface StackedBarsProps {
  label: string;
  intervals: readonly IntervalSpend[];
  tickOf: (interval: Interval) => string;
  current?: IntervalSpend;
  chosen: IntervalSpend | undefined;
  onChoose: (interval: IntervalSpend) => void;
}

const PLOT_HEIGHT = 112;
const TICK_HEIGHT = 22;
const SEGMENT_GAP = 1.5;
const THINNEST_SEGMENT = 2;
const WIDEST_BAR_PERCENT = 10;
const SMALLEST_STEP_KRW = 1_000;
const EMPTY_AXIS_KRW = 100_000;
const NARROWEST_TICK = 31;

/** Grows from the axis when it mounts. Reanimated skips that for people who have turned motion off. */
function Rising({ children }: { children: ReactNode }): ReactElement {
  const risen = useSharedValue(0);
  useEffect(() => risen.set(withTiming(1, { duration: 320, easing: Easing.out(Easing.cubic) })), [risen]);
  const scaled = useAnimatedStyle(() => ({ transform: [{ scaleY: risen.get() }] }));
  return <Animated.View style={[styles.layer, scaled]}>{children}</Animated.View>;
}

/** Drawn in percentages of the width, so that it needs no measuring pass. Each column is a button that says its figures. */
export function StackedBars({
  label,
  intervals,
  tickOf,
  current,
  chosen,
  onChoose,
}: StackedBarsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const tallest = Math.max(...intervals.map(({ amountKrw }) => amountKrw));
  const { ticks, at: heightOf } = roundScale(
    [0, tallest || EMPTY_AXIS_KRW],
    0,
    PLOT_HEIGHT,
    SMALLEST_STEP_KRW,
  );
  const marked = chosen ?? current;
  const column = 100 / intervals.length;
  const bar = Math.min(WIDEST_BAR_PERCENT, column * 0.62);
  const tickEvery = width / fontScale / intervals.length < NARROWEST_TICK ? 2 : 1;

  const segments = intervals.flatMap((interval, index) => {
    const heights = interval.categories.map(({ amountKrw }) =>
      Math.max(THINNEST_SEGMENT, heightOf(amountKrw)),
    );
    return interval.categories.map(({ category }, level) => {
      const height = heights[level] ?? 0;
      const top = heights.slice(0, level + 1).reduce((sum, below) => sum + below);
      return (
        <Rect
          key={interval.start + category}
          x={`${column * (index + 0.5) - bar / 2}%`}
          y={Math.max(0, PLOT_HEIGHT - top)}
          width={`${bar}%`}
          height={Math.max(height * 0.75, height - SEGMENT_GAP)}
          rx={Math.min(3.5, height / 3)}
          fill={palette.category[category]}
          opacity={marked && marked !== interval ? 0.4 : 1}
        />
      );
    });
  });

  const spoken = (interval: IntervalSpend): string =>
    [
      intervalTitle(interval),
      formatWon(interval.amountKrw),
      ...interval.categories.map(
        ({ category, amountKrw }) => `${t(`log.category.${category}`)} ${formatWon(amountKrw)}`,
      ),
    ].join(', ');

  return (
    <View role="group" aria-label={label} className="flex-row gap-1.5 pt-1.5">
      <View aria-hidden className="-mt-2 items-end justify-between" style={{ height: PLOT_HEIGHT + 16 }}>
        {[...ticks].reverse().map((tick) => (
          <Text key={tick} variant="caption" colour="muted" maxFontSizeMultiplier={1.2} style={styles.tick}>
            {tickLabel(tick)}
          </Text>
        ))}
      </View>
      <View className="flex-1 flex-row">
        <View aria-hidden style={styles.layer}>
          <Svg width="100%" height={PLOT_HEIGHT + 1}>
            {ticks.map((tick) => {
              const y = Math.round(PLOT_HEIGHT - heightOf(tick)) + 0.5;
              return (
                <Line
                  key={tick}
                  x1={0}
                  x2="100%"
                  y1={y}
                  y2={y}
                  stroke={palette.hairline}
                  strokeDasharray={tick === 0 ? undefined : '3 4'}
                />
              );
            })}
          </Svg>
          <Rising key={`${intervals[0]?.start}${intervals.length}`}>
            <Svg testID="spending-bars" width="100%" height={PLOT_HEIGHT}>
              {segments}
            </Svg>
          </Rising>
        </View>
        {intervals.map((interval, index) => (
          <Touchable
            key={index}
            aria-label={spoken(interval)}
            aria-expanded={interval === chosen}
            onPress={() => onChoose(interval)}
            style={styles.column}
          >
            {(intervals.length - 1 - index) % tickEvery === 0 && (
              <Text
                variant={interval === marked ? 'captionStrong' : 'caption'}
                colour={interval === marked ? 'text' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.1}
                style={[styles.tick, styles.underBar]}
              >
                {tickOf(interval)}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + 1,
    transformOrigin: 'bottom',
  },
  column: {
    flex: 1,
    height: PLOT_HEIGHT + TICK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control / 2,
  },
  tick: { fontSize: 11 },
  underBar: { width: 48, letterSpacing: -0.2 },
});
