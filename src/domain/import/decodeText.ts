import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { createExcerpt } from '../text';
import { type EncodingOption, TEXT_ENCODINGS } from './encodings';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** A decoder returns these for the bytes that its encoding does not define. */
const UNDEFINED_CHARACTER = /[\u0080-\u009F\uFFFD]/;
const NON_ASCII_WORD = /[a-z]{0,20}[^\0-\x7F][^\0-@]*/gi;
const FIRST_TRAIL_BYTE = 0x30;
const WINDOW_BYTE_COUNT = 50_000;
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

/** Starts and ends at ASCII punctuation or a space, which no multi-byte character contains. */
function sliceWindow(bytes: Uint8Array): Uint8Array {
  const isBoundary = (index: number): boolean => (bytes[index] ?? 0) < FIRST_TRAIL_BYTE;
  let start = bytes.findIndex((byte) => byte > 0x7f);
  while (!isBoundary(start)) start -= 1;
  let end = start + WINDOW_BYTE_COUNT;
  while (!isBoundary(end)) end += 1;
  return bytes.subarray(Math.max(0, start), end);
}

/**
 * The distinct decodings of the first non-ASCII words, in the encodings that define all of their
 * bytes and in UTF-8. The user chooses, since no detector tells code pages apart by a few words.
 */
export function listEncodingOptions(bytes: Uint8Array): EncodingOption[] {
  const window = sliceWindow(bytes);
  const optionsByWords = new Map<string, EncodingOption>();
  for (const encoding of TEXT_ENCODINGS) {
    const text = decodeText(window, encoding);
    if (encoding !== 'utf-8' && UNDEFINED_CHARACTER.test(text)) continue;
    const words = [...new Set(text.match(NON_ASCII_WORD))];
    const sample = createExcerpt(words.slice(0, SAMPLE_WORD_COUNT).join(', '), SAMPLE_LENGTH);
    const key = words.join();
    if (!optionsByWords.has(key)) optionsByWords.set(key, { encoding, sample });
  }
  return [...optionsByWords.values()];
}
