/** The size of `text` in UTF-8. */
export function getByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

const EXCERPT_LENGTH = 80;

/** A single-line prefix of `text` that never ends inside a surrogate pair. */
export function createExcerpt(text: string, maximumLength: number = EXCERPT_LENGTH): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= maximumLength) return line;
  return `${line.slice(0, maximumLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
