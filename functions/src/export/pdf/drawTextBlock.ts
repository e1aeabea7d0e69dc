import type { TextRun } from '../../../../src/domain/inlineContent';
import { PRINT_COLORS } from '../colors';
import { isRightToLeftParagraph } from '../print/direction';
import { LIST_INDENT, PAGE_MARGIN, TEXT_STYLES, type TextStyle } from '../print/pageStyle';
import type { ListItem, TextBlock } from '../print/printDocument';
import { drawLine } from './drawLine';
import { layOutText } from './layOutText';
import { drawBullet, drawCheckbox, formatListNumber } from './listMarkers';
import type { PageFlow } from './pageFlow';

interface ParagraphOptions {
  style: TextStyle;
  color?: string;
  indent?: number;
  isRightToLeft?: boolean;
  /** The height of the following content that must share a page with the paragraph's start. */
  followingHeight?: number;
  drawMarker?: (firstLineTop: number) => void;
}

const MARKER_GAP = 6;
const MARKER_CENTER_OFFSET = 14;
const MIN_LINES_BEFORE_PAGE_BREAK = 2;

export function drawParagraph(flow: PageFlow, runs: TextRun[], options: ParagraphOptions): void {
  const { style, color = PRINT_COLORS.text, indent = 0, followingHeight = 0 } = options;
  const isRightToLeft = options.isRightToLeft ?? isRightToLeftParagraph(runs);
  const width = flow.contentWidth - indent;
  const left = isRightToLeft ? PAGE_MARGIN : PAGE_MARGIN + indent;
  const alignment = isRightToLeft ? 'right' : 'left';
  const lines = layOutText(flow.pdf, runs, style.fontSize, width);

  flow.addSpace(style.spaceBefore);
  const leadingLineCount = Math.min(lines.length, MIN_LINES_BEFORE_PAGE_BREAK);
  flow.ensureHeight(leadingLineCount * style.lineHeight + followingHeight);
  lines.forEach((line, lineIndex) => {
    const top = flow.allocateHeight(style.lineHeight);
    if (lineIndex === 0) options.drawMarker?.(top);
    drawLine(flow.pdf, line, { left, top, width, alignment, style, color });
  });
  flow.addSpace(style.spaceAfter);
}

function drawListMarker(flow: PageFlow, item: ListItem, indent: number, top: number): void {
  const { pdf, contentWidth } = flow;
  const style = TEXT_STYLES.listItem;
  const isRightToLeft = isRightToLeftParagraph(item.runs);
  const getX = (offset: number): number =>
    PAGE_MARGIN + (isRightToLeft ? contentWidth - indent + offset : indent - offset);
  const centerY = top + style.lineHeight / 2;

  if (item.kind === 'bulletItem') {
    drawBullet(pdf, getX(MARKER_CENTER_OFFSET), centerY, item.depth);
  } else if (item.kind === 'checklistItem') {
    drawCheckbox(pdf, getX(MARKER_CENTER_OFFSET), centerY, item.isChecked);
  } else {
    const label = formatListNumber(item.number, item.depth);
    const text = isRightToLeft ? `.${label.slice(0, -1)}` : label;
    const alignment = isRightToLeft ? 'left' : 'right';
    const left = getX(MARKER_GAP);
    for (const line of layOutText(pdf, [{ text }], style.fontSize, contentWidth)) {
      drawLine(pdf, line, { left, top, width: 0, alignment, style, color: PRINT_COLORS.text });
    }
  }
}

function drawListItem(flow: PageFlow, item: ListItem): void {
  const indent = (item.depth + 1) * LIST_INDENT;
  const isChecked = item.kind === 'checklistItem' && item.isChecked;
  const detail = item.kind === 'checklistItem' ? item.detail : undefined;
  const runs = isChecked ? item.runs.map((run): TextRun => ({ ...run, strike: true })) : item.runs;

  drawParagraph(flow, runs, {
    style: detail ? { ...TEXT_STYLES.listItem, spaceAfter: 0 } : TEXT_STYLES.listItem,
    color: isChecked ? PRINT_COLORS.secondaryText : PRINT_COLORS.text,
    indent,
    followingHeight: detail ? TEXT_STYLES.detail.lineHeight : 0,
    drawMarker: (top) => drawListMarker(flow, item, indent, top),
  });
  if (detail) {
    drawParagraph(flow, [{ text: detail }], {
      style: TEXT_STYLES.detail,
      color: PRINT_COLORS.secondaryText,
      indent,
      isRightToLeft: isRightToLeftParagraph(runs),
    });
  }
}

function drawHeading(flow: PageFlow, runs: TextRun[], style: TextStyle): void {
  const boldRuns = runs.map((run): TextRun => ({ ...run, bold: true }));
  drawParagraph(flow, boldRuns, { style, followingHeight: 4 * TEXT_STYLES.paragraph.lineHeight });
}

export function drawTextBlock(flow: PageFlow, block: TextBlock): void {
  switch (block.kind) {
    case 'title':
      return drawHeading(flow, block.runs, TEXT_STYLES.title);
    case 'heading':
      return drawHeading(flow, block.runs, TEXT_STYLES[`heading${block.level}`]);
    case 'paragraph':
      return drawParagraph(flow, block.runs, { style: TEXT_STYLES.paragraph });
    default:
      return drawListItem(flow, block);
  }
}
