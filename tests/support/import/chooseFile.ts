import type { Page } from '@playwright/test';

import { chooseFile } from '../../acceptance/support/files';

/** Taps the Import screen's button that opens the picker, and picks a file with `content`. */
export function chooseImportFile(page: Page, name: string, content: string | Uint8Array) {
  const button = page.getByRole('button', {
    name: /^(Choose a|Choose another|Import another) file$/,
  });
  return chooseFile(button, name, Buffer.from(content));
}

export const IMPORT_REQUESTS = '**/importFile?*';
