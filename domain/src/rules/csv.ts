import { isExpense, type ExpenseCategory, type LogEntry } from '../contracts/log.ts';
import { oldestFirst } from './dated.ts';
import { isEnergy } from './expense.ts';

const COLUMNS = [
  'date',
  'car',
  'plate',
  'category',
  'amountKrw',
  'merchant',
  'odometerKm',
  'quantity',
  'unit',
  'fullTank',
  'missedPrevious',
  'note',
] as const;
type Column = (typeof COLUMNS)[number];
type Cell = string | number | null | undefined;

export interface CsvWords {
  heading: (column: Column) => string;
  category: (category: ExpenseCategory | 'odometer') => string;
  yesOrNo: (answer: boolean) => string;
}

export interface CarToExport {
  name: string;
  plate: string;
  entries: readonly LogEntry[];
}

// Korean Excel reads a file without it as CP949.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

function written(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function cellsOf(entry: LogEntry, words: CsvWords): Partial<Record<Column, Cell>> {
  if (!isExpense(entry))
    return { date: entry.date, category: words.category('odometer'), odometerKm: entry.km };
  return {
    ...entry,
    category: words.category(entry.category),
    fullTank: entry.category === 'fuel' ? words.yesOrNo(entry.fullTank) : null,
    missedPrevious: isEnergy(entry.category) ? words.yesOrNo(entry.missedPrevious) : null,
  };
}

/** One row for each expense and reading, car by car and oldest first. */
export function logAsCsv(cars: readonly CarToExport[], words: CsvWords): string {
  const rows = cars.flatMap(({ name, plate, entries }) =>
    [...entries].sort(oldestFirst).map((entry) => {
      const cells = { ...cellsOf(entry, words), car: name, plate };
      return COLUMNS.map((column) => cells[column]);
    }),
  );
  const lines = [COLUMNS.map((column) => words.heading(column)), ...rows].map(
    (row) => `${row.map(written).join(',')}\r\n`,
  );
  return BYTE_ORDER_MARK + lines.join('');
}
