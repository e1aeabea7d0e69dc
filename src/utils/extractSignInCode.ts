import { SIGN_IN_CODE_LENGTH } from '../domain/api';

/** Finds a code in pasted text such as "481 207" or "481207 is your Sheaf code". */
export function extractSignInCode(text: string): string | null {
  const digitGroups = text.match(/\d+(?:[ -]\d+)*/g) ?? [];
  const candidates = digitGroups.map((group) => group.replace(/\D/g, ''));
  return candidates.find((digits) => digits.length === SIGN_IN_CODE_LENGTH) ?? null;
}
