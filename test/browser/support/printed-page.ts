import type { Page } from '@playwright/test';

/** The page that an action sends to the print dialog, as HTML. */
export async function printedPage(page: Page, action: () => Promise<void>): Promise<string> {
  await page.addInitScript(() => {
    window.print = () => document.documentElement.setAttribute('data-printed', '');
  });
  await action();
  return page
    .frameLocator('iframe[title$=".pdf"]')
    .locator('html[data-printed]')
    .evaluate((printed) => printed.outerHTML);
}
