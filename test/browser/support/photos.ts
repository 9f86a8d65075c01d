import type { Page } from '@playwright/test';

/** Presses a button that opens the camera or the library, and answers it with these photos. */
export async function givePhotos(page: Page, button: string, ...photos: Buffer[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (
    await chooser
  ).setFiles(photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}
