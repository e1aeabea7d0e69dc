import { PRINT_COLORS } from '../colors';
import type { TextStyle } from '../print/pageStyle';
import type { Alignment } from '../print/printDocument';
import { setFont } from './fonts';
import type { Line, MeasuredFragment } from './layOutText';

export interface LineBox {
  left: number;
  top: number;
  width: number;
  alignment: Alignment;
  style: TextStyle;
  color: string;
}

// Fractions of the font size.
const BASELINE_BELOW_CENTER = 0.36;
const UNDERLINE_BELOW_BASELINE = 0.15;
const STRIKE_ABOVE_BASELINE = 0.28;
const RULE_THICKNESS = 0.055;
const SIMULATED_BOLD_STROKE = 0.03;

const SIMULATED_ITALIC_DEGREES = 10;
const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

function drawFragment(
  pdf: PDFKit.PDFDocument,
  { text, run, typeface, width }: MeasuredFragment,
  left: number,
  box: LineBox,
): void {
  const { fontSize, lineHeight } = box.style;
  const baseline = box.top + lineHeight / 2 + fontSize * BASELINE_BELOW_CENTER;
  const color = run.href ? PRINT_COLORS.link : box.color;
  const isBoldSimulated = Boolean(run.bold) && !typeface.hasOwnStyles;

  function drawRule(top: number): void {
    pdf.rect(left, top, width, fontSize * RULE_THICKNESS).fill();
  }

  if (run.code)
    pdf.rect(left, box.top + 1, width, lineHeight - 2).fill(PRINT_COLORS.codeBackground);
  if (isBoldSimulated) pdf.strokeColor(color).lineWidth(fontSize * SIMULATED_BOLD_STROKE);
  setFont(pdf, typeface, fontSize);
  pdf.fillColor(color).text(text, left, baseline, {
    lineBreak: false,
    baseline: 'alphabetic',
    fill: true,
    stroke: isBoldSimulated,
    oblique: run.italic && !typeface.hasOwnStyles && SIMULATED_ITALIC_DEGREES,
  });
  if (run.underline || run.href) drawRule(baseline + fontSize * UNDERLINE_BELOW_BASELINE);
  if (run.strike) drawRule(baseline - fontSize * STRIKE_ABOVE_BASELINE);
  // A PDF link must be ASCII, which serializing the URL ensures.
  if (run.href && URL.canParse(run.href)) {
    pdf.link(left, box.top, width, lineHeight, new URL(run.href).href);
  }
}

export function drawLine(pdf: PDFKit.PDFDocument, line: Line, box: LineBox): void {
  let left = box.left + (box.width - line.width) * ALIGNMENT_FRACTIONS[box.alignment];
  for (const fragment of line.fragments) {
    drawFragment(pdf, fragment, left, box);
    left += fragment.width;
  }
}
