import { serializeRuns } from '../../src/domain/inlineContent';
import type { Operation } from '../../src/domain/operations/operation';
import {
  createSharedDocument,
  getEditor,
  getEditorFrame,
  pasteClipboardData,
  setCaretAfter,
  tapToolbar,
} from '../acceptance/support/document';
import type { BlockDraft } from '../support/editor/blocks';
import {
  captureScreen,
  createAccount,
  createThread,
  DESKTOP,
  expect,
  goOffline,
  sendMessage,
  submitOperations,
  TABLET,
  tapButton,
  test,
  waitForOfflineBanner,
} from './support';

const INTRODUCTION = serializeRuns([
  { text: 'We open the beta on ' },
  { text: '3 March', bold: true },
  { text: ' to the first 200 teams, then widen it each week.' },
]);

const BLOCKS: BlockDraft[] = [
  'We open the beta on 10 March to the first 50 teams.',
  { kind: 'heading', level: 2, text: 'Before the beta' },
  { kind: 'checklist', text: 'Finish the welcome emails' },
  { kind: 'checklist', text: 'Agree on pricing' },
  { kind: 'checklist', text: 'Record the demo' },
  { kind: 'heading', level: 2, text: 'Budget' },
  { kind: 'sheetEmbed', sheetId: 'costs' },
  { kind: 'heading', level: 1, text: 'Rollout' },
  {
    kind: 'list',
    ordered: true,
    text: 'Invite the waiting list, oldest sign-ups first, in weekly waves',
  },
  { kind: 'list', ordered: true, depth: 1, text: 'Design teams' },
  { kind: 'list', ordered: true, depth: 1, text: 'Everyone else' },
  { kind: 'list', depth: 2, text: 'Keep a day free for support' },
  { kind: 'list', ordered: true, text: 'Publish the announcement' },
  { kind: 'heading', level: 3, text: 'Notes' },
  {
    content: serializeRuns([
      { text: 'Switch on ' },
      { text: 'beta_access', code: true },
      { text: ' only', italic: true },
      { text: ' after the ' },
      { text: 'status page', href: 'https://example.com' },
      { text: ' is live.' },
    ]),
  },
  { kind: 'list', text: 'Привет, γειά σου' },
  {
    kind: 'list',
    depth: 1,
    text: 'https://example.com/a/very/long/address/that/has/no/spaces/in/it/at/all',
  },
  { kind: 'list', ordered: true, text: 'A new list starts at one' },
  'An old idea that we dropped.',
];

const COSTS = [
  ['Item', 'Planned', 'Spent'],
  ['Video', '4000', '4350'],
  ['Ads', '6500', '1200'],
  ['Total', '=SUM(B2:B3)', '=SUM(C2:C3)'],
];

const SHEET_OPERATIONS: Operation[] = [
  { type: 'saveSheet', id: 'costs', fields: { name: 'Launch costs', order: 1 } },
  ...COSTS.flatMap((row, rowIndex) =>
    row.map((raw, columnIndex): Operation => {
      const alignment = columnIndex > 0 ? 'right' : 'left';
      const format = { bold: rowIndex % 3 === 0, numberFormat: '$#,##0', alignment } as const;
      return {
        type: 'saveCell',
        id: `costs-${'ABC'[columnIndex]}${rowIndex + 1}`,
        fields: { raw, format },
      };
    }),
  ),
];

test('document, comments and History', async ({ openApp }) => {
  const { alex, maya, threadId } = await createSharedDocument(BLOCKS, SHEET_OPERATIONS);
  await submitOperations(maya, threadId, [
    { type: 'saveBlock', id: 'b2', fields: { checked: true } },
    { type: 'deleteEntity', collection: 'blocks', id: 'b18', baseVersion: 1 },
    {
      type: 'addComment',
      collection: 'cellComments',
      id: 'c1',
      targetId: 'costs-C2',
      body: 'This is $350 over. Does it include the voice-over?',
      mentionIds: [],
    },
    {
      type: 'addComment',
      collection: 'blockComments',
      id: 'c2',
      targetId: 'b3',
      body: '@Alex can we settle this before Friday?',
      mentionIds: [alex.userId],
    },
    { type: 'saveBlock', id: 'b0', fields: { content: INTRODUCTION }, baseVersion: 0 },
  ]);
  await sendMessage(maya, threadId, 'Can we move the beta up a week?');
  const page = await openApp(alex, { threadId });
  const editor = getEditor(page);

  await setCaretAfter(page, 'Record the demo');
  await captureScreen(page, 'document-editing');
  await tapToolbar(page, 'More formats');
  await captureScreen(page, 'document-formats');
  await tapToolbar(page, 'Link');
  await captureScreen(page, 'document-link');
  await page.getByRole('textbox', { name: 'Web or email address' }).fill('two words');
  await tapButton(page, 'Save');
  await page.getByText('Enter a web address or an email address.').waitFor();
  await captureScreen(page, 'document-link-error');
  await page.getByRole('textbox', { name: 'Web or email address' }).clear();
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('button', { name: 'Review' }).tap();
  await expect(page.getByText('Maya replaced your edit')).toBeVisible();
  await captureScreen(page, 'history');
  await page.getByRole('button', { name: 'Back' }).tap();
  await getEditorFrame(page)
    .getByRole('main')
    .evaluate((main) => main.scrollTo(0, 0));
  await captureScreen(page, 'document');

  await editor.getByRole('button', { name: '1 comment' }).tap();
  await page.getByPlaceholder('Add a comment').fill('Yes, I have two options ready.');
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).tap();
  await captureScreen(page, 'document-comments');
  await page.getByRole('button', { name: 'Close' }).tap();

  await editor.getByRole('button', { name: 'Options for Launch costs' }).tap();
  await captureScreen(page, 'document-embed-menu');
  await page.getByRole('button', { name: 'Close' }).tap();

  await editor.getByText('A new list starts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'document-lists');

  await alex.call('setMemberRole', { threadId, userId: maya.userId, role: 'commenter' });
  const commenterPage = await openApp(maya, { threadId });
  await commenterPage.getByRole('button', { name: 'Dismiss' }).tap();
  await captureScreen(commenterPage, 'document-commenter');
  await getEditor(commenterPage).getByText('Budget').tap();
  await captureScreen(commenterPage, 'document-no-comments');

  const desktopPage = await openApp(alex, { threadId, ...DESKTOP });
  await getEditor(desktopPage).getByText('Budget').click();
  await captureScreen(desktopPage, 'document-desktop');
  await desktopPage.setViewportSize(TABLET.viewport);
  await captureScreen(desktopPage, 'document-tablet');
});

