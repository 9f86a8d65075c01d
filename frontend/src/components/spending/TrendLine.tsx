import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';
import type { RunningCost } from '../../hooks/spending/useRunningCosts';
import { TYPEFACE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { formatNumber } from '../../utils/format';
import { intervalTitle, trendTick } from '../../utils/periodWords';

const HIGHEST = 24;
const LOWEST = 64;
const BASELINE = 78;
const HEIGHT = 98;

// A range narrower than this share of the top value is drawn nearly flat, so that noise does not look like a trend.
const NARROWEST_RANGE = 0.15;

/** A figure over the last few periods, each point with its value. A period with no figure leaves a gap. */
export function TrendLine({
  title,
  trend,
  decimals,
  tint,
}: Pick<RunningCost, 'title' | 'trend' | 'decimals'> & { tint: string }): ReactElement | null {
  const palette = usePalette();
  const values = trend.flatMap(({ value }) => value ?? []);
  if (values.length === 0) return null;

  const [least, most] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(most - least, most * NARROWEST_RANGE) || 1;
  const points = trend.map(({ period, value }, index) => ({
    period,
    x: `${((index + 0.5) * 100) / trend.length}%`,
    y:
      value === null
        ? null
        : (HIGHEST + LOWEST) / 2 - ((value - (least + most) / 2) / range) * (LOWEST - HIGHEST),
    figure: decimals > 0 ? value?.toFixed(decimals) : formatNumber(value ?? 0),
  }));
  const spoken = points.flatMap(({ period, y, figure }) =>
    y === null ? [] : `${intervalTitle(period)} ${figure}`,
  );

  return (
    <View accessible role="img" aria-label={`${title}: ${spoken.join(', ')}`}>
      <Svg width="100%" height={HEIGHT}>
        <Line x1={0} x2="100%" y1={BASELINE} y2={BASELINE} stroke={palette.hairline} />
        {points.map(({ period, x, y, figure }, index) => {
          const next = points[index + 1];
          const face = {
            x,
            textAnchor: 'middle',
            fontFamily: next ? TYPEFACE.regular : TYPEFACE.bold,
            fill: next ? palette.muted : palette.text,
          } as const;
          return (
            <Fragment key={period.start}>
              {y !== null && (
                <>
                  <Line x1={x} x2={x} y1={y} y2={BASELINE} stroke={palette.hairline} strokeDasharray="2 3" />
                  {next?.y ? (
                    <Line x1={x} y1={y} x2={next.x} y2={next.y} stroke={tint} strokeWidth={2} />
                  ) : null}
                  <Circle
                    cx={x}
                    cy={y}
                    r={4}
                    fill={next ? palette.card : tint}
                    stroke={tint}
                    strokeWidth={2}
                  />
                  <SvgText {...face} y={y - 11} fontSize={12}>
                    {figure}
                  </SvgText>
                </>
              )}
              <SvgText {...face} y={HEIGHT - 3} fontSize={11}>
                {trendTick(period)}
              </SvgText>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
