import { anyOf } from './lexicon.ts';
import { readReceipt, type Receipt } from './receipt.ts';
import { rowsOfText } from './rows.ts';

interface CardMessage {
  sum: string;
  when: string;
  merchant: string;
  kind: 'charge' | 'cancellation' | 'refusal';
}

const ISSUERS =
  anyOf(`KB국민 KB 국민 신한 삼성 현대 롯데 하나 우리 NH농협 NH 농협 비씨 BC 씨티 IBK기업 IBK 기업 수협 광주 전북 부산 대구
  카카오뱅크 토스뱅크 케이뱅크 우체국 새마을 MG 신협`).source;
const CARD = new RegExp(
  String.raw`(?<![가-힣A-Z])${ISSUERS}(?:\s?(?:카드|체크|신용|법인|가족|BC))*(?:\s?[A-Z]{1,4}(?=\s*(?:승인|취소)))?\s?\(?(?:[\d*]{4}(?![\d,]*원))?\)?(?=승인|취소|거절|[\s\]]|$)`,
);
const SENDER = /\[(?:Web|국외|국제)\s?발신\]/gi;
const RUNNING_TOTAL =
  /(?:총\s?)?(?:누적|누계|잔액|잔여|한도|포인트|적립)[가-힣]{0,4}[\s:-]{0,3}\d[\d,]*\s?[원P점]?/g;
const SUM = /(?<![\d,*])(?:\d[\d,]{0,11}(?=\s?원)|\d{1,3}(?:,\d{3})+)/;
const WHEN =
  /(?<![\d,])(?:(?:\d{4}|\d\d)[-/.])?(?:\d\d?[-/.]\d\d?|\d\d?월\s?\d\d?일)(?:\s?\(.\))?(?:\s?\d\d?:\d\d(?::\d\d)?|(?![\d-]))/;
const REFUSED = /승인\s?(?:거절|거부|실패)|거절|한도\s?초과|잔액\s?부족/;
const FILLER =
  /[가-힣]{1,2}\*+[가-힣]?님?|[가-힣]{2,4}(?:고객|회원)?님|\(?[\d*]*\*[\d*]*\)?|\(\d{4}\)|\(?(?:일시불|(?:할부\s?)?\d+개월)\)?|(?<![가-힣])[[(]?(?:체크카드|체크|신용|국내|[가선]?승인|부분|취소|사용|결제|출금|완료)+[\])]?(?![가-힣])/g;
/** A message with labelled fields is laid out like a receipt, and is read as one. */
const LABELLED = /(?:금액|합계|가맹점명?|상호|구매처|사용처|일시)\s*[:\t]|합\s?계|부가세/;

/** Reads pasted text: a card company's messages about one payment, or a receipt's own text. */
export function readPastedText(pasted: string, today: string): Receipt {
  const rows = rowsOfText(pasted);
  const text = rows.map((row) => row.text).join('\n');
  const messages = LABELLED.test(text) ? [] : splitMessages(text).flatMap((message) => parse(message) ?? []);
  const standing = withoutCancelled(messages);
  const message = standing.at(-1) ?? messages.at(-1);
  if (!message) return readReceipt(rows, today);

  const slip = [
    `가맹점명: ${message.merchant}`,
    `승인일시: ${message.when}`,
    `${standing.length > 0 ? '승인금액' : '취소금액'}: ${message.sum}원`,
  ];
  const receipt = readReceipt(rowsOfText(slip.join('\n')), today);
  // With several payments pasted, the last is only a guess at the one meant.
  if (standing.length > 1 && receipt.findings.amountKrw) receipt.findings.amountKrw.confidence = 0.5;
  return receipt;
}

/** A message starts at a sender's mark, or at a card's name once the last one has its sum and time. */
function splitMessages(text: string): string[] {
  return text.split(SENDER).flatMap((part) => {
    const messages: string[] = [];
    let current = '';
    for (const line of part.replace(RUNNING_TOTAL, '').split('\n')) {
      const namesCard = CARD.test(line) && /카드|승인|취소|\]|[\d*]{4}/.test(line);
      const opens = (namesCard && WHEN.test(current)) || SUM.test(line);
      if (opens && SUM.test(current)) {
        messages.push(current);
        current = '';
      }
      current += `${line}\n`;
    }
    return [...messages, current];
  });
}

function parse(message: string): CardMessage | undefined {
  const sum = SUM.exec(message)?.[0];
  const when = WHEN.exec(message)?.[0] ?? '';
  if (!sum || !(when || /승인|취소|결제|카드/.test(message))) return undefined;

  const leftovers = (text: string): string[] =>
    text
      .replace(new RegExp(`-?${sum}\\s?원?`), '\n')
      .replace(new RegExp(REFUSED, 'g'), '\n')
      .replace(FILLER, '\n')
      .split(/[\n\t]/)
      .map((piece) => piece.trim())
      .filter((piece) => /\p{L}.*\p{L}/u.test(piece));
  // The merchant nearly always follows the time, and its name may begin like an issuer's.
  const [before = '', after = ''] = when ? message.split(when) : [message];
  const merchant = leftovers(after)[0] ?? leftovers(before.replace(CARD, '\n')).at(-1) ?? '';
  return {
    sum: sum.replaceAll(',', ''),
    when: when.includes(':') ? when : `${when} 00:00`,
    merchant,
    kind: REFUSED.test(message) ? 'refusal' : message.includes('취소') ? 'cancellation' : 'charge',
  };
}

/** Each cancellation removes one charge of the same sum, such as a pump's deposit. */
function withoutCancelled(messages: readonly CardMessage[]): CardMessage[] {
  const charges = messages.filter(({ kind }) => kind === 'charge');
  for (const cancellation of messages.filter(({ kind }) => kind === 'cancellation')) {
    const cancelled = charges.findIndex(({ sum }) => sum === cancellation.sum);
    if (cancelled >= 0) charges.splice(cancelled, 1);
  }
  return charges;
}
