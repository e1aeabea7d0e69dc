import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from './admin';
import { hashText } from './hash';

export const HOUR_MS = 60 * 60_000;

export interface RateLimit {
  /** What is counted, such as `invitations:<userId>`. Only its hash is stored. */
  key: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one use in the current fixed window. Returns 0 when the use is allowed, or else the time
 * in milliseconds until the next window.
 */
export async function consumeRateLimit(limit: RateLimit, now: number): Promise<number> {
  const expiresAt = (Math.floor(now / limit.windowMs) + 1) * limit.windowMs;
  const reference = firestore.collection('rateLimits').doc(`${hashText(limit.key)}_${expiresAt}`);
  // An increment takes no lock. Reading after it can count a concurrent use, but never miss one.
  await reference.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  const count: number = (await reference.get()).get('count');
  return count > limit.maxCount ? expiresAt - now : 0;
}
