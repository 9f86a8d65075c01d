import { CODE_MINUTES } from '@chageun/domain/contracts/auth';
import type { Locale } from '@chageun/domain/contracts/common';

interface CodeMessage {
  subject: string;
  mail: string;
  sms: string;
}

export const CODE_MESSAGES: Record<Locale, (code: string) => CodeMessage> = {
  ko: (code) => ({
    subject: `[차근] 인증번호 ${code}`,
    mail: `${code}\n\n차근 인증번호예요. ${CODE_MINUTES}분 안에 앱에 입력해 주세요.\n다른 사람에게 알려 주지 마세요. 요청한 적이 없다면 이 메일은 무시해도 돼요.\n`,
    sms: `[차근] 인증번호 [${code}] ${CODE_MINUTES}분 안에 입력해 주세요.`,
  }),
  en: (code) => ({
    subject: `Your Chageun code is ${code}`,
    mail: `${code}\n\nThis is your Chageun code. Enter it in the app within ${CODE_MINUTES} minutes.\nDon't share it. If you didn't ask for it, you can ignore this message.\n`,
    sms: `Your Chageun code is ${code}. It is good for ${CODE_MINUTES} minutes.`,
  }),
};
