import type { sell as english } from '../en/sell';
import type { Korean } from '../words';

export const sell: Korean<typeof english> = {
  options: {
    title: '사는 분에게 이렇게 보여요',
    plate: '번호판 표시',
    price: '시세 표시',
    hint: '메모와 지출 금액은 넣지 않아요.',
  },
  summary: {
    year: '{{year}}년식',
    value: '예상 시세',
    valueRange: '{{low}} ~ {{high}}',
    odometer: '주행거리',
    services: '정비 기록',
    receipts: '영수증 있음',
    times: '{{figure}}건',
    seats: '{{seats}}인승',
    mileage: '주행 기록',
    chart: '주행거리 그래프. {{date}} {{km}}에서 시작해요.',
    readOn: '{{date}} 기준',
    decrease: '{{date}}에 주행거리가 {{before}}에서 {{after}}로 줄었어요.',
    history: '정비 이력',
    noHistory: '기록한 정비가 없어요.',
    receipt: '영수증',
    earlier_other: '그 밖에 이전 기록 {{count}}건',
    kept: '차주가 차근에 직접 적은 기록이고, 따로 검증하지 않았어요. {{date}}에 만들었어요.',
  },
  share: {
    image: '이미지 공유',
    text: '텍스트',
    pdf: 'PDF',
    fileName: '{{car}} 판매 요약',
    downloaded: '이미지를 다운로드 폴더에 저장했어요.',
    copied: '복사했어요. 판매 글이나 채팅에 붙여 넣으세요.',
    failed: '공유하지 못했어요. 다시 시도해 주세요.',
  },
  sold: {
    title: '새 주인을 찾았나요?',
    hint: '판매한 차도 차계부는 그대로 남고, 알림만 멈춰요. 언제든 되돌릴 수 있어요.',
    mark: '판매 완료로 표시',
    marked: '판매 완료로 표시했어요.',
    notice: '판매를 마친 차예요',
    undo: '판매 완료 취소',
    restored: '차를 차고로 되돌렸어요.',
  },
};