test('empty document', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const page = await openApp(alex, {
    threadId: await createThread(alex, 'document', 'Untitled document'),
  });
  await expect(getEditor(page)).toBeVisible();
  await captureScreen(page, 'document-empty');

  await getEditor(page).tap();
  await tapToolbar(page, 'Insert spreadsheet');
  await getEditor(page).getByText('Tap to add data').waitFor();
  await captureScreen(page, 'document-empty-embed');
});

test('empty document, for a commenter', async ({ openApp }) => {
  const { alex, maya, threadId } = await createSharedDocument([]);
  await alex.call('setMemberRole', { threadId, userId: maya.userId, role: 'commenter' });
  const page = await openApp(maya, { threadId });
  await expect(getEditor(page)).toBeVisible();
  await captureScreen(page, 'document-empty-commenter');
});

test('the actions on a link and on a comment', async ({ openApp }) => {
  const link = serializeRuns([
    { text: 'Status page', href: 'https://example.com/status' },
    { text: ' is live' },
  ]);
  const comment = {
    collection: 'blockComments',
    targetId: 'b0',
    mentionIds: [] as string[],
  } as const;
  const { alex, threadId } = await createSharedDocument(
    ['Agree on pricing', { content: link }],
    [
      { ...comment, type: 'addComment', id: 'c0', body: 'Who signs this off?' },
      { ...comment, type: 'addComment', id: 'c1', body: 'I have two options ready.' },
      { type: 'resolveComment', collection: 'blockComments', id: 'c0', resolved: true },
    ],
  );
  const page = await openApp(alex, { threadId });

  await setCaretAfter(page, 'Status page');
  await getEditor(page).getByRole('link').tap();
  await tapToolbar(page, 'More formats');
  await expect(page.getByRole('switch', { name: 'Link' })).toBeChecked();
  await tapToolbar(page, 'Link');
  await captureScreen(page, 'document-link-menu');
  await tapButton(page, 'Close');

  await getEditor(page).getByRole('button', { name: '1 comment' }).tap();
  await page.getByText('Show resolved · 1').tap();
  await captureScreen(page, 'document-resolved-comments');
  await tapButton(page, 'Comment options');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'document-comment-editing');
});

test('document that is offline, with a long discussion', async ({ openApp }) => {
  const { alex, maya, threadId } = await createSharedDocument(BLOCKS, SHEET_OPERATIONS);
  const bodies = [
    'Should this wait for the new price list?',
    'Legal wants to read it first. They asked for a week, and for the list of countries where we plan to charge from the first day.',
    'See https://example.com/pricing/second-draft-with-the-regional-discounts',
    'Any news?',
    'Still waiting.',
  ];
  await submitOperations(
    maya,
    threadId,
    bodies.map((body, index): Operation => ({
      type: 'addComment',
      collection: 'blockComments',
      id: `c${index}`,
      targetId: 'b3',
      body,
      mentionIds: [],
    })),
  );
  const page = await openApp(alex, { threadId });
  const editor = getEditor(page);
  await editor.getByRole('button', { name: '5 comments' }).waitFor();
  await goOffline(page);

  await setCaretAfter(page, 'Record the demo');
  await page.keyboard.type(' video');
  await waitForOfflineBanner(page);
  await captureScreen(page, 'document-offline');

  await editor.getByRole('button', { name: '5 comments' }).tap();
  await page.getByPlaceholder('Add a comment').fill('I will ask them today.');
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).tap();
  await captureScreen(page, 'document-long-discussion');
  await page.getByRole('button', { name: 'Close' }).tap();

  await setCaretAfter(page, 'Record the demo');
  await pasteClipboardData(editor, { 'text/plain': 'x'.repeat(100_001) });
  await page.getByText(/^A paragraph can hold/).waitFor();
  await captureScreen(page, 'document-limit');
});
