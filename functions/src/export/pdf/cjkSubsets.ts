import { readFileSync } from 'node:fs';

// Fontsource splits a CJK font into about 100 subsets, at a twentieth of the size of a TTF package.
const FONT_IDS = ['noto-sans-sc', 'noto-sans-kr'];

interface Subset {
  modulePath: string;
  codePointRanges: { first: number; last: number }[];
}

/** `unicodeRange` is in CSS syntax, such as `U+4e00-4e03,U+4e07`. */
function parseUnicodeRange(unicodeRange: string): Subset['codePointRanges'] {
  return [...unicodeRange.matchAll(/U\+(\w+)(?:-(\w+))?/g)].map(([, first = '', last = first]) => ({
    first: parseInt(first, 16),
    last: parseInt(last, 16),
  }));
}

function readSubsets(fontId: string): Subset[] {
  const packageName = `@fontsource-variable/${fontId}`;
  const manifest = readFileSync(require.resolve(`${packageName}/unicode.json`), 'utf8');
  return Object.entries<string>(JSON.parse(manifest)).map(([subsetName, unicodeRange]) => ({
    modulePath: `${packageName}/files/${fontId}-${subsetName.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    codePointRanges: parseUnicodeRange(unicodeRange),
  }));
}

const SUBSETS = FONT_IDS.flatMap(readSubsets);

/** Returns the module paths of the subsets that list `codePoint`, without decompressing any. */
export function listCjkFontPaths(codePoint: number): string[] {
  return SUBSETS.filter(({ codePointRanges }) =>
    codePointRanges.some(({ first, last }) => first <= codePoint && codePoint <= last),
  ).map(({ modulePath }) => modulePath);
}
