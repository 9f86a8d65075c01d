import type { enquiries as english } from '../en/enquiries';
import type { Korean } from '../words';

export const enquiries: Korean<typeof english> = {
  title: '문의',
  photoOnly: '사진',
  waiting: { owner: '답장 대기', shop: '답장 필요' },
  answered: '답장 완료',
  empty: {
    owner: '예약하기 전에 가격이나 부품을 정비소에 물어보세요.',
    shop: '고객이 문의를 보내면 여기에 보여요.',
  },
  findShop: '정비소 찾기',
  choose: '읽을 문의를 골라 주세요.',
  write: '메시지 쓰기',
  call: '전화하기',
  seeShop: '정비소 정보 보기',
  book: '방문 예약하기',
  form: {
    title: '문의하기',
    car: '어느 차인가요?',
    body: '문의 내용',
    example: '앞 브레이크 패드 교체 비용과 시간이 궁금해요.',
    phone: '연락처 (선택)',
    phoneHint: '전화로 답을 받고 싶으면 적어 주세요.',
    badPhone: '010-1234-5678처럼 휴대폰 번호를 적어 주세요.',
    send: '문의 보내기',
    sent: '문의를 보냈어요. 답장이 오면 알려 드려요.',
    uncertified: '인증이 끝난 정비소라 새 문의를 받지 않아요.',
  },
  shared: {
    title: '정비소에 함께 보내요',
    name: '닉네임',
    car: '차량',
    mileage: '주행거리',
    phone: '연락처',
    none: '보내지 않음',
    note: '차량 번호, 차계부, 로그인 정보는 보내지 않아요.',
  },
};
