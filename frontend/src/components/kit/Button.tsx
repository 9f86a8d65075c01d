import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import type { ColourName } from '../../theme/palette';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { CountBadge } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonKind = 'primary' | 'tonal' | 'outline' | 'text' | 'danger';

const KINDS: Record<ButtonKind, { ink: ColourName; fill?: ColourName }> = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  tonal: { ink: 'onSecondaryContainer', fill: 'secondaryContainer' },
  outline: { ink: 'text', fill: 'card' },
  text: { ink: 'primary' },
  danger: { ink: 'error', fill: 'errorContainer' },
};

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  kind?: ButtonKind;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  /** In a row, takes an equal share of the room that is left. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'primary',
  busy,
  disabled,
  small,
  fill,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const ink = disabled ? 'outline' : KINDS[kind].ink;
  const ground = KINDS[kind].fill && (disabled ? 'disc' : KINDS[kind].fill);
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        fill && styles.fill,
        ground && { backgroundColor: palette[ground] },
        kind === 'outline' && { borderWidth: 1, borderColor: palette.hairline },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} colour={ink} />
      )}
      <Text variant="strong" colour={ink} align="center" style={[styles.label, small && styles.smallLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Required<Action> {
  colour?: ColourName;
  /** Draws a disc behind the icon, for use over a photo or map. */
  onDisc?: boolean;
  disabled?: boolean;
  badge?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour,
  onDisc,
  disabled,
  badge = 0,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <View>
      <Touchable
        aria-label={label}
        onPress={onPress}
        disabled={disabled}
        style={[styles.round, onDisc && { backgroundColor: palette.disc }]}
      >
        <Icon name={icon} size={24} colour={disabled ? 'hairline' : colour} />
      </Touchable>
      <View style={styles.badge}>
        <CountBadge count={badge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  fill: { flex: 1, paddingHorizontal: 8 },
  label: { flexShrink: 1, fontSize: 16 },
  smallLabel: { fontSize: 14, lineHeight: 18 },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 3, right: 1, pointerEvents: 'none' },
});
