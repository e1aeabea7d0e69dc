import type { CellInput, CellValue } from '../../formula';

// Raw input is the locale-independent text of a cell: a decimal number, TRUE or FALSE, an error
// code, a formula after "=", or text. Text that would read as one of the others starts with "'".

const NUMBER_PATTERN = /^-?(?:0|[1-9]\d*)(?:\.\d+)?(?:e[+-]\d+)?$/;
const ERROR_PATTERN = /^#(?:NULL!|DIV\/0!|VALUE!|REF!|NAME\?|NUM!|N\/A|SPILL!|CALC!|ERROR!|CIRC)$/;

export function isFormula(raw: string): boolean {
  return raw.length > 1 && raw.startsWith('=');
}

/** The value of raw input that is not a formula. */
export function parseLiteral(raw: string): CellValue {
  if (raw === '') return null;
  if (raw.startsWith("'")) return raw.slice(1);
  if (NUMBER_PATTERN.test(raw) && Number.isFinite(Number(raw))) return Number(raw);
  if (raw === 'TRUE' || raw === 'FALSE') return raw === 'TRUE';
  return ERROR_PATTERN.test(raw) ? { error: raw } : raw;
}

/** The inverse of `parseLiteral`. */
export function serializeLiteral(value: CellValue): string {
  if (value === null || value === '') return '';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (typeof value === 'object') return value.error;
  return isFormula(value) || parseLiteral(value) !== value ? `'${value}` : value;
}

/** A string is text unless it is a formula, an error code or starts with "'". */
export function serializeInput(input: CellInput): string {
  if (typeof input !== 'string') return serializeLiteral(input);
  if (input.startsWith("'")) return serializeLiteral(input.slice(1));
  return isFormula(input) || ERROR_PATTERN.test(input) ? input : serializeLiteral(input);
}

export function toEngineInput(value: CellValue): CellInput {
  if (typeof value === 'string') return `'${value}`;
  return typeof value === 'object' && value !== null ? value.error : value;
}
