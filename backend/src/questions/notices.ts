import type { Urgency } from '@chageun/domain/contracts/questions';
import { carName } from '@chageun/domain/rules/car-names';
import type { Notice } from '../notifications/notifications.service.ts';
import type { QuestionEntity } from './question.entity.ts';

export const threadLink = (id: string): string => `/questions/${id}`;
export const consoleLink = (id: string): string => `/staff-questions?id=${id}`;

function toOwner({ id, ownerId }: QuestionEntity, text: Notice['text']): Notice {
  return { userId: ownerId, kind: 'answers', link: threadLink(id), text };
}

export function answerNotice(question: QuestionEntity, urgency: Urgency | null): Notice {
  const { car } = question;
  // A model outside the catalogue is whatever its owner typed, which a lock screen must not show.
  const [ko, en] = car.modelKey ? [carName(car, 'ko'), carName(car, 'en')] : ['내 차', 'car'];
  return toOwner(
    question,
    urgency === 'stop'
      ? {
          ko: `정비사가 ${ko} 운행을 멈추라고 권해요. 안전한 곳에 세운 뒤 답변을 확인해 주세요.`,
          en: `An engineer advises you to stop driving your ${en}. Pull over safely, then read the answer.`,
        }
      : { ko: `${ko} 질문에 정비사의 답변이 도착했어요.`, en: `An engineer has answered about your ${en}.` },
  );
}

export function closedNotice(question: QuestionEntity): Notice {
  return toOwner(question, { ko: '정비사가 상담을 마쳤어요.', en: 'An engineer has closed your question.' });
}

export function followUpNotice(id: string, engineerId: string): Notice {
  return {
    userId: engineerId,
    kind: 'answers',
    link: consoleLink(id),
    text: { ko: '답변한 상담에 추가 질문이 왔어요.', en: 'An owner has followed up on your answer.' },
  };
}
