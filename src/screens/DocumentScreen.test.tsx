import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';

import { ALEX, createSyncFixture, MAYA, renderScreen, TOM } from '../../tests/support';
import {
  createTextOperation,
  listBlockOperations,
  toContent,
} from '../../tests/support/editor/blocks';
import { getPageWindow } from '../../tests/support/editor/JsdomWebView';
import { flushMessages, pressAndFlush } from '../../tests/support/editor/flushMessages';
import { serializeRuns } from '../domain/inlineContent';
import type { ThreadTarget } from '../navigation/routes';
import { WebViewEditorHost } from '../services/editorHost/WebViewEditorHost';
import { DocumentScreen } from './DocumentScreen';

jest.mock('react-native-webview', () => ({
  WebView: jest.requireActual('../../tests/support/editor/JsdomWebView').JsdomWebView,
}));

const queryPage = (selector: string) =>
  getPageWindow().document.querySelector<HTMLElement>(selector);
const waitForPageText = (text: string) =>
  waitFor(() => expect(queryPage('.ProseMirror')?.textContent).toContain(text));

async function typeInFirstBlock(text: string) {
  queryPage('p')!.firstChild!.textContent += text;
  await flushMessages();
}

async function focusText() {
  queryPage('.ProseMirror')!.focus();
  await screen.findByLabelText('Formatting');
}

function killPageProcess() {
  const eventName = Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone';
  fireEvent(screen.getByTestId('webView'), eventName);
}

async function openDocument({
  user = ALEX,
  target,
}: { user?: typeof ALEX; target?: ThreadTarget } = {}) {
  const fixture = createSyncFixture();
  const link = serializeRuns([{ text: '<b>Site</b>', href: 'https://example.com' }]);
  const threadId = await fixture.createThread('document', {
    title: 'Plan',
    editors: [MAYA],
    operations: [
      ...listBlockOperations(['One', { content: link }]),
      {
        type: 'addComment',
        collection: 'blockComments',
        id: 'c1',
        targetId: 'b1',
        body: 'Is this live?',
        mentionIds: [],
      },
    ],
  });
  await fixture.addMember(threadId, TOM, 'commenter');
  const device = await fixture.startDevice(user);
  const { navigation } = await renderScreen(
    <DocumentScreen threadId={threadId} target={target} />,
    device,
    {
      EditorHost: WebViewEditorHost,
    },
  );
  await waitForPageText('One');
  await flushMessages();
  const view = device.client.getThreadView(threadId);
  return {
    fixture,
    threadId,
    navigation,
    view,
    getFirstBlock: () => view.getEntity('blocks', 'b0'),
  };
}

it("shows a collaborator's edit without queueing one", async () => {
  const { fixture, threadId, view } = await openDocument();
  await act(() => fixture.submitAs(MAYA, threadId, [createTextOperation('b0', 'Uno')]));
  await waitForPageText('Uno');

  expect(view.isPending('blocks', 'b0')).toBe(false);
  expect(view.getEntity('blocks', 'b0')?.updatedBy).toBe(MAYA.id);
});

it('queues typing at once when the app leaves the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { getFirstBlock } = await openDocument();
  await typeInFirstBlock(' more');
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('inactive')),
  );

  expect(getFirstBlock()?.content).toBe(toContent('One more'));
  await flushMessages();
});

it("reloads from the replica, with the last typing, when the page's process is killed", async () => {
  await openDocument();
  await typeInFirstBlock(' more');
  const killedWindow = getPageWindow();
  killPageProcess();

  expect(getPageWindow() === killedWindow).toBe(false);
  await waitForPageText('One more');
});

it("returns to the caret's block when the page's process is killed", async () => {
  await openDocument();
  await focusText();
  killPageProcess();

  await waitFor(() => expect(queryPage('.highlighted')?.textContent).toBe('One'));
});

it('replaces the chat bar with a toolbar that formats the block', async () => {
  const { getFirstBlock } = await openDocument();
  await focusText();
  fireEvent.press(screen.getByRole('switch', { name: 'Checklist' }));

  await waitFor(() => expect(getFirstBlock()?.kind).toBe('checklist'));
  expect(screen.getByRole('switch', { name: 'Checklist' })).toBeChecked();
  expect(screen.queryByText('Chat')).toBeNull();
});

it('inserts a spreadsheet that opens on a tap', async () => {
  const { navigation, threadId, view } = await openDocument();
  await focusText();
  fireEvent.press(screen.getByLabelText('Insert spreadsheet'));
  await waitForPageText('Spreadsheet 1');
  queryPage('.embed-open')!.click();
  await flushMessages();

  const sheetId = view.listEntities('sheets')[0]?.id;
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'EmbeddedSheet',
    params: { threadId, sheetId },
  });
});

it('renames an embedded spreadsheet from its menu', async () => {
  await openDocument();
  await focusText();
  fireEvent.press(screen.getByLabelText('Insert spreadsheet'));
  await waitForPageText('Spreadsheet 1');
  queryPage('.embed-menu')!.click();
  await pressAndFlush(await screen.findByText('Rename'));
  fireEvent.changeText(screen.getByLabelText('Sheet name'), 'Budget');
  await pressAndFlush(screen.getByText('Save'));

  await waitForPageText('Budget');
});

it('opens a link outside the page, whose text stays text', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDocument();
  queryPage('a')!.click();
  await flushMessages();

  expect(queryPage('a')?.textContent).toBe('<b>Site</b>');
  expect(openUrl).toHaveBeenCalledWith('https://example.com');
});

it('refuses every navigation of the page', async () => {
  await openDocument();
  const { onShouldStartLoadWithRequest } = screen.getByTestId('webView').props;

  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

it('opens the comment that the route names', async () => {
  await openDocument({ target: { collection: 'blockComments', id: 'c1' } });

  expect(await screen.findByText('Is this live?')).toBeOnTheScreen();
});

it('lets a commenter open comments on a block but not edit it', async () => {
  await openDocument({ user: TOM });
  queryPage('p')!.click();

  expect(await screen.findByPlaceholderText('Add a comment')).toBeOnTheScreen();
  expect(queryPage('.ProseMirror')?.getAttribute('contenteditable')).toBe('false');
});
