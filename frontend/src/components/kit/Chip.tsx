import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Given, the chip is a checkbox. Left out, it is a button. */
  chosen?: boolean;
  trailingIcon?: Action['icon'];
  disabled?: boolean;
}

export function Chip({ label, onPress, icon, trailingIcon, chosen, disabled }: ChipProps): ReactElement {
  const palette = usePalette();
  const ink = chosen ? 'onTertiary' : disabled ? 'outline' : 'text';
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.chip,
        {
          backgroundColor: chosen ? palette.tertiary : palette.card,
          borderColor: chosen ? palette.tertiary : palette.hairline,
        },
      ]}
    >
      {icon && <Icon name={icon} size={17} colour={ink} />}
      <Text variant="small" colour={ink} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={17} colour={ink} />}
    </Touchable>
  );
}

/** Chips wrap, or with `scrolls` stay on one line. */
export function ChipRow({ children, scrolls }: { children: ReactNode; scrolls?: boolean }): ReactElement {
  if (!scrolls) return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 14 },
  line: { flexGrow: 0, flexShrink: 0 },
  lineContent: { gap: 6 },
});
