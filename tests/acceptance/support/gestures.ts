import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 800;
const DRAG_STEP_COUNT = 8;
const REST_DURATION_MS = 150;

type Point = { x: number; y: number };

async function getCenter(locator: Locator): Promise<Point> {
  // A trial tap waits until the element is visible, stable and not covered.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The page's own timer cannot overtake a gesture's timer, however busy the page is. */
function waitInPage(page: Page, durationMs: number) {
  return page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), durationMs);
}

/** Touches the centre of `locator`, holds for `holdMs`, moves by `offset` and lifts. */
export async function dragByTouch(locator: Locator, offset: Point, holdMs = 0) {
  const page = locator.page();
  const start = await getCenter(locator);
  // The session ends with the page. Detaching it would also end the offline emulation.
  const session = await page.context().newCDPSession(page);
  const touchAt = (type: 'touchStart' | 'touchMove', fraction: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: start.x + offset.x * fraction, y: start.y + offset.y * fraction }],
    });

  await touchAt('touchStart', 0);
  await waitInPage(page, holdMs);
  if (offset.x !== 0 || offset.y !== 0) {
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await touchAt('touchMove', step / DRAG_STEP_COUNT);
    }
    // Lifting at speed starts a fling, which would swallow the next tap.
    await waitInPage(page, REST_DURATION_MS);
    await touchAt('touchMove', 1);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function longPress(locator: Locator) {
  return dragByTouch(locator, { x: 0, y: 0 }, LONG_PRESS_DURATION_MS);
}
