export * from './cellDisplay';
export type { CellContent } from './cellStore';
export { formatValue, getAlignment, PLAIN_TEXT_FORMAT, type Alignment } from './displayText';
export * from './range';
export {
  isFormula,
  parseLiteral,
  serializeInput,
  serializeLiteral,
  type CellInput,
} from './rawInput';
export { listReferences, replaceReferences, shiftFormula } from './references';
export * from './sheetDraft';
export * from './sheetLayout';
export { toA1Formula, toStoredFormula } from './storedFormula';
export * from './workbookModel';
