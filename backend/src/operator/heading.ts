import type { ImportKind } from './import-kind.ts';
import { Refusal } from './refusal.ts';

const SEPARATORS = { ',': "','", ';': "';'", '\t': 'tab', '|': "'|'" };

function bare(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_"-]/g, '');
}

/** The columns that a kind needs and a row does not name. */
function missingFrom(row: string[], { cells, needsOneOf }: ImportKind): string[] {
  const named = new Set(row.map(bare));
  const needed = Object.keys(cells).filter((heading) => !cells[heading]?.isOptional);
  return [...needed.map((heading) => [heading]), ...(needsOneOf ? [needsOneOf] : [])]
    .filter((headings) => !headings.some((heading) => named.has(bare(heading))))
    .map((headings) => headings.join(' or '));
}

/** Where each of the kind's columns stands (-1 for an absent one), or null when the row is not the heading. */
export function placesIn(row: string[], kind: ImportKind): Map<string, number> | null {
  if (missingFrom(row, kind).length > 0) return null;
  const named = row.map(bare);
  return new Map(
    Object.keys(kind.cells).map((heading) => {
      const place = named.indexOf(bare(heading));
      if (place !== named.lastIndexOf(bare(heading))) throw new Refusal(`The heading has ${heading} twice.`);
      return [heading, place];
    }),
  );
}

/** Says why none of the file's first rows is the heading. */
export function noHeadingIn(rows: string[][], kind: ImportKind): Refusal {
  for (const [separator, option] of Object.entries(SEPARATORS)) {
    const split = rows.map((row) => row.flatMap((cell) => cell.split(separator)));
    if (split.some((row) => missingFrom(row, kind).length === 0)) {
      return new Refusal(`The columns are separated by ${option}. Pass --delimiter ${option}.`);
    }
  }
  const needed = missingFrom([], kind);
  const [fewest = needed] = rows.map((row) => missingFrom(row, kind)).sort((a, b) => a.length - b.length);
  return new Refusal(
    fewest.length < needed.length
      ? `The heading row lacks these columns: ${fewest.join(', ')}.`
      : `There is no heading row. It names these columns: ${needed.join(', ')}.`,
  );
}
