import type { expense as english } from '../en/expense';
import type { Korean } from '../words';

export const expense: Korean<typeof english> = {
  title: { add: '지출 입력', edit: '지출 수정' },
  field: {
    amountKrw: '금액',
    category: '분류',
    date: '날짜',
    merchant: '가맹점',
    quantity: '수량',
    odometerKm: '주행거리',
    note: '메모',
  },
  quantityIn: { L: '주유량', kWh: '충전량' },
  won: '원',
  lastKm: '최근 {{km}}',
  unitPrice: '{{unit}}당 {{price}}',
  driven: '{{date}} 이후 {{distance}} 주행',
  fullTank: { title: '가득 주유', detail: '연비 계산에 사용돼요' },
  missed: {
    title: '직전 기록을 빠뜨렸어요',
    L: '빠뜨린 구간은 연비 계산에서 빼요',
    kWh: '기록하지 않은 무료 충전이 있을 때도 켜 주세요',
  },
  servicesRead: '영수증을 보고 골라 뒀어요. 맞는지 확인해 주세요.',
  changeCar: '차 바꾸기, {{car}}',
  whichCar: '어느 차에 기록할까요?',
  attachPhoto: '영수증 첨부',
  removePhoto: '사진 빼기',
  saveFailed: '기기에 저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  invalid: {
    amount: '1원부터 1억 원까지 숫자로 입력해 주세요.',
    km: '2,000,000 이하의 정수로 입력해 주세요.',
    quantity: '0.001~9,999, 소수 셋째 자리까지 입력해 주세요.',
    date: '아직 오지 않은 날짜예요.',
  },
  gone: { message: '삭제된 기록이거나 차고에 없는 차예요.', action: '차고로 가기' },
  twin: {
    title: '이미 기록한 영수증 같아요',
    message: '{{car}} 차계부에 {{entry}} 기록이 있어요.',
    save: '한 번 더 저장',
  },
  conflict: {
    earlier: {
      title: '이전 기록보다 주행거리가 적어요',
      message: '{{date}}에 {{other}}로 기록했어요. {{km}}가 맞나요?',
    },
    later: {
      title: '이후 기록보다 주행거리가 많아요',
      message: '{{date}}에 {{other}}로 기록했어요. {{km}}가 맞나요?',
    },
    save: '그대로 저장',
    fix: '고치기',
  },
  reading: {
    add: '주행거리 기록',
    edit: '주행거리 수정',
    previous: '이전 기록 · {{date}}',
    why: '주행거리를 기록해 두면 연비, 정비 알림, 예상 시세가 정확해져요.',
  },
};
