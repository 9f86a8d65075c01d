import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

const LOOKS = [
  ['ko', 'light'],
  ['en', 'light'],
  ['en', 'dark'],
  ['ko', 'dark'],
] as const;
const GAP = 12;

// Long enough for bars to grow and photos to fade in.
const ANIMATION_MS = 500;

/** Changes the browser's language and colour scheme, which the app follows without losing its state. */
async function dress(page: Page, language: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((chosen) => {
    Object.defineProperty(navigator, 'languages', { value: [chosen], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
  await page.locator(`html[lang=${language}]`).waitFor({ state: 'attached' });
}

/** Saves one picture of the current screen in both languages, light and dark. */
export async function sheet(page: Page, file: string, inspect?: (look: string) => Promise<void>) {
  const { width, height } = page.viewportSize()!;
  const across = width > 600 ? 2 : 4;
  const shots = [];
  await page.mouse.move(0, 0);
  for (const [index, [language, scheme]] of LOOKS.entries()) {
    await dress(page, language, scheme);
    await page.waitForTimeout(index === 0 ? ANIMATION_MS : 150);
    shots.push({
      input: await page.screenshot(),
      left: (index % across) * (width + GAP),
      top: Math.floor(index / across) * (height + GAP),
    });
    await inspect?.(`${language} ${scheme}`);
  }
  await dress(page, 'ko', 'light');
  await mkdir(dirname(file), { recursive: true });
  const size = {
    width: across * (width + GAP) - GAP,
    height: (LOOKS.length / across) * (height + GAP) - GAP,
  };
  await sharp({ create: { ...size, channels: 3, background: '#8A9596' } })
    .composite(shots)
    .png()
    .toFile(file);
}
