import { chargeSearch, chargeText, chargeWork } from '../../limits';
import { foldCase } from '../../values/comparison';
import { ERRORS } from '../../values/errors';
import type { Value } from '../../values/types';
import { addAliases, defineFunction } from '../definition';
import {
  integer,
  nonNegative,
  number,
  optional,
  positive,
  strictInteger,
  text,
  trailing,
} from '../parameters';
import { hasWildcards, searchWildcards } from '../wildcards';
import { joinText } from './joining';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

function substituteText(
  input: string,
  search: string,
  replacement: string,
  instance: number | undefined,
): string {
  if (search === '') return input;
  chargeSearch(search, input);
  const parts = input.split(search);
  chargeWork(parts.length);
  if (instance === undefined) return joinText(parts, [replacement]);
  if (instance >= parts.length) return input;
  return parts.slice(0, instance).join(search) + replacement + parts.slice(instance).join(search);
}

/** Excel keeps a character such as "ß" whose capital form is longer. */
function toUpperCase(input: string): string {
  const converted = input.toUpperCase();
  if (converted.length === input.length) return converted;
  chargeWork(input.length);
  return Array.from(input, (character) => {
    const capital = character.toUpperCase();
    return capital.length === character.length ? capital : character;
  }).join('');
}

function capitalizeWords(input: string): string {
  chargeWork(input.length);
  if (!NON_ASCII_PATTERN.test(input)) {
    return input.toLowerCase().replace(/[a-z]+/g, (word) => word[0]!.toUpperCase() + word.slice(1));
  }
  let isInWord = false;
  return Array.from(input, (character) => {
    const converted = isInWord ? character.toLowerCase() : toUpperCase(character);
    isInWord = character.toLowerCase() !== character.toUpperCase();
    return converted;
  }).join('');
}

/** Unlike String.prototype.trim, keeps tabs and no-break spaces. */
export function trimSpaces(input: string): string {
  return input.replace(/ +/g, ' ').replace(/^ | $/g, '');
}

function findText(search: string, input: string, start: number): Value {
  chargeSearch(search, input);
  const index = start > input.length + 1 ? -1 : input.indexOf(search, start - 1);
  return index < 0 ? ERRORS.value : index + 1;
}

function searchText(pattern: string, input: string, start: number): Value {
  // Unlike FIND, SEARCH does not match an empty pattern at the end of the text.
  if (start > input.length) return ERRORS.value;
  if (!hasWildcards(pattern)) return findText(foldCase(pattern), foldCase(input), start);
  const index = searchWildcards(pattern, input, start - 1);
  return index < 0 ? ERRORS.value : index + 1;
}

function repeatText(input: string, count: number): string {
  chargeText(input.length * Math.trunc(count));
  return input && input.repeat(count);
}

const TEXT = text('text');
const START = positive(integer('start'), ERRORS.value);
const LENGTH = nonNegative(number('length'), ERRORS.value);
const SEARCH_PARAMETERS = [text('find_text'), text('within_text'), trailing(START, 1)] as const;

// The functions that end in B count bytes only in double-byte locales, and characters elsewhere.
export const EDITING_FUNCTIONS = [
  ...addAliases(
    defineFunction('LEN', 'The number of characters in a text.', [TEXT], (input) => input.length),
    'LENB',
  ),
  ...addAliases(
    defineFunction(
      'LEFT',
      'The first characters of a text.',
      [TEXT, trailing(LENGTH, 1)],
      (input, length) => input.slice(0, length),
    ),
    'LEFTB',
  ),
  ...addAliases(
    defineFunction(
      'RIGHT',
      'The last characters of a text.',
      [TEXT, trailing(LENGTH, 1)],
      (input, length) => input.substring(input.length - Math.trunc(length)),
    ),
    'RIGHTB',
  ),
  ...addAliases(
    defineFunction(
      'MID',
      'Characters from the middle of a text.',
      [TEXT, START, LENGTH],
      (input, start, length) => input.slice(start - 1, start - 1 + length),
    ),
    'MIDB',
  ),
  ...addAliases(
    defineFunction(
      'REPLACE',
      'Replaces the characters at a position in a text.',
      [TEXT, START, LENGTH, text('new_text')],
      (input, start, length, replacement) =>
        input.slice(0, start - 1) + replacement + input.slice(start - 1 + length),
    ),
    'REPLACEB',
  ),
  ...addAliases(
    defineFunction(
      'FIND',
      'The position of one text in another, matching case.',
      SEARCH_PARAMETERS,
      findText,
    ),
    'FINDB',
  ),
  ...addAliases(
    defineFunction(
      'SEARCH',
      'The position of one text in another, ignoring case.',
      SEARCH_PARAMETERS,
      searchText,
    ),
    'SEARCHB',
  ),
  defineFunction(
    'SUBSTITUTE',
    'Replaces some text with other text.',
    [
      TEXT,
      text('old_text'),
      text('new_text'),
      optional(positive(strictInteger('instance'), ERRORS.value)),
    ],
    substituteText,
  ),
  defineFunction('UPPER', 'Changes text to capitals.', [TEXT], toUpperCase),
  defineFunction('LOWER', 'Changes text to lower case.', [TEXT], (input) => input.toLowerCase()),
  defineFunction('PROPER', 'Starts each word with a capital.', [TEXT], capitalizeWords),
  defineFunction('TRIM', 'Removes extra spaces from a text.', [TEXT], trimSpaces),
  defineFunction('CLEAN', 'Removes characters that cannot be printed.', [TEXT], (input) =>
    input.replace(/[^ -\uffff]/g, ''),
  ),
  defineFunction(
    'EXACT',
    'TRUE if two texts are the same, matching case.',
    [text('text1'), text('text2')],
    (first, second) => first === second,
  ),
  defineFunction(
    'REPT',
    'Repeats a text.',
    [TEXT, nonNegative(number('times'), ERRORS.value)],
    repeatText,
  ),
];
