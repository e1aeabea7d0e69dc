import type { IParagraphStyleOptions, IStylesOptions } from 'docx';
import { TITLE_STYLE } from '../../common/word';
import { PRINT_COLORS } from '../colors';
import { TEXT_STYLES, type TextStyle } from '../print/pageStyle';

// Word documents don't embed their fonts, so these are ones that every system has.
const TEXT_FONT = 'Arial';
const CODE_FONT = 'Courier New';

export const STYLE_IDS = {
  title: TITLE_STYLE.id,
  caption: 'Caption',
  tableText: 'TableText',
  footer: 'Footer',
  checkedItem: 'CheckedItem',
  code: 'VerbatimChar',
} as const;

/** Word measures in twentieths of a point. */
export function toTwips(points: number): number {
  return Math.round(points * 20);
}

export function toHalfPoints(points: number): number {
  return Math.round(points * 2);
}

interface StyleOptions {
  color?: string;
  isHeading?: boolean;
  outlineLevel?: number;
}

function createStyle(
  { fontSize, lineHeight, spaceBefore, spaceAfter }: TextStyle,
  { color = PRINT_COLORS.text, isHeading, outlineLevel }: StyleOptions = {},
): Pick<IParagraphStyleOptions, 'run' | 'paragraph'> {
  return {
    run: { font: TEXT_FONT, size: toHalfPoints(fontSize), color, bold: isHeading },
    paragraph: {
      keepNext: isHeading,
      outlineLevel,
      spacing: {
        before: toTwips(spaceBefore),
        after: toTwips(spaceAfter),
        line: toTwips(lineHeight),
        lineRule: 'atLeast',
      },
    },
  };
}

export const DOCUMENT_STYLES: IStylesOptions = {
  default: {
    document: createStyle({ ...TEXT_STYLES.paragraph, spaceBefore: 0 }),
    heading1: createStyle(TEXT_STYLES.heading1, { isHeading: true, outlineLevel: 0 }),
    heading2: createStyle(TEXT_STYLES.heading2, { isHeading: true, outlineLevel: 1 }),
    heading3: createStyle(TEXT_STYLES.heading3, { isHeading: true, outlineLevel: 2 }),
    listParagraph: createStyle({ ...TEXT_STYLES.listItem, spaceBefore: 0 }),
    hyperlink: { run: { color: PRINT_COLORS.link, underline: {} } },
  },
  characterStyles: [
    // Pandoc's name for inline code, which converters recognize.
    {
      id: STYLE_IDS.code,
      name: 'Verbatim Char',
      run: { font: CODE_FONT, shading: { type: 'clear', fill: PRINT_COLORS.codeBackground } },
    },
  ],
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', quickFormat: true },
    {
      ...TITLE_STYLE,
      ...createStyle(TEXT_STYLES.title, { isHeading: true }),
    },
    {
      id: STYLE_IDS.caption,
      name: 'Caption',
      ...createStyle(TEXT_STYLES.caption, { isHeading: true }),
    },
    { id: STYLE_IDS.tableText, name: 'Table Text', ...createStyle(TEXT_STYLES.tableCell) },
    {
      id: STYLE_IDS.footer,
      name: 'Footer',
      ...createStyle(TEXT_STYLES.footer, { color: PRINT_COLORS.secondaryText }),
    },
    // A style, so that an import does not read the strike-through as an inline format.
    {
      id: STYLE_IDS.checkedItem,
      name: 'Checked Item',
      basedOn: 'ListParagraph',
      run: { strike: true, color: PRINT_COLORS.secondaryText },
    },
  ],
};
