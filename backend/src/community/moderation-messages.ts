import type { Locale } from '@chageun/domain/contracts/common';
import type { Visibility } from '@chageun/domain/contracts/community';
import type { WritingKind } from '@chageun/domain/contracts/moderation';

const KOREAN_NOUN = { post: '글', comment: '댓글' };

/** Tells an author who can now see what they wrote. */
export function visibilityText(kind: WritingKind, visibility: Visibility): Record<Locale, string> {
  const noun = KOREAN_NOUN[kind];
  return {
    hidden: {
      ko: `신고가 여러 건 들어와 내 ${noun}이 숨겨졌어요. 운영진이 확인할 거예요.`,
      en: `Your ${kind} was hidden after several reports. Staff will review it.`,
    },
    removed: {
      ko: `내 ${noun}이 커뮤니티 규칙에 맞지 않아 내려졌어요.`,
      en: `Your ${kind} was removed for breaking the community rules.`,
    },
    visible: {
      ko: `운영진이 확인하고 내 ${noun}을 다시 공개했어요.`,
      en: `Staff reviewed your ${kind}, and everyone can see it again.`,
    },
  }[visibility];
}
