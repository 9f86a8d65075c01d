import { disassemble, romanize } from 'es-hangul';
import type { District } from '../contracts/shops.ts';

/** A district of the operator's shops, or a city or province that holds some. */
export interface Area extends District {
  /** The shops' districts that lie in it. */
  districts: string[];
  /** The ways to write each word of its name, widest place first. */
  spellings: string[][];
}

// A whole province can have thousands of shops. Past this many, its districts are offered instead.
const SHOPS_WORTH_LISTING = 500;
const UNIT = /^(.+?)(특별자치[시도]|통합특별시|특별시|광역시|특례시|[시도군구읍면동])$/;
const UNIT_IN_ENGLISH: Record<string, string[]> = {
  시: ['si', 'city'],
  도: ['do', 'province'],
  군: ['gun', 'county'],
  구: ['gu', 'district'],
  읍: ['eup'],
  면: ['myeon'],
  동: ['dong'],
};

/** Letters only, with Hangul taken apart: 강나 is then the start of 강남, as it is on the keyboard. */
function lettersOf(words: string): string {
  return disassemble(
    words
      .normalize('NFC')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]/gu, ''),
  ).normalize('NFKD');
}

function spellingsOf(word: string, english = ''): string[] {
  const [, stem = word, longUnit = ''] = UNIT.exec(word) ?? [];
  const unit = longUnit.slice(-1);
  // 충청북도 is also 충북.
  const stems = unit === '도' && /^..[남북]$/.test(stem) ? [stem, stem.charAt(0) + stem.charAt(2)] : [stem];
  const spellings = stems.flatMap((name) => [
    name,
    name + unit,
    ...['', ...(UNIT_IN_ENGLISH[unit] ?? [])].map((ending) => romanize(name) + ending),
  ]);
  return [...new Set([word, english, english.replace(/-\w+$/, ''), ...spellings].map(lettersOf))].filter(
    Boolean,
  );
}

function romanised(word: string): string {
  const [, stem = word, unit = ''] = UNIT.exec(word) ?? [];
  const name = [romanize(stem), UNIT_IN_ENGLISH[unit]?.[0]].filter(Boolean).join('-');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** 경기도 성남시 분당구 gives three areas: itself, 경기도 성남시 and 경기도. */
export function areasOf(districts: readonly District[]): Area[] {
  const areas = new Map<string, Area>();
  for (const district of districts) {
    const words = district.name.split(' ');
    // Only commas say which English word is which place, as in Gangnam-gu, Seoul.
    const parts = district.nameEn?.split(/\s*,\s*/).reverse() ?? [];
    const given = parts.length === 1 ? parts.filter((part) => !part.includes(' ')) : parts;
    const english = words.map((word, at) => given[at - words.length + given.length] ?? romanised(word));
    for (let depth = 1; depth <= words.length; depth++) {
      const place = words.slice(0, depth);
      // One file may write 서울, 서울시 and 서울특별시.
      const key = place.map((word, at) => (at === 0 ? word.replace(UNIT, '$1') : word)).join(' ');
      const area = areas.get(key) ?? {
        name: place.join(' '),
        nameEn: english.slice(0, depth).reverse().join(', '),
        shopCount: 0,
        districts: [],
        spellings: place.map((): string[] => []),
      };
      area.shopCount += district.shopCount;
      area.districts.push(district.name);
      area.spellings = place.map((word, at) => [
        ...new Set([...(area.spellings[at] ?? []), ...spellingsOf(word, english[at])]),
      ]);
      areas.set(key, area);
    }
  }
  return [...areas.values()];
}

/** Whether the letters are whole words of the name, in any order, with its last word among them. */
function spells(
  letters: string,
  words: string[][],
  needed: string[] | undefined,
  mayBeUnfinished: boolean,
): boolean {
  if (letters === '') return !needed;
  return words.some((word) =>
    word.some((spelling) => {
      if (!letters.startsWith(spelling) && !(mayBeUnfinished && spelling.startsWith(letters))) return false;
      const others = words.filter((other) => other !== word);
      return spells(
        letters.slice(spelling.length),
        others,
        word === needed ? undefined : needed,
        mayBeUnfinished,
      );
    }),
  );
}

function spelledBy(typed: string, areas: readonly Area[], mayBeUnfinished: boolean): Area[] {
  const letters = lettersOf(typed);
  return areas
    .filter(({ spellings }) => spells(letters, spellings, spellings.at(-1), mayBeUnfinished))
    .sort(busiestFirst);
}

function busiestFirst(a: Area, b: Area): number {
  return b.shopCount - a.shopCount || (a.name < b.name ? -1 : 1);
}

/** Every area that the words can mean. More than one calls for a choice. */
export function areasNamed(typed: string, areas: readonly Area[]): Area[] {
  // A name exactly as it was offered settles a choice.
  const inFull = areas.filter(({ name }) => typed === name);
  const named = inFull.length === 1 ? inFull : spelledBy(typed, areas, false);
  const [only, another] = named;
  if (!only || another || only.shopCount <= SHOPS_WORTH_LISTING) return named;
  return areas.filter(({ name }) => only.districts.includes(name)).sort(busiestFirst);
}

/** Areas for words that are still being typed. With no words, the districts that have most shops. */
export function suggestAreas(typed: string, areas: readonly Area[]): Area[] {
  if (typed === '') return areas.filter(({ name, districts }) => districts.includes(name)).sort(busiestFirst);
  return [...new Set([...areasNamed(typed, areas), ...spelledBy(typed, areas, true)])];
}
