import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { sheet } from './sheet.ts';

const FOLDER = '.cache/screens';
// A browser has no text size setting like a phone's, so every text but the icons is enlarged.
const LARGE_TEXT = '[dir=auto]:not([aria-hidden]) { zoom: 1.3 }';
const UNFINISHED_TEXT = /\{\{|\bundefined\b|\bNaN\b|Invalid Date|\[object |^[a-z]+(\.[a-zA-Z_-]+)+$/m;

async function expectAccessible(page: Page, where: string) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} ×${nodes.length}: ${nodes[0].html.slice(0, 240)}`);
  expect.soft(serious, where).toEqual([]);
}

/** Pictures the current screen at each width in every look, and checks its text and accessibility. */
export async function capture(page: Page, name: string) {
  const original = page.viewportSize()!;
  const sizes = original.width > 600 ? [original] : [original, { width: 320, height: 640 }];
  for (const size of sizes) {
    await page.setViewportSize(size);
    await sheet(page, `${FOLDER}/${name}-${size.width}.png`, async (look) => {
      if (size !== original) return;
      const where = `${name}, ${look}`;
      expect.soft(UNFINISHED_TEXT.exec(await page.locator('body').innerText())?.[0], where).toBeUndefined();
      if (look === 'ko light' || look === 'en dark') await expectAccessible(page, where);
    });
  }
  await page.setViewportSize(original);
  if (sizes.length === 1) return;
  const largeText = await page.addStyleTag({ content: LARGE_TEXT });
  await sheet(page, `${FOLDER}/${name}-large-text-${original.width}.png`);
  await largeText.evaluate((style) => style.remove());
}
