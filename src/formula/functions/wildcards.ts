import { chargeWork } from '../limits';
import { foldCase } from '../values/comparison';

/** A run of the pattern between two "*". An undefined element is a "?". */
type Segment = (string | undefined)[];

export function hasWildcards(pattern: string): boolean {
  return /[*?~]/.test(pattern);
}

function parseSegments(pattern: string): Segment[] {
  chargeWork(pattern.length);
  const segments: Segment[] = [[]];
  for (const token of foldCase(pattern).match(/~[^]|[^~]/g) ?? []) {
    if (token === '*') segments.push([]);
    else segments[segments.length - 1]!.push(token === '?' ? undefined : token.slice(-1));
  }
  return segments;
}

function matchesAt(segment: Segment, text: string, startIndex: number): boolean {
  if (startIndex < 0 || startIndex + segment.length > text.length) return false;
  let index = 0;
  while (index < segment.length) {
    const character = segment[index];
    if (character !== undefined && character !== text[startIndex + index]) break;
    index++;
  }
  chargeWork(index + 1);
  return index === segment.length;
}

function findSegment(segment: Segment, text: string, startIndex: number): number {
  const first = segment[0];
  for (let index = startIndex; index + segment.length <= text.length; index++) {
    if (first !== undefined) index = text.indexOf(first, index);
    if (index < 0) break;
    if (matchesAt(segment, text, index)) return index;
  }
  return -1;
}

/** Matches each segment as early as possible, which needs no backtracking. Returns the end, or -1. */
function matchInOrder(segments: Segment[], text: string, startIndex: number): number {
  let index = startIndex;
  for (let position = 0; position < segments.length; position++) {
    const segment = segments[position]!;
    index = findSegment(segment, text, index);
    if (index < 0) return -1;
    index += segment.length;
  }
  return index;
}

/** Returns a case-insensitive test of whether a whole text matches `pattern`. */
export function createWildcardMatcher(pattern: string): (text: string) => boolean {
  const [first = [], ...middle] = parseSegments(pattern);
  const last = middle.pop();
  return (input) => {
    chargeWork(2);
    const text = foldCase(input);
    if (first.length > 0 && !matchesAt(first, text, 0)) return false;
    if (!last) return first.length === text.length;
    const endIndex = matchInOrder(middle, text, first.length);
    const lastIndex = text.length - last.length;
    return (
      endIndex >= 0 &&
      endIndex <= lastIndex &&
      (last.length === 0 || matchesAt(last, text, lastIndex))
    );
  };
}

/** Returns the index of the first case-insensitive match of `pattern`, or -1. */
export function searchWildcards(pattern: string, input: string, startIndex: number): number {
  const text = foldCase(input);
  const [first = [], ...rest] = parseSegments(pattern);
  const index = findSegment(first, text, startIndex);
  return index >= 0 && matchInOrder(rest, text, index + first.length) >= 0 ? index : -1;
}
