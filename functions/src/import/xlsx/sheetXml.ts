export const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/i;
/** A <c> element with a child: one that only has a style is not filled. */
export const FILLED_CELL =
  /<(?:\w{1,9}:)?c(?: [^<>/]{1,200}?)?? r="(\w{2,10})"[^<>/]{0,200}>\s{0,99}<[^/]/g;

const ATTRIBUTE = /\s(\w+)\s*=\s*["']([^"']*)/g;

export type Attributes = ReadonlyMap<string, string>;

export function parseAttributes(tag: string): Attributes {
  return new Map(Array.from(tag.matchAll(ATTRIBUTE), ([, name = '', value = '']) => [name, value]));
}
