import { expect, submitOperations, test } from './support';
import {
  createSharedDocument,
  getEditor,
  getEditorFrame,
  pasteClipboardData,
  setCaretAfter,
  readOutline,
  tapToolbar,
  waitForSelection,
  waitUntilSaved,
} from './support/document';

const WORD_HTML = `<html><head><style>p { margin: 0 }</style></head><body><!--StartFragment-->
<h1>From Word</h1>
<p class=MsoListParagraph style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='mso-list:Ignore'>1.<span>&nbsp;</span></span><![endif]>First<o:p></o:p></p>
<p class=MsoListParagraph style='mso-list:l0 level2 lfo1'><![if !supportLists]><span style='mso-list:Ignore'>o<span>&nbsp;</span></span><![endif]>Inner<o:p></o:p></p>
<!--EndFragment--></body></html>`;

const GOOGLE_DOCS_HTML = `<meta charset="utf-8"><b style="font-weight:normal" id="docs-internal-guid-1">
<p><span style="font-weight:400">From </span><span style="font-weight:700">Docs</span></p><br>
<ul><li role="checkbox" aria-checked="true" aria-level="1"><img alt="checked"><p><span>Done</span></p></li>
<ul><li aria-level="2"><p><span>Detail</span></p></li></ul></ul></b>`;

const BROWSER_HTML = `<h4>From a page</h4><ol><li>Outer<ul><li><a href="https://example.com">Linked</a></li></ul></li><li>Next</li></ol>
<table><tr><td>Item</td><td>Cost</td></tr></table>
<p><a href="javascript:void 0">Plain</a> &lt;img src=x&gt; a * b * c (https://example.org)</p><script>document.title = 'ran'</script>`;

test('writing: shortcuts, the toolbar, links and the clipboard', async ({ openApp }) => {
  const { alex, threadId } = await createSharedDocument([]);
  const page = await openApp(alex, { threadId });
  const editor = getEditor(page);
  const clearDocument = async () => {
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('Backspace');
  };

  await test.step('Markdown shortcuts format while typing', async () => {
    await editor.tap();
    await page.keyboard.type('## Plan\n1. One\n');
    await page.keyboard.press('Tab');
    await page.keyboard.type(
      'Nested **bold** `code`\n\n\n[x] Done\nOpen\n\nSee https://example.com. Next',
    );
    expect(await readOutline(editor)).toEqual([
      'h2: Plan',
      'numbered: One',
      '  numbered: Nested bold code',
      'task: [x] Done',
      'task: Open',
      'p: See https://example.com. Next',
    ]);
    await expect(editor.locator('strong, code, a')).toHaveText([
      'bold',
      'code',
      'https://example.com',
    ]);
  });

  await test.step('the toolbar shows active formats and leaves the focus in the text', async () => {
    await page.keyboard.press('Enter');
    await tapToolbar(page, 'Italic');
    await expect(page.getByRole('switch', { name: 'Italic' })).toBeChecked();
    await page.keyboard.type('Slanted');
    await tapToolbar(page, 'Bulleted list');
    await expect(editor.getByRole('listitem').locator('em')).toHaveText('Slanted');
    await tapToolbar(page, 'Undo');
    await expect(editor.locator('p em')).toHaveText('Slanted');
    await expect(editor).toBeFocused();
  });

  await test.step('a link is added to the selection', async () => {
    await page.keyboard.press('Shift+Home');
    await waitForSelection(page);
    await tapToolbar(page, 'More formats');
    await tapToolbar(page, 'Link');
    await page.getByRole('textbox', { name: 'Web or email address' }).fill('example.org/plan');
    await page.keyboard.press('Enter');
    await expect(editor.getByRole('link', { name: 'Slanted' })).toHaveAttribute(
      'data-href',
      'https://example.org/plan',
    );
    await expect(editor).toBeFocused();
  });

  await test.step('cutting and pasting keeps the structure', async () => {
    const outline = await readOutline(editor);
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('ControlOrMeta+x');
    await expect(editor).toHaveText('');
    await page.keyboard.press('ControlOrMeta+v');
    await expect.poll(() => readOutline(editor)).toEqual(outline);
    await expect(editor.getByRole('link')).toHaveCount(2);
  });

  await test.step('pasted structure from Word, Google Docs and a browser is kept', async () => {
    await clearDocument();
    await pasteClipboardData(editor, { 'text/html': WORD_HTML });
    expect(await readOutline(editor)).toEqual([
      'h1: From Word',
      'numbered: First',
      '  bulleted: Inner',
    ]);

    await clearDocument();
    await pasteClipboardData(editor, { 'text/html': GOOGLE_DOCS_HTML });
    expect(await readOutline(editor)).toEqual([
      'p: From Docs',
      'task: [x] Done',
      '  bulleted: Detail',
    ]);
    await expect(editor.locator('strong')).toHaveText(['Docs']);

    await clearDocument();
    await pasteClipboardData(editor, { 'text/html': BROWSER_HTML });
    expect(await readOutline(editor)).toEqual([
      'h3: From a page',
      'numbered: Outer',
      '  bulleted: Linked',
      'numbered: Next',
      'p: Item | Cost',
      'p: Plain <img src=x> a * b * c (https://example.org)',
    ]);
    await expect(editor.getByRole('link')).toHaveText(['Linked', 'https://example.org']);
  });

  await test.step('the page runs no script but its own', async () => {
    const title = await editor.evaluate(() => {
      const script = document.createElement('script');
      script.textContent = 'document.title = "ran"';
      document.body.append(script);
      return document.title;
    });
    expect(title).toBe('');
  });

  await test.step('a paste past a limit is refused, and the rest is stored', async () => {
    const outline = await readOutline(editor);
    await pasteClipboardData(editor, { 'text/plain': 'x'.repeat(100_001) });
    await expect(page.getByText(/^A paragraph can hold 100 KB/)).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).tap();
    await expect(page.getByRole('toolbar')).toBeHidden();
    await waitUntilSaved(page);
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await page.getByText('Spring launch plan').tap();
    await expect.poll(() => readOutline(editor)).toEqual(outline);
  });
});

