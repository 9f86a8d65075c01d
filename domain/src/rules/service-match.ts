import type { Locale } from '../contracts/common.ts';
import type { ServiceItem } from '../contracts/maintenance.ts';

type Named = Pick<ServiceItem, 'name' | 'nameEn'>;
type Matchable = Named & Pick<ServiceItem, 'aliases'>;

const JOB_SEPARATOR = /[,+&\n]|및|\band\b/;
const NOT_A_LETTER = /[^a-z0-9가-힣]/g;
const GAP = '[\\s/.·_-]*';

const LABOUR_INCLUDED = /(공임|기술료|장착|부가세|vat)\S*\s*(포함|별도)|incl\w*\.? (labou?r|vat)/g;
const NOT_A_REPLACEMENT =
  /보충|첨가|누유|누수|수리|세척|세정|청소|연마|충전|펑크|공임|기술료|소계|합계|부가세|할인|\b(top.?up|additive|leak|repair|clean|labou?r|total|discount)/;
const INSPECTION = /점검|진단|검사|\b(inspect|check|test)/;
const ENDS_UNREPLACED = /(점검|보충)\s*$/;
const REPLACEMENT = /교환|교체|\b(replace|change)/;

/** Words before a name that make it another part: 클러치 디스크, 고전압 배터리. */
const ANOTHER_PART =
  /타이밍|예열|클러치|고전압|구동용|메인|하이브리드|스마트키|리모[컨콘]|블랙박스|파워|스티어링|디퍼|데후|트랜스퍼|기어|주차|폐\s*$|\b(timing|glow|clutch|high.?voltage|hybrid|key|steering|differential|gear|transmission|parking)/;
const REAR = /뒤|뒷|리어|후륜|후방|(^|\()후|\s후$|\brear\b/;
const FRONT = /앞|\bfront\b/i;

// In both languages the last noun says what a thing is, so 냉각수 호스 is a hose. Only these may follow a name.
const HARMLESS_AFTER =
  /^($|[\d([)\]:*×]|x\s*\d|교환|교체|장착|조정|작업|점검|세트|셋트|일체|필터\s*(포함|세트)|비용?$|앞|뒤|전륜|후륜|[전후좌우]+($|[^가-힣])|프론트|프런트|리어|양쪽|운전석|조수석|순정|정품|신품|합성|고급|일반|가솔린|디젤|모비스|지크|모빌|킥스|금호|한국|넥센|미쉐린|델코|로케트|보쉬|불스원|(replace\w*|change\w*|set|kit|service|flush|front|rear|pair|each|synthetic|dot\s*\d)\b)/;

function normalise(words: string): string {
  return words.normalize('NFKC').toLowerCase();
}

/** Finds a name however it is spaced. A Latin name must be a whole word, or its plural. */
function patternOf(name: string): RegExp | null {
  const letters = normalise(name)
    .replace(/\(.*?\)/g, '')
    .replace(NOT_A_LETTER, '')
    .replace(/(?<=.{3})(교환|교체|세트|set|s)$/, '');
  if (!letters) return null;
  const before = /^[a-z]/.test(letters) ? '(?<![a-z])' : '';
  const after = /[a-z]$/.test(letters) ? 's?(?![a-z])' : '';
  return new RegExp(before + [...letters].join(GAP) + after);
}

interface Mention<Item> {
  item: Item;
  start: number;
  end: number;
}

/** Where names overlap, the earlier and then the longer wins: 미션오일교환 is no 오일교환. */
function mentionsIn<Item extends Matchable>(job: string, items: readonly Item[]): Mention<Item>[] {
  const found = items.flatMap((item) =>
    [item.name, item.nameEn ?? '', ...item.aliases].flatMap((name) => {
      const match = patternOf(name)?.exec(job);
      return match ? [{ item, start: match.index, end: match.index + match[0].length }] : [];
    }),
  );
  const kept: Mention<Item>[] = [];
  for (const mention of found.sort((a, b) => a.start - b.start || b.end - a.end)) {
    const previous = kept.at(-1);
    if (!previous || mention.start >= previous.end) kept.push(mention);
    else if (previous.item === mention.item) previous.end = Math.max(previous.end, mention.end);
  }
  return kept;
}

function isOtherWork(job: string): boolean {
  return NOT_A_REPLACEMENT.test(job) || (INSPECTION.test(job) && !REPLACEMENT.test(job));
}

function itemOfJob<Item extends Matchable>(job: string, items: readonly Item[]): Item | null {
  if (isOtherWork(job)) return null;

  const mention = mentionsIn(job, items).find(({ item, start, end }) => {
    if (ANOTHER_PART.test(job.slice(0, start))) return false;
    if (FRONT.test(`${item.name} ${item.nameEn ?? ''}`) && REAR.test(job)) return false;
    const rest = job.slice(end).replace(new RegExp(`^${GAP}`), '');
    const isBrandOrGrade = /[가-힣]/.test(job.slice(start, end)) && /^[a-z]/.test(rest);
    return isBrandOrGrade || HARMLESS_AFTER.test(rest);
  });
  return mention?.item ?? null;
}

function itemsOfLine<Item extends Matchable>(line: string, items: readonly Item[]): Item[] {
  const words = normalise(line).replace(LABOUR_INCLUDED, '');
  // An operator may list an inspection or a repair as an item of its own.
  const letters = words.replace(NOT_A_LETTER, '');
  const named = items.find((item) =>
    [item.name, item.nameEn, ...item.aliases].some(
      (name) => name && letters && normalise(name).replace(NOT_A_LETTER, '') === letters,
    ),
  );
  if (named) return [named];

  // A Korean list shares its last verb: 냉각수 및 브레이크액 점검 replaces neither.
  const jobs = words.split(JOB_SEPARATOR);
  const replaced = ENDS_UNREPLACED.test(words) ? jobs.filter((job) => REPLACEMENT.test(job)) : jobs;
  return replaced.flatMap((job) => itemOfJob(job.trim(), items) ?? []);
}

/** Every service item that the lines of a repair statement say was done. */
export function matchServiceItems<Item extends Matchable>(
  lines: readonly string[],
  items: readonly Item[],
): Item[] {
  return [...new Set(lines.flatMap((line) => itemsOfLine(line, items)))];
}

/** The one service item that a quote line prices. Null for any other job, and for several items in one line. */
export function matchServiceItem<Item extends Matchable>(words: string, items: readonly Item[]): Item | null {
  const [only = null, ...others] = matchServiceItems([words], items);
  return others.length === 0 ? only : null;
}

export function serviceItemName(item: Named, locale: Locale): string {
  return (locale === 'en' && item.nameEn) || item.name;
}
