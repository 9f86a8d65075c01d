import type { ModelMatcher } from '@chageun/domain/rules/model-match';
import type { EntityManager } from 'typeorm';

/** Reads the cells of one column. `read` gets trimmed text that is never empty, and throws a `BadValue`. */
export interface Cell<Value> {
  read: (text: string, models: ModelMatcher) => Value;
  isOptional?: true;
}

export class BadValue extends Error {
  /** @param column Needed only outside a cell's `read`. */
  constructor(
    cause: string,
    readonly column?: string,
  ) {
    super(cause);
  }
}

/** A row of the table, by column name. Every record of a kind has the same columns in the same order. */
export type TableRecord = Record<string, string | number | boolean | null | readonly string[]>;

export interface ImportKind<Row = Record<string, unknown>> {
  table: string;
  /** The table's columns that identify a row. The first cells, in the same order, are their source. */
  identity: readonly string[];
  /** The file's columns, by heading. */
  cells: { [Heading in keyof Row]: Cell<Row[Heading]> };
  /** Optional columns, of which the file needs at least one. */
  needsOneOf?: readonly string[];
  /** Throws a `BadValue` when the row's cells do not agree. Columns left out keep their value or default. */
  toRecord(row: Row): TableRecord;
  /** Runs in the import's transaction, once the table has its new rows. */
  afterwards?(manager: EntityManager): Promise<unknown>;
}

export function importKind<Row extends Record<string, unknown>>(kind: ImportKind<Row>): ImportKind {
  return kind;
}
