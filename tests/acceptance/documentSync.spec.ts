import {
  createAccount,
  expect,
  goOffline,
  goOnline,
  PHONE,
  submitOperations,
  test,
} from './support';
import {
  createSharedDocument,
  createTextOperation,
  getEditor,
  getEditorFrame,
  setCaretAfter,
  recordEdits,
  toContent,
  waitForSelection,
  waitUntilSaved,
} from './support/document';

test('check 2: a new document keeps its text when the app is reopened, offline too', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const page = await openApp(alex);
  await expect(page.getByText('Nothing yet — create a document or chat')).toBeVisible();
  await goOffline(page);

  await page.getByRole('button', { name: 'New', exact: true }).last().tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Document/ })
    .tap();
  await expect(getEditorFrame(page).getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Packing list\n');
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.type('Passports and chargers');
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByText('You edited “Passports and chargers”')).toBeVisible();
  await page.reload();
  await page.getByText('Packing list').tap();
  await expect(getEditor(page)).toHaveText('Passports and chargers');

  await test.step('offline writing reaches the server and a second device', async () => {
    await goOnline(page);
    await waitUntilSaved(page);
    const secondPage = await openApp(alex);
    await secondPage.getByText('Packing list').tap();
    await expect(getEditor(secondPage)).toHaveText('Passports and chargers');
  });
});

test('check 7: an offline edit is pending, then appears on another device', async ({ openApp }) => {
  const { alex, maya, threadId } = await createSharedDocument([
    'Beta on 3 March',
    { kind: 'checklist', text: 'Pricing' },
    { kind: 'checklist', text: 'Demo' },
  ]);
  const alexPage = await openApp(alex, { threadId });
  const mayaPage = await openApp(maya, { threadId });
  const conflictBanner = alexPage.getByText('Changed by someone else');

  await goOffline(alexPage);
  await setCaretAfter(alexPage, 'Pricing');
  await alexPage.keyboard.type(' page');
  await expect(alexPage.getByText('1 change pending')).toBeVisible();
  await goOnline(alexPage);
  await waitUntilSaved(alexPage);
  await expect(getEditor(mayaPage)).toContainText('Pricing page');

  await test.step('two people typing in different items of one list do not conflict', async () => {
    await setCaretAfter(mayaPage, 'Demo');
    await Promise.all([
      alexPage.keyboard.type(' and plans', { delay: 60 }),
      mayaPage.keyboard.type(' video\nPress kit', { delay: 60 }),
    ]);
    for (const page of [alexPage, mayaPage]) {
      await expect(getEditor(page).getByRole('listitem')).toHaveText([
        'Pricing page and plans',
        'Demo video',
        'Press kit',
      ]);
    }
    await expect(conflictBanner).toBeHidden();
  });

  await test.step('in one block the last writer wins, and the losing text can be restored', async () => {
    await goOffline(mayaPage);
    await setCaretAfter(mayaPage, 'Beta');
    await mayaPage.keyboard.type(', says Maya');
    await setCaretAfter(alexPage, 'Beta');
    const alexEdits = recordEdits(alexPage);
    await alexPage.keyboard.type(' at noon');
    await expect.poll(() => JSON.stringify(alexEdits)).toContain('at noon');
    await waitUntilSaved(alexPage);
    await goOnline(mayaPage);

    await expect(getEditor(alexPage)).toContainText('Beta on 3 March, says Maya');
    await expect(mayaPage.getByText('Changed by someone else')).toBeVisible();
    await alexPage.getByRole('button', { name: 'Review' }).tap();
    await expect(alexPage.getByText('Beta on 3 March at noon', { exact: true })).toBeVisible();
    await alexPage.getByRole('button', { name: 'Restore' }).tap();
    await expect(getEditor(mayaPage)).toContainText('Beta on 3 March at noon');

    await alexPage.getByText('Maya replaced your edit to a paragraph').tap();
    await expect(getEditor(alexPage).locator('.highlighted')).toHaveText('Beta on 3 March at noon');
  });
});

