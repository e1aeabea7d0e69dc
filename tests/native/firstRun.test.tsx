import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';

import { App } from '../../App';
import { createAccount, createUniqueEmail, readSignInCode } from '../../dev/client';
import { createFakePushGateway } from '../../dev/fakePushGateway';
import { isLive } from '../../src/domain/entities';
import type { Dependencies } from '../../src/services/dependencies';
import { WebViewEditorHost } from '../../src/services/editorHost/WebViewEditorHost';
import { createNativeFileGateway } from '../../src/services/files';
import { addMember } from '../../src/services/members';
import { UNCONTENDED_STORAGE_LOCK } from '../../src/services/platform/storageLocks';
import { connectToEmulators, startEmulatorDevice } from '../support/emulatorClient';
import { openThread } from '../support/syncFixture';

// The Android preset has no stand-in for this package's native modules.
jest.mock('expo-notifications', () => ({}));

// The emulator can corrupt a gRPC stream while a listener starts. The SDK then waits up to 90 s.
const SERVER_WAIT = { timeout: 120_000 };

async function signIn(email: string, displayName: string) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  const codeInput = await screen.findByLabelText('Code', {}, SERVER_WAIT);
  fireEvent.changeText(codeInput, await readSignInCode(email));
  fireEvent.changeText(await screen.findByLabelText('Your name', {}, SERVER_WAIT), displayName);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('Nothing yet — create a document or chat', {}, SERVER_WAIT);
}

async function createTaskList(firstTask: string) {
  fireEvent.press(screen.getAllByRole('button', { name: 'New' })[0]!);
  fireEvent.press(await screen.findByRole('button', { name: 'Task list' }));
  fireEvent.changeText(await screen.findByPlaceholderText('Add a task'), firstTask);
  fireEvent.press(screen.getByRole('button', { name: 'Add task' }));
  await screen.findByText(/^Saved/, {}, SERVER_WAIT);
}

it('signs in, creates a task list and syncs it both ways with a second person', async () => {
  const firebase = connectToEmulators();
  const dependencies: Dependencies = {
    firebase,
    storage: AsyncStorage,
    storageLock: UNCONTENDED_STORAGE_LOCK,
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    pushGateway: createFakePushGateway({ token: null }),
    fileGateway: createNativeFileGateway(),
    EditorHost: WebViewEditorHost,
  };
  const maya = await createAccount('Maya Chen');
  const mayasDevice = await startEmulatorDevice(maya);
  try {
    render(<App dependencies={dependencies} />);
    await signIn(createUniqueEmail(), 'Alex Rivera');
    await createTaskList('Oat milk');

    const storageKeys = await AsyncStorage.getAllKeys();
    const threadId = storageKeys.join().match(/:thread\.(\w+):/)![1]!;
    await act(() => addMember(firebase, threadId, maya.email, 'editor'));
    const view = await act(() => openThread(mayasDevice, threadId, SERVER_WAIT.timeout));
    const [task] = view.listEntities('tasks').filter(isLive);
    expect(task?.text).toBe('Oat milk');

    mayasDevice.client.submit(threadId, [
      { type: 'saveTask', id: task!.id, fields: { done: true } },
    ]);
    await waitFor(() => expect(screen.getByText(/^Maya · /)).toBeOnTheScreen(), SERVER_WAIT);
  } finally {
    screen.unmount();
    await mayasDevice.stop();
    await deleteApp(firebase.auth.app);
  }
}, 360_000);
