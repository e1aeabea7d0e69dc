import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { PHONE } from '../../acceptance/support';

export * from '../../acceptance/support';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const TRANSITION_DURATION_MS = 350;

/** `SCREENSHOT_VARIANTS=light-390,dark-320` limits a run to those variants. */
function isVariantSelected(variant: string) {
  return process.env.SCREENSHOT_VARIANTS?.split(',').includes(variant) ?? true;
}

/**
 * Saves the current state of `page` as screenshots/<name>.<light|dark>-<width>.png. A phone is also
 * captured 320 points wide. The page is left as it was.
 */
export async function captureScreen(page: Page, name: string) {
  const initialViewport = page.viewportSize() ?? PHONE.viewport;
  const isPhone = initialViewport.width === PHONE.viewport.width;

  for (const viewport of isPhone ? [initialViewport, SMALL_PHONE_VIEWPORT] : [initialViewport]) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const variant = `${colorScheme}-${viewport.width}`;
      if (!isVariantSelected(variant)) continue;
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      // Transitions that JavaScript drives give no signal when they end.
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
    }
  }
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
