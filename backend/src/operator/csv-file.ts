import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { LIMITS } from '@chageun/domain/contracts/limits';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { Refusal } from './refusal.ts';

export interface CsvFormat {
  encoding: string;
  delimiter: string;
}

interface CsvBatch {
  /** Empty rows are kept, so that rows can be numbered as a spreadsheet numbers them. */
  rows: string[][];
  fractionRead: number;
}

/** Streams a CSV file, a few hundred rows at a time. */
export async function* readCsv(path: string, { encoding, delimiter }: CsvFormat): AsyncGenerator<CsvBatch> {
  if (!iconv.encodingExists(encoding)) throw new Refusal('Unknown --encoding. Try utf-8, cp949 or utf-16.');
  const size = await sizeOf(path);
  const file = createReadStream(path);
  const parser = pipeline(
    file,
    iconv.decodeStream(encoding),
    refusingUndecodable(encoding),
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: LIMITS.jsonBytes,
    }),
    // A failure in any stage also ends the loop below with that error.
    () => undefined,
  );
  try {
    for await (const first of parser) {
      // Taking all that is ready saves a promise per row.
      const rows = [first as string[]];
      while (parser.readableLength > 0) rows.push(parser.read() as string[]);
      yield { rows, fractionRead: file.bytesRead / size };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal(`Row ${Number(error.records) + 1} does not end. Check that its quotes are closed.`);
  }
}

async function sizeOf(path: string): Promise<number> {
  const entry = await stat(path).catch(() => null);
  if (!entry?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  if (entry.size > LIMITS.importBytes) throw new Refusal('An import file is at most 1 GB. Split this one.');
  return entry.size;
}

function refusingUndecodable(encoding: string) {
  const usual = /^utf-?8$/i.test(encoding) ? 'cp949 for CSV from Korean Excel' : 'utf-8 for most files';
  return async function* (chunks: AsyncIterable<string | Buffer>): AsyncGenerator<string | Buffer> {
    for await (const chunk of chunks) {
      if (chunk.includes('\ufffd') || chunk.includes('\0')) {
        throw new Refusal(
          `The file is not ${encoding} text. Pass --encoding ${usual}, or --encoding utf-16 for "Unicode text". ` +
            'Save a workbook as CSV first.',
        );
      }
      yield chunk;
    }
  };
}
