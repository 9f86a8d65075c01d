import type { auth as english } from '../en/auth';
import type { Korean } from '../words';

export const auth: Korean<typeof english> = {
  title: '시작하기',
  intro: '비밀번호 없이 인증번호로 로그인해요.',
  either: { label: '휴대폰 번호 또는 이메일', refused: '휴대폰 번호나 이메일 주소를 확인해 주세요.' },
  email: { label: '이메일', refused: '이메일 주소를 확인해 주세요.' },
  phone: { label: '휴대폰 번호', refused: '휴대폰 번호를 확인해 주세요.' },
  phoneExample: '010-1234-5678',
  emailExample: 'name@example.com',
  sendCode: '인증번호 받기',
  agreement: '계속하면 <terms>이용약관</terms>과 <privacy>개인정보 처리방침</privacy>에 동의하게 돼요.',
  otherLanguage: 'English',
  codeTitle: '인증번호 입력',
  codeSent: '{{recipient}}에 여섯 자리 번호를 보냈어요. {{minutes}}분 안에 입력해 주세요.',
  code: '인증번호',
  signIn: '로그인',
  startOver: '다른 곳으로 받기',
  resend: '다시 받기',
  resendIn: '{{seconds}}초 후 다시 받기',
  badCode: '숫자 여섯 자리를 입력해 주세요.',
  welcomeTitle: '반가워요',
  welcomeIntro: '어떻게 불러 드릴까요? 정비사와 정비소, 다른 차주에게 보이는 이름이에요.',
  displayName: '닉네임',
  start: '계속하기',
  errors: {
    code_wrong: '인증번호가 맞지 않아요. 다시 확인해 주세요.',
    code_expired: '더 이상 쓸 수 없는 번호예요. 새로 받아 주세요.',
    sms_not_offered: '문자로는 보낼 수 없어요. 이메일을 입력해 주세요.',
    identifier_taken: '이미 다른 계정에서 쓰고 있어요.',
    code_not_sent: '인증번호를 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
  },
};
