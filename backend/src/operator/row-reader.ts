import type { ModelMatcher } from '@chageun/domain/rules/model-match';
import { noHeadingIn, placesIn } from './heading.ts';
import { BadValue, type Cell, type ImportKind, type TableRecord } from './import-kind.ts';
import { Refusal } from './refusal.ts';

export const MOST_FAULTS_LISTED = 50;
const MOST_TITLE_ROWS = 30;
const LONGEST_VALUE_SHOWN = 40;
// What people and database exports write in an optional column that has no value.
const NO_VALUE = /^(?:-|null|nan|#?n\/?a|\\N|없음)$/i;

interface Column {
  heading: string;
  place: number;
  cell: Cell<unknown>;
}

export function badRows(faults: string[]): Refusal {
  const more = faults.length >= MOST_FAULTS_LISTED ? ['There may be more: only the first are listed.'] : [];
  return new Refusal([...faults, ...more].join('\n'));
}

/** Takes a file's rows in order: skips down to the heading, turns the rest into records and notes each fault. */
export class RowReader {
  rowNumber = 0;
  private columns: Column[] | null = null;
  private width = 0;
  private readonly titleRows: string[][] = [];
  private readonly faults: string[] = [];

  constructor(
    private readonly kind: ImportKind,
    private readonly models: ModelMatcher,
  ) {}

  /** Null for a row that holds no record or has a fault. */
  read(row: string[]): TableRecord | null {
    this.rowNumber += 1;
    if (!row.some(hasText)) return null;
    if (!this.columns) return this.lookForHeading(row);
    if (this.faults.length >= MOST_FAULTS_LISTED) throw badRows(this.faults);
    if (row.findLastIndex(hasText) < this.width) return this.toRecord(row, this.columns);
    this.note(
      `${this.width + 1}`,
      'is past the last heading; put quotes around a value that holds the separator',
    );
    return null;
  }

  /** Throws unless the whole file was good. */
  finish(): void {
    if (!this.columns) throw noHeadingIn(this.titleRows, this.kind);
    if (this.faults.length > 0) throw badRows(this.faults);
  }

  private lookForHeading(row: string[]): null {
    const places = placesIn(row, this.kind);
    if (places) {
      this.width = row.findLastIndex(hasText) + 1;
      this.columns = Object.entries(this.kind.cells).map(([heading, cell]) => ({
        heading,
        cell,
        place: places.get(heading) ?? -1,
      }));
    } else if (this.titleRows.push(row) > MOST_TITLE_ROWS) {
      throw noHeadingIn(this.titleRows, this.kind);
    }
    return null;
  }

  private toRecord(row: string[], columns: Column[]): TableRecord | null {
    const faultsBefore = this.faults.length;
    const values: Record<string, unknown> = {};
    for (const { heading, place, cell } of columns) {
      const text = place < 0 ? '' : (row[place]?.trim() ?? '');
      try {
        values[heading] = this.valueOf(cell, text);
      } catch (error) {
        if (!(error instanceof BadValue)) throw error;
        this.note(heading, text ? `${quoted(text)} ${error.message}` : error.message);
      }
    }
    if (this.faults.length > faultsBefore) return null;
    try {
      return this.kind.toRecord(values);
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      this.note(error.column, error.message);
      return null;
    }
  }

  private valueOf(cell: Cell<unknown>, text: string): unknown {
    if (cell.isOptional && (text === '' || NO_VALUE.test(text))) return null;
    if (text === '') throw new BadValue('is empty');
    return cell.read(text, this.models);
  }

  private note(column: string | undefined, cause: string): void {
    this.faults.push(`Row ${this.rowNumber}${column ? `, column ${column}` : ''}: ${cause}`);
  }
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function quoted(text: string): string {
  return JSON.stringify(text.length > LONGEST_VALUE_SHOWN ? `${text.slice(0, LONGEST_VALUE_SHOWN)}…` : text);
}
