import { FUNCTIONS, type FunctionInfo, type ParameterInfo } from '../../../formula';

/** Listed first, and shown as the recent functions until the user has some. */
export const COMMON_FUNCTION_NAMES = [
  'SUM',
  'AVERAGE',
  'IF',
  'COUNT',
  'MAX',
  'MIN',
  'ROUND',
  'SUMIF',
  'COUNTIF',
  'XLOOKUP',
  'VLOOKUP',
  'TODAY',
];

function getPopularityRank({ name }: FunctionInfo): number {
  const index = COMMON_FUNCTION_NAMES.indexOf(name);
  return index < 0 ? COMMON_FUNCTION_NAMES.length : index;
}

export function sortFunctions(functions: readonly FunctionInfo[]): FunctionInfo[] {
  return [...functions].sort(
    (left, right) =>
      getPopularityRank(left) - getPopularityRank(right) || (left.name < right.name ? -1 : 1),
  );
}

export function listFunctionsByPrefix(prefix: string): FunctionInfo[] {
  return sortFunctions(FUNCTIONS.filter(({ name }) => name.startsWith(prefix.toUpperCase())));
}

/** Names that start with `query`, then functions whose name or description has all its words. */
export function searchFunctions(query: string): FunctionInfo[] {
  const words = query.trim().toLowerCase().split(/\s+/);
  const wordMatches = FUNCTIONS.filter(({ name, description }) =>
    words.every((word) => `${name} ${description}`.toLowerCase().includes(word)),
  );
  return [...new Set([...listFunctionsByPrefix(query.trim()), ...sortFunctions(wordMatches)])];
}

/** "range" or "[sum_range]". */
function formatParameter({ name, isOptional }: ParameterInfo): string {
  return isOptional ? `[${name}]` : name;
}

/** The parameters as a signature lists them, with "…" after the last repeated one. */
export function listParameterLabels({ parameters }: FunctionInfo): string[] {
  const labels = parameters.map(formatParameter);
  return parameters.some(({ isRepeated }) => isRepeated) ? [...labels, '…'] : labels;
}

/** The parameter that takes argument `argumentIndex`, where the repeated ones cycle. */
export function getParameterIndex({ parameters }: FunctionInfo, argumentIndex: number): number {
  const firstRepeatedIndex = parameters.findIndex(({ isRepeated }) => isRepeated);
  if (argumentIndex < parameters.length || firstRepeatedIndex < 0) return argumentIndex;
  const repeatedCount = parameters.length - firstRepeatedIndex;
  return firstRepeatedIndex + ((argumentIndex - firstRepeatedIndex) % repeatedCount);
}
