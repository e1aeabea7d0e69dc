import { createHash } from 'node:crypto';

/** Turns any text into a valid document id of fixed length. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
