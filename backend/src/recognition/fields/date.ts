import { best, clamp, groupBy, logistic, sum } from '../statistics.ts';
import { DATE_LABELS } from '../vocabulary/dates.ts';
import { NOTICE } from '../vocabulary/notices.ts';
import { datesIn, type PrintedDate } from './printed-dates.ts';
import {
  cellsOf,
  clarityOf,
  columnGap,
  type Finding,
  type Row,
  type Span,
  squeeze,
  textIn,
  weakestLetter,
} from './rows.ts';

interface Vote extends PrintedDate {
  score: number;
}

const LABEL_VOTES = { payment: 3, issue: 1.5, start: -1.5, decoy: -7 };
const TIME_AFTER = /^.{0,9}?\d\d?\s?[:시]\s?\d\d/;
const WEEKDAY_AFTER = /^일?\.?\s?[([]([일월화수목금토])/;
const WEEKDAYS = '일월화수목금토';
const USUAL_AGE_YEARS = 15;

/** The day of payment. It is never after today. */
export function readDate(rows: readonly Row[], today: string): Finding<string> | undefined {
  const printed = rows.flatMap((row) => datesIn(row, today));
  const votes = printed
    .map((date) => ({ ...date, score: scoreOf(date, rows, today) }))
    .filter(({ score }) => score > 0);
  const [winner, runnerUp] = [...groupBy(votes, (vote) => vote.date)]
    .filter(([date]) => date <= today)
    .map(([date, group]) => ({ date, group, score: tally(group) }))
    .sort((a, b) => b.score - a.score);
  if (!winner || winner.score < 0.4) return undefined;

  const lead = winner.score - (runnerUp?.score ?? -2);
  const chosen = logistic(Math.min(1.2 * (lead - 1), 2 * (winner.score - 1.2)));
  const misread = winner.group.reduce(
    (chance, { span }) =>
      chance * clamp(Math.max(2.2 * (1 - weakestLetter(span)), 5 * (1 - clarityOf(span))), 0.03, 0.6),
    1,
  );
  // A better-placed date in the future is a misreading of the one that matters.
  const outranked = votes.some(({ date, score }) => date > today && score > winner.score);
  return {
    value: winner.date,
    span: best(winner.group, (vote) => vote.score)?.span,
    confidence: Math.min(
      chosen,
      1 - misread,
      outranked || winner.group.every((vote) => vote.lopsided) ? 0.5 : 1,
    ),
  };
}

/** Misreadings seldom agree, so even a faint repeat counts for much. */
function tally(votes: readonly Vote[]): number {
  const [first = 0, ...repeats] = votes.map((vote) => vote.score).sort((a, b) => b - a);
  return first + sum(repeats.slice(0, 3).map((score) => 1.5 + score / 4));
}

function scoreOf({ date, span, weight, lopsided }: PrintedDate, rows: readonly Row[], today: string): number {
  const before = span.row.text.slice(0, span.start);
  const after = span.row.text.slice(span.end, span.end + 20);
  const weekday = WEEKDAY_AFTER.exec(after)?.[1];
  const isPeriod = /^일?\.?\s?(?:~|까지|부터|이내|\)\s?(?:까지|이내))/.test(after) || /~\s?$/.test(before);
  const age = Number(today.slice(0, 4)) - Number(date.slice(0, 4));
  const evidence = sum([
    weight,
    labelVote(span, rows),
    lopsided ? -2 : 0,
    TIME_AFTER.test(after) ? 1.5 : 0,
    weekday === undefined ? 0 : weekday === WEEKDAYS[new Date(date).getUTCDay()] ? 1.5 : -1,
    isPeriod ? -4 : 0,
    NOTICE.test(squeeze(span.row.text)) ? -1.5 : 0,
  ]);
  return evidence * (0.5 + 0.5 * weakestLetter(span)) * (age > USUAL_AGE_YEARS ? 0.25 : 1);
}

function labelVote(span: Span, rows: readonly Row[]): number {
  const before = { row: span.row, start: Math.max(0, span.start - 16), end: span.start };
  const rowAbove = rows[span.row.index - 1];
  const above =
    rowAbove && cellsOf(rowAbove).find((cell) => columnGap(span, cell) === 0 && !/\d/.test(textIn(cell)));
  const label =
    DATE_LABELS.find(before) ?? (above && above.end - above.start < 10 ? DATE_LABELS.find(above) : undefined);
  if (!label || (label.meaning === 'decoy' && label.cost / label.term.length > 0.19)) return 0;
  return LABEL_VOTES[label.meaning];
}
