import { commentRoutes, postRoutes } from '@chageun/domain/contracts/community';
import { type FlagReason, moderationRoutes } from '@chageun/domain/contracts/moderation';
import { photoRoutes } from '@chageun/domain/contracts/photos';
import dayjs from 'dayjs';
import type { Person } from '../people.ts';
import { printedPhoto } from '../printed-photo.ts';
import type { SampleContext } from './context.ts';

const NAMES = {
  camper: '주말캠퍼 (샘플)',
  commuter: '출퇴근러 (샘플)',
  novice: '초보운전 (샘플)',
  charger: '전기차주 (샘플)',
  expat: 'Expat (sample)',
  seller: '광고 계정 (샘플)',
};
type Member = keyof typeof NAMES | 'owner';

interface SamplePost {
  by: Member;
  hoursAgo: number;
  model?: string;
  title: string;
  body: string;
  paper?: string[];
  flags?: FlagReason[];
  comments?: { by: Member; body: string; solves?: true; flags?: FlagReason[] }[];
}

const REPORTERS: Member[] = ['camper', 'commuter', 'novice', 'charger', 'expat'];

const POSTS: SamplePost[] = [
  {
    by: 'novice',
    hoursAgo: 2,
    model: 'avante-cn7',
    title: '아침마다 타이어 공기압 경고등이 켜져요',
    body: '날이 추워진 뒤로 시동을 걸면 경고등이 들어왔다가 10분쯤 달리면 꺼져요. 눈으로 봐서는 멀쩡한데 펑크일까요?',
    comments: [
      {
        by: 'commuter',
        body: '네 바퀴가 비슷하게 낮으면 기온 탓일 수 있어요. 타이어가 식었을 때 운전석 문 안쪽 스티커에 적힌 값으로 맞춰 보세요. 한쪽만 계속 빠지면 정비소에 가 보시고요.',
        solves: true,
      },
      { by: 'novice', body: '네 바퀴 모두 낮았네요. 채우고 나니 안 켜져요. 고맙습니다!' },
    ],
  },
  {
    by: 'charger',
    hoursAgo: 7,
    model: 'ioniq-5',
    title: '한 달 충전 요금 정리해 봤어요',
    body: '아파트 완속 위주로 1,240 km를 탔어요. 히터를 켜니 전비가 5.8에서 4.6으로 떨어지네요. 다들 어느 정도 나오시나요?',
    paper: ['충전 내역 (샘플)', '완속 212 kWh  53,000원', '급속 58 kWh  20,100원', '합계 73,100원'],
    comments: [
      { by: 'owner', body: '저도 비슷해요. 충전기에 꽂아 둔 채로 예약 공조를 쓰니 조금 낫더라고요.' },
      { by: 'expat', body: 'Seat heaters instead of the cabin heater got me back above 5 km/kWh.' },
    ],
  },
  {
    by: 'seller',
    hoursAgo: 9,
    title: '중고차 최고가 매입, 지금 바로 연락 주세요',
    body: '사고차, 침수차 가리지 않고 당일 입금해 드립니다. 프로필 링크로 문의하세요.',
    flags: ['spam', 'spam', 'spam', 'spam', 'other'],
  },
  {
    by: 'owner',
    hoursAgo: 26,
    model: 'avante-cn7',
    title: '에어컨 필터 직접 갈아 보신 분 있나요?',
    body: '글로브 박스만 내리면 된다고 들었는데 처음이라 걱정돼요. 공구가 필요한가요?',
    comments: [
      { by: 'camper', body: '공구 없이 5분이면 돼요. 필터에 그려진 화살표 방향만 원래 것과 같게 넣으세요.' },
      { by: 'seller', body: '필터 고민 말고 차를 파세요. 최고가로 매입합니다.', flags: ['spam', 'spam'] },
    ],
  },
  {
    by: 'expat',
    hoursAgo: 50,
    title: 'First vehicle inspection in Korea: what should I check beforehand?',
    body: "My notice came in the post and I'd rather not go twice. What do cars usually fail on?",
    comments: [
      {
        by: 'commuter',
        body: 'Mine failed on a number plate bulb. Walk round and check every light first.',
        solves: true,
      },
    ],
  },
  {
    by: 'camper',
    hoursAgo: 75,
    model: 'carnival-ka4',
    title: '루프박스 달고 연비가 얼마나 떨어졌나요?',
    body: '고속도로에서 13 km/L쯤 나오던 차가 11.5로 내려갔어요. 안 쓸 때는 떼어 두는 게 나을까요?',
  },
  {
    by: 'commuter',
    hoursAgo: 130,
    model: 'sorento-mq4-hybrid',
    title: '6만 km 타는 동안 든 정비비 후기',
    body: '엔진오일 여섯 번, 타이어 한 번, 와이퍼 세 번이 전부예요. 회생 제동 덕분인지 브레이크 패드는 아직 절반 넘게 남았대요.',
    comments: [{ by: 'camper', body: '다음 차로 고민 중이었는데 도움이 됐어요.' }],
  },
];

export async function load({
  clock,
  now,
  owner,
  signIn,
}: Pick<SampleContext, 'clock' | 'now' | 'owner' | 'signIn'>): Promise<void> {
  const members = { owner } as Record<Member, Person>;
  for (const [member, displayName] of Object.entries(NAMES))
    members[member as Member] = await signIn('owner', { displayName });

  async function flag(
    route: 'flagPost' | 'flagComment',
    id: string,
    reasons: FlagReason[] = [],
  ): Promise<void> {
    for (const [index, reporter] of REPORTERS.slice(0, reasons.length).entries()) {
      await members[reporter].call(moderationRoutes[route], {
        params: { id },
        body: { reason: reasons[index] },
      });
    }
  }

  for (const { by, hoursAgo, paper, flags, comments = [], ...draft } of POSTS) {
    clock.set(dayjs(now).subtract(hoursAgo, 'hour').toDate());
    const photo = paper && (await members[by].call(photoRoutes.upload, { image: await printedPhoto(paper) }));
    const { id } = await members[by].call(postRoutes.create, {
      body: { ...draft, images: photo && [photo.url] },
    });
    for (const comment of comments) {
      clock.advance({ minutes: 35 });
      const added = await members[comment.by].call(commentRoutes.create, {
        params: { id },
        body: { body: comment.body },
      });
      if (comment.solves)
        await members[by].call(commentRoutes.markSolution, { params: { id }, body: { commentId: added.id } });
      await flag('flagComment', added.id, comment.flags);
    }
    await flag('flagPost', id, flags);
  }
}
