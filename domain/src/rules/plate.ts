export const PLATE_REGIONS =
  '서울 부산 대구 인천 광주 대전 울산 세종 경기 강원 충북 충남 전북 전남 경북 경남 제주'.split(' ');

/** The forty syllables on plates today, for people with no Korean keyboard. Any syllable is valid. */
export const PLATE_SYLLABLES = [
  ...'가나다라마거너더러머버서어저고노도로모보소오조구누두루무부수우주바사아자배하허호',
];

const PLATE = new RegExp(`^(?:\\d{2,3}|(?:${PLATE_REGIONS.join('|')})\\d{1,2})[가-힣]\\d{4}$`);

// Spaces, dashes, dots, and the invisible characters that come along with pasted text.
const IGNORED =
  /[\s\-.\u00ad\u00b7\u115f\u1160\u119e\u200b-\u2015\u2022\u202a-\u202e\u2060-\u2069\u2212\u30fb]/g;

/** The plate as it is stored and looked up (`123가4567`), or null when the text is not a Korean plate. */
export function parsePlate(typed: string): string | null {
  if (PLATE.test(typed)) return typed;
  const plate = typed.normalize('NFKC').replace(IGNORED, '');
  return PLATE.test(plate) ? plate : null;
}

/** Puts a picked syllable where it belongs in what has been typed so far, in place of any that is there. */
export function withSyllable(typed: string, syllable: string): string {
  const { region, rest } = splitRegion(typed);
  const [, front = '', between = '', back = ''] = /^(\d*)(\D*)(.*)$/.exec(rest) ?? [];
  if (between || front.length <= 4) return region + front + syllable + back;
  return region + front.slice(0, -4) + syllable + front.slice(-4);
}

/** Sets the regional prefix of an older plate, or takes it off when it is already that region. */
export function withRegion(typed: string, picked: string): string {
  const { region, rest } = splitRegion(typed);
  return region === picked ? rest : picked + rest;
}

function splitRegion(typed: string): { region: string; rest: string } {
  const plate = typed.normalize('NFKC').replace(IGNORED, '');
  const region = PLATE_REGIONS.find((name) => plate.startsWith(name)) ?? '';
  return { region, rest: plate.slice(region.length) };
}
