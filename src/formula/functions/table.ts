import type { FunctionCategory, FunctionInfo } from '../types';
import type { FunctionDefinition } from './definition';
import { SUM_FUNCTIONS } from './math/sums';

const FAMILIES: [FunctionCategory, readonly FunctionDefinition[]][] = [['math', SUM_FUNCTIONS]];

const FUNCTIONS_BY_NAME = new Map(
  FAMILIES.flatMap(([category, definitions]) =>
    definitions.map((definition) => [definition.name, { ...definition, category }] as const),
  ),
);

/** Ignores letter case, and the prefixes that .xlsx files put before newer functions. */
export function findFunction(name: string): (FunctionDefinition & FunctionInfo) | undefined {
  return (
    FUNCTIONS_BY_NAME.get(name) ??
    FUNCTIONS_BY_NAME.get(name.toUpperCase().replace(/^(_XLFN\.|_XLWS\.)+/, ''))
  );
}

export const findFunctionInfo: (name: string) => FunctionInfo | undefined = findFunction;

/** In alphabetical order. */
export const FUNCTION_NAMES: readonly string[] = [...FUNCTIONS_BY_NAME.keys()].sort();

/** In alphabetical order. */
export const FUNCTIONS: readonly FunctionInfo[] = FUNCTION_NAMES.map((name) =>
  FUNCTIONS_BY_NAME.get(name)!,
);
