import type { Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 800;
const DRAG_STEP_COUNT = 8;

type Point = { x: number; y: number };

async function getCenter(locator: Locator): Promise<Point> {
  // A trial tap waits until the element is visible, stable and not covered.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Touches the centre of `locator`, holds for `holdMs`, moves by `offset` and lifts. */
export async function dragByTouch(locator: Locator, offset: Point, holdMs = 0) {
  const page = locator.page();
  const start = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  // The page's own timer cannot overtake the gesture's, however busy the page is.
  await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), holdMs);
  const stepCount = offset.x === 0 && offset.y === 0 ? 0 : DRAG_STEP_COUNT;
  for (let step = 1; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    const point = { x: start.x + offset.x * fraction, y: start.y + offset.y * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  // The session ends with the page. Detaching it would also end the offline emulation.
}

export function longPress(locator: Locator) {
  return dragByTouch(locator, { x: 0, y: 0 }, LONG_PRESS_DURATION_MS);
}
