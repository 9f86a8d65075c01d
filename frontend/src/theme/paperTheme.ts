import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES } from './palette';
import { TYPEFACE } from './typography';

export function paperTheme(scheme: 'light' | 'dark'): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { category: _category, ...roles } = PALETTES[scheme];
  const { card } = roles;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: TYPEFACE.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...roles,
      background: roles.page,
      onBackground: roles.text,
      surface: card,
      onSurface: roles.text,
      surfaceVariant: roles.disc,
      onSurfaceVariant: roles.muted,
      outlineVariant: roles.hairline,
      inversePrimary: roles.primaryContainer,
      backdrop: roles.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
