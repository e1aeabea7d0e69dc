import { formatValue } from './displayText';
import { DURATION_FORMAT, getNumberFormatKind } from './numberFormats';
import type { GridRange } from './range';
import { scanRange } from './scanning';
import type { SlicedTask } from './timeSlicing';
import type { WorkbookModel } from './workbookModel';

const GROUPED_INTEGER_FORMAT = '#,##0';
const GROUPED_DECIMAL_FORMAT = '#,##0.####';

type RangeSummary = {
  sum: number;
  /** How many cells hold a number. */
  numberCount: number;
  /** How many cells hold any value. */
  valueCount: number;
  /** The format of the first number. */
  numberFormat: string | null;
};

type SummaryFigure = { name: 'sum' | 'average' | 'count'; text: string };

export function* summarizeRange(
  model: WorkbookModel,
  sheetId: string,
  range: GridRange,
): SlicedTask<RangeSummary> {
  const summary: RangeSummary = { sum: 0, numberCount: 0, valueCount: 0, numberFormat: null };
  yield* scanRange(model, sheetId, range, (position) => {
    const value = model.getValue(sheetId, position);
    summary.valueCount += 1;
    if (typeof value !== 'number') return true;
    if (summary.numberCount === 0) {
      summary.numberFormat = model.getContent(sheetId, position).format.numberFormat ?? null;
    }
    summary.numberCount += 1;
    summary.sum += value;
    return true;
  });
  return summary;
}

/** Groups thousands, and has up to four decimals unless the number is too small for them. */
function formatPlainNumber(value: number, locale: string): string {
  if (Math.abs(value) < 0.01) return formatValue(value, null, locale);
  const isWhole = Number.isInteger(Number(value.toFixed(4)));
  return formatValue(value, isWhole ? GROUPED_INTEGER_FORMAT : GROUPED_DECIMAL_FORMAT, locale);
}

/** What the status line shows for a selection. */
export function listSummaryFigures(
  { sum, numberCount, valueCount, numberFormat }: RangeSummary,
  locale: string,
): SummaryFigure[] {
  const count: SummaryFigure = { name: 'count', text: formatPlainNumber(valueCount, locale) };
  if (numberCount === 0) return [count];

  const kind = getNumberFormatKind(numberFormat);
  const isPlain = kind === 'automatic' || kind === 'number';
  const formatFigure = (value: number): string =>
    isPlain ? formatPlainNumber(value, locale) : formatValue(value, numberFormat, locale);
  const average: SummaryFigure = { name: 'average', text: formatFigure(sum / numberCount) };
  // A sum of dates has no meaning, and a sum of times can exceed a day.
  if (kind === 'date') return [average, count];
  const sumText = kind === 'time' ? formatValue(sum, DURATION_FORMAT, locale) : formatFigure(sum);
  return [{ name: 'sum', text: sumText }, average, count];
}
