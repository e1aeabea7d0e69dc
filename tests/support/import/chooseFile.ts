import type { Page } from '@playwright/test';

/** Taps the Import screen's button that opens the picker, and picks a file with `content`. */
export async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a|Choose another|Import another) file$/ }).tap();
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export const IMPORT_REQUESTS = '**/importFile?*';
