import { RE2JS } from 're2js';
import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import { Matrix } from '../../values/matrix';
import type { Value } from '../../values/types';
import { defineArrayFunction, defineFunction } from '../definition';
import { boolean, bounded, integer, optional, text } from '../parameters';
import { joinText } from './joining';

type RegexMatch = { start: number; end: number; groups: string[] };
type Regex = {
  test(input: string): boolean;
  listMatches(input: string, maxCount: number): RegexMatch[];
};

const MAX_PATTERN_LENGTH = 1000;
const WORK_PER_INSTRUCTION = 50;
const WORK_PER_SEARCH = 100;

/** The share of the worst case that is charged for a pattern that `canRescan` clears. */
const SAFE_RESCAN_SHARE = 1 / 32;

/** The same pattern usually fills a whole column. */
let lastCompiled: RE2JS | undefined;

function compilePattern(pattern: string, flags: number): RE2JS {
  if (lastCompiled?.pattern() === pattern && lastCompiled.flags() === flags) return lastCompiled;
  throwUnless(pattern.length <= MAX_PATTERN_LENGTH, ERRORS.value);
  try {
    lastCompiled = RE2JS.compile(pattern, flags);
  } catch {
    throw ERRORS.value;
  }
  chargeWork(lastCompiled.programSize() * WORK_PER_INSTRUCTION);
  return lastCompiled;
}

/**
 * Returns whether a repetition may run to the end of the text, fail, and leave a shorter
 * alternative to match, as in a*b|a. Listing every match then takes quadratic time.
 */
function canRescan(pattern: string): boolean {
  if (!/\||\)[?*+{]/.test(pattern)) return false;
  // A repetition that ends a top-level alternative cannot fail.
  const inner = pattern.includes('(') ? pattern : pattern.replace(/[*+](?=\||$)/g, '');
  return /[*+]|,\}/.test(inner);
}

/** RE2 matches in linear time, whereas a RegExp can backtrack for hours. */
export function compileRegex(pattern: string, ignoresCase: boolean): Regex {
  const compiled = compilePattern(pattern, ignoresCase ? RE2JS.CASE_INSENSITIVE : 0);
  const programSize = compiled.programSize();
  const rescanCost = programSize * (canRescan(pattern) ? 1 : SAFE_RESCAN_SHARE);
  return {
    test(input) {
      chargeWork(WORK_PER_SEARCH + input.length * programSize);
      return compiled.matcher(input).find();
    },
    listMatches(input, maxCount) {
      chargeWork(WORK_PER_SEARCH + input.length * programSize);
      const matcher = compiled.matcher(input);
      const matches: RegexMatch[] = [];
      while (matches.length < maxCount && matcher.find()) {
        // Each search may read to the end of the text before it settles on a match.
        chargeWork(WORK_PER_SEARCH + programSize + (input.length - matcher.end()) * rescanCost);
        const groups = Array.from(
          { length: matcher.groupCount() + 1 },
          (_, index) => matcher.group(index) ?? '',
        );
        matches.push({ start: matcher.start(), end: matcher.end(), groups });
      }
      return matches;
    },
  };
}

/** `mode` 0 returns the first match, 1 every match and 2 the groups of the first match. */
function extractMatches(input: string, pattern: string, mode: number, ignoresCase: boolean): Value {
  const matches = compileRegex(pattern, ignoresCase).listMatches(input, mode === 1 ? Infinity : 1);
  const [first] = matches;
  if (!first) return ERRORS.notAvailable;
  if (mode === 0) return first.groups[0]!;
  const values = mode === 1 ? matches.map(({ groups }) => groups[0]!) : first.groups.slice(1);
  return values.length > 0 ? new Matrix(1, values.length, values) : ERRORS.value;
}

/** `occurrence` 0 replaces every match, and a negative one counts from the end. */
function replaceMatches(
  input: string,
  pattern: string,
  replacement: string,
  occurrence: number,
  ignoresCase: boolean,
): string {
  const matches = compileRegex(pattern, ignoresCase).listMatches(
    input,
    occurrence > 0 ? occurrence : Infinity,
  );
  const selectedIndex = occurrence > 0 ? occurrence - 1 : matches.length + occurrence;
  // The odd elements are group numbers.
  const template = replacement.split(/\$(\d+)/);
  const parts: string[] = [];
  let copiedLength = 0;
  matches.forEach(({ start, end, groups }, matchIndex) => {
    if (occurrence !== 0 && matchIndex !== selectedIndex) return;
    const pieces = template.map((piece, index) => (index % 2 ? (groups[+piece] ?? '') : piece));
    parts.push(input.slice(copiedLength, start), joinText(pieces, ['']));
    copiedLength = end;
  });
  return joinText([...parts, input.slice(copiedLength)], ['']);
}

const TEXT_AND_PATTERN = [text('text'), text('pattern')] as const;
const IGNORES_CASE = optional(boolean('ignore_case'), false);

export const REGEX_FUNCTIONS = [
  defineFunction(
    'REGEXTEST',
    'TRUE if a text matches a regular expression.',
    [...TEXT_AND_PATTERN, IGNORES_CASE],
    (input, pattern, ignoresCase) => compileRegex(pattern, ignoresCase).test(input),
  ),
  defineArrayFunction(
    'REGEXEXTRACT',
    'The parts of a text that match a regular expression.',
    [
      ...TEXT_AND_PATTERN,
      optional(bounded(integer('return_mode'), 0, 2, ERRORS.value), 0),
      IGNORES_CASE,
    ],
    extractMatches,
  ),
  defineFunction(
    'REGEXREPLACE',
    'Replaces the parts of a text that match a regular expression.',
    [...TEXT_AND_PATTERN, text('replacement'), optional(integer('occurrence'), 0), IGNORES_CASE],
    replaceMatches,
  ),
];
