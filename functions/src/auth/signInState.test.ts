import {
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_LOCK_DURATION_MS,
  SIGN_IN_RESEND_INTERVAL_MS,
} from '../../../src/domain/api';
import {
  checkCode,
  CODE_WINDOW_MS,
  INITIAL_SIGN_IN_STATE,
  issueCode,
  MAX_CODES_PER_WINDOW,
  revokeCode,
  type Transition,
} from './signInState';

function createAddress() {
  let state = INITIAL_SIGN_IN_STATE;
  let now = 1_000_000;
  function commit<Result>({ result, nextState }: Transition<Result>) {
    if (nextState !== undefined) state = nextState ?? INITIAL_SIGN_IN_STATE;
    return result;
  }
  return {
    issue: (codeHash: string) => commit(issueCode(state, codeHash, now)),
    check: (codeHash: string) => commit(checkCode(state, codeHash, now)),
    revoke: (codeHash: string) => commit(revokeCode(state, codeHash)),
    advanceTime: (durationMs: number) => (now += durationMs),
  };
}

function createLockedAddress() {
  const address = createAddress();
  address.issue('A');
  for (let count = 0; count < 5; count += 1) address.check('X');
  return address;
}

it.each([
  [SIGN_IN_CODE_LIFETIME_MS - 1, 'correct'],
  [SIGN_IN_CODE_LIFETIME_MS, 'expired'],
])('treats a code of age %d ms as %s', (ageMs, status) => {
  const address = createAddress();
  address.issue('A');
  address.advanceTime(ageMs);
  expect(address.check('A')).toEqual({ status });
});

it('accepts only the latest code', () => {
  const address = createAddress();
  address.issue('A');
  address.advanceTime(SIGN_IN_RESEND_INTERVAL_MS);
  address.issue('B');
  expect([address.check('A').status, address.check('B').status]).toEqual(['incorrect', 'correct']);
});

it('keeps counting failures when a new code is requested between them', () => {
  const address = createAddress();
  address.issue('A');
  for (let count = 0; count < 4; count += 1) address.check('X');
  address.advanceTime(SIGN_IN_RESEND_INTERVAL_MS);
  address.issue('B');
  expect(address.check('X')).toEqual({ status: 'locked', retryAfterMs: SIGN_IN_LOCK_DURATION_MS });
});

it('refuses the right code and a new code until the lock ends', () => {
  const address = createLockedAddress();
  address.advanceTime(SIGN_IN_LOCK_DURATION_MS - 1);
  expect(address.check('A')).toEqual({ status: 'locked', retryAfterMs: 1 });
  expect(address.issue('B')).toEqual({ status: 'locked', retryAfterMs: 1 });
});

it('allows five more attempts after the lock', () => {
  const address = createLockedAddress();
  address.advanceTime(SIGN_IN_LOCK_DURATION_MS);
  address.issue('B');
  expect(address.check('X')).toEqual({ status: 'incorrect', remainingAttempts: 4 });
});

it('keeps the current code when a request is rate limited', () => {
  const address = createAddress();
  address.issue('A');
  address.advanceTime(SIGN_IN_RESEND_INTERVAL_MS - 1);
  expect(address.issue('B')).toEqual({ status: 'rateLimited', retryAfterMs: 1 });
  expect(address.check('A').status).toBe('correct');
});

it('limits the codes in one window', () => {
  const address = createAddress();
  for (let count = 0; count < MAX_CODES_PER_WINDOW; count += 1) {
    address.issue('A');
    address.advanceTime(SIGN_IN_RESEND_INTERVAL_MS);
  }
  expect(address.issue('B')).toEqual({
    status: 'rateLimited',
    retryAfterMs: CODE_WINDOW_MS - MAX_CODES_PER_WINDOW * SIGN_IN_RESEND_INTERVAL_MS,
  });
});

it('allows a retry at once after a code is revoked', () => {
  const address = createAddress();
  address.issue('A');
  address.revoke('A');
  expect(address.check('A').status).toBe('expired');
  expect(address.issue('B').status).toBe('sent');
});
