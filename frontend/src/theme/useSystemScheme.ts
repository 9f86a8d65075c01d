import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

function subscribe(changed: () => void): () => void {
  const watching = Appearance.addChangeListener(changed);
  return () => watching.remove();
}

// In a browser, `useColorScheme` misses a change that falls in the same frame as a render.
export function useSystemScheme(): 'light' | 'dark' {
  return useSyncExternalStore(subscribe, () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'));
}
