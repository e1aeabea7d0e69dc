import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { PHONE, test as acceptanceTest } from '../../acceptance/support';
import { installFontScaleEmulation, setFontScale } from './fontScale';

export * from '../../acceptance/support';
export * from './network';

export const test = acceptanceTest.extend({ initScripts: [installFontScaleEmulation] });

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const TRANSITION_DURATION_MS = 350;

interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

function listColorVariants(viewport: Variant['viewport']): Variant[] {
  return (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${colorScheme}-${viewport.width}`,
    viewport,
    colorScheme,
    fontScale: 1,
  }));
}

const PHONE_VARIANTS: Variant[] = [
  ...listColorVariants(PHONE.viewport),
  ...listColorVariants(SMALL_PHONE_VIEWPORT),
  // The largest standard size on iOS, and the largest size on Android.
  { name: 'large-320', viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'light', fontScale: 1.35 },
  { name: 'largest-390', viewport: PHONE.viewport, colorScheme: 'light', fontScale: 2 },
];

/** `SCREENSHOT_VARIANTS=light-390,large-320` limits a run to those variants. */
function isVariantSelected({ name }: Variant) {
  return process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true;
}

/** Taps the topmost button with this exact name. */
export function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

async function applyVariant(page: Page, variant: Omit<Variant, 'name'>) {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await setFontScale(page, variant.fontScale);
}

/**
 * Saves the current state of `page` as screenshots/<name>.<variant>.png, in light and dark. A phone
 * is also captured 320 points wide and with large system text. The page is left as it was.
 * `prepareVariant` runs before each capture, for a state that a change of size does not keep.
 */
export async function captureScreen(
  page: Page,
  name: string,
  prepareVariant?: () => Promise<void>,
) {
  const viewport = page.viewportSize() ?? PHONE.viewport;
  const isPhone = viewport.width === PHONE.viewport.width;
  const variants = isPhone ? PHONE_VARIANTS : listColorVariants(viewport);

  for (const variant of variants.filter(isVariantSelected)) {
    await applyVariant(page, variant);
    // Transitions that JavaScript drives give no signal when they end.
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await prepareVariant?.();
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`) });
  }
  await applyVariant(page, { viewport, colorScheme: 'light', fontScale: 1 });
}
