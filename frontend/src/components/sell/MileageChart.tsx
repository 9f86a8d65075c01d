import type { Reading } from '@chageun/domain/rules/odometer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';
import { formatKm } from '../../utils/format';
import { mileageLine } from '../../utils/sell/mileageLine';
import { Text } from '../kit';

const HEIGHT = 112;

/** Its labels stand outside the SVG, whose text loses the app's typeface when a browser captures it. */
export function MileageChart({ readings }: { readings: readonly Reading[] }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const drawn = mileageLine(readings, width, HEIGHT);
  if (!drawn) return null;

  const { line, area, dots, ticks, left, firstDay, lastDay } = drawn;
  const label = t('sell.summary.chart', { date: firstDay, km: formatKm(readings[0]?.km ?? 0) });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {ticks.map(({ y }) => (
          <Path key={y} d={`M${left} ${y}H${width}`} stroke={palette.hairline} strokeDasharray="3 4" />
        ))}
        <Path d={area} fill={palette.primary} opacity={0.12} />
        <Path
          d={line}
          fill="none"
          stroke={palette.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {dots.map(({ x, y, fell }, index) => (
          <Circle key={index} cx={x} cy={y} r={4.5} fill={fell ? palette.warning : palette.primary} />
        ))}
      </Svg>
      {ticks.map(({ y, label: km }) => (
        <Text
          key={y}
          variant="caption"
          colour="muted"
          allowFontScaling={false}
          style={{ position: 'absolute', top: y - 8, fontSize: 11 }}
        >
          {km}
        </Text>
      ))}
      <View className="flex-row justify-between" style={{ marginLeft: left }}>
        <Text variant="caption" colour="muted">
          {firstDay}
        </Text>
        <Text variant="caption" colour="muted">
          {lastDay}
        </Text>
      </View>
    </View>
  );
}
