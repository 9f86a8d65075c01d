import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../../theme/palette';

const { light, dark } = PALETTES;
const PAPER = `M58 26q0-6 6-6h92q6 0 6 6v172${'l-6.5 6l-6.5-6'.repeat(8)}Z`;
const SMALL_PRINT =
  'M92 54h36M72 78h22M112 78h36M72 92h32M124 92h24M72 106h18M118 106h30M72 174h48M72 184h30';
const CORNERS =
  'M24 40V18q0-12 12-12h22M162 6h22q12 0 12 12v22M196 182v22q0 12-12 12h-22M58 216H36q-12 0-12-12v-22';

/** A receipt in a camera's frame. It stands on the dark stage in both themes. */
export function ViewfinderDrawing(): ReactElement {
  return (
    <View aria-hidden className="max-h-72 min-h-32 w-full grow">
      <Svg width="100%" height="100%" viewBox="0 0 220 222" style={StyleSheet.absoluteFill}>
        <G transform="rotate(-4 110 111)" strokeLinecap="round">
          <Path d={PAPER} fill={light.card} />
          <Path d="M86 41h48" stroke={light.muted} strokeWidth={7} />
          <Path d={SMALL_PRINT} stroke={light.hairline} strokeWidth={4.5} />
          <Path d="M70 124h80" stroke={light.outline} strokeWidth={1.2} strokeDasharray="3 4" />
          <Rect
            x={103}
            y={134}
            width={52}
            height={23}
            rx={6}
            fill={light.primaryContainer}
            stroke={light.primary}
            strokeWidth={2}
          />
          <Path d="M73 145.5h18" stroke={light.muted} strokeWidth={7} />
          <Path d="M114 145.5h30" stroke={light.primary} strokeWidth={7} />
        </G>
        <Path d={CORNERS} fill="none" stroke={dark.primary} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
