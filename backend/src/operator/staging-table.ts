import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { EntityManager } from 'typeorm';
import type { ImportKind, TableRecord } from './import-kind.ts';
import { badRows, MOST_FAULTS_LISTED } from './row-reader.ts';

export interface NumberedRecord {
  rowNumber: number;
  record: TableRecord;
}

const SPECIAL = /[\\\t\n\r]/;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t' };

/** Holds a file's records until all have been checked. It lasts as long as the manager's transaction. */
export class StagingTable {
  constructor(
    private readonly manager: EntityManager,
    private readonly kind: ImportKind,
    private readonly columns: string[],
  ) {}

  async fill(batches: AsyncIterable<NumberedRecord[]>): Promise<void> {
    await this.manager.query(
      `CREATE TEMPORARY TABLE staged ON COMMIT DROP AS
       SELECT 0 AS row_in_file, ${listed('stored', this.columns)} FROM ${this.kind.table} stored WITH NO DATA`,
    );
    const client = (await this.manager.queryRunner?.connect()) as pg.PoolClient;
    await pipeline(
      async function* () {
        for await (const batch of batches) yield batch.map(copyLine).join('');
      },
      client.query(copyFrom('COPY staged FROM STDIN')),
    );
    await this.manager.query(
      `SET LOCAL work_mem = '128MB'; SET LOCAL jit = off; ANALYZE staged ("${this.kind.identity.join('", "')}")`,
    );
  }

  /** A repeated row is harmless, but two that disagree leave no way to tell which is meant. */
  async refuseContradictions(): Promise<void> {
    const { identity, cells } = this.kind;
    const contradictions = await this.manager.query<{ row: number; earlier: number }[]>(
      `WITH repeated AS (
         SELECT min(row_in_file) AS row_in_file FROM staged
         GROUP BY ${listed('staged', identity)} HAVING count(*) > 1
       ), dropped AS (
         DELETE FROM staged later USING repeated JOIN staged earlier USING (row_in_file)
         WHERE ${same('later', 'earlier', identity)} AND later.row_in_file > earlier.row_in_file
         RETURNING later.row_in_file AS row, earlier.row_in_file AS earlier,
                   ${differ('later', 'earlier', this.columns)} AS differs
       )
       SELECT row, earlier FROM dropped WHERE differs ORDER BY row LIMIT ${MOST_FAULTS_LISTED}`,
    );
    if (contradictions.length === 0) return;
    const headings = Object.keys(cells).slice(0, identity.length).join(' and ');
    throw badRows(
      contradictions.map(
        ({ row, earlier }) => `Row ${row}, column ${headings}: repeats row ${earlier} with other values`,
      ),
    );
  }

  /** Two plain statements under a lock take half the time of `ON CONFLICT`. Readers are not held up. */
  async merge(): Promise<{ added: number; changed: number }> {
    const { table, identity } = this.kind;
    const columns = `"${this.columns.join('", "')}"`;
    await this.manager.query(`LOCK TABLE ${table} IN SHARE ROW EXCLUSIVE MODE`);
    const changed = await this.rowsAffectedBy(
      `UPDATE ${table} stored SET (${columns}) = ROW(${listed('staged', this.columns)}) FROM staged
       WHERE ${same('stored', 'staged', identity)} AND ${differ('stored', 'staged', this.columns)}`,
    );
    const added = await this.rowsAffectedBy(
      `INSERT INTO ${table} (${columns}) SELECT ${listed('staged', this.columns)} FROM staged
       WHERE NOT EXISTS (SELECT FROM ${table} stored WHERE ${same('stored', 'staged', identity)})
       ORDER BY ${listed('staged', identity)}`,
    );
    return { added, changed };
  }

  private async rowsAffectedBy(statement: string): Promise<number> {
    return (await this.manager.queryRunner?.query(statement, [], true))?.affected ?? 0;
  }
}

function listed(table: string, columns: readonly string[]): string {
  return columns.map((column) => `${table}."${column}"`).join(', ');
}

function same(one: string, other: string, columns: readonly string[]): string {
  return `(${listed(one, columns)}) = (${listed(other, columns)})`;
}

function differ(one: string, other: string, columns: readonly string[]): string {
  return `(${listed(one, columns)}) IS DISTINCT FROM (${listed(other, columns)})`;
}

/** One row in the text format of `COPY`. */
function copyLine({ rowNumber, record }: NumberedRecord): string {
  let line = String(rowNumber);
  for (const value of Object.values(record)) line += `\t${copyValue(value)}`;
  return `${line}\n`;
}

function copyValue(value: TableRecord[string]): string {
  if (value === null) return '\\N';
  if (typeof value === 'object') {
    return copyValue(`{${value.map((item) => `"${item.replace(/["\\]/g, '\\$&')}"`).join()}}`);
  }
  if (typeof value !== 'string' || !SPECIAL.test(value)) return String(value);
  // Every kind of line break inside a cell is stored as a line feed.
  return value.replace(/[\\\t\n]|\r\n?/g, (special) => ESCAPES[special] ?? '\\n');
}
