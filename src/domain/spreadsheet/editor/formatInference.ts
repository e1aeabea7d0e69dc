import {
  addMinorUnits,
  DURATION_FORMAT,
  getNumberFormatKind,
  getShortDateFormat,
  type NumberFormatKind,
} from '../numberFormats';
import type { WorkbookModel } from '../workbookModel';
import { listHighlights } from './formulaSyntax';

/** The source of a regular expression for the arguments of a call, with one level of nesting. */
const ARGUMENTS = String.raw`\((?:[^()]|\([^()]*\))*\)`;
/** One call that returns a date, perhaps moved by some days. */
const DATE_CALL_PATTERN = new RegExp(
  String.raw`^=(?:TODAY|NOW|DATE|DATEVALUE|EDATE|EOMONTH|WORKDAY(?:\.INTL)?)${ARGUMENTS}(?:[+-]\d+)?$`,
);
/** Only additions and subtractions, or one aggregate of a range. */
const ADDITIVE_PATTERN = /^=(?:(?:SUM|AVERAGE|MIN|MAX|MEDIAN)\([^(),*/]*\)|[^()*/^&<>=%]*)$/;
/** Formulas whose result has the currency of their operands. */
const AMOUNT_PATTERN = /^=(?:(?:SUM|AVERAGE|MIN|MAX|MEDIAN|ROUND|ABS)\(|[^A-Z(]|\(|[A-Z]+\$?\d)/;

/** The format of the first cell of each reference in `formula`; "" where it has none. */
function listOperandFormats(formula: string, sheetId: string, model: WorkbookModel): string[] {
  return listHighlights(formula, sheetId, model.getLayout()).map(({ sheetId: id, range }) => {
    const position = { rowIndex: range.top, columnIndex: range.left };
    return model.getContent(id, position).format.numberFormat ?? '';
  });
}

function filterByKind(numberFormats: readonly string[], kind: NumberFormatKind): string[] {
  return numberFormats.filter((numberFormat) => getNumberFormatKind(numberFormat) === kind);
}

function inferDateOrTimeFormat(
  formula: string,
  sheetId: string,
  model: WorkbookModel,
): string | null {
  if (DATE_CALL_PATTERN.test(formula)) return getShortDateFormat(model.locale);
  if (!ADDITIVE_PATTERN.test(formula)) return null;
  const formats = listOperandFormats(formula, sheetId, model);
  const [dateFormat, secondDateFormat] = filterByKind(formats, 'date');
  // A date minus a date is a number of days.
  if (dateFormat) return secondDateFormat ? null : dateFormat;
  return filterByKind(formats, 'time').length > 0 ? DURATION_FORMAT : null;
}

function inferCurrencyFormat(
  formula: string,
  sheetId: string,
  model: WorkbookModel,
): string | null {
  if (!AMOUNT_PATTERN.test(formula)) return null;
  const listCurrencyFormats = (text: string): string[] =>
    filterByKind(listOperandFormats(text, sheetId, model), 'currency');
  const [dividend = ''] = formula.split('/');
  const currencyFormats = listCurrencyFormats(formula);
  // An amount divided by an amount is a ratio.
  const isRatio = currencyFormats.length > listCurrencyFormats(dividend).length;
  const [currencyFormat] = currencyFormats;
  return currencyFormat && !isRatio ? addMinorUnits(currencyFormat) : null;
}

/** The format for the result of `formula`, typed on `sheetId`: a date, a duration or a currency. */
export function inferNumberFormat(
  formula: string,
  sheetId: string,
  model: WorkbookModel,
): string | null {
  if (!model.getLayout().getSheet(sheetId)) return null;
  return (
    inferDateOrTimeFormat(formula, sheetId, model) ?? inferCurrencyFormat(formula, sheetId, model)
  );
}
