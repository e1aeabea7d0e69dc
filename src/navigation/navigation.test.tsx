import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking, type EmitterSubscription } from 'react-native';
import { createSyncFixture, MAYA, type TestDevice } from '../../tests/support';
import { createTestDependencies } from '../../tests/support/renderScreen';
import { DependenciesContext } from '../context/DependenciesContext';
import { SessionContext } from '../context/SessionContext';
import { UiProviders } from '../context/UiProviders';
import type { SessionState } from '../services/session/sessionManager';
import { SettingsScreen } from '../screens/SettingsScreen';
import { linkingConfig } from './linking';
import { SessionRouter } from './SessionRouter';

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `sheaf://${path.replace(/^\//, '')}`,
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('../screens/ContactsScreen', () => ({ ContactsScreen: () => null }));
jest.mock('../screens/SettingsScreen');

const actions = { start: jest.fn(), signIn: jest.fn(), signOut: jest.fn() };
const dependencies = createTestDependencies(null);

function TestApp({ state }: { state: SessionState }) {
  return (
    <DependenciesContext value={dependencies}>
      <UiProviders>
        <SessionContext value={{ state, actions }}>
          <SessionRouter onReady={() => {}} />
        </SessionContext>
      </UiProviders>
    </DependenciesContext>
  );
}

function createSignedInState({ user, client }: TestDevice): SessionState {
  return { status: 'signedIn', user, syncClient: client };
}

function setWindowWidth(width: number) {
  const size = { ...Dimensions.get('window'), width };
  act(() => Dimensions.set({ window: size, screen: size }));
}

async function createListOwner() {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('tasklist', { title: 'Groceries' });
  const device = await fixture.startDevice();
  // The tab view sets state from a timer, which must fire only inside `act`.
  jest.useFakeTimers();
  return { threadId, state: createSignedInState(device) };
}

beforeEach(() => actions.start.mockClear());
afterEach(() => {
  setWindowWidth(390);
  jest.useRealTimers();
});

describe('SessionRouter', () => {
  it('opens a link that arrived during sign-in', async () => {
    const { threadId, state } = await createListOwner();
    const addListener = jest
      .spyOn(Linking, 'addEventListener')
      .mockReturnValue({ remove: () => {} } as EmitterSubscription);
    render(<TestApp state={{ status: 'signedOut' }} />);
    await act(async () => addListener.mock.lastCall?.[1]({ url: `sheaf://thread/${threadId}` }));

    screen.rerender(<TestApp state={state} />);

    expect(await screen.findByLabelText('Add a task')).toBeOnTheScreen();
  });

  it('keeps the open thread and its draft when the Inbox moves beside it', async () => {
    render(<TestApp state={(await createListOwner()).state} />);
    fireEvent.press(await screen.findByRole('button', { name: /^Groceries, / }));
    fireEvent.changeText(await screen.findByLabelText('Add a task'), 'Oat mi');

    setWindowWidth(844);

    expect(
      await screen.findByRole('button', { name: /^Groceries, /, selected: true }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Oat mi');
  });

  it('counts the unread threads on the Inbox tab while another tab is open', async () => {
    const fixture = createSyncFixture();
    const threadId = await fixture.createThread('chat', { editors: [MAYA] });
    await fixture.submitAs(MAYA, threadId, [
      { type: 'sendMessage', id: 'message1', text: 'Hello', mentionIds: [] },
    ]);
    const device = await fixture.startDevice();
    jest.useFakeTimers();
    render(<TestApp state={createSignedInState(device)} />);

    fireEvent.press(await screen.findByRole('tab', { name: 'My tasks' }));

    expect(
      await screen.findByRole('tab', { name: 'Inbox', value: { text: '1 unread' } }),
    ).toBeOnTheScreen();
  });

  it('recovers from an error during rendering', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.mocked(SettingsScreen).mockImplementation(() => {
      throw new Error('Rendering failed');
    });
    render(<TestApp state={(await createListOwner()).state} />);
    fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Go to Inbox' }));

    expect(await screen.findByText('Groceries')).toBeOnTheScreen();
    logError.mockRestore();
  });

  it('offers a retry when the local store cannot be opened', async () => {
    render(<TestApp state={{ status: 'failed', error: new Error('getItem failed') }} />);
    await screen.findByText('Couldn’t open your data');

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(actions.start).toHaveBeenCalled();
  });

  it('offers to take over from another tab', async () => {
    render(<TestApp state={{ status: 'inOtherTab' }} />);

    fireEvent.press(await screen.findByRole('button', { name: 'Use here' }));

    expect(actions.start).toHaveBeenCalled();
  });
});

describe('linkingConfig', () => {
  const parsePath = (path: string) => getStateFromPath(path, linkingConfig);

  it.each([
    [undefined, '/thread/abc'],
    [{ collection: 'cells', id: 'sheet1-B7' }, '/thread/abc?target=cells.sheet1-B7'],
  ])('writes and reads the target %j', (target, path) => {
    const params = { threadId: 'abc', target };

    expect(getPathFromState({ routes: [{ name: 'Thread', params }] }, linkingConfig)).toBe(path);
    expect(parsePath(path)?.routes.at(-1)?.params).toEqual(params);
  });

  it('puts the Inbox under a linked thread', () => {
    expect(parsePath('/thread/abc')?.routes.map(({ name }) => name)).toEqual(['Tabs', 'Thread']);
  });

  it('ignores a malformed target', () => {
    expect(parsePath('/thread/abc?target=cells.x')?.routes.at(-1)?.params).toEqual({
      threadId: 'abc',
    });
  });

  it('has no path to data deletion', () => {
    expect(parsePath('/DeleteData')).toBeUndefined();
  });
});
