import { expect, test } from 'vitest';
import { readCategory } from './category.ts';
import { rowsOfText } from './rows.ts';

test.each([
  ['새솔주유소', '', 'fuel'],
  ['새솔주유소', '휘발유 50,000\n주유시 세차 무료', 'fuel'],
  ['새솔주유소', '자동세차 5,000', 'wash'],
  ['새솔주유소', '요소수 10L', 'maintenance'],
  ['가온휴게소주유소', '', 'fuel'],
  ['가온휴게소', '우동 7,000', 'other'],
  ['가온충전소', 'LPG 충전량 40.00L', 'fuel'],
  ['가온충전소', '충전량 40.00 kWh', 'charging'],
  ['한빛모터스', '엔진오일 4L', 'maintenance'],
  ['한빛모터스', '앞범퍼 판금', 'repair'],
  ['한빛빌딩', '주차요금 3,000', 'parking'],
  ['한국도로공사', '1종 2,400원', 'toll'],
  ['가온손해보험', '보험료 650,000', 'insurance'],
  ['가온구청', '자동차세 130,000', 'tax'],
  ['솔내마트', '부탄가스 2,000\n주차요금 2시간 무료', 'other'],
])('%s selling "%s" is %s', (merchant, slip, category) => {
  expect(readCategory({ rows: rowsOfText(slip), merchant, meteredAs: undefined }).value).toBe(category);
});
