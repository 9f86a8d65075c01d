import { resolve } from 'node:path';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startTestServer, type Person, type TestServer } from '../../support/server.ts';
import { PHONE, plantSession } from './session.ts';

export { expect } from '@playwright/test';
export { capture } from './capture.ts';
export { DESKTOP } from './session.ts';
export { sheet } from './sheet.ts';

interface Fixtures {
  /** The real server with an empty database of its own, serving the web build. */
  server: TestServer;
  /** Opens the app on a new device: a Korean phone in Seoul, unless the options say otherwise. */
  open: (person: Person | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

// Chromium's own line about a refusal or a cut connection, both of which journeys cause on purpose.
const BROWSER_NOISE = /^Failed to load resource/;

export const test = base.extend<Fixtures>({
  server: async ({ browser: _browser }, provide) => {
    const server = await startTestServer({
      settings: { webDirectory: resolve(process.env.WEB_DIR ?? 'frontend/dist') },
    });
    await provide(server);
    await server.close();
  },
  open: async ({ browser, server }, provide, info) => {
    const pages: Page[] = [];
    const complaints = new Set<string>();
    await provide(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      const page = await context.newPage();
      pages.push(page);
      if (person) await plantSession(page, person);
      page.on('pageerror', (error) => complaints.add(String(error.stack).slice(0, 600)));
      page.on('console', (line) => {
        if (['error', 'warning'].includes(line.type()) && !BROWSER_NOISE.test(line.text()))
          complaints.add(line.text().slice(0, 600));
      });
      await page.goto(path);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (info.status !== info.expectedStatus && !page.isClosed())
        await page.screenshot({ path: info.outputPath(`page-${index}.png`) });
      await page.context().close();
    }
    expect([...complaints], 'The console stays clean').toEqual([]);
  },
});
