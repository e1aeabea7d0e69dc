import { timingSafeEqual } from 'node:crypto';
import {
  DAY_MS,
  MAX_SIGN_IN_FAILURES,
  type RequestCodeResponse,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_LOCK_DURATION_MS,
  SIGN_IN_RESEND_INTERVAL_MS,
  type VerifyCodeResponse,
} from '../../../src/domain/api';

export const MAX_CODES_PER_WINDOW = 5;
export const CODE_WINDOW_MS = 15 * 60_000;

/** A document of `signInCodes`. A successful sign-in deletes it. */
export interface SignInState {
  codeHash: string | null;
  /** When the recent codes were issued, oldest first. The last one is that of `codeHash`. */
  issueTimes: number[];
  failureCount: number;
  lockedUntil: number;
  expiresAt: number;
}

export type CodeCheckResult =
  Exclude<VerifyCodeResponse, { status: 'verified' }> | { status: 'correct' };

export interface Transition<Result> {
  result: Result;
  /** `null` deletes the document, and `undefined` leaves it unchanged. */
  nextState?: SignInState | null;
}

export const INITIAL_SIGN_IN_STATE: SignInState = {
  codeHash: null,
  issueTimes: [],
  failureCount: 0,
  lockedUntil: 0,
  expiresAt: 0,
};

function getNextIssueTime(issueTimes: number[]): number {
  return Math.max(
    (issueTimes.at(-1) ?? -Infinity) + SIGN_IN_RESEND_INTERVAL_MS,
    (issueTimes.at(-MAX_CODES_PER_WINDOW) ?? -Infinity) + CODE_WINDOW_MS,
  );
}

/** Replaces the current code. The failure count is kept, so a new code allows no more guesses. */
export function issueCode(
  state: SignInState,
  codeHash: string,
  now: number,
): Transition<RequestCodeResponse> {
  if (now < state.lockedUntil) {
    return { result: { status: 'locked', retryAfterMs: state.lockedUntil - now } };
  }
  const retryAfterMs = getNextIssueTime(state.issueTimes) - now;
  if (retryAfterMs > 0) return { result: { status: 'rateLimited', retryAfterMs } };

  const issueTimes = [...state.issueTimes, now].slice(-MAX_CODES_PER_WINDOW);
  return {
    result: { status: 'sent', resendAfterMs: getNextIssueTime(issueTimes) - now },
    nextState: { ...state, codeHash, issueTimes, expiresAt: now + DAY_MS },
  };
}

/** Undoes `issueCode` for a code that could not be mailed, so that the user can retry at once. */
export function revokeCode(state: SignInState, codeHash: string): Transition<void> {
  if (state.codeHash !== codeHash) return { result: undefined };
  const issueTimes = state.issueTimes.slice(0, -1);
  return { result: undefined, nextState: { ...state, codeHash: null, issueTimes } };
}

export function checkCode(
  state: SignInState,
  codeHash: string,
  now: number,
): Transition<CodeCheckResult> {
  if (now < state.lockedUntil) {
    return { result: { status: 'locked', retryAfterMs: state.lockedUntil - now } };
  }
  const issuedAt = state.issueTimes.at(-1) ?? -Infinity;
  if (state.codeHash === null || now >= issuedAt + SIGN_IN_CODE_LIFETIME_MS) {
    return { result: { status: 'expired' } };
  }
  if (timingSafeEqual(Buffer.from(state.codeHash), Buffer.from(codeHash))) {
    return { result: { status: 'correct' }, nextState: null };
  }

  const failureCount = state.failureCount + 1;
  if (failureCount < MAX_SIGN_IN_FAILURES) {
    return {
      result: { status: 'incorrect', remainingAttempts: MAX_SIGN_IN_FAILURES - failureCount },
      nextState: { ...state, failureCount },
    };
  }
  const lockedUntil = now + SIGN_IN_LOCK_DURATION_MS;
  return {
    result: { status: 'locked', retryAfterMs: SIGN_IN_LOCK_DURATION_MS },
    nextState: { ...state, codeHash: null, failureCount: 0, lockedUntil },
  };
}
