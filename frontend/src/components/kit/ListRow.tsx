import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { IconName } from '../../theme/icons';
import { RADIUS } from '../../theme/sizes';
import type { Tone } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: ReactNode;
  /** Drawn on a disc, in `tone` or `tint` when one is given. */
  icon?: IconName;
  tone?: Tone;
  tint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  /** No side padding, for a row inside a card or form. */
  flush?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  tint,
  leading,
  trailing,
  chevron,
  flush,
  onPress,
  ...access
}: ListRowProps): ReactElement {
  const style = [styles.row, !flush && styles.padded];
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={tone} tint={tint} /> : leading}
      <View className="flex-1">
        <Text variant="strong" colour={tone === 'error' ? 'error' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {typeof detail === 'string'
          ? detail !== '' && (
              <Text variant="small" colour="muted">
                {detail}
              </Text>
            )
          : detail}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-right" colour="outline" />}
    </>
  );
  if (onPress)
    return (
      <Touchable onPress={onPress} style={style} {...access}>
        {content}
      </Touchable>
    );
  return <View style={style}>{content}</View>;
}

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'leading' | 'flush'> {
  control?: 'switch' | 'checkbox' | 'radio';
  value: boolean;
  onChange: (value: boolean) => void;
}

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

/** The whole row is the control, so it is one large target with one name. */
export function ToggleRow({ control = 'switch', value, onChange, ...row }: ToggleRowProps): ReactElement {
  const palette = usePalette();
  const mark =
    control === 'switch' ? (
      <View
        className="h-6 w-11 justify-center rounded-full px-[3px]"
        style={{
          backgroundColor: value ? palette.primary : palette.outline,
          alignItems: value ? 'flex-end' : 'flex-start',
        }}
      >
        <View className="h-[18px] w-[18px] rounded-full" style={{ backgroundColor: palette.card }} />
      </View>
    ) : (
      <Icon name={MARKS[control][value ? 'on' : 'off']} size={24} colour={value ? 'tertiary' : 'outline'} />
    );
  return (
    <ListRow {...row} role={control} aria-checked={value} onPress={() => onChange(!value)} trailing={mark} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  padded: { paddingHorizontal: 16 },
});
