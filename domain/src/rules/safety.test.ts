import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lampSchema } from '../contracts/symptoms.ts';
import { dangerSignsIn, standingSigns } from './safety.ts';
import { promptsFor } from './symptom-prompts.ts';

const DANGEROUS = Object.entries({
  smoke: [
    '보닛에서 흰 연기가 나요',
    '타는냄새가 납니다',
    'Smoke from under the bonnet',
    'I smell something burning',
  ],
  fuel_smell: [
    '실내에서 휘발유 냄새가 나요',
    '트렁크에서 LPG냄새',
    'It smells strongly of petrol',
    'ＬＰＧ leak',
  ],
  brake_failure: [
    '페달이 바닥까지 들어가요',
    '밟아도 차가 안 서요',
    'I have no brakes',
    '브레이크가 잘 안 들어요',
    'The brake pedal slowly sinks',
    'Brakes don’t work',
  ],
  steering_loss: ['핸들이 갑자기 안 돌아가요', '주행 중 핸들이 잠겼어요', 'I lost power steering'],
  overheating: [
    '수온 게이지가 끝까지 올라가요',
    '엔진 과열',
    '본넷에서 김이 나요',
    'Steam is coming from the hood',
    'It OVERHEATS in traffic',
  ],
  tyre_damage: [
    '타이어 옆면이 볼록하게 나왔어요',
    '펑크가 났어요',
    '타이어 바람이 다 빠졌어요',
    'I have a flat tire',
    'A bulge in the sidewall',
  ],
  knocking: ['엔진에서 망치로 치는 소리', '노킹이 심해요', 'Heavy knocking under load'],
  oil_pressure: ['엔진오일 경고등이 켜졌어요', 'The oil pressure light is on'],
  brake_warning: [
    '브레이크 경고등이 안 꺼져요',
    '브레이크 경고등이 없어지지 않아요',
    'Brake warning light came on',
  ],
  charging_warning: ['배터리 경고등이 들어와요', 'The battery light stays on'],
  high_voltage: ['고전압 배터리 경고가 떠요', 'High-voltage system warning'],
  engine_flashing: ['엔진 경고등이 계속 깜빡여요', 'The check engine light is blinking'],
}).flatMap(([sign, descriptions]) => descriptions.map((description) => [description, sign]));

const ORDINARY = [
  '일주일 전부터 브레이크를 밟으면 앞쪽에서 끼익 소리가 나요.',
  '연기는 안 나요',
  '타는 냄새는 없어요',
  '펑크는 아니고 공기압만 낮아요',
  '정비 예약을 연기했어요',
  '삼성화재 긴급출동을 불렀어요',
  '엔진 경고등이 켜졌어요. 깜빡이는 잘 돼요.',
  'There is no smoke and it is not overheating',
  'The engine light is on but not flashing',
  'My left brake light bulb is out',
  'The battery is flat',
];

describe('dangerSignsIn', () => {
  test.each(DANGEROUS)('%s is %s', (description, sign) => {
    expect(dangerSignsIn(description)).toEqual([sign]);
    expect(dangerSignsIn(description.normalize('NFD'))).toEqual([sign]);
  });

  test.each(ORDINARY)('%s raises nothing', (description) => {
    expect(dangerSignsIn(description)).toEqual([]);
  });

  test('the lamps that mean stop', () => {
    expect(lampSchema.options.filter((lamp) => dangerSignsIn('', [lamp]).length > 0)).toEqual([
      'oil_pressure',
      'brake',
      'charging',
      'coolant',
      'high_voltage',
      'engine_flashing',
    ]);
  });

  test('no other sentence, not even a denial, hides a sign', () => {
    const others = fc.array(fc.constantFrom(...ORDINARY));
    fc.assert(
      fc.property(others, fc.constantFrom(...DANGEROUS), others, (before, [description, sign], after) => {
        expect(dangerSignsIn([...before, description, ...after].join('. '))).toEqual([sign]);
      }),
      { seed: 5 },
    );
  });
});

test.each([
  ['open', 'watch', true],
  ['answered', null, true],
  ['answered', 'stop', true],
  ['answered', 'this_week', false],
  ['closed', 'stop', false],
] as const)('a sign on a question that is %s with urgency %s stands: %s', (status, urgency, stands) => {
  expect(standingSigns({ status, urgency, dangerSigns: ['smoke'] })).toEqual(stands ? ['smoke'] : []);
});

describe('promptsFor', () => {
  test('offers only what the car has', () => {
    const electric = promptsFor('electrical', 'electric');
    const petrol = promptsFor('electrical', 'gasoline');
    expect(electric.lamps.filter((lamp) => !petrol.lamps.includes(lamp))).toEqual(['high_voltage']);
    expect(petrol.lamps.filter((lamp) => !electric.lamps.includes(lamp))).toEqual([
      'oil_pressure',
      'engine',
      'engine_flashing',
    ]);
    expect(electric.occasions.filter((occasion) => !petrol.occasions.includes(occasion))).toEqual([
      'charging',
    ]);
    expect(promptsFor('warning_light', 'hybrid').lamps).toEqual(lampSchema.options);
  });
});
