import { Lexicon } from '../fields/lexicon.ts';

/** What a merchant's name says about its trade. `other` holds look-alikes and plain shops. */
export const TRADE_CUES = new Lexicon({
  fuel: '주유소 주유 석유 오일뱅크 칼텍스 에쓰오일 에스오일 SOIL SK에너지 엔크린 에너지 LPG SK가스 가스충전소 유업사',
  charging: `전기차충전 전기차 차지비 에버온 채비 파워큐브 슈퍼차저 수퍼차저 일렉링크 이브이시스 EVSIS EPIT 해피차저
    플러그링크 스타코프 볼트업 환경부 한국자동차환경협회 EV충전`,
  maintenance: `카센터 카센타 모터스 정비 블루핸즈 오토큐 스피드메이트 오토오아시스 공임나라 타이어 티스테이션
    자동차서비스 자동차검사 교통안전공단 카포스 애니카랜드 현대모비스 밧데리 카닥`,
  repair: '공업사 자동차공업 판금 덴트 자동차유리',
  insurance: '손해보험 손보 화재보험 삼성화재 현대해상 메리츠화재 흥국화재 자동차보험',
  tax: '위택스 이택스 지방세 자동차세',
  parking: '주차장 주차 파킹 PARKING 나이스파크 AJ파크',
  toll: '도로공사 고속도로 하이패스 톨게이트 요금소 하이웨이 순환도로 인천대교 터널',
  wash: '세차장 세차 카워시 워시존 오토워시 디테일링 CARWASH 오토스테이',
  other: '휴게소 마트 슈퍼 편의점 식당 카페 커피 약국 다이소 GS25 세븐일레븐 에너지바',
});

/** Words that only a receipt of that kind prints. `other` holds their look-alikes. */
export const STRONG_CUES = new Lexicon({
  fuel: '휘발유 고급휘발유 보통휘발유 무연 경유 초저유황 유종 주유량 주유금액 주유기 주유단가 LPG 자동차용부탄 수소충전 DIESEL GASOLINE',
  charging: 'KWH 급속충전 완속충전 전기차충전 슈퍼차저 수퍼차저 충전장소 SUPERCHARG ENERGYFEE DC콤보',
  maintenance: `엔진오일 오일필터 오일교환 에어클리너 에어크리너 에어컨필터 에어콘필터 항균필터 캐빈필터 미션오일 브레이크액
    브레이크오일 브레이크패드 라이닝 부동액 냉각수 워셔액 와이퍼 타이어 얼라인먼트 얼라이먼트 점화플러그 요소수 정기검사
    종합검사 연료필터 구동벨트 배터리교환 배터리교체`,
  repair: `판금 도장 탈부착 탈착 범퍼 휀더 펜더 사고수리 수리비 오버홀 누유 쇼크업소버 쇼바 로어암 라디에이터 발전기
    제너레이터 워터펌프 등속조인트 컴프레서 점화코일 헤드램프 사이드미러 면책금`,
  insurance: '보험료 자동차보험 보험기간 증권번호 피보험자 대인배상 대물배상',
  tax: '자동차세 지방교육세 지방세 납세자 전자납부번호 과세대상 취득세 세목',
  parking:
    '주차요금 주차시간 주차장명 입차일시 입차시간 입차시각 출차일시 출차시간 출차시각 주차영수증 주차료',
  toll: '통행료 통행요금 한국도로공사 입구영업소 출구영업소 하이패스 요금소',
  wash: '세차 자동세차 손세차 셀프세차 세차요금 하부세차',
  other: '부탄가스 경유지 무연탄 세차타월 세차용품 도장지 태권도장',
});

/** Words that only lean towards a kind. */
export const WEAK_CUES = new Lexicon({
  fuel: '리터 노즐 주유소 부탄 셀프 주유',
  charging: '충전량 충전요금 충전시간 충전기 충전소 충전 급속 완속 KW',
  maintenance: '정비 공임 기술료 주행거리 부품 차대번호',
  repair: '수리 정비명세서',
  parking: '입차 출차 정산기 주차장',
  toll: '영업소 1종 고속도로',
  wash: '왁스 거품 광택',
});
