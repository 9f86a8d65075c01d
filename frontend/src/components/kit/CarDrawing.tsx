import type { BodyType } from '@chageun/domain/contracts/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { PAINT } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

interface Outline {
  body: string;
  windows: string;
  wheels: [front: number, rear: number];
  wheelRadius: number;
  headlamp: [x: number, y: number];
  tailLamp: [x: number, y: number];
}

const GROUND = 62;

const OUTLINES: Record<BodyType, Outline> = {
  sedan: {
    body: 'M5 46Q4 36 14 34L42 29L57 15Q61 11 68 11H99Q106 11 111 15L126 27L148 30Q155 31 155 38V47Q155 53 149 53H11Q5 53 5 46Z',
    windows: 'M50 29L61 18Q64 15 69 15H82V29ZM86 15H98Q104 15 108 19L118 29H86Z',
    wheels: [37, 124],
    wheelRadius: 11.5,
    headlamp: [7, 37],
    tailLamp: [145, 34],
  },
  hatchback: {
    body: 'M17 46Q16 36 25 34L46 28L61 13Q65 9 72 9H117Q125 9 129 15L140 31Q143 35 143 40V47Q143 53 137 53H23Q17 53 17 46Z',
    windows: 'M54 28L65 16Q68 13 73 13H89V28ZM93 13H115Q121 13 124 18L130 28H93Z',
    wheels: [44, 119],
    wheelRadius: 11,
    headlamp: [19, 37],
    tailLamp: [132, 34],
  },
  suv: {
    body: 'M7 44V36Q7 29 15 28L42 24L56 8Q59 5 65 5H131Q138 5 141 10L151 27Q153 30 153 35V45Q153 51 147 51H13Q7 51 7 44Z',
    windows: 'M50 24L60 12Q62 9 67 9H84V24ZM88 9H113V24H88ZM117 9H129Q134 9 136 13L142 24H117Z',
    wheels: [38, 123],
    wheelRadius: 13,
    headlamp: [8, 32],
    tailLamp: [143, 30],
  },
  van: {
    body: 'M4 46V38Q4 31 12 29L28 24L46 7Q50 3 57 3H143Q151 3 153 11L156 30V47Q156 53 150 53H10Q4 53 4 46Z',
    windows: 'M36 24L50 10Q53 7 58 7H73V24ZM77 7H111V24H77ZM115 7H141Q147 7 148 13L150 24H115Z',
    wheels: [33, 126],
    wheelRadius: 11.5,
    headlamp: [5, 34],
    tailLamp: [146, 31],
  },
};

export function CarDrawing({
  bodyType,
  width = 150,
}: {
  bodyType?: BodyType | null;
  width?: number;
}): ReactElement {
  const palette = usePalette();
  const shape = bodyType ?? 'sedan';
  const { body, windows, wheels, wheelRadius, headlamp, tailLamp } = OUTLINES[shape];
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 68) / 160} viewBox="0 0 160 68">
        <Ellipse cx={80} cy={GROUND} rx={72} ry={3.5} fill={palette.shadow} />
        <Path d={body} fill={PAINT.body[shape]} />
        <Path d={windows} fill={PAINT.glass} />
        <Rect x={headlamp[0]} y={headlamp[1]} width={11} height={4} rx={2} fill={PAINT.headlamp} />
        <Rect x={tailLamp[0]} y={tailLamp[1]} width={9} height={4} rx={2} fill={PAINT.tailLamp} />
        {wheels.map((x) => (
          <G key={x}>
            <Circle
              cx={x}
              cy={GROUND - wheelRadius}
              r={wheelRadius}
              fill={PAINT.tyre}
              stroke={palette.outline}
              strokeWidth={0.6}
            />
            <Circle cx={x} cy={GROUND - wheelRadius} r={wheelRadius / 2} fill={PAINT.hub} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
