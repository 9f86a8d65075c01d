import type { FuelType } from '@chageun/domain/contracts/common';

interface SampleService {
  key: string;
  name: string;
  nameEn: string;
  intervalKm?: number;
  intervalMonths?: number;
  fuelTypes?: FuelType[];
  /** Rough figures with labour and VAT. They come from no price survey. */
  manwon: Record<'small' | 'large', [low: number, high: number]>;
  aliases: string;
  guideText: string;
  guideTextEn: string;
}

const WITH_ENGINE: FuelType[] = ['gasoline', 'diesel', 'lpg', 'hybrid'];

export const SAMPLE_SERVICES: SampleService[] = [
  {
    key: 'engine-oil',
    name: '엔진오일',
    nameEn: 'Engine oil',
    intervalKm: 10_000,
    intervalMonths: 12,
    fuelTypes: WITH_ENGINE,
    manwon: { small: [6, 8], large: [8, 14] },
    aliases: '엔진 오일|E/O|오일교환|합성유|oil change',
    guideText:
      '오일과 오일 필터, 에어클리너를 함께 바꿔요. 짧은 거리나 막히는 길을 주로 달린다면 조금 일찍 바꾸는 편이 좋아요.',
    guideTextEn:
      'Change the oil together with the oil filter and air filter. Do it a little sooner if you mostly make short trips or sit in traffic.',
  },
  {
    key: 'cabin-filter',
    name: '에어컨 필터',
    nameEn: 'Cabin filter',
    intervalKm: 15_000,
    intervalMonths: 12,
    manwon: { small: [1.5, 4], large: [2, 5] },
    aliases: '에어콘필터|항균필터|캐빈필터|cabin air filter',
    guideText:
      '바람이 약해지거나 퀴퀴한 냄새가 나면 바꿀 때예요. 대개 조수석 수납함 뒤에 있어서 직접 갈 수도 있어요.',
    guideTextEn:
      'Weak airflow or a musty smell means it is time. It usually sits behind the glovebox, so you can change it yourself.',
  },
  {
    key: 'wipers',
    name: '와이퍼',
    nameEn: 'Wipers',
    intervalMonths: 12,
    manwon: { small: [2, 4], large: [2, 5] },
    aliases: '와이퍼 블레이드|wiper blades',
    guideText: '물 자국이 남거나 드르륵 소리가 나면 양쪽을 함께 바꿔요. 장마 전에 미리 살펴보세요.',
    guideTextEn: 'Replace both blades when they streak or judder. Check them before the rainy season.',
  },
  {
    key: 'brake-fluid',
    name: '브레이크액',
    nameEn: 'Brake fluid',
    intervalKm: 40_000,
    intervalMonths: 24,
    manwon: { small: [4, 7], large: [5, 9] },
    aliases: '브레이크 오일|DOT4',
    guideText:
      '차를 세워 두어도 수분을 머금어서 제동력이 떨어져요. 정비소에서 수분 함량을 재 달라고 해 보세요.',
    guideTextEn:
      'It absorbs water even while the car stands, which weakens hard braking. Ask the shop to measure its water content.',
  },
  {
    key: 'front-pads',
    name: '앞 브레이크 패드',
    nameEn: 'Front brake pads',
    intervalKm: 40_000,
    manwon: { small: [7, 12], large: [9, 16] },
    aliases: '앞패드|브레이크 패드|브레이크 라이닝|전라이닝|front pads|brake pads',
    guideText: '3 mm쯤 남았거나 멈출 때 쇳소리가 나면 좌우를 함께 바꿔요. 미루면 디스크까지 상해요.',
    guideTextEn: 'Replace both sides at about 3 mm, or when braking squeals. Waiting wears the discs too.',
  },
  {
    key: 'front-discs',
    name: '앞 브레이크 디스크',
    nameEn: 'Front brake discs',
    manwon: { small: [15, 25], large: [20, 35] },
    aliases: '앞디스크|브레이크 디스크|로터|front discs|brake discs|rotors',
    guideText: '홈이 깊게 파였거나 멈출 때 운전대가 떨리면 두께를 재 보세요. 바꿀 때는 패드도 함께 바꿔요.',
    guideTextEn:
      'Have them measured if they are deeply scored or the wheel shakes under braking. New discs need new pads.',
  },
  {
    key: 'transmission-fluid',
    name: '미션오일',
    nameEn: 'Transmission fluid',
    intervalKm: 100_000,
    fuelTypes: WITH_ENGINE,
    manwon: { small: [12, 22], large: [18, 35] },
    aliases: '밋션오일|변속기 오일|ATF',
    guideText:
      '변속기마다 규격이 다르니 설명서에 적힌 오일을 쓰세요. 변속 충격이 커졌다면 먼저 점검을 받아요.',
    guideTextEn:
      'Each gearbox needs its own grade, so use the one in the handbook. If shifts have become rough, get a diagnosis first.',
  },
  {
    key: 'coolant',
    name: '냉각수',
    nameEn: 'Coolant',
    intervalKm: 40_000,
    intervalMonths: 24,
    fuelTypes: WITH_ENGINE,
    manwon: { small: [6, 11], large: [8, 15] },
    aliases: '부동액|antifreeze',
    guideText: '엔진이 식었을 때 보조 탱크의 눈금을 확인해요. 뜨거울 때는 절대 뚜껑을 열지 마세요.',
    guideTextEn: 'Check the level in the tank when the engine is cold. Never open the cap while it is hot.',
  },
  {
    key: 'spark-plugs',
    name: '점화플러그',
    nameEn: 'Spark plugs',
    intervalKm: 100_000,
    fuelTypes: ['gasoline', 'lpg', 'hybrid'],
    manwon: { small: [6, 13], large: [9, 25] },
    aliases: '스파크플러그',
    guideText: '닳으면 공회전이 고르지 않고 연비가 나빠져요. 한 번에 모두 바꿔요.',
    guideTextEn: 'Worn plugs make the idle rough and use more fuel. Replace the whole set at once.',
  },
  {
    key: 'drive-belt',
    name: '구동 벨트 세트',
    nameEn: 'Drive belt set',
    intervalKm: 100_000,
    fuelTypes: WITH_ENGINE,
    manwon: { small: [20, 38], large: [30, 55] },
    aliases: '겉벨트|팬벨트',
    guideText: '갈라졌거나 시동을 걸 때 끼익 소리가 나면 점검받으세요. 텐셔너와 베어링도 함께 바꿔요.',
    guideTextEn:
      'Have it looked at if it is cracked or squeals at start-up. The tensioner and idlers are changed with it.',
  },
  {
    key: 'battery',
    name: '12V 배터리',
    nameEn: '12 V battery',
    intervalMonths: 42,
    manwon: { small: [9, 18], large: [13, 30] },
    aliases: '배터리|밧데리|AGM|battery',
    guideText: '겨울이 오기 전에 전압을 재 보세요. 블랙박스를 주차 중에도 켜 두면 더 빨리 약해져요.',
    guideTextEn: 'Have it tested before winter. A dashcam that runs while parked shortens its life.',
  },
  {
    key: 'tyre',
    name: '타이어 (1개)',
    nameEn: 'Tyre (each)',
    intervalKm: 50_000,
    intervalMonths: 60,
    manwon: { small: [7, 15], large: [13, 28] },
    aliases: 'tire',
    guideText:
      '홈이 3 mm보다 얕거나 옆면이 갈라지면 바꿔요. 가격은 한 개 기준이고, 좌우는 함께 바꾸는 편이 좋아요.',
    guideTextEn:
      'Replace at under 3 mm of tread, or when a sidewall cracks. The price is for one tyre; change both on an axle together.',
  },
  {
    key: 'tyre-rotation',
    name: '타이어 위치교환',
    nameEn: 'Tyre rotation',
    intervalKm: 10_000,
    manwon: { small: [2, 3], large: [2, 4] },
    aliases: 'tire rotation',
    guideText: '앞뒤 타이어의 자리를 바꿔 고르게 닳게 해요. 공기압도 이때 함께 맞춰요.',
    guideTextEn: 'Swapping front and rear evens out the wear. Have the pressures set at the same time.',
  },
  {
    key: 'alignment',
    name: '휠 얼라인먼트',
    nameEn: 'Wheel alignment',
    manwon: { small: [4, 7], large: [5, 9] },
    aliases: '얼라인먼트|얼라이먼트|alignment',
    guideText: '차가 한쪽으로 쏠리거나 타이어 한쪽만 닳을 때 받아요. 타이어를 바꾼 뒤에도 확인하면 좋아요.',
    guideTextEn:
      'Needed when the car pulls to one side or a tyre wears unevenly. It is worth checking after new tyres too.',
  },
  {
    key: 'fuel-filter',
    name: '연료 필터',
    nameEn: 'Fuel filter',
    intervalKm: 60_000,
    fuelTypes: ['diesel', 'lpg'],
    manwon: { small: [4, 13], large: [4, 16] },
    aliases: '',
    guideText: '막히면 힘이 떨어지고 추운 날 시동이 잘 안 걸려요. 겨울 전에 바꾸면 좋아요.',
    guideTextEn:
      'A clogged filter saps power and makes cold starts hard. Autumn is a good time to change it.',
  },
  {
    key: 'reduction-gear-oil',
    name: '감속기 오일',
    nameEn: 'Reduction gear oil',
    intervalKm: 120_000,
    fuelTypes: ['electric'],
    manwon: { small: [7, 15], large: [10, 20] },
    aliases: '',
    guideText: '모터의 힘을 바퀴로 전하는 기어의 오일이에요. 사륜구동이라면 앞뒤 두 곳을 모두 바꿔요.',
    guideTextEn:
      'It lubricates the gears between the motor and the wheels. An all-wheel-drive car has two units to change.',
  },
];
