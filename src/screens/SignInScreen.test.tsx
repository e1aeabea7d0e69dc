import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { pressButtonAsync, renderScreen } from '../../tests/support';
import type { RequestCodeResponse } from '../domain/api';
import { requestCode, verifyCode } from '../services/authentication';
import { RESPONSE_TIMEOUT_MS } from '../utils/timeout';
import { SignInScreen } from './SignInScreen';

jest.mock('../services/authentication');
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const VERIFIED = { status: 'verified', customToken: 'token', userId: 'alex' } as const;

const typeCode = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Code'), text));

async function submitEmail(email = 'alex@example.com') {
  const result = await renderScreen(<SignInScreen />, null);
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButtonAsync('Send code');
  return result;
}

beforeEach(() => {
  jest.mocked(requestCode).mockReset().mockResolvedValue({ status: 'sent', resendAfterMs: 30_000 });
  jest.mocked(verifyCode).mockReset().mockResolvedValue(VERIFIED);
});

describe('SignInScreen', () => {
  it('requests a code for the normalized address', async () => {
    await submitEmail(' Alex@Example.com ');

    expect(requestCode).toHaveBeenCalledWith(expect.anything(), 'alex@example.com');
    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  it('keeps the address when the server is unreachable', async () => {
    jest.mocked(requestCode).mockRejectedValue(new Error('internal'));

    await submitEmail();

    expect(screen.getByText(/Can’t reach Sheaf/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('alex@example.com');
  });

  it('signs in as soon as the code is complete', async () => {
    const { sessionActions } = await submitEmail();

    await typeCode('481207');

    expect(sessionActions.signIn).toHaveBeenCalledWith('token');
  });

  it('pastes the code out of copied text', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('481 207 is your Sheaf code');
    await submitEmail();

    await pressButtonAsync('Paste code');

    expect(verifyCode).toHaveBeenCalledWith(expect.anything(), 'alex@example.com', '481207');
  });

  it('reports an incorrect code with the remaining tries', async () => {
    jest.mocked(verifyCode).mockResolvedValue({ status: 'incorrect', remainingAttempts: 4 });
    await submitEmail();

    await typeCode('000000');

    expect(screen.getByText('Code incorrect')).toBeOnTheScreen();
    expect(screen.getByText('4 tries left')).toBeOnTheScreen();
  });

  it('starts a new code when a digit follows an incorrect one', async () => {
    jest.mocked(verifyCode).mockResolvedValue({ status: 'incorrect', remainingAttempts: 4 });
    await submitEmail();
    await typeCode('000000');

    await typeCode('0000004');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('4');
    expect(verifyCode).toHaveBeenCalledTimes(1);
  });

  it('shows the remaining time of a lock', async () => {
    jest.mocked(requestCode).mockResolvedValue({ status: 'locked', retryAfterMs: 510_000 });

    await submitEmail();

    expect(screen.getByText(/Try again in 8:\d\d/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  it('offers a new code when the countdown ends', async () => {
    jest.mocked(requestCode).mockResolvedValue({ status: 'sent', resendAfterMs: 100 });

    await submitEmail();

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  it('offers a new code at once when the entered one has expired', async () => {
    jest.mocked(verifyCode).mockResolvedValue({ status: 'expired' });
    await submitEmail();

    await typeCode('481207');

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  it('reuses the token when the connection drops after the code was accepted', async () => {
    const { sessionActions } = await submitEmail();
    sessionActions.signIn.mockRejectedValueOnce(new Error('network-request-failed'));
    await typeCode('481207');

    await pressButtonAsync('Sign in');

    expect(verifyCode).toHaveBeenCalledTimes(1);
    expect(sessionActions.signIn).toHaveBeenCalledTimes(2);
  });
});

describe('SignInScreen on a stalled connection', () => {
  /** Returns a function that delivers the response after the timeout. */
  async function submitEmailUntilTimeout() {
    let resolveRequest: (response: RequestCodeResponse) => void;
    jest.mocked(requestCode).mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
    await renderScreen(<SignInScreen />, null);
    jest.useFakeTimers();
    fireEvent.changeText(screen.getByLabelText('Email address'), 'alex@example.com');
    await pressButtonAsync('Send code');
    await act(() => jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS));
    return () => act(async () => resolveRequest({ status: 'sent', resendAfterMs: 30_000 }));
  }

  afterEach(() => jest.useRealTimers());

  it('stops waiting after the timeout', async () => {
    await submitEmailUntilTimeout();

    expect(screen.getByText(/Can’t reach Sheaf/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).not.toBeBusy();
  });

  it('asks for the code when the response arrives late', async () => {
    const deliverResponse = await submitEmailUntilTimeout();

    await deliverResponse();

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
    expect(screen.queryByText(/Can’t reach Sheaf/)).toBeNull();
  });

  it('ignores a late response once the address has been edited', async () => {
    const deliverResponse = await submitEmailUntilTimeout();
    fireEvent.changeText(screen.getByLabelText('Email address'), 'maya@');

    await deliverResponse();

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('maya@');
  });
});