test('a long document keeps its scroll position and caret while someone else edits it', async ({
  openApp,
}) => {
  const drafts = Array.from({ length: 295 }, (_, index) => `Paragraph ${index} end`);
  const { alex, maya, threadId } = await createSharedDocument([
    ...drafts,
    { kind: 'checklist', text: 'Sign off' },
  ]);
  const page = await openApp(alex, { threadId });
  const edits = recordEdits(page);
  const editor = getEditor(page);
  const editAsMaya = (id: string, text: string) =>
    submitOperations(maya, threadId, [createTextOperation(id, text)]);

  await test.step('viewing queues nothing and overwrites nothing', async () => {
    await setCaretAfter(page, 'Paragraph 1 end');
    await goOffline(page);
    await editAsMaya('b1', 'Rewritten by Maya');
    await goOnline(page);
    await expect(editor).toContainText('Rewritten by Maya');
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await page.getByText('Spring launch plan').tap();
    await expect(editor).toContainText('Rewritten by Maya');
    await waitUntilSaved(page);
    expect(edits).toEqual([]);
  });

  await test.step('edits above move neither the visible text nor the caret', async () => {
    await setCaretAfter(page, 'Paragraph 3 end');
    const visibleBlock = editor.getByText('Paragraph 60 end');
    await visibleBlock.scrollIntoViewIfNeeded();
    const boxBefore = await visibleBlock.boundingBox();
    await submitOperations(maya, threadId, [
      createTextOperation('b0', 'A much longer first paragraph. '.repeat(12)),
      {
        type: 'saveBlock',
        id: 'added',
        fields: { kind: 'paragraph', order: 1, content: toContent('Added above') },
      },
    ]);
    await expect(editor).toContainText('Added above');
    expect((await visibleBlock.boundingBox())?.y).toBeCloseTo(boxBefore?.y ?? NaN, -0.5);
    await page.keyboard.type('!');
    await expect(editor.getByText('Paragraph 3 end!')).toBeInViewport();
  });

  await test.step('the caret stays visible when a keyboard takes the lower half', async () => {
    await setCaretAfter(page, 'Paragraph 16 end');
    await page.setViewportSize({ ...PHONE.viewport, height: 400 });
    await expect(editor.getByText('Paragraph 16 end')).toBeInViewport({ ratio: 1 });
    await page.setViewportSize(PHONE.viewport);
  });

  await test.step('a composed word appears once, and its block waits for the composition', async () => {
    await setCaretAfter(page, 'Paragraph 140 end');
    for (let count = 0; count < 'end'.length; count += 1) await page.keyboard.press('ArrowLeft');
    await waitForSelection(page);
    const session = await page.context().newCDPSession(page);
    const compose = (text: string) =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });

    await compose('week');
    await expect.poll(() => JSON.stringify(edits)).toContain('weekend');
    await waitUntilSaved(page);
    await submitOperations(maya, threadId, [
      createTextOperation('b140', 'Replaced'),
      createTextOperation('b139', 'Neighbour'),
    ]);
    await expect(editor).toContainText('Neighbour');
    await expect(editor).toContainText('Paragraph 140 weekend');
    await compose('weekly');
    await session.send('Input.insertText', { text: 'weekly ' });
    await expect.poll(() => JSON.stringify(edits)).toContain('weekly end');
    await waitUntilSaved(page);
    await expect(editor.getByText(/week/)).toHaveText('Paragraph 140 weekly end');
  });

  await test.step('Backspace and Enter join and split blocks of two groups', async () => {
    await setCaretAfter(page, 'Paragraph 82 end');
    await page.keyboard.press('Home');
    await waitForSelection(page);
    await page.keyboard.press('Backspace');
    await expect(editor.getByText('Paragraph 81 endParagraph 82 end')).toBeVisible();
    await page.keyboard.type('\nNew ');
    await expect(editor.getByText('New Paragraph 82 end', { exact: true })).toBeVisible();
  });

  await test.step('the keyboard jumps past the groups that are not laid out', async () => {
    await page.keyboard.press(process.platform === 'darwin' ? 'Meta+ArrowUp' : 'Control+Home');
    await page.keyboard.type('Top ');
    await expect(editor.getByText('Top Added above')).toBeInViewport();
  });

  await test.step('a History entry scrolls to its block', async () => {
    await page.getByRole('button', { name: 'Done' }).tap();
    await submitOperations(maya, threadId, [
      { type: 'saveBlock', id: 'b295', fields: { checked: true } },
    ]);
    await page.getByRole('button', { name: 'History' }).tap();
    await page.getByText('Maya checked “Sign off”').filter({ visible: true }).tap();
    await expect(editor.getByText('Sign off')).toBeInViewport();
  });
});
