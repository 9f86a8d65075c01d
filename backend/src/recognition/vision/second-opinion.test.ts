import { expect, test } from 'vitest';
import { spell } from './line-reader.ts';
import { checkNumbers } from './second-opinion.ts';

const box = { x: 100, y: 10, width: 200, height: 20, angle: 0 };
const lettersOf = (text: string, confidence: number) =>
  text.split('').map((character, at) => ({ character, confidence, position: (at + 0.5) / text.length }));
const check = async (ours: string, theirs: string) =>
  (await checkNumbers({ box, letters: lettersOf(ours, 0.9) }, () => Promise.resolve(lettersOf(theirs, 0.9))))
    .letters;

test.each([
  ['합계 12,00원', '12,000', '합계 12,000원'],
  ['37.02 kWh', '37.021', '37.02 kWh'],
  ['18.80L', '18.801', '18.80L'],
])('"%s", read by the other model as %s, becomes "%s"', async (ours, theirs, settled) => {
  expect(spell(await check(ours, theirs))).toBe(settled);
});

test('agreement raises the confidence and disagreement lowers it', async () => {
  expect((await check('38,000', '38,000'))[0].confidence).toBeGreaterThan(0.95);
  expect((await check('38,000', '33,000'))[0].confidence).toBeLessThan(0.8);
});
