import { anyOf } from '../fields/lexicon.ts';

/** Marks a row as a notice, a slogan or an advertisement, which says nothing about this purchase. */
export const NOTICE =
  anyOf(`니다 세요 십시오 십시요 해요 셔서 셔야 지참 이내 가능 불가 경우 실제와 신고 포상금 방침 의해 취소시
  반품시 환불시 교환시 구매시 주유시 결제시 이용시 분실시 이상구매 이상주유 무료 이벤트 문의 혜택 응모 함께하는 만나다 드리는
  할인권 할인쿠폰`);
