import type { value as english } from '../en/value';
import type { Korean } from '../words';

export const value: Korean<typeof english> = {
  title: '예상 시세',
  sales_other: '실거래 {{figure}}건',
  low: '낮은 시세',
  high: '높은 시세',
  plot: {
    title: '비슷한 차는 이렇게 팔렸어요',
    label:
      '주행거리별 실거래가 그래프. {{cheapest}}부터 {{dearest}}까지 있어요. 내 차는 {{km}}, {{price}}이에요.',
    sale: '실거래',
    car: '내 차',
    median: '주행거리 중간값',
  },
  adjustment: {
    up: '비슷한 차(중간값 {{median}})보다 {{gap}} 덜 달려서 시세를 {{percent}}% 올렸어요.',
    down: '비슷한 차(중간값 {{median}})보다 {{gap}} 더 달려서 시세를 {{percent}}% 내렸어요.',
    none: '주행거리가 중간값({{median}})과 비슷해서 시세가 거의 그대로예요.',
    capped: '주행거리로는 여기까지만 조정해요.',
  },
  basis: {
    title: '이렇게 계산했어요',
    sales: '최근 12개월',
    years: '비교한 연식',
    yearSpan: '{{from}}~{{to}}년식',
    mileage: '적용한 주행거리',
    date: '계산한 날',
    note: '낮은 시세와 높은 시세는 가운데 절반의 거래로 정했어요. 트림, 옵션, 사고 이력, 차 상태는 반영하지 않아서 실제 가격과 다를 수 있어요.',
  },
  mileageChanged: '지금 주행거리는 {{km}}예요. 새로고침하면 반영돼요.',
  refresh: '새로고침',
  refreshed: '시세를 새로 계산했어요.',
  notEnough: {
    title: '데이터가 부족해요',
    few: '시세를 내려면 같은 모델, 비슷한 연식의 최근 거래가 {{needed}}건 필요해요. 지금은 {{found}}건이에요.',
    unlisted: '차종 목록에 없는 모델이라 비교할 거래가 없어요.',
    editCar: '모델 확인하기',
  },
};
