import { expect, type Locator, type Page } from '@playwright/test';

import { createAccount, createThread, shareThread } from '../../../dev/client';
import type { BatchRequest } from '../../../src/domain/operations/batch';
import type { Operation } from '../../../src/domain/operations/operation';
import { listBlockOperations, type BlockDraft } from '../../support/editor/blocks';

export { createTextOperation, toContent } from '../../support/editor/blocks';

const BLOCK_SELECTOR = 'p, h1, h2, h3, .item';

export function getEditorFrame(page: Page) {
  return page.frameLocator('iframe');
}

export function getEditor(page: Page) {
  return getEditorFrame(page).getByRole('textbox', { name: 'Document text' });
}

/** Alex owns the document, whose blocks are b0, b1, …, and Maya edits it. */
export async function createSharedDocument(
  drafts: BlockDraft[],
  otherOperations: Operation[] = [],
) {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const operations = [...listBlockOperations(drafts), ...otherOperations];
  const threadId = await createThread(alex, 'document', 'Spring launch plan', operations);
  await shareThread(alex, threadId, maya);
  return { alex, maya, threadId };
}

/** Taps the one-line block that contains `text`, past the end of its text. */
export async function setCaretAfter(page: Page, text: string) {
  const block = getEditor(page).locator(BLOCK_SELECTOR, { hasText: text });
  await block.tap({ position: { x: 270, y: 12 } });
  await expect(page.getByRole('toolbar', { name: 'Formatting' })).toBeVisible();
  await waitForSelection(page);
}

/** The editor learns of a new selection from an event that follows the input. */
export async function waitForSelection(page: Page) {
  await getEditor(page).evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
  );
}

export function tapToolbar(page: Page, label: string) {
  return page.getByRole('toolbar').getByLabel(label, { exact: true }).tap();
}

export async function waitUntilSaved(page: Page) {
  await expect(page.getByText(/^Saved · /).filter({ visible: true })).toBeVisible();
}

/** Each block as "class or tag, depth: text", with "[x]" for a checked item. */
export function readOutline(editor: Locator) {
  return editor.locator(BLOCK_SELECTOR).evaluateAll((blocks) =>
    blocks.map((block) => {
      const style = block.classList[1] ?? block.localName;
      const indent = '  '.repeat(Number(block.getAttribute('aria-level') ?? 1) - 1);
      const check = block.querySelector('[aria-checked=true]') ? '[x] ' : '';
      return `${indent}${style}: ${check}${block.textContent}`;
    }),
  );
}

export function pasteClipboardData(editor: Locator, data: Record<string, string>) {
  return editor.evaluate((element, entries) => {
    const clipboardData = new DataTransfer();
    for (const [type, value] of entries) clipboardData.setData(type, value);
    element.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, Object.entries(data));
}

/** The edits that `page` sends from now on. Read positions are not edits. */
export function recordEdits(page: Page) {
  const edits: Operation[] = [];
  page.on('request', (request) => {
    if (request.method() !== 'POST' || !request.url().endsWith('/applyOperations')) return;
    const batch: BatchRequest = request.postDataJSON().data;
    const operations = batch.operations.map(({ operation }) => operation as Operation);
    edits.push(...operations.filter(({ type }) => type !== 'saveMembership'));
  });
  return edits;
}
