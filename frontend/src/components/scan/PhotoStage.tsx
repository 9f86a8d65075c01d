import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { PALETTES } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../kit';
import { StoredPhoto } from '../photos/StoredPhoto';

/** A dark stage that takes the room left on a screen, and shows a whole photo. */
export function PhotoStage({ url, children }: { url?: string; children?: ReactNode }): ReactElement {
  return (
    <View
      className="min-h-52 grow items-center justify-end overflow-hidden rounded-[20px] p-4"
      style={{ backgroundColor: usePalette().photoBackdrop }}
    >
      {url !== undefined && <StoredPhoto url={url} contentFit="contain" style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const SWEEP = {
  animationName: { from: { top: '4%' }, to: { top: '96%' } },
  animationDuration: 1_400,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

export function ReadingProgress({ url, label }: { url?: string; label: string }): ReactElement {
  const palette = usePalette();
  const keepsStill = useReducedMotion();
  return (
    <PhotoStage url={url}>
      <View className="absolute inset-0 opacity-50" style={{ backgroundColor: palette.scrim }} />
      {!keepsStill && <Animated.View style={[styles.beam, SWEEP]} />}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        className="flex-row items-center gap-2.5 rounded-full px-5 py-3"
        style={{ backgroundColor: palette.card }}
      >
        <ActivityIndicator aria-hidden color={palette.primary} />
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
      </View>
    </PhotoStage>
  );
}

const styles = StyleSheet.create({
  beam: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: PALETTES.dark.primary,
    boxShadow: `0 0 18px 4px ${PALETTES.dark.primary}`,
  },
  label: { flexShrink: 1 },
});
