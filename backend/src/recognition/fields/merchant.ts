import { clamp, logistic, mean, median, sum } from '../statistics.ts';
import { INTERMEDIARIES, NAME_WORDS, REGIONS, STOCK_WORDS, SURNAMES } from '../vocabulary/merchants.ts';
import { MONEY_LABELS } from '../vocabulary/money.ts';
import { DATE_LABELS } from '../vocabulary/dates.ts';
import { NOTICE } from '../vocabulary/notices.ts';
import { BUSINESS_NUMBER } from './business-number.ts';
import type { Figure } from './figures.ts';
import { isUnmistakable } from './lexicon.ts';
import { type NameCandidate, nameCandidates } from './name-candidates.ts';
import { spellName } from './name-spelling.ts';
import { clarityOf, type Finding, heightOf, type Row, type Span, squeeze, wholeRow } from './rows.ts';

/** Where the parts of a receipt lie, as row numbers. */
interface Landmarks {
  /** Rows with the seller's business number, address or phone. */
  details: number[];
  priced: Set<number>;
  firstPriced: number;
  /** A message has no header and no list of goods, and may name the seller anywhere. */
  isMessage: boolean;
  usualHeight: number;
}

const ADDRESS = new RegExp(
  [
    String.raw`^${REGIONS.source}(?:특별|광역|자치)*[시도]?\s?[가-힣]{1,4}[시군구](?:\s|[가-힣]+[로길동읍면구])`,
    String.raw`[가-힣][시군구]\s[가-힣\d]+[로길동읍면구](?:\s|\d|$)`,
    String.raw`[가-힣][로길동리]\s?\d+(?:-\d|번|길|가|,|\s|\(|$)`,
    String.raw`특별시|광역시|\d+층|\d+번지|\d+호(?!점)`,
  ].join('|'),
);
const WEB_ADDRESS = /WWW|HTTP|\.COM|\.KR/;
const BARE_BRANCH = /^\S{2,6}점$/;
const PHONE = /(?<!\d)0\d{1,2}\s?[-)]\s?\d{3,4}-\d{4}/;
const PERSON = new RegExp(`^[${SURNAMES}][가-힣*][^점]님?(?:외\\d명?)?$`);
const COMPANY = /\([주유사재]\)|주식회사|유한회사|법인/;
const GOODS_HEADING = /^(?:상?품명?|메뉴명?).*(?:단가|수[량랑람]|금액)/;
const LABEL_VOTES = { name: 7, looseName: 4, other: -6 };
const WEAKEST_NAME = 1;

/** Who was paid. */
export function readMerchant(rows: readonly Row[], figures: readonly Figure[]): Finding<string> | undefined {
  const landmarks = landmarksOf(rows, figures);
  const ranked = nameCandidates(rows)
    .map((candidate) => {
      const spelling = spellName(candidate.span);
      const score = wordingScore(candidate, spelling.name) + placeScore(candidate, landmarks);
      return { ...candidate, ...spelling, score };
    })
    .sort((a, b) => b.score - a.score);
  const [winner, ...others] = ranked;
  if (!winner || winner.score < WEAKEST_NAME) return undefined;

  // "강서점" says where but not who, so the chain's name near it serves better.
  const isChainNearby = ({ span, score }: (typeof ranked)[number]): boolean =>
    score > WEAKEST_NAME &&
    Math.abs(span.row.index - winner.span.row.index) <= 4 &&
    NAME_WORDS.findAll(span, isUnmistakable).some(({ meaning }) => meaning === 'brand');
  const shown = (BARE_BRANCH.test(winner.name) ? ranked.find(isChainNearby) : undefined) ?? winner;
  const rival = others.find(({ name }) => name !== shown.name && !namesTheSame(name, winner.name));
  const lead = winner.score - Math.max(0, rival?.score ?? 0);
  const chosen = logistic(Math.min(1.2 * (lead - 0.6), winner.score - 2.6));
  const wrongShare = mean(shown.confidences.map((confidence) => 1 - confidence));
  const legible = logistic(25 * (0.13 - wrongShare));
  return { value: shown.name, span: shown.span, confidence: Math.min(chosen, legible) };
}

