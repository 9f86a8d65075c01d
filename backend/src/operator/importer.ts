import type { DataSource } from 'typeorm';
import { CatalogueService } from '../catalogue/catalogue.service.ts';
import { type CsvFormat, readCsv } from './csv-file.ts';
import type { ImportKind } from './import-kind.ts';
import { RowReader } from './row-reader.ts';
import { type NumberedRecord, StagingTable } from './staging-table.ts';

export interface ImportOptions extends Partial<CsvFormat> {
  onProgress?: (rows: number, fractionRead: number) => void;
}

export interface ImportResult {
  rows: number;
  added: number;
  changed: number;
}

/** Adds a file's new rows and replaces those that changed: all of them or, with a `Refusal`, none. */
export async function importFile(
  database: DataSource,
  kind: ImportKind,
  path: string,
  { encoding = 'utf-8', delimiter = ',', onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const reader = new RowReader(kind, await new CatalogueService(database).matcher());
  let rows = 0;

  async function* readRecords(): AsyncGenerator<NumberedRecord[], undefined> {
    for await (const batch of readCsv(path, { encoding, delimiter })) {
      const records: NumberedRecord[] = [];
      for (const row of batch.rows) {
        const record = reader.read(row);
        if (record) records.push({ rowNumber: reader.rowNumber, record });
      }
      rows += records.length;
      onProgress?.(rows, batch.fractionRead);
      if (records.length > 0) yield records;
    }
    reader.finish();
  }

  // The first record tells which of the table's columns the kind fills.
  const batches = readRecords();
  const { value: first = [] } = await batches.next();
  if (!first[0]) return { rows, added: 0, changed: 0 };
  const columns = Object.keys(first[0].record);

  async function* allBatches(): AsyncGenerator<NumberedRecord[]> {
    yield first;
    yield* batches;
  }

  return database.transaction(async (manager) => {
    const staged = new StagingTable(manager, kind, columns);
    await staged.fill(allBatches());
    await staged.refuseContradictions();
    const counts = await staged.merge();
    await kind.afterwards?.(manager);
    return { rows, ...counts };
  });
}
