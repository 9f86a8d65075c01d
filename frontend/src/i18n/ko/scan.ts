import type { scan as english } from '../en/scan';
import type { Korean } from '../words';

export const scan: Korean<typeof english> = {
  title: '영수증 스캔',
  review: '영수증 확인',
  place: '영수증 {{number}}/{{total}}',
  start: {
    headline: '찍기만 하면 기록 끝',
    tip: '반듯하게 펴서 전체가 나오게 찍어 주세요',
    library: '사진이나 화면 캡처를 {{most}}장까지',
    pasteDetail: '영수증이 없을 때 좋아요',
  },
  manual: '직접 입력',
  retake: '다시 찍기',
  saveAndNext: '저장하고 다음',
  openPhoto: '영수증 크게 보기',
  progress: {
    preparing: '사진을 준비하고 있어요',
    sending: '사진을 보내고 있어요',
    reading: '영수증을 읽고 있어요',
  },
  problem: {
    blurred: {
      title: '사진이 흐릿해요',
      message: '밝은 곳에서 글자에 초점을 맞추고, 흔들리지 않게 찍어 주세요.',
    },
    noReceipt: {
      title: '영수증을 찾지 못했어요',
      message: '영수증이 화면에 가득 차도록 가까이에서 찍어 주세요.',
    },
    notSpending: {
      title: '취소되거나 승인되지 않은 결제예요',
      message: '지출이 아니라서 기록하지 않아도 돼요. 이미 기록한 결제라면 차계부에서 고치거나 지워 주세요.',
    },
    refused: '사진을 읽을 수 없어요',
  },
  queued:
    '지금은 영수증을 읽을 수 없어요. 사진은 보관했다가 나중에 읽을 테니, 아는 내용만 먼저 저장해 두세요.',
  stillReading: '영수증을 읽는 중이에요. 입력한 내용은 바뀌지 않아요.',
  doubt: {
    unsure: '{{field}} 인식이 확실하지 않아요. 영수증과 비교해 주세요.',
    unread: '{{field}} 정보를 찾지 못했어요. 직접 확인해 주세요.',
  },
  suggestions: {
    title: '영수증에는 이렇게 적혀 있어요',
    useOne: '{{field}} {{value}} 적용',
    use: '적용',
    useAll: '모두 적용',
    keepMine: '그대로 두기',
  },
  otherCar: {
    fuel: '주유 영수증인데, {{car}} 차량은 전기차예요.',
    charging: '충전 영수증인데, {{car}} 차량은 충전하는 차가 아니에요.',
    keep: '이 차에 기타로 기록',
  },
  discard: {
    action: '영수증 버리기',
    title: '이 영수증을 버릴까요?',
    message: '차계부에 기록되지 않아요.',
    confirm: '버리기',
  },
  paste: {
    title: '카드 문자 붙여넣기',
    field: '카드 승인 문자',
    hint: '셀프 주유는 선승인, 실제 결제, 취소 문자를 함께 붙여 넣어 주세요.',
    example: '카드사에서 받은 문자나 알림톡을 복사해서 붙여 넣어 주세요.',
    fromClipboard: '붙여넣기',
    read: '문자 읽기',
    noPayment: '결제 내용을 찾지 못했어요. 문자 전체를 붙여 넣어 주세요.',
    notSpending: '취소되거나 거절된 결제라서 기록할 내용이 없어요.',
  },
  waiting: {
    toReview_other: '확인할 영수증이 {{count}}장 있어요',
    differs: '영수증을 읽었어요. 입력한 내용과 비교해 보세요.',
    compare: '비교하기',
  },
};
