import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Taps `button`, and answers the file picker that it opens. */
export async function chooseFile(
  button: Locator,
  name: string,
  content: Buffer | string,
  mimeType = 'application/octet-stream',
) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** Taps `button`, and returns the file that it downloads. */
export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
