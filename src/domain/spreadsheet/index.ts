export * from './cellDisplay';
export { formatValue, getAlignment } from './displayText';
export * from './range';
export { isFormula } from './rawInput';
export { replaceReferences } from './references';
export * from './sheetDraft';
export * from './sheetLayout';
export * from './workbookModel';
