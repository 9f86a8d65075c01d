import { best, clamp, groupBy, logistic, median, sum } from '../statistics.ts';
import type { MoneyRole } from '../vocabulary/money.ts';
import { NOTICE } from '../vocabulary/notices.ts';
import { differingPlaces } from './digits.ts';
import type { Figure } from './figures.ts';
import { type Finding, heightOf, type Row, squeeze, weakestLetter } from './rows.ts';
import { arithmeticOf, totalOfLabelledParts } from './sum-checks.ts';
import { isPayment, voidedSums } from './voided.ts';

interface Candidate {
  value: number;
  printed: [Figure, ...Figure[]];
  /** What the other printed sums say for or against it. */
  arithmetic: number;
  score: number;
}

const VOTES: Partial<Record<MoneyRole, number>> = { paid: 5, total: 4, tender: 3, charge: 2, tendered: 1 };
const OBJECTIONS: Partial<Record<MoneyRole, number>> = {
  supply: 1.5,
  vat: 3,
  discount: 1.5,
  change: 2,
  deposit: 6,
};
const NEVER_PAID: readonly (MoneyRole | undefined)[] = ['balance', 'code', 'unitPrice'];
const UNCONVINCING = 3;
const MOST_FIGURES = 300;
const DEPOSIT_STEP = 1000;

/** What was paid, or `void` for a refund or a failed approval. */
export function readAmount(
  rows: readonly Row[],
  all: readonly Figure[],
): Finding<number> | 'void' | undefined {
  const figures = all.filter(couldBeMoney).slice(-MOST_FIGURES);
  const ranked = rank(figures);
  const voided = voidedSums(rows, figures);
  const [winner, runnerUp] = ranked.filter(({ value }) => !voided.has(value));
  if (voided.size > 0 && !(winner && outlives(winner, voided, ranked))) return 'void';
  const rebuilt = totalOfLabelledParts(figures);
  if (rebuilt && rebuilt !== winner?.value && (winner?.score ?? 0) < UNCONVINCING)
    return { value: rebuilt, confidence: 0.5 };
  if (!winner || winner.score <= 0) return undefined;

  const shown = best(winner.printed, (figure) => voteOf(figure) + 3 * weakestLetter(figure.span));
  return { value: winner.value, span: shown?.span, confidence: confidenceIn(winner, runnerUp) };
}

function couldBeMoney(figure: Figure): boolean {
  if (figure.value === 0 || NEVER_PAID.includes(figure.role)) return false;
  if (figure.role) return figure.moneyLike || figure.value >= (voteOf(figure) > 0 ? 100 : 1);
  if (NOTICE.test(squeeze(figure.span.row.text)) && !/결제|승인/.test(figure.span.row.text)) return false;
  return figure.moneyLike || (figure.value >= 10 && figure.value < 1_000_000);
}

function voteOf({ role, certainty }: Figure): number {
  return role ? (VOTES[role] ?? 0) * certainty : 0;
}

function rank(figures: readonly Figure[]): Candidate[] {
  const check = arithmeticOf(figures);
  const usualHeight = median(figures.map(({ span }) => heightOf(span)));
  const largest = Math.max(
    ...figures.map(({ value, moneyLike, role }) => (moneyLike && role !== 'tendered' ? value : 0)),
  );
  const isLoneSum = figures.every(({ value, moneyLike }) => value === largest || !moneyLike);
  const candidates = [...groupBy(figures, (figure) => figure.value)].map(([value, printed]) => {
    const votes = printed.map(voteOf).sort((a, b) => b - a);
    const objections = printed.map(({ role, certainty }) => (role ? (OBJECTIONS[role] ?? 0) * certainty : 0));
    const height = Math.max(...printed.map(({ span }) => heightOf(span)));
    const arithmetic = check(value);
    const score = sum([
      ...votes.map((vote, place) => vote * 0.4 ** place),
      -Math.max(...objections),
      0.7 * Math.min(3, printed.length - 1),
      clamp(2 * (height / usualHeight - 1.1), 0, 1),
      value === largest ? (isLoneSum ? 2.5 : 1) : 0,
      value % 10 === 0 ? 0.3 : -0.5,
      printed.some((figure) => figure.moneyLike) ? 0 : value < 1000 ? -1.5 : -2.5,
      arithmetic,
    ]);
    return { value, printed, arithmetic, score };
  });
  return candidates.sort((a, b) => b.score - a.score);
}

/** A charge stands when what was cancelled is a pump's round deposit, or a part of the purchase. */
function outlives(winner: Candidate, voided: ReadonlySet<number>, ranked: readonly Candidate[]): boolean {
  if (winner.arithmetic < 0 || winner.printed.every((figure) => voteOf(figure) === 0 || figure.negative))
    return false;
  const isDeposit = (value: number): boolean => value > winner.value && (value + 1) % DEPOSIT_STEP <= 1;
  return [...voided].every(isDeposit) || (winner === ranked[0] && winner.printed.some(isPayment));
}

/** The lesser of two certainties: that this sum is the one paid, and that its digits are right. */
function confidenceIn(winner: Candidate, runnerUp: Candidate | undefined): number {
  const lead = winner.score - Math.max(0, runnerUp?.score ?? 0);
  const chosen = logistic(Math.min(0.9 * (lead - 1.7), 1.2 * (winner.score - 2.6)));

  const clarity = winner.printed.map(({ span }) => weakestLetter(span));
  const misread = clarity.reduce((chance, clear) => chance * clamp(2.5 * (1 - clear), 0.03, 0.65), 1);
  const hasTwin = runnerUp && lead < 4 && differingPlaces(String(winner.value), String(runnerUp.value)) === 1;
  const doubt = winner.arithmetic >= 2 ? 0.2 * misread : hasTwin ? Math.max(0.45, misread) : misread;
  return Math.min(chosen, 1 - doubt);
}
