import type { inbox as english } from '../en/inbox';
import type { Korean } from '../words';

export const inbox: Korean<typeof english> = {
  views: { requests: '새 요청', upcoming: '예정', past: '지난 예약' },
  empty: {
    requests: '모든 요청에 답했어요.',
    upcoming: '예정된 방문이 없어요.',
    past: '끝난 예약은 여기에 모아 보여 드려요.',
  },
  seeSchedule: '일정 보기',
  deadline: '남은 시간 안에 답하지 않으면 자동으로 거절돼요.',
  choose: '확인할 예약을 골라 주세요.',
  chooseDate: '날짜 고르기',
  visits_other: '{{count}}건',
  closed: '휴무',
  dayOff: '정기 휴무일이에요.',
  close: { title: '이날 쉬기', hint: '쉬는 날에는 예약을 받지 않아요.', done: '쉬기로 한 날이에요.' },
  slot: {
    free: '비어 있음',
    gone: '방문 없음',
    blocked: '막아 둠',
    block: '막기',
    unblock: '열기',
  },
};