test('embedded spreadsheets and comments, for an editor and then a commenter', async ({
  openApp,
}) => {
  const { alex, maya, threadId } = await createSharedDocument(
    ['Budget', { kind: 'sheetEmbed', sheetId: 'costs' }, { kind: 'checklist', text: 'Approve' }],
    [
      { type: 'saveSheet', id: 'costs', fields: { name: 'Launch costs', order: 1 } },
      { type: 'saveCell', id: 'costs-A1', fields: { raw: '=B1*2' } },
    ],
  );
  const page = await openApp(maya, { threadId });
  const editor = getEditor(page);
  const previewCell = editor.getByRole('cell', { name: '42' });

  await test.step('the preview follows the cells', async () => {
    await expect(editor).toContainText('Launch costs');
    await submitOperations(alex, threadId, [
      { type: 'saveCell', id: 'costs-B1', fields: { raw: '21' } },
    ]);
    await expect(previewCell).toBeVisible();
  });

  await test.step('the preview marks a cell that has a note', async () => {
    await submitOperations(alex, threadId, [
      { type: 'saveCell', id: 'costs-A1', fields: { note: 'With tax' } },
    ]);
    await expect(previewCell).toHaveCSS('background-image', /linear-gradient/);
  });

  await test.step('deleting a spreadsheet can be undone with its cells', async () => {
    await editor.getByRole('button', { name: 'Options for Launch costs' }).tap();
    await page.getByRole('button', { name: 'Delete spreadsheet' }).tap();
    await expect(previewCell).toBeHidden();
    await page.getByRole('status').getByRole('button', { name: 'Undo' }).tap();
    await expect(previewCell).toBeVisible();
  });

  await test.step('the toolbar inserts a spreadsheet, and a tap opens it', async () => {
    await setCaretAfter(page, 'Budget');
    await tapToolbar(page, 'Insert spreadsheet');
    await editor.getByRole('button', { name: 'Open Spreadsheet 2' }).tap();
    await expect(page.getByRole('heading', { name: 'Spreadsheet 2' })).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
    await expect(page.getByRole('heading', { name: 'Spreadsheet 2' })).toBeHidden();
    await waitUntilSaved(page);
  });

  await test.step('a commenter cannot edit', async () => {
    await alex.call('setMemberRole', { threadId, userId: maya.userId, role: 'commenter' });
    await expect(editor).toHaveAttribute('contenteditable', 'false');
    await expect(getEditorFrame(page).getByRole('textbox', { name: 'Title' })).not.toBeEditable();
    await editor.getByRole('checkbox').tap();
    await expect(page.getByRole('dialog', { name: 'Comments' })).toBeVisible();
    await expect(editor.getByRole('checkbox')).not.toBeChecked();
    await expect(page.getByRole('toolbar')).toBeHidden();
  });

  await test.step('a comment marks its block until it is resolved', async () => {
    const marker = editor.getByRole('button', { name: '1 comment' });
    await page.getByPlaceholder('Add a comment').fill('Who signs this off?');
    await page.getByRole('dialog').getByRole('button', { name: 'Send' }).tap();
    await expect(marker).toBeVisible();
    await page.getByRole('button', { name: 'Resolve', exact: true }).tap();
    await expect(marker).toBeHidden();
  });
});
