import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { createNativeNotifier } from './nativeNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

function reportDeniedStatus({ canAskAgain }: { canAskAgain: boolean }) {
  const permission = { status: 'denied', granted: false, canAskAgain };
  jest.mocked(getPermissionsAsync).mockResolvedValue(permission as never);
}

beforeEach(() => jest.clearAllMocks());

it('prompts for a denied status that can be asked again, as on a new Android 13 install', async () => {
  reportDeniedStatus({ canAskAgain: true });
  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: true } as never);

  expect(await createNativeNotifier().requestPermission()).toBe(true);
});

it('prompts at most once per launch', async () => {
  reportDeniedStatus({ canAskAgain: true });
  const notifier = createNativeNotifier();

  await notifier.requestPermission();
  await notifier.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('does not prompt after a permanent denial', async () => {
  reportDeniedStatus({ canAskAgain: false });

  await createNativeNotifier().requestPermission();

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
