export { checkFormula } from './checkFormula';
export { FUNCTION_NAMES, FUNCTIONS, findFunctionInfo } from './functions/table';
export { MAX_FORMULA_LENGTH } from './limits';
export type * from './types';
export { createWorkbook } from './workbook/createWorkbook';
