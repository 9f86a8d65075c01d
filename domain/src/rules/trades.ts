import type { FuelType } from '../contracts/common.ts';
import { type Trade, tradeSchema } from '../contracts/shops.ts';

// The first match wins, so 미션오일 is transmission work and 고전압 배터리 is electric-car work.
const MENTIONS: readonly [Trade, RegExp][] = [
  ['ev', /\bev\b|electric (car|vehicle)|high voltage|reduction gear|전기차|고전압|감속기/],
  ['transmission', /transmission|gearbox|clutch|\batf\b|[미밋]션|변속|클러치/],
  ['brakes', /brake|\b(pad|disc|rotor)s?\b|브레이크|패드|디스크|라이닝/],
  ['oil', /\boil\b|오일/],
  ['alignment', /alignment|얼라[인이]먼트/],
  ['tyres', /\bt[iy]res?\b|타이어/],
  ['battery', /batter(y|ies)|배터리|밧데리/],
  ['climate', /climate|cabin filter|air ?con|에어[컨콘]|냉난방|히터/],
  ['engine', /engine|coolant|spark plug|\bbelt|fuel filter|엔진|냉각수|부동액|플러그|벨트|연료/],
  ['body', /\bbody|paint|판금|도색|외장/],
  ['inspection', /inspect|diagnos|점검|진단|검사/],
];

const KOREAN_NAMES: Record<Trade, RegExp> = {
  oil: /^엔진 ?오일$/,
  brakes: /^브레이크$/,
  ev: /^전기차$/,
  tyres: /^타이어$/,
  alignment: /^(휠 ?)?얼라[인이]먼트$/,
  battery: /^배터리$/,
  climate: /^(에어[컨콘]|냉난방)$/,
  engine: /^엔진$/,
  transmission: /^(변속기|미션)$/,
  body: /^판금 ?도색$/,
  inspection: /^점검$/,
};

function spaced(service: string): string {
  return service
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_·/-]+/g, ' ');
}

/** The trade that a job falls under, given a service item's key or an operator's words. */
export function tradeOf(service: string): Trade | undefined {
  return MENTIONS.find(([, mention]) => mention.test(spaced(service)))?.[0];
}

export function tradesOf(services: readonly string[]): Trade[] {
  return [...new Set(services.flatMap((service) => tradeOf(service) ?? []))];
}

/** The trade that the words name and say no more than, so that translating them loses nothing. */
export function tradeNamed(service: string): Trade | undefined {
  const words = spaced(service);
  return tradeSchema.options.find((trade) => trade === words || KOREAN_NAMES[trade].test(words));
}

/** An electric car is never offered an oil change, nor a diesel any high-voltage work. */
export function suitsFuel(service: string, fuelType: FuelType): boolean {
  const trade = tradeOf(service);
  if (fuelType === 'electric') return trade !== 'oil' && trade !== 'engine' && trade !== 'transmission';
  return trade !== 'ev' || fuelType === 'hybrid';
}
