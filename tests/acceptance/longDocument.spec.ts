import { expect, test, type Page } from '@playwright/test';

import { listLoadMessages } from '../../src/editor/editorSession';
import { EDITOR_PAGE_HTML } from '../../src/editor/pageHtml.generated';
import type { EditorCommand, HostMessage } from '../../src/editor/protocol';
import { createEditorBlocks, PAGE_SETTINGS } from '../support/editor/blocks';
import { PHONE } from './support/browser';

// The editor's page alone. Its first 50 blocks are ungrouped, and a group starts at every 32nd after.

const BLOCK_COUNT = 600;
const GROUP_START_INDEX = 146;

test.use(PHONE);

async function waitForFrames(page: Page) {
  // The browser decides which groups to skip in the frame after a scroll.
  for (let frame = 0; frame < 3; frame += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function postMessage(page: Page, message: HostMessage) {
  await page.evaluate((data) => window.postMessage(data, '*'), JSON.stringify(message));
  await waitForFrames(page);
}

function runCommand(page: Page, command: EditorCommand) {
  return postMessage(page, { type: 'command', command });
}

async function scrollToMiddle(page: Page) {
  await page.getByRole('main').evaluate((main) => main.scrollTo(0, main.scrollHeight / 2));
  await waitForFrames(page);
}

/** From the start of one block to the start of another. */
async function selectBlocks(page: Page, anchorIndex: number, focusIndex: number) {
  await page.locator('p').evaluateAll(
    (blocks, indexes) => {
      const [anchor, focus] = indexes.map((index) => blocks[index]?.firstChild);
      if (anchor && focus) document.getSelection()?.setBaseAndExtent(anchor, 0, focus, 0);
    },
    [anchorIndex, focusIndex],
  );
  await waitForFrames(page);
}

/** What the system's selection menu does. */
async function selectAllFromMenu(page: Page) {
  await page.evaluate(() => document.execCommand('selectAll'));
  await waitForFrames(page);
}

async function tapMargin(page: Page, blockText: string) {
  const box = await page.getByText(blockText, { exact: true }).boundingBox();
  await page.touchscreen.tap(2, (box?.y ?? NaN) + 10);
  await waitForFrames(page);
}

function readCaretBlock(page: Page) {
  return page.evaluate(() => document.getSelection()?.focusNode?.textContent);
}

function countDisplayedBlocks(page: Page) {
  return page
    .locator('p')
    .evaluateAll((blocks) => blocks.filter((block) => block.checkVisibility()).length);
}

test.beforeEach(async ({ page }) => {
  await page.setContent(EDITOR_PAGE_HTML);
  await page.evaluate('window.ReactNativeWebView = { postMessage() {} }');
  const texts = Array.from({ length: BLOCK_COUNT }, (_, index) => `Block ${index}`);
  for (const message of listLoadMessages(createEditorBlocks(texts), PAGE_SETTINGS)) {
    await postMessage(page, message);
  }
  await runCommand(page, { name: 'focus' });
});

test('an arrow key moves an off-screen caret into the adjacent group', async ({ page }) => {
  for (const [key, index, expectedIndex] of [
    ['ArrowUp', GROUP_START_INDEX, GROUP_START_INDEX - 1],
    ['ArrowLeft', GROUP_START_INDEX, GROUP_START_INDEX - 1],
    ['ArrowDown', GROUP_START_INDEX - 1, GROUP_START_INDEX],
    ['Shift+ArrowDown', GROUP_START_INDEX - 1, GROUP_START_INDEX],
  ] as const) {
    await selectBlocks(page, index, index);
    await scrollToMiddle(page);
    await page.keyboard.press(key);

    expect(await readCaretBlock(page), key).toBe(`Block ${expectedIndex}`);
  }
});

test('an arrow key collapses a long selection to its off-screen end', async ({ page }) => {
  await selectBlocks(page, GROUP_START_INDEX, 500);
  await scrollToMiddle(page);
  await page.keyboard.press('ArrowLeft');

  expect(await readCaretBlock(page)).toBe(`Block ${GROUP_START_INDEX}`);
});

test('an arrow key reaches the last block after a format of everything is undone', async ({
  page,
}) => {
  await page.keyboard.press('ControlOrMeta+a');
  await runCommand(page, { name: 'toggleMark', mark: 'italic' });
  await runCommand(page, { name: 'undo' });
  await scrollToMiddle(page);
  await page.keyboard.press('ArrowRight');

  expect(await readCaretBlock(page)).toBe(`Block ${BLOCK_COUNT - 1}`);
});

test('selecting everything leaves the distant blocks without layout', async ({ page }) => {
  await selectAllFromMenu(page);

  expect(await countDisplayedBlocks(page)).toBeLessThan(BLOCK_COUNT / 3);
});

test('a tap on the margin moves the caret to the block beside it', async ({ page }) => {
  await tapMargin(page, 'Block 3');

  expect(await readCaretBlock(page)).toBe('Block 3');
});

test('a tap on the margin that leaves the caret where it is hides no block', async ({ page }) => {
  await selectBlocks(page, 3, 3);
  await tapMargin(page, 'Block 3');

  expect(await countDisplayedBlocks(page)).toBe(BLOCK_COUNT);
});

test('a long selection shows the blocks that are scrolled to', async ({ page }) => {
  await selectAllFromMenu(page);
  await scrollToMiddle(page);

  const visibleText = await page.evaluate(
    () => document.caretRangeFromPoint(40, 400)?.startContainer.nodeValue,
  );
  expect(visibleText).toMatch(/^Block \d+$/);
});

test('a revealed block inside a long selection is scrolled to', async ({ page }) => {
  await selectAllFromMenu(page);
  await postMessage(page, { type: 'reveal', blockId: 'b300' });

  await expect(page.getByText('Block 300')).toBeInViewport();
});

test('text from an on-screen keyboard replaces every selected block', async ({ page }) => {
  await selectAllFromMenu(page);
  await page.keyboard.insertText('New');

  await expect(page.locator('p')).toHaveText(['New']);
});
