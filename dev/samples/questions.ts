import { maintenanceRoutes } from '@chageun/domain/contracts/maintenance';
import { photoRoutes } from '@chageun/domain/contracts/photos';
import { savedReplyRoutes } from '@chageun/domain/contracts/question-queue';
import { type Question, questionRoutes } from '@chageun/domain/contracts/questions';
import type { RequestOf } from '@chageun/domain/contracts/route';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import type { Person } from '../people.ts';
import type { SampleContext } from './context.ts';
import { symptomPhoto } from './symptom-photos.ts';

const DAY = 24 * 60;

const WORN_PADS = {
  body: '사진상 앞 패드가 3 mm 정도 남았습니다. 마모를 알리는 금속편이 디스크에 닿는 소리로 보여요. 디스크가 상하기 전에 점검받으세요.',
  urgency: 'this_week',
  cause: '앞 브레이크 패드 마모',
} as const;

const COLD_TYRES = {
  body: '기온이 떨어지면 공기압도 내려가요. 운전석 문 안쪽에 적힌 값으로 네 바퀴를 맞춰 보시고, 한쪽만 또 빠지면 다시 알려 주세요.',
  urgency: 'watch',
  cause: '기온 저하로 낮아진 공기압',
} as const;

// With these, enough answers are recent for the app to show a usual wait.
const ANSWERED = [
  {
    category: 'climate',
    asked: '에어컨을 켜면 쉰 냄새가 나요.',
    cause: '에어컨 필터 오염',
    body: '필터를 갈고, 내리기 전에 송풍으로 몇 분 말려 주세요.',
    minutes: 31,
  },
  {
    category: 'starting',
    asked: '추운 아침마다 시동이 힘없이 걸려요.',
    cause: '배터리 노후',
    body: '방전되기 전에 정비소에서 배터리 성능을 재 보세요.',
    minutes: 15,
  },
  {
    category: 'noise',
    asked: '방지턱을 넘을 때 앞에서 찌그덕 소리가 나요.',
    cause: '하체 부싱 경화',
    body: '리프트에 올려 부싱이 갈라졌는지 확인해 보세요.',
    minutes: 42,
  },
  {
    category: 'tyres',
    asked: '시속 100 km쯤에서 핸들이 떨려요.',
    cause: '휠 밸런스',
    body: '앞바퀴 밸런스와 타이어 상태를 함께 점검받으세요.',
    minutes: 19,
  },
] as const;

export async function load({ owner, engineer, clock, now, signIn }: SampleContext): Promise<void> {
  const minutesAgo = (minutes: number): void => clock.set(new Date(now.getTime() - minutes * 60_000));
  const ask = (asker: Person, body: RequestOf<typeof questionRoutes.create>['body']): Promise<Question> =>
    asker.call(questionRoutes.create, { body });

  const { items: cars } = await owner.call(vehicleRoutes.list, {});
  const petrol = cars.find(({ modelKey }) => modelKey === 'avante-cn7');
  const electric = cars.find(({ fuelType }) => fuelType === 'electric');
  if (!petrol || !electric) throw new Error('The sample cars must be loaded first');
  const { items: guide } = await owner.call(maintenanceRoutes.serviceItems, {
    query: { model: 'avante-cn7' },
  });

  const neighbour = await signIn('owner', { identifier: 'asker@example.com', displayName: '샘플 이웃 차주' });
  const suv = await neighbour.call(vehicleRoutes.create, {
    body: {
      plate: '208러3391',
      maker: '기아',
      model: '쏘렌토 MQ4',
      year: 2020,
      fuelType: 'diesel',
      specSource: 'manual',
      startOdometerKm: 96_400,
    },
  });

  minutesAgo(52 * DAY);
  const tyres = await ask(owner, {
    vehicleId: petrol.id,
    category: 'warning_light',
    lamps: ['tyre_pressure'],
    onset: 'today',
    body: '아침에 노란 느낌표 등이 들어왔어요. 타이어는 눈으로 봐서는 멀쩡해요.',
  });
  clock.advance({ minutes: 18 });
  await engineer.call(questionRoutes.reply, { params: tyres, body: COLD_TYRES });
  await owner.call(questionRoutes.markRead, { params: tyres });
  clock.advance({ days: 1 });
  await owner.call(questionRoutes.close, { params: tyres, body: { resolution: '공기압을 채우니 꺼졌어요' } });

  for (const [index, { category, asked, minutes, ...answer }] of ANSWERED.entries()) {
    minutesAgo((ANSWERED.length - index) * DAY);
    const params = await ask(neighbour, { vehicleId: suv.id, category, body: asked });
    clock.advance({ minutes });
    await engineer.call(questionRoutes.reply, { params, body: answer });
  }

  minutesAgo(150);
  const images = [];
  for (const subject of ['wheel', 'disc'] as const)
    images.push((await owner.call(photoRoutes.upload, { image: await symptomPhoto(subject) })).url);
  const brakes = await ask(owner, {
    vehicleId: petrol.id,
    category: 'brakes',
    occasions: ['braking', 'first_drive'],
    images,
    body: '일주일 전부터 브레이크를 밟으면 앞쪽에서 끼익 소리가 나요.',
  });
  clock.advance({ minutes: 24 });
  await engineer.call(questionRoutes.reply, {
    params: brakes,
    body: {
      ...WORN_PADS,
      serviceItemIds: guide.filter(({ key }) => key === 'front-pads').map(({ id }) => id),
    },
  });

  minutesAgo(41);
  await ask(neighbour, {
    vehicleId: suv.id,
    category: 'climate',
    occasions: ['heating'],
    onset: 'days',
    body: '히터에서 미지근한 바람만 나와요.',
  });
  minutesAgo(12);
  await ask(neighbour, {
    vehicleId: suv.id,
    category: 'warning_light',
    lamps: ['coolant'],
    onset: 'today',
    body: '오르막에서 빨간 온도계 모양 등이 켜져서 갓길에 세웠어요. 견인을 불러야 할까요?',
  });
  minutesAgo(8);
  await ask(owner, {
    vehicleId: electric.id,
    category: 'electrical',
    occasions: ['charging'],
    onset: 'weeks',
    body: '완속 충전이 자꾸 중간에 끊겨요. 급속은 괜찮아요.',
  });

  for (const body of [
    COLD_TYRES,
    { body: '정확히 보려면 사진이 필요해요. 밝은 곳에서 해당 부위와 계기판을 찍어 보내 주시겠어요?' },
  ])
    await engineer.call(savedReplyRoutes.save, { body });
}
