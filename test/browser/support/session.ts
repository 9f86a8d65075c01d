/// <reference lib="dom" />
import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Person } from '../../../dev/people.ts';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'ko-KR',
  timezoneId: 'Asia/Seoul',
} satisfies BrowserContextOptions;
export const DESKTOP = { viewport: { width: 1280, height: 800 } } satisfies BrowserContextOptions;

/** Stores what signing in would have stored, so that a journey can start inside the app. */
export async function plantSession(page: Page, { url, token, user }: Person): Promise<void> {
  await page.goto(`${url}/health`);
  await page.evaluate(
    (records) =>
      new Promise((done) => {
        const opening = indexedDB.open('chageun');
        opening.onupgradeneeded = (): void => {
          const store = opening.result.createObjectStore('records');
          for (const [key, value] of Object.entries(records)) store.put(value, key);
        };
        opening.onsuccess = (): void => done(opening.result.close());
      }),
    { token, user: JSON.stringify(user) },
  );
}
