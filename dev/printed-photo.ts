import sharp from 'sharp';
import { printSheet } from './receipts/printer.ts';

/** A photo of a slip of paper on a dark table. The rows are written as for `printSheet`. */
export async function printedPhoto(rows: readonly string[]): Promise<Buffer> {
  const table = { top: 90, bottom: 90, left: 90, right: 90, background: '#3A4243' };
  return sharp(await printSheet({ medium: 'till', rows: [...rows] }))
    .extend(table)
    .jpeg()
    .toBuffer();
}
