import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchable, searchGrams, searchTerms } from './word-search.ts';

test.each([
  ['타이어를 교체', ['타이어', '교체']],
  ['엔진오일은', ['엔진오일']],
  ['휠이 차가', ['휠', '차']],
  ['정비소에서는', ['정비소']],
  ['하이브리드로', ['하이브리드']],
  ['K5는 EV6와', ['k5', 'ev6']],
  ['레이', ['레이']],
  ['레이가', ['레이']],
  ['속도 도로 가을 평가 효과', ['속도', '도로', '가을', '평가', '효과']],
  ['Brake, PADS!', ['brake', 'pads']],
  ['%_', []],
])('"%s" looks for %j', (typed, terms) => {
  expect(searchTerms(typed)).toEqual(terms);
});

test('a text is found by any of its own words, in the index and in the text', () => {
  const words = fc.array(fc.stringMatching(/^[가-힣A-Za-z0-9]{1,4}(이|가|을|를|에서|도)?$/), {
    minLength: 1,
  });
  const property = fc.property(words, (written) => {
    const text = searchable(written.join(' '));
    for (const term of written.flatMap(searchTerms)) {
      expect(text).toContain(term);
      expect(searchGrams(text)).toEqual(expect.arrayContaining(searchGrams(term)));
    }
  });
  fc.assert(property, { seed: 1 });
});
