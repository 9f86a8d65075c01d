import type { TextStyle } from 'react-native';

export const TYPEFACE = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold', rounded: 'Jua' } as const;

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

/** Jua lacks rare syllables, ₩, · and …, so the first four are for fixed words only. */
export const TEXT_STYLES = {
  wordmark: face(TYPEFACE.rounded, 64, 76),
  headline: face(TYPEFACE.rounded, 28, 36),
  screenTitle: face(TYPEFACE.rounded, 23, 30),
  section: face(TYPEFACE.rounded, 18, 24),
  figure: face(TYPEFACE.bold, 32, 40),
  title: face(TYPEFACE.bold, 20, 27),
  subtitle: face(TYPEFACE.bold, 17, 24),
  strong: face(TYPEFACE.bold, 15, 22),
  body: face(TYPEFACE.regular, 15, 23),
  smallStrong: face(TYPEFACE.bold, 13, 19),
  small: face(TYPEFACE.regular, 13, 19),
  captionStrong: face(TYPEFACE.bold, 12, 16),
  caption: face(TYPEFACE.regular, 12, 16),
};

export type TextVariant = keyof typeof TEXT_STYLES;
