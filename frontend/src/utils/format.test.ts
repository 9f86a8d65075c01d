import { i18n } from '../i18n';
import { formatDate } from './dates';
import { formatCarPrice, formatWon, formatWonRange } from './format';

const written = () => [
  formatWon(50_000),
  formatCarPrice(18_500_000),
  formatCarPrice(123_450_000),
  formatCarPrice(99_996_000),
  formatWonRange(70_000, 120_000),
  formatDate('2027-01-07', 'monthOfYear'),
  formatDate('2027-01-09T14:00', 'dayAndTime'),
];

test('money and dates read as Koreans write them', async () => {
  await i18n.changeLanguage('ko');
  expect(written()).toEqual([
    '50,000원',
    '1,850만원',
    '1억 2,345만원',
    '1억원',
    '70,000~120,000원',
    '2027년 1월',
    '1월 9일 (토) 오후 2:00',
  ]);
});

test('money and dates in English', async () => {
  await i18n.changeLanguage('en');
  expect(written()).toEqual([
    '₩50,000',
    '₩18,500,000',
    '₩123,450,000',
    '₩100,000,000',
    '₩70,000–120,000',
    'January 2027',
    'Sat 9 Jan, 2:00 PM',
  ]);
});
