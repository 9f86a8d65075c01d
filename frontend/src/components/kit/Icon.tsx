import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import type { ColourName } from '../../theme/palette';
import { TONES, type Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
  /** A colour from the theme that has no name, such as a category's. */
  tint?: string;
}

export function Icon({ name, size = 22, colour = 'primary', tint }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? palette[colour]} />;
}

interface IconDiscProps extends Omit<IconProps, 'colour'> {
  tone?: Tone;
}

const FAINT_ALPHA = '22';

export function IconDisc({ name, size = 40, tone, tint }: IconDiscProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = tint ? tint + FAINT_ALPHA : palette[TONES[tone ?? 'neutral'].fill];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon name={name} size={size * 0.55} colour={tone && TONES[tone].ink} tint={tint} />
    </View>
  );
}
