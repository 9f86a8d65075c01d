import type { QuoteReading, ReadingOutcome, ReceiptReading } from '@chageun/domain/contracts/recognition';
import { decisivePhrases } from './decisive-phrases.ts';
import { figuresOf } from './fields/figures.ts';
import { readMerchant } from './fields/merchant.ts';
import { readQuoteLines } from './fields/quote-lines.ts';
import { readReceipt, toReading, whyUnread } from './fields/receipt.ts';
import { isOutOfFocus } from './vision/focus.ts';
import { decodeGrey, type GreyImage } from './vision/grey-image.ts';
import { arrangeRows, regionOf } from './vision/layout.ts';
import { PhotoTextReader } from './vision/photo-text.ts';

const TURNS = [0, 270, 180, 90] as const;

/** Photo to fields, in the calling process. */
export class Engine {
  private constructor(private readonly reader: PhotoTextReader) {}

  static async open(threads: number): Promise<Engine> {
    return new Engine(await PhotoTextReader.open(threads));
  }

  async readReceipt(photo: Uint8Array, today: string): Promise<ReceiptReading> {
    const image = await decodeGrey(photo);
    const glance = await this.reader.read(image);
    const rows = arrangeRows(glance);
    const decisive = decisivePhrases(glance.phrases, rows, readReceipt(rows, today).findings);
    const receipt = readReceipt(arrangeRows(await this.reader.reread(image, glance, decisive)), today);
    return {
      ...toReading(receipt, (span) => regionOf(span, glance.angle, image)),
      outcome: blameFocus(receipt.outcome, image),
      turnDegrees: TURNS.at(Math.round(glance.angle / (Math.PI / 2)) % 4) ?? 0,
    };
  }

  async readQuote(photo: Uint8Array): Promise<QuoteReading> {
    const image = await decodeGrey(photo);
    const rows = arrangeRows(await this.reader.read(image));
    const figures = figuresOf(rows);
    const quote = readQuoteLines(rows, figures);
    if (quote.lines.length === 0)
      return { ...quote, outcome: blameFocus(whyUnread(rows), image), merchant: null };
    return { ...quote, outcome: 'read', merchant: readMerchant(rows, figures)?.value ?? null };
  }
}

/** The detector finds no text at all in a badly blurred photo. */
function blameFocus<Outcome extends ReadingOutcome>(outcome: Outcome, image: GreyImage): Outcome | 'blurred' {
  return outcome === 'noReceipt' && isOutOfFocus(image) ? 'blurred' : outcome;
}
