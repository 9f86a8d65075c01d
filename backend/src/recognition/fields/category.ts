import type { ExpenseCategory } from '@chageun/domain/contracts/log';
import { groupBy, logistic, sum } from '../statistics.ts';
import { STRONG_CUES, TRADE_CUES, WEAK_CUES } from '../vocabulary/categories.ts';
import { NOTICE } from '../vocabulary/notices.ts';
import { isUnmistakable, type Match } from './lexicon.ts';
import { type Finding, type Row, rowsOfText, squeeze, weakestLetter, wholeRow } from './rows.ts';

interface Evidence {
  rows: readonly Row[];
  merchant: string | undefined;
  /** Set when a quantity times a pump's or a charger's price gives the amount. */
  meteredAs: 'fuel' | 'charging' | undefined;
}

const WEIGHT = { metered: 4, trade: 3.5, strong: 3, ordinaryShop: 2, weak: 0.7 };
/** A shop's slip often doubles as a parking voucher. */
const PARKING_VOUCHER = /주차(?:권|할인|정산용|등록|확인|바코드)/;

/** What kind of spending a receipt is. With no sign of a car, it is `other`. */
export function readCategory({ rows, merchant, meteredAs }: Evidence): Finding<ExpenseCategory> {
  const facts = rows.filter(
    ({ text }) => !NOTICE.test(squeeze(text)) && !PARKING_VOUCHER.test(squeeze(text)),
  );
  const spans = facts.map(wholeRow);
  const named = rowsOfText(merchant ?? '').flatMap((row) => TRADE_CUES.findAll(wholeRow(row)));
  const cues = [
    ...weigh(lastWordOf(named.filter(isCue)), WEIGHT.trade),
    ...weigh(spans.flatMap((span) => STRONG_CUES.findAll(span)).filter(isCarCue), WEIGHT.strong),
    ...weigh(spans.flatMap((span) => WEAK_CUES.findAll(span)).filter(isCarCue), WEIGHT.weak),
    ...(meteredAs ? [{ category: meteredAs, weight: WEIGHT.metered }] : []),
    { category: 'other' as const, weight: WEIGHT.ordinaryShop },
  ];
  const scores = new Map(
    [...groupBy(cues, (cue) => cue.category)].map(([category, group]) => [
      category,
      sum(group.map((cue) => cue.weight)),
    ]),
  );
  const scoreOf = (category: ExpenseCategory): number => scores.get(category) ?? 0;

  // A station also sells washes and additives: its name tells only when no goods are named.
  const soldFuel = cues.some(
    ({ category, weight }) => category === 'fuel' && [WEIGHT.strong, WEIGHT.metered].includes(weight),
  );
  if (!soldFuel && Math.max(scoreOf('wash'), scoreOf('maintenance'), scoreOf('charging')) >= WEIGHT.strong)
    scores.delete('fuel');

  const [[value, score] = ['other' as const, 0], runnerUp] = [...scores].sort((a, b) => b[1] - a[1]);
  return { value, confidence: logistic(1.1 * (score - (runnerUp?.[1] ?? 0) - 0.5)) };
}

function isCue(match: Match<ExpenseCategory>): boolean {
  return (
    isUnmistakable(match) || (match.term.length === 3 && match.cost <= 0.4 && weakestLetter(match.span) < 0.9)
  );
}

function isCarCue(match: Match<ExpenseCategory>): boolean {
  return isCue(match) && match.meaning !== 'other';
}

/** A Korean name ends in what it is: a 휴게소주유소 sells fuel and a 주유소편의점 does not. */
function lastWordOf<Found extends Match<string>>(matches: Found[]): Found[] {
  return matches.sort((a, b) => a.span.end - b.span.end).slice(-1);
}

function weigh(
  matches: Match<ExpenseCategory>[],
  weight: number,
): { category: ExpenseCategory; weight: number }[] {
  return [...groupBy(matches, (match) => match.term).values()].map(([{ meaning }]) => ({
    category: meaning,
    weight,
  }));
}
