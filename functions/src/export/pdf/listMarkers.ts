import { formatColumnLabel } from '../../../../src/domain/sheetAxis';
import { PRINT_COLORS } from '../colors';
import { getNumberFormat } from '../print/pageStyle';

const CHECKBOX_SIZE = 11;
const BULLET_RADIUS = 1.9;
const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

function formatRomanNumeral(number: number): string {
  const [numeral, value] = ROMAN_NUMERALS.find((entry) => entry[1] <= number) ?? [];
  return numeral && value ? numeral + formatRomanNumeral(number - value) : '';
}

/** "1.", "a." or "i.", by `depth`. */
export function formatListNumber(number: number, depth: number): string {
  switch (getNumberFormat(depth)) {
    case 'decimal':
      return `${number}.`;
    case 'lowerLetter':
      return `${formatColumnLabel(number - 1).toLowerCase()}.`;
    case 'lowerRoman':
      return `${formatRomanNumeral(number)}.`;
  }
}

export function drawBullet(pdf: PDFKit.PDFDocument, x: number, y: number, depth: number): void {
  pdf.circle(x, y, BULLET_RADIUS);
  if (depth % 2 === 0) pdf.fill(PRINT_COLORS.text);
  else pdf.lineWidth(0.7).stroke(PRINT_COLORS.text);
}

/** Draws a checkbox centred on `x` and `y`. */
export function drawCheckbox(
  pdf: PDFKit.PDFDocument,
  x: number,
  y: number,
  isChecked: boolean,
): void {
  pdf.save().translate(x - CHECKBOX_SIZE / 2, y - CHECKBOX_SIZE / 2);
  pdf.lineWidth(1.1).roundedRect(0, 0, CHECKBOX_SIZE, CHECKBOX_SIZE, 3);
  if (isChecked) {
    pdf.fillAndStroke(PRINT_COLORS.accent, PRINT_COLORS.accent);
    pdf.lineCap('round').lineJoin('round').path('M2.6 5.8 L4.7 7.9 L8.5 3.5');
    pdf.stroke(PRINT_COLORS.onAccent);
  } else {
    pdf.stroke(PRINT_COLORS.checkboxBorder);
  }
  pdf.restore();
}
