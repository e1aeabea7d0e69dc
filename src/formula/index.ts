export { checkFormula } from './checkFormula';
export { FUNCTION_NAMES, FUNCTIONS, findFunction } from './functions/table';
export { MAX_FORMULA_LENGTH } from './limits';
export type * from './types';
export { createWorkbook } from './workbook/createWorkbook';
