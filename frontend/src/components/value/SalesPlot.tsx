import type { PricedEstimate } from '@chageun/domain/rules/value';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Line, Rect, Svg, Text as SvgText } from 'react-native-svg';
import { TYPEFACE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { formatCarPrice, formatKm } from '../../utils/format';
import { roundScale, tickLabel } from '../../utils/plotScale';
import { Text } from '../kit';

const HEIGHT = 216;
const MARGIN = { top: 26, right: 6, bottom: 24, left: 50 };
const TAG = { width: 62, height: 20 };
const SMALLEST_STEP = { km: 5_000, won: 1_000_000 };
const SALE_OPACITY = 0.45;

/** Price against mileage for the matching sales, with this car's range among them. */
export function SalesPlot({ estimate }: { estimate: PricedEstimate }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { sales, mileageKm, medianKm, lowKrw, midKrw, highKrw } = estimate;
  const prices = sales.map((sale) => sale.priceKrw);
  const [right, bottom] = [width - MARGIN.right, HEIGHT - MARGIN.bottom];
  const x = roundScale([mileageKm, ...sales.map((sale) => sale.km)], MARGIN.left, right, SMALLEST_STEP.km);
  const y = roundScale([lowKrw, highKrw, ...prices], bottom, MARGIN.top, SMALLEST_STEP.won);
  const carX = x.at(mileageKm);
  const tagX = Math.min(carX, width - TAG.width / 2);
  const tagY = Math.max(0, Math.min(y.at(highKrw), y.at(midKrw) - 6) - TAG.height - 6);
  const axisText = { fontFamily: TYPEFACE.regular, fontSize: 11, fill: palette.muted };
  const label = t('value.plot.label', {
    cheapest: formatCarPrice(Math.min(...prices)),
    dearest: formatCarPrice(Math.max(...prices)),
    km: formatKm(mileageKm),
    price: formatCarPrice(midKrw),
  });

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height: HEIGHT, marginTop: -12 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {y.ticks.map((won) => (
              <G key={won}>
                <Line
                  x1={MARGIN.left}
                  x2={right}
                  y1={y.at(won)}
                  y2={y.at(won)}
                  stroke={palette.hairline}
                  strokeDasharray="3 4"
                />
                <SvgText {...axisText} x={MARGIN.left - 8} y={y.at(won) + 4} textAnchor="end">
                  {tickLabel(won)}
                </SvgText>
              </G>
            ))}
            {x.ticks.map((km) =>
              km === x.ticks.at(-1) ? (
                <SvgText
                  key={km}
                  {...axisText}
                  x={width}
                  y={HEIGHT - 4}
                  textAnchor="end"
                >{`${tickLabel(km)} km`}</SvgText>
              ) : (
                <SvgText key={km} {...axisText} x={x.at(km)} y={HEIGHT - 4} textAnchor="middle">
                  {tickLabel(km)}
                </SvgText>
              ),
            )}
            <Line
              x1={x.at(medianKm)}
              x2={x.at(medianKm)}
              y1={MARGIN.top}
              y2={bottom}
              stroke={palette.outline}
            />
            {sales.map(({ km, priceKrw }, index) => (
              <Circle
                key={index}
                cx={x.at(km)}
                cy={y.at(priceKrw)}
                r={4}
                fill={palette.primary}
                opacity={SALE_OPACITY}
              />
            ))}
            <Line
              x1={carX}
              x2={carX}
              y1={y.at(lowKrw)}
              y2={y.at(highKrw)}
              stroke={palette.tertiary}
              strokeWidth={4}
              strokeLinecap="round"
            />
            <Circle
              cx={carX}
              cy={y.at(midKrw)}
              r={8}
              fill={palette.tertiary}
              stroke={palette.card}
              strokeWidth={2.5}
            />
            <Rect x={tagX - TAG.width / 2} y={tagY} {...TAG} rx={TAG.height / 2} fill={palette.tertiary} />
            <SvgText
              x={tagX}
              y={tagY + 14}
              textAnchor="middle"
              fontFamily={TYPEFACE.bold}
              fontSize={11}
              fill={palette.onTertiary}
            >
              {t('value.plot.car')}
            </SvgText>
          </Svg>
        )}
      </View>
      <View aria-hidden className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        <View
          className="h-2 w-2 rounded-full"
          style={{ backgroundColor: palette.primary, opacity: SALE_OPACITY }}
        />
        <Text variant="caption" colour="muted">
          {t('value.plot.sale')}
        </Text>
        <View className="ml-3 h-3 w-px" style={{ backgroundColor: palette.outline }} />
        <Text variant="caption" colour="muted">
          {t('value.plot.median')}
        </Text>
      </View>
    </View>
  );
}
