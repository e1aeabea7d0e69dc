import { z } from 'zod';
import { emailSchema } from './fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60_000;
export const SIGN_IN_LOCK_DURATION_MS = 10 * 60_000;
export const SIGN_IN_RESEND_INTERVAL_MS = 30_000;
export const MAX_SIGN_IN_FAILURES = 5;

const signInCodeSchema = z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

export const requestCodeRequestSchema = z.object({ email: emailSchema });
export const verifyCodeRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

// Results carry durations, not instants, because a device's clock can be wrong.
export type RequestCodeResponse =
  | { status: 'sent'; resendAfterMs: number }
  /** A code that was sent earlier still works. */
  | { status: 'rateLimited'; retryAfterMs: number }
  | { status: 'locked'; retryAfterMs: number };

export type VerifyCodeResponse =
  | { status: 'verified'; customToken: string; userId: string }
  | { status: 'incorrect'; remainingAttempts: number }
  /** The code is too old, was already used, or was never requested. */
  | { status: 'expired' }
  | { status: 'locked'; retryAfterMs: number };
