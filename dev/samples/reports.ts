import { lookupReportRoutes } from '@chageun/domain/contracts/lookup-reports';
import { photoRoutes } from '@chageun/domain/contracts/photos';
import dayjs from 'dayjs';
import { printedPhoto } from '../printed-photo.ts';
import type { SampleContext } from './context.ts';

const REGISTRATION = [
  '자동차등록증 (샘플)',
  '등록번호  178너2468',
  '차명  스포티지 NQ5',
  '연식  2022',
  '연료  경유',
  '배기량  1998 cc',
];

export async function load({
  clock,
  now,
  signIn,
}: Pick<SampleContext, 'clock' | 'now' | 'signIn'>): Promise<void> {
  const misread = await signIn('owner', { displayName: '샘플 스포티지 차주' });
  const unknown = await signIn('owner', { displayName: '샘플 캐스퍼 차주' });
  const { url: imageUrl } = await misread.call(photoRoutes.upload, {
    image: await printedPhoto(REGISTRATION),
  });

  clock.set(dayjs(now).subtract(5, 'hour').toDate());
  await misread.call(lookupReportRoutes.create, {
    body: {
      plate: '178너2468',
      correctModel: '기아 스포티지 NQ5',
      note: '지난달에 번호판을 바꿨는데 다른 차가 나와요. 2022년식 디젤이에요.',
      imageUrl,
    },
  });
  clock.set(dayjs(now).subtract(40, 'minute').toDate());
  await unknown.call(lookupReportRoutes.create, {
    body: { plate: '391러7024', correctModel: '현대 캐스퍼', note: '이번 주에 출고한 새 차예요.' },
  });
}
