import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Turns the field amber, for a value that the person should check. Words given here show under it. */
  doubt?: string | boolean;
  /** In a row, takes an equal share of the width. */
  fill?: boolean;
}

/** A line under a field, or under a row of them. */
export function FieldNote({ text, tone }: { text: string; tone?: 'error' | 'warning' }): ReactElement {
  return (
    <View role={tone === 'error' ? 'alert' : undefined} className="flex-row gap-1 px-1">
      {tone && (
        <View className="pt-0.5">
          <Icon name="alert-circle-outline" size={15} colour={tone} />
        </View>
      )}
      <Text variant="small" colour={tone ?? 'muted'} fill>
        {text}
      </Text>
    </View>
  );
}

export function FieldFrame({
  label,
  error,
  hint,
  doubt,
  fill,
  focused,
  children,
}: FieldProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const palette = usePalette();
  const tone = error ? 'error' : doubt ? 'warning' : undefined;
  const accent = tone ?? (focused ? 'primary' : undefined);
  const ground = doubt ? palette.warningContainer : palette.card;
  const note = error ?? (typeof doubt === 'string' ? doubt : hint);
  return (
    <View className="gap-1 pt-1.5" style={fill ? { flex: 1 } : undefined}>
      <View
        className="rounded-lg"
        style={{
          backgroundColor: ground,
          borderColor: palette[accent ?? 'outline'],
          borderWidth: accent ? 2 : 1,
          padding: accent ? 0 : 1,
        }}
      >
        {children}
      </View>
      <View
        aria-hidden
        className="absolute -top-0.5 left-2.5 max-w-[90%] rounded px-1"
        style={{ backgroundColor: ground, pointerEvents: 'none' }}
      >
        <Text variant="caption" colour={accent ?? 'muted'} numberOfLines={1}>
          {label}
        </Text>
      </View>
      {note ? <FieldNote text={note} tone={tone} /> : null}
    </View>
  );
}
