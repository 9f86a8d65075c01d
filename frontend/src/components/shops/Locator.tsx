import { middleOf } from '@chageun/domain/rules/geography';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';
import type { ShopPins } from '../../device/streetMap.types';
import { TOUCH_TARGET } from '../../theme/sizes';
import { TYPEFACE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { formatNumber } from '../../utils/format';
import { planLocator } from '../../utils/locator';
import { Icon, Text, Touchable } from '../kit';
import { ShopPin } from './ShopPin';

// The scale fits the first few shops and the chosen one. One far shop would otherwise crowd the near ones together.
const SHOPS_FRAMED = 4;
const PINS_SHOWN = 12;
const HALF_TARGET = TOUCH_TARGET / 2;

/** Pins at their true bearing and distance, with range rings, for devices that have no street map. */
export function Locator(pins: ShopPins): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<{ width: number; height: number }>();
  return (
    <View
      role="group"
      aria-label={t('shops.map')}
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      <View aria-hidden className="absolute right-3 top-2.5 items-center">
        <Icon name="navigation" size={14} colour="onSecondaryContainer" />
        <Text variant="captionStrong" colour="onSecondaryContainer">
          {t('shops.north')}
        </Text>
      </View>
      {frame && <Plot {...pins} width={frame.width} height={frame.height} />}
    </View>
  );
}

function Plot({
  shops,
  origin,
  chosenId,
  onChoose,
  width,
  height,
}: ShopPins & { width: number; height: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const framed = shops.filter(({ id }, index) => index < SHOPS_FRAMED || id === chosenId);
  const { pointOf, rings } = planLocator(origin ?? middleOf(framed), framed, {
    width,
    height,
    margin: HALF_TARGET + 12,
  });
  const pins = shops.flatMap((shop, index) => {
    const point = (index < PINS_SHOWN || shop.id === chosenId) && pointOf(shop);
    return point ? [{ ...shop, ...point, number: index + 1 }] : [];
  });
  const [cx, cy] = [width / 2, height / 2];
  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          {rings.map(({ km, radius }) => (
            <G key={km}>
              <Circle
                cx={cx}
                cy={cy}
                r={radius}
                fill="none"
                stroke={palette.outline}
                strokeOpacity={0.6}
                strokeDasharray="3 5"
              />
              <SvgText
                x={cx - radius + 3}
                y={cy + 20}
                fontFamily={TYPEFACE.regular}
                fontSize={10.5}
                fill={palette.onSecondaryContainer}
              >
                {`${formatNumber(km, 1)} km`}
              </SvgText>
            </G>
          ))}
          {origin && <Circle cx={cx} cy={cy} r={15} fill={palette.primary} fillOpacity={0.2} />}
          {origin && (
            <Circle cx={cx} cy={cy} r={6.5} fill={palette.primary} stroke={palette.card} strokeWidth={2} />
          )}
        </Svg>
      </View>
      {pins.map(({ id, name, number, x, y }, index) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          aria-label={t('shops.pin', { number, name })}
          onPress={() => onChoose(id)}
          style={[
            styles.pin,
            {
              left: cx + x,
              top: cy + y,
              zIndex: id === chosenId ? PINS_SHOWN + 1 : PINS_SHOWN - index,
            },
          ]}
        >
          <ShopPin number={number} chosen={id === chosenId} />
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -HALF_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HALF_TARGET,
  },
});