function landmarksOf(rows: readonly Row[], figures: readonly Figure[]): Landmarks {
  const isDetail = ({ text }: Row): boolean =>
    BUSINESS_NUMBER.test(text) || /사업자|대표/.test(squeeze(text)) || ADDRESS.test(text) || PHONE.test(text);
  const priced = figures.filter((figure) => figure.moneyLike).map((figure) => figure.span.row.index);
  const details = rows
    .filter((row) => isDetail(row) && !NOTICE.test(squeeze(row.text)))
    .map((row) => row.index);
  const goods = rows.find((row) => GOODS_HEADING.test(squeeze(row.text)));
  return {
    details,
    isMessage: details.length === 0 && !goods,
    priced: new Set(priced),
    firstPriced: Math.min(priced[0] ?? rows.length, goods?.index ?? rows.length),
    usualHeight: median(rows.map((row) => heightOf(wholeRow(row)))) || 1,
  };
}

/** How much the words themselves look like a business's name. */
function wordingScore({ span, label }: NameCandidate, name: string): number {
  const text = squeeze(name);
  const known = NAME_WORDS.findAll(span).filter(
    (match) => isUnmistakable(match) || text.includes(match.term),
  );
  const isBrand = known.some(({ meaning }) => meaning === 'brand') || /^CU(?![A-Z])/.test(text);
  const isTrade = known.some(({ meaning }) => meaning === 'trade');
  const isBranch = /[가-힣A-Z\d]{2}점\)?$/.test(text) && !/(?:\d|가맹|편의|전문|음식|할인)점$/.test(text);
  const isNamed = label?.meaning === 'name';
  const isPlain = !isBrand && !isTrade && !isBranch;
  return sum([
    label ? LABEL_VOTES[label.meaning] * (1 - label.cost / label.term.length) : 0,
    Math.min(5, sum([isBrand ? 2.5 : 0, isTrade ? 2 : 0, isBranch ? 3 : 0, COMPANY.test(text) ? 2 : 0])),
    -7 * stockShare(span, text),
    NOTICE.test(text) || WEB_ADDRESS.test(text) ? -8 : NOTICE.test(squeeze(span.row.text)) ? -2 : 0,
    INTERMEDIARIES.test(text) ? -4 : 0,
    ADDRESS.test(name) ? (isBranch ? -2 : -5) : 0,
    PERSON.test(text) && isPlain && !isNamed ? -2 : 0,
    /[가-힣]/.test(text) ? 0 : -1.2,
    text.length <= 2 && isPlain ? -2 : 0,
    -0.3 * Math.max(0, text.length - 20),
    /[:*=%"?]|\d,\d{3}|\d월\d+일/.test(text) ? -2.5 : 0,
    /^[^(]{2,}\)/.test(text) ? -2 : 0,
    -7 * Math.max(0, 0.9 - clarityOf(span)),
  ]);
}

/** The share of a text that is headings and labels, raised so that one such word tells. */
function stockShare(span: Span, text: string): number {
  const letters = text.replace(/[^\p{L}\d]/gu, '').length;
  const stock = STOCK_WORDS.findAll(span).filter(
    (match) => isUnmistakable(match) || match.term.length >= letters - 1,
  );
  const label = MONEY_LABELS.find(span) ?? DATE_LABELS.find(span);
  if (label && isUnmistakable(label) && label.term.length >= letters) return 1;
  return Math.sqrt(Math.min(1, sum(stock.map((match) => match.term.length)) / letters));
}

/** A name is printed at the top, large, or just above the seller's details. */
function placeScore({ span, label }: NameCandidate, landmarks: Landmarks): number {
  if (label?.meaning === 'name') return 1.5;
  const { details, priced, firstPriced, isMessage, usualHeight } = landmarks;
  const { index } = span.row;
  const opensDetails = (row: number): boolean => details.includes(row) && !details.includes(row - 1);
  const nearness = [
    opensDetails(index + 1) ? 2.2 : 0,
    opensDetails(index) ? (span.start < 3 ? 2 : 1) : 0,
    opensDetails(index + 2) ? 1.2 : 0,
    details.some((row) => Math.abs(row - index) <= 1) ? 0.8 : 0,
  ];
  return sum([
    Math.max(...nearness),
    index < firstPriced
      ? 1.5 * 0.85 ** index
      : label || isMessage
        ? 0
        : Math.max(...nearness) > 0
          ? -0.5
          : -2,
    priced.has(index) ? -3 : 0,
    clamp(1.5 * (heightOf(span) / usualHeight - 1), -0.5, 0.8),
  ]);
}

/** A logo or a second printing of the name is no rival. */
function namesTheSame(a: string, b: string): boolean {
  const [shorter = '', longer = ''] = [a, b].map(squeeze).sort((x, y) => x.length - y.length);
  return shorter.split('').filter((letter) => longer.includes(letter)).length >= 0.7 * shorter.length;
}
