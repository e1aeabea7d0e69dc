import { ERRORS, throwUnless } from '../../values/errors';
import { defineFunction } from '../definition';
import { bounded, constrained, integer, text } from '../parameters';

/** The characters 128–159 of Windows-1252. The others equal their Unicode code points. */
const WINDOWS_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const FIRST_WINDOWS_CODE = 128;

function getWindowsCode(input: string): number {
  const index = WINDOWS_CHARACTERS.indexOf(input[0]!);
  if (index >= 0) return FIRST_WINDOWS_CODE + index;
  const code = input.charCodeAt(0);
  return code <= 255 ? code : '?'.charCodeAt(0);
}

function encodeUrl(input: string): string {
  try {
    return encodeURIComponent(input).replace(
      /[!'()*~]/g,
      (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
    );
  } catch {
    // The text has half of a surrogate pair.
    throw ERRORS.value;
  }
}

const NON_EMPTY_TEXT = constrained(text('text'), (input) => input !== '', ERRORS.value);

export const CHARACTER_FUNCTIONS = [
  defineFunction(
    'CHAR',
    'The character with a code from 1 to 255.',
    [bounded(integer('code'), 1, 255, ERRORS.value)],
    (code) => WINDOWS_CHARACTERS[code - FIRST_WINDOWS_CODE] ?? String.fromCharCode(code),
  ),
  defineFunction(
    'CODE',
    'The code of the first character of a text.',
    [NON_EMPTY_TEXT],
    getWindowsCode,
  ),
  defineFunction(
    'UNICHAR',
    'The character with a Unicode number.',
    [bounded(integer('code'), 1, 0x10ffff, ERRORS.value)],
    (code) => {
      throwUnless(code < 0xd800 || code > 0xdfff, ERRORS.notAvailable);
      return String.fromCodePoint(code);
    },
  ),
  defineFunction(
    'UNICODE',
    'The Unicode number of the first character of a text.',
    [NON_EMPTY_TEXT],
    (input) => input.codePointAt(0)!,
  ),
  defineFunction(
    'ENCODEURL',
    'Encodes a text for use in a web address.',
    [text('text')],
    encodeUrl,
  ),
];
