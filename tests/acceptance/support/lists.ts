import type { Locator, Page } from '@playwright/test';
import { createId } from '../../../src/domain/ids';
import type { Operation } from '../../../src/domain/operations/operation';
import { getInitialOrder } from '../../../src/domain/order';

export function createTexts(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export function createTaskOperations(texts: readonly string[]): Operation[] {
  return texts.map((text, index) => ({
    type: 'saveTask',
    id: createId(),
    fields: { text, order: getInitialOrder(index) },
  }));
}

export function createMessageOperations(texts: readonly string[]): Operation[] {
  return texts.map((text) => ({ type: 'sendMessage', id: createId(), text, mentionIds: [] }));
}

export function getTask(page: Page, text: string) {
  return page.getByTestId('task').filter({ has: page.getByText(text, { exact: true }) });
}

/** The mounted tasks from top to bottom. The list recycles rows, so the DOM has no useful order. */
export function listTaskTexts(page: Page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

/** Drags `handle` to `y` in the viewport by touch, and keeps it there until `whileHeld` resolves. */
export async function holdDrag(handle: Locator, y: number, whileHeld: () => Promise<void>) {
  const box = (await handle.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await handle.page().context().newCDPSession(handle.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const fraction of [0.05, 0.1, 0.5, 0.9, 1]) {
    const point = { x: start.x, y: start.y + (y - start.y) * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await whileHeld();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
