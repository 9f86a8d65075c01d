import type { Locale } from '@chageun/domain/contracts/common';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '../stores/preferences';

export interface WindowDress {
  appearance: Appearance;
  locale: Locale;
  ground: string;
}

/** Makes what the system draws (keyboard, pickers, the ground behind screens) follow the app's theme. */
export function dressWindow({ appearance, ground }: WindowDress): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(ground);
}
