const UNITS = /^(?:₩|\\|krw)|(?:원|won|krw|km|kwh|l|리터)$/g;
const WHOLE = /^(?:\d+|\d{1,3}(?:,\d{3})+)$/;
const DECIMAL = /^(?:\d+|\d{1,3}(?:,\d{3})+(?=\.))?(?:[.,]\d{0,3})?$/;

function bare(typed: string): string {
  return typed.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(UNITS, '');
}

/** Won or kilometres as people write them: `50,000`, `50000원`, `₩50,000`, `５００００`. Null for anything else. */
export function readWholeNumber(typed: string): number | null {
  const text = bare(typed);
  return WHOLE.test(text) ? Number(text.replace(/,/g, '')) : null;
}

/** Litres or kWh, to three decimals. Some keypads have a comma for the point, and no tank holds 41,765 L. */
export function readDecimal(typed: string): number | null {
  const text = bare(typed);
  if (!/\d/.test(text) || !DECIMAL.test(text)) return null;
  return Number(text.replace(/,/g, text.includes('.') ? '' : '.'));
}

/** Regroups a whole number while it is typed. Anything else is left for `readWholeNumber` to refuse. */
export function groupDigits(typed: string): string {
  const text = bare(typed);
  if (!/^[\d,]*$/.test(text)) return typed;
  return text.replace(/,/g, '').replace(/\B(?=(\d{3})+$)/g, ',');
}
