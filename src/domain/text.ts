/** The size of `text` in UTF-8. */
export function getByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Half of a surrogate pair, as left by cutting an emoji, is not valid UTF-8 and cannot be stored. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}

const EXCERPT_LENGTH = 80;

/** A single-line prefix of `text` that never ends inside a surrogate pair. */
export function createExcerpt(text: string, maximumLength: number = EXCERPT_LENGTH): string {
  const line = replaceLoneSurrogates(text).replace(/\s+/g, ' ').trim();
  if (line.length <= maximumLength) return line;
  return `${line.slice(0, maximumLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
