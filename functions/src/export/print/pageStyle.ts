import type { PageSize } from './printDocument';

// All lengths are in points.

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  spaceBefore: number;
  spaceAfter: number;
}

export const TEXT_STYLES = {
  title: { fontSize: 24, lineHeight: 31, spaceBefore: 0, spaceAfter: 10 },
  heading1: { fontSize: 19, lineHeight: 26, spaceBefore: 18, spaceAfter: 6 },
  heading2: { fontSize: 15.5, lineHeight: 22, spaceBefore: 14, spaceAfter: 5 },
  heading3: { fontSize: 13, lineHeight: 19, spaceBefore: 11, spaceAfter: 4 },
  paragraph: { fontSize: 11, lineHeight: 17, spaceBefore: 6, spaceAfter: 6 },
  listItem: { fontSize: 11, lineHeight: 17, spaceBefore: 3, spaceAfter: 3 },
  detail: { fontSize: 9, lineHeight: 13, spaceBefore: 0, spaceAfter: 6 },
  caption: { fontSize: 10, lineHeight: 15, spaceBefore: 10, spaceAfter: 4 },
  tableCell: { fontSize: 9, lineHeight: 13, spaceBefore: 0, spaceAfter: 0 },
  footer: { fontSize: 8.5, lineHeight: 12, spaceBefore: 0, spaceAfter: 0 },
} satisfies Record<string, TextStyle>;

export const PAGE_MARGIN = 60;
export const LIST_INDENT = 22;
export const CELL_PADDING = { horizontal: 6, vertical: 4 };
export const SPACE_AFTER_TABLE = 12;
/** In characters: as many wide ones as fit beside the page number. */
export const FOOTER_TITLE_LENGTH = 50;

const A4: PageSize = { width: 595.28, height: 841.89 };
const LETTER: PageSize = { width: 612, height: 792 };
// From the paperSize data of Unicode CLDR.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(locale: string): PageSize {
  const { region = '' } = new Intl.Locale(locale).maximize();
  return LETTER_REGIONS.includes(region) ? LETTER : A4;
}

export function getContentWidth(pageSize: PageSize): number {
  return pageSize.width - 2 * PAGE_MARGIN;
}

const NUMBER_FORMATS = ['decimal', 'lowerLetter', 'lowerRoman'] as const;

/** The numerals of a numbered list at `depth`, named as in Word's `numFmt`. */
export function getNumberFormat(depth: number): (typeof NUMBER_FORMATS)[number] {
  return NUMBER_FORMATS[depth % NUMBER_FORMATS.length] ?? 'decimal';
}
