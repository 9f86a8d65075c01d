import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from '../kit';
import { StoredPhoto } from './StoredPhoto';

export const TILE_SIDE = 72;

interface PhotoTileProps {
  url: string;
  label: string;
  size?: number;
  onPress?: () => void;
  /** Drawn over a veil. */
  children?: ReactNode;
}

export function PhotoTile({ url, label, size = TILE_SIDE, onPress, children }: PhotoTileProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.row,
        backgroundColor: palette.disc,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: palette.hairline,
      }}
    >
      <StoredPhoto thumbnail url={url} style={StyleSheet.absoluteFill} />
      {children ? (
        <View className="flex-1 items-center justify-center" style={{ backgroundColor: palette.scrim }}>
          {children}
        </View>
      ) : null}
    </Touchable>
  );
}
