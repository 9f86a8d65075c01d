import { fileURLToPath } from 'node:url';
import sharp, { type OverlayOptions } from 'sharp';

/**
 * Rows of text. Tabs separate columns; "-" alone is a rule. A leading "^" centres a row, "!"
 * enlarges it and "~" smudges it.
 */
export interface Sheet {
  medium: keyof typeof MEDIA;
  rows: string[];
}

export interface Typeface {
  family: string;
  /** Not needed for a font that is installed. */
  file?: string;
}

const appFont = (name: string): string =>
  fileURLToPath(new URL(`../../frontend/assets/fonts/${name}`, import.meta.url));
export const PLAIN_TYPEFACE: Typeface = { family: 'Pretendard', file: appFont('Pretendard-Regular.otf') };

const MEDIA = {
  till: { width: 600, pitch: 33, paper: '#f6f4ee', ink: '#2b2b30' },
  form: { width: 960, pitch: 46, paper: '#ffffff', ink: '#1c1c1c' },
  screen: { width: 560, pitch: 54, paper: '#ffffff', ink: '#333a44' },
  darkScreen: { width: 560, pitch: 54, paper: '#16181d', ink: '#e4e7ec' },
};
const MARGIN = 28;
const TEXT_SIZE = 23;

/** Draws a sheet as a PNG. */
export async function printSheet({ medium, rows }: Sheet, typeface = PLAIN_TYPEFACE): Promise<Buffer> {
  const { width, pitch, paper, ink } = MEDIA[medium];
  const room = width - 2 * MARGIN;
  const layers: OverlayOptions[] = [];
  let top = MARGIN;
  for (const row of rows) {
    const [, marks = '', text = ''] = /^([!^~]*)(.*)$/.exec(row) ?? [];
    const scale = marks.includes('!') ? 1.35 : 1;
    const middle = Math.round(top + (pitch * scale) / 2);
    top += pitch * scale;
    if (text === '-') {
      layers.push({
        input: { create: { width: room, height: 1, channels: 3, background: ink } },
        left: MARGIN,
        top: middle,
      });
      continue;
    }
    const cells = text.split('\t');
    for (const [column, cell] of cells.entries()) {
      if (cell === '') continue;
      const lettering = sharp({
        text: {
          text: `<span foreground="${ink}">${cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</span>`,
          font: `${typeface.family}, ${TEXT_SIZE * scale}`,
          fontfile: typeface.file,
          rgba: true,
        },
      }).resize({ width: room, withoutEnlargement: true });
      if (marks.includes('~')) lettering.blur({ sigma: 1.9, minAmplitude: 0.02, precision: 'float' });
      const { data, info } = await lettering.png().toBuffer({ resolveWithObject: true });
      const rightEdge = room * (1 - 0.19 * (cells.length - 1 - column));
      const startsLeft = column === 0 && cells.length < 5;
      const left = marks.includes('^') ? (room - info.width) / 2 : startsLeft ? 0 : rightEdge - info.width;
      layers.push({ input: data, left: Math.round(MARGIN + left), top: middle - (info.height >> 1) });
    }
  }
  const height = Math.round(top + MARGIN);
  return sharp({ create: { width, height, channels: 3, background: paper } })
    .composite(layers)
    .png()
    .toBuffer();
}
