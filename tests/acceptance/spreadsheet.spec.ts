import type { Operation } from '../../src/domain/operations/operation';
import {
  createAccount,
  createThread,
  DESKTOP,
  dragByTouch,
  expect,
  goOffline,
  goOnline,
  longPress,
  shareThread,
  submitOperations,
  test,
} from './support';
import {
  getButton,
  getCell,
  getFormulaBar,
  selectKeyboard,
  tapButtons,
} from './support/spreadsheet';

const SHEET_ID = 'budget';

function listSheetOperations(inputs: Record<string, string>): Operation[] {
  return [
    { type: 'saveSheet', id: SHEET_ID, fields: { name: 'Budget', order: 1 } },
    ...Object.entries(inputs).map(([label, raw]): Operation => ({
      type: 'saveCell',
      id: `${SHEET_ID}-${label}`,
      fields: { raw },
    })),
  ];
}

test('check 4: =SUM(A1:A3) over 1, 2 and 3 is 6 in a spreadsheet inserted in a document', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const page = await openApp(alex, { threadId: await createThread(alex, 'document', 'Plan') });
  const document = page.frameLocator('iframe');
  await document.getByRole('textbox', { name: 'Document text' }).tap();
  await tapButtons(page, 'Insert spreadsheet');
  await document.getByRole('button', { name: 'Open Spreadsheet 1' }).tap();

  await tapButtons(page, '1', 'Enter', '2', 'Enter', '3', 'Enter');
  await selectKeyboard(page, 'Functions');
  await tapButtons(page, 'SUM');
  await getCell(page, 'A1').tap();
  await tapButtons(page, 'Colon');
  await getCell(page, 'A3').tap();
  await tapButtons(page, 'Confirm');

  await expect(getFormulaBar(page)).toHaveValue('=SUM(A1:A3)');
  await expect(getCell(page, 'A4')).toHaveText('6');
  await tapButtons(page, 'Back');
  await expect(document.getByText('6', { exact: true })).toBeVisible();
});

test('the grid and the format panel have 44-point targets on a narrow phone', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(
    alex,
    'spreadsheet',
    'Budget',
    listSheetOperations({ A1: '1' }),
  );
  const page = await openApp(alex, { threadId, viewport: { width: 320, height: 568 } });
  await tapButtons(page, 'Format');

  const targets = [
    getCell(page, 'A1'),
    ...['Column A', 'Row 1', 'Select all', 'Bold'].map((name) => getButton(page, name)),
    page.getByRole('radio', { name: 'Fill, red' }),
  ];
  for (const target of targets) {
    const { width, height } = (await target.boundingBox())!;
    expect(Math.min(width, height), String(target)).toBeGreaterThanOrEqual(44);
  }
});

test('check 5: =A1 in A1 shows #CIRC', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const page = await openApp(alex, { threadId: await createThread(alex, 'spreadsheet', 'Budget') });

  await tapButtons(page, 'Equals');
  await getCell(page, 'A1').tap();
  await tapButtons(page, 'Confirm');

  await expect(getCell(page, 'A1')).toHaveText('#CIRC');
  await expect(page.getByText('This formula depends on its own result')).toBeVisible();
});

test('check 6: a comment on B2 reaches a second user in History and on the cell', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const threadId = await createThread(
    alex,
    'spreadsheet',
    'Budget',
    listSheetOperations({ B2: '189' }),
  );
  await shareThread(alex, threadId, maya);
  const alexPage = await openApp(alex, { threadId });
  const mayaPage = await openApp(maya, { threadId });

  await longPress(getCell(alexPage, 'B2'));
  await alexPage.getByPlaceholder('Add a comment').fill('Is this per night?');
  await tapButtons(alexPage, 'Send');

  await expect(getCell(mayaPage, 'B2')).toHaveAccessibleName('B2, 189, has comments');
  await tapButtons(mayaPage, 'More options', 'History');
  await mayaPage.getByText('Is this per night?').tap();
  await expect(mayaPage.getByRole('dialog', { name: 'B2 · 189' })).toContainText(
    'Is this per night?',
  );
});

test('check 11: a commenter cannot edit a cell but can comment', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const ines = await createAccount('Ines Silva');
  const threadId = await createThread(
    alex,
    'spreadsheet',
    'Budget',
    listSheetOperations({ B2: '189' }),
  );
  await shareThread(alex, threadId, ines, 'commenter');
  const page = await openApp(ines, { threadId });

  await getCell(page, 'B2').tap();
  await getCell(page, 'B2').tap();
  await page.keyboard.type('5');
  await expect(
    page.getByText('You can comment on this spreadsheet, but not edit it.'),
  ).toBeVisible();
  await expect(getFormulaBar(page)).toHaveCount(0);
  await expect(getButton(page, 'Show keyboard')).toHaveCount(0);

  await longPress(getCell(page, 'B2'));
  await page.getByPlaceholder('Add a comment').fill('Looks high');
  await page.getByPlaceholder('Add a comment').press('Enter');
  await expect(getCell(page, 'B2')).toHaveAttribute('aria-label', 'B2, 189, has comments');
});

test('dragged ranges and an offline edit follow a row that someone inserts', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const inputs = { A1: '1', A2: '2', A3: '3', B1: '=A1*10' };
  const threadId = await createThread(alex, 'spreadsheet', 'Budget', listSheetOperations(inputs));
  const page = await openApp(alex, { threadId });
  await getCell(page, 'B1').tap();
  await goOffline(page);

  await dragByTouch(page.getByTestId('selection-handle-end'), { x: 0, y: 88 });
  await tapButtons(page, 'Fill down');
  await expect(page.getByText('Sum 60')).toBeVisible();

  await getCell(page, 'B5').tap();
  await tapButtons(page, 'Show keyboard');
  await selectKeyboard(page, 'Functions');
  await tapButtons(page, 'SUM');
  await dragByTouch(getCell(page, 'B1'), { x: 0, y: 88 });
  await tapButtons(page, 'Confirm');
  await submitOperations(alex, threadId, [
    { type: 'insertLines', id: SHEET_ID, axis: 'rows', beforeId: '2', lineIds: ['111111111111'] },
  ]);
  await goOnline(page);

  await expect(getCell(page, 'B6')).toHaveText('60');
  await expect(getFormulaBar(page)).toHaveValue('=SUM(B1:B4)');
});

test('a hardware keyboard and a mouse edit, copy, paste and undo', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(alex, 'spreadsheet', 'Budget');
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(alex, { ...DESKTOP, threadId, permissions });
  const pressKeys = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await getCell(page, 'A2').click();
  await pressKeys(
    'ArrowUp',
    ...'Hotel',
    'Tab',
    ...'$1,200',
    'Tab',
    '=',
    'ArrowLeft',
    ...'*2',
    'Enter',
  );
  await expect(getCell(page, 'C1')).toHaveText('$2,400.00');
  await expect(page.getByTestId('selection-label')).toHaveText('A2');

  await getCell(page, 'A1').hover();
  await page.mouse.down();
  await getCell(page, 'B1').hover();
  await getCell(page, 'C1').hover();
  await page.mouse.up();
  await pressKeys('Control+c');
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toBe('Hotel\t$1,200\t$2,400.00');
  await pressKeys('ArrowDown', 'Control+v');
  await getCell(page, 'C2').click();
  await expect(getFormulaBar(page)).toHaveValue('=B2*2');

  await pressKeys('Control+z');
  await expect(getCell(page, 'A2')).toHaveText('');
});
