import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { createExcerpt } from '../text';
import { type EncodingOption, TEXT_ENCODINGS } from './encodings';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** A decoder returns these for the bytes that its encoding does not define. */
const UNDEFINED_CHARACTER = /[\u0080-\u009F\uFFFD]/;
const NON_ASCII_WORD = /[a-z]{0,20}[^\0-\x7F][^\0-@]*/gi;
const SAMPLE_WORD_COUNT = 8;
const SAMPLE_LENGTH = 60;

/** Returns text with LF line ends. A byte order mark overrides `encoding`, a WHATWG label. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  // iOS ends the lines of a vCard with CR CR LF.
  return legacyHookDecode(bytes, encoding).replace(/\r{1,2}\n|\r/g, '\n');
}

export function isBinaryText(text: string): boolean {
  return text.includes('\0');
}

export function hasDecodingError(text: string): boolean {
  return text.includes(REPLACEMENT_CHARACTER);
}

/**
 * The distinct results of `decode` in the encodings that define all of its bytes, and in UTF-8.
 * The user chooses among them, since no detector can tell code pages apart by a few words.
 */
export function listEncodingOptions(decode: (encoding: string) => string): EncodingOption[] {
  const optionsByWords = new Map<string, EncodingOption>();
  for (const encoding of TEXT_ENCODINGS) {
    const text = decode(encoding);
    if (encoding !== 'utf-8' && UNDEFINED_CHARACTER.test(text)) continue;
    const words = [...new Set(text.match(NON_ASCII_WORD))];
    const sample = createExcerpt(words.slice(0, SAMPLE_WORD_COUNT).join(', '), SAMPLE_LENGTH);
    const key = words.join();
    if (!optionsByWords.has(key)) optionsByWords.set(key, { encoding, sample });
  }
  return [...optionsByWords.values()];
}
