import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { TONES, type Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status. In a column, wrap it in an `items-start` or `items-center` view. */
export function Pill({ label, tone = 'info', icon }: PillProps): ReactElement {
  const palette = usePalette();
  const { fill, ink } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1"
      style={{ backgroundColor: palette[fill] }}
    >
      {icon && <Icon name={icon} size={14} colour={ink} />}
      <Text variant="captionStrong" colour={ink} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers: the label of the control that carries it says the number. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const palette = usePalette();
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="min-w-[18px] items-center rounded-full px-1 py-px"
      style={{ backgroundColor: palette.tertiary }}
    >
      <Text variant="captionStrong" colour="onTertiary" style={{ fontSize: 11 }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
