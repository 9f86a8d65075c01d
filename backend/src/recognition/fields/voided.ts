import { VOID_HEADINGS } from '../vocabulary/money.ts';
import { NOTICE } from '../vocabulary/notices.ts';
import type { Figure } from './figures.ts';
import { isUnmistakable } from './lexicon.ts';
import { type Row, squeeze, wholeRow } from './rows.ts';

const LONE_HEADING = /^[^가-힣\d]*(?:반품|취소|환불)[^가-힣\d]*$|[[(<](?:반품|취소|환불)[\])>]/;
const LONGEST_HEADING = 16;

/** The sums that a slip shows as refunded, cancelled or refused. */
export function voidedSums(rows: readonly Row[], figures: readonly Figure[]): Set<number> {
  const sums = figures.filter((figure) => figure.moneyLike && figure.value > 0);
  const payments = sums.filter(isPayment);
  const labelled = sums.filter((figure) => figure.role === 'cancelled');
  const negative = payments.every((figure) => figure.negative) ? payments : [];
  const headed = rows.filter(isVoidHeading).flatMap((heading) => {
    const under = (figure: Figure): boolean => figure.span.row.index >= heading.index;
    const stated = sums.filter(
      (figure) => isPayment(figure) || figure.role === 'cancelled' || figure.role === 'deposit',
    );
    const candidates = stated.length > 0 ? stated : sums;
    // Under the sums, "결제 취소" is an app's button, while a refusal is the terminal's answer.
    const isAnswer = /거절|거부|실패|초과|부족|완료|되었/.test(heading.text);
    return candidates.find(under) ?? (isAnswer ? candidates.slice(-1) : []);
  });
  return new Set([...labelled, ...negative, ...headed].map((figure) => figure.value));
}

export function isPayment({ role }: Figure): boolean {
  return role === 'paid' || role === 'total' || role === 'tender';
}

function isVoidHeading(row: Row): boolean {
  const text = squeeze(row.text);
  // Beside a price, the same word strikes out one item.
  if (LONE_HEADING.test(text)) return !NOTICE.test(text) && !/\d,\d{3}/.test(text);
  const match = VOID_HEADINGS.find(wholeRow(row));
  if (!match || !isUnmistakable(match)) return false;
  const rest = squeeze(row.text.slice(match.span.end));
  if (/^(?:시|는|및|일|요청|신청|안내|규정|금액)/.test(rest) || NOTICE.test(rest)) return false;
  return text.replace(/[^가-힣]/g, '').length <= LONGEST_HEADING;
}
