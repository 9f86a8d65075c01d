import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DataSource } from 'typeorm';
import type { ImportKind } from '../backend/src/operator/import-kind.ts';
import { importFile, type ImportResult } from '../backend/src/operator/importer.ts';

export type CsvRow = Record<string, string | number | undefined>;

/** Sends generated rows through the operator's importer, by way of a temporary file. */
export async function importRows(
  database: DataSource,
  kind: ImportKind,
  rows: readonly CsvRow[],
): Promise<ImportResult> {
  const headings = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const lines = rows.map((row) =>
    headings.map((heading) => `"${String(row[heading] ?? '').replaceAll('"', '""')}"`),
  );
  const folder = await mkdtemp(join(tmpdir(), 'chageun-rows-'));
  try {
    const file = join(folder, `${kind.table}.csv`);
    await writeFile(file, [headings, ...lines].map((cells) => cells.join(',')).join('\n'));
    return await importFile(database, kind, file);
  } finally {
    await rm(folder, { recursive: true });
  }
}
