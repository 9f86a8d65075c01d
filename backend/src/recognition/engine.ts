import {
  type QuoteReading,
  type ReadingOutcome,
  type ReceiptReading,
  SURE_CONFIDENCE,
} from '@chageun/domain/contracts/recognition';
import { figuresOf } from './fields/figures.ts';
import { readMerchant } from './fields/merchant.ts';
import { readQuoteLines } from './fields/quote-lines.ts';
import { type Findings, readReceipt, toReading, whyUnread } from './fields/receipt.ts';
import { type Finding, inkIn } from './fields/rows.ts';
import { isOutOfFocus } from './vision/focus.ts';
import { decodeGrey, type GreyImage } from './vision/grey-image.ts';
import { arrangeRows, regionOf } from './vision/layout.ts';
import { type Phrase, spell } from './vision/line-reader.ts';
import { type PhotoText, PhotoTextReader } from './vision/photo-text.ts';

const LOOKALIKES = [
  { field: 'date', pattern: /20[12]\d|\d-\d\d-\d\d(?!\d)|\d:\d\d|\d\/\d/ },
  { field: 'amountKrw', pattern: /\d[,.] ?\d|00원?$|[합계액]/ },
] as const;
const MOST_LOOKALIKES = 6;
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
    const draft = readReceipt(arrangeRows(glance), today);
    const decisive = decisivePhrases(glance, draft.findings);
    const receipt =
      decisive.size === 0
        ? draft
        : readReceipt(arrangeRows(await this.reader.reread(image, glance, decisive)), today);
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

/** The phrases that the fields came from; and, while the date or amount is in doubt, others like them. */
function decisivePhrases({ phrases }: PhotoText, findings: Findings): Set<Phrase> {
  const sources = Object.values(findings)
    .flatMap((found: Finding<unknown> | undefined) => found?.span ?? [])

    .flatMap(inkIn)
    .flatMap((glyph) => phrases[glyph.phrase] ?? []);
  const others = LOOKALIKES.filter(
    ({ field }) => (findings[field]?.confidence ?? 0) < SURE_CONFIDENCE,
  ).flatMap(({ pattern }) =>
    phrases
      .filter((phrase) => pattern.test(spell(phrase.letters)))
      .sort((a, b) => b.box.height - a.box.height)
      .slice(0, MOST_LOOKALIKES),
  );
  return new Set([...sources, ...others]);
}
