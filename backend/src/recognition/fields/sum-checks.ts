import { sum } from '../statistics.ts';
import type { MoneyRole } from '../vocabulary/money.ts';
import type { Figure } from './figures.ts';

/** VAT is a tenth of the supply price, give or take the rounding of each line. */
export function isVatOn(supply: number, vat: number): boolean {
  return vat >= 10 && Math.abs(supply / 10 - vat) <= 1.2 + Math.min(5, vat / 400);
}

/** The supply price plus its VAT, for when the total itself cannot be read. */
export function totalOfLabelledParts(figures: readonly Figure[]): number | undefined {
  const vat = figures.findLast(({ role }) => role === 'vat')?.value ?? 0;
  const exempt = figures.findLast(({ role }) => role === 'exempt')?.value ?? 0;
  const supply = figures.find(({ value }) => isVatOn(value, vat));
  return supply && supply.value + vat + exempt;
}

/** Scores a sum by how the other printed sums add up: above 0 where they confirm it as paid. */
export function arithmeticOf(figures: readonly Figure[]): (value: number) => number {
  const valuesOf = (wanted: (figure: Figure) => boolean): number[] => [
    ...new Set(figures.filter(wanted).map((figure) => figure.value)),
  ];
  const labelled = (...roles: MoneyRole[]): number[] =>
    valuesOf(({ role }) => !!role && roles.includes(role));
  const printed = valuesOf(() => true);
  const vats = labelled('vat');
  const supplies = labelled('supply');
  const exempt = [0, ...labelled('exempt')];
  const payments = labelled('paid', 'tender');
  const stated = labelled('paid', 'tender', 'total', 'tendered');

  const taxed = printed.flatMap((supply) =>
    printed.filter((vat) => isVatOn(supply, vat)).map((vat) => ({ supply, vat, total: supply + vat })),
  );
  const reductions = valuesOf((figure) => figure.role === 'discount' || figure.negative);
  const discounted = differences(labelled('total', 'charge', 'paid'), [
    ...reductions,
    sum(reductions),
  ]).filter(
    ({ from, rest }) => stated.includes(rest) && lastRowOf(rest, figures) > firstRowOf(from, figures),
  );
  const cashed = differences(labelled('tendered', 'paid', 'tender'), labelled('change'));
  const split = differences(labelled('total', 'paid'), payments).filter(
    ({ taken, rest }) => rest !== taken && payments.includes(rest),
  );

  const vatSupport = (value: number): number => {
    const taxable = exempt.map((part) => value - part);
    if (taxed.some(({ total }) => taxable.includes(total))) return 3.5;
    const agrees = (part: number): boolean =>
      vats.some((vat) => isVatOn(part - vat, vat)) ||
      supplies.some((supply) => isVatOn(supply, part - supply));
    return taxable.some(agrees) ? 2 : 0;
  };

  return (value) =>
    sum([
      vatSupport(value),
      taxed.some(
        ({ supply, vat, total }) => value === supply && (vats.includes(vat) || stated.includes(total)),
      )
        ? -3
        : 0,
      discounted.some(({ rest }) => rest === value) ? 2 : 0,
      discounted.some(({ from }) => from === value) ? -3 : 0,
      cashed.some(({ rest }) => rest === value) ? 2.5 : 0,
      cashed.some(({ from, rest }) => from === value && stated.includes(rest)) ? -3 : 0,
      split.some(({ from }) => from === value) ? 2 : 0,
      split.some(({ taken }) => taken === value) ? -3 : 0,
    ]);
}

function differences(wholes: number[], parts: number[]): { from: number; taken: number; rest: number }[] {
  return wholes.flatMap((from) =>
    parts.filter((taken) => taken > 0 && taken < from).map((taken) => ({ from, taken, rest: from - taken })),
  );
}

function firstRowOf(value: number, figures: readonly Figure[]): number {
  return figures.find((figure) => figure.value === value)?.span.row.index ?? 0;
}

function lastRowOf(value: number, figures: readonly Figure[]): number {
  return figures.findLast((figure) => figure.value === value)?.span.row.index ?? 0;
}
