/** Splits `text` into parts of at most `maximumLength`, after a line or a word where it can. */
export function splitText(text: string, maximumLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > maximumLength) {
    const window = text.slice(start, start + maximumLength).replace(/[\uD800-\uDBFF]$/, '');
    const separatorIndex = ['\n', ' ']
      .map((separator) => window.lastIndexOf(separator))
      .find((index) => index >= maximumLength / 2);
    const part = separatorIndex === undefined ? window : window.slice(0, separatorIndex + 1);
    parts.push(part);
    start += part.length;
  }
  return [...parts, text.slice(start)];
}
