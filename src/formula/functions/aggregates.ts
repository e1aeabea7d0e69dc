import { createColumnVector } from '../values/matrix';
import type { Scalar, Value } from '../values/types';
import { SUM_FUNCTIONS } from './math/sums';
import { AVERAGE_FUNCTIONS } from './statistics/averages';
import { DISPERSION_FUNCTIONS } from './statistics/dispersion';
import { RANK_FUNCTIONS } from './statistics/ranks';

const AGGREGATES_BY_NAME = new Map(
  [...SUM_FUNCTIONS, ...AVERAGE_FUNCTIONS, ...DISPERSION_FUNCTIONS, ...RANK_FUNCTIONS].map(
    (definition) => [definition.name, definition],
  ),
);

/** Applies a function such as SUM or LARGE to `values` as if they were a range. Throws errors. */
export function applyAggregate(name: string, values: readonly Scalar[], rank?: Scalar): Value {
  const { parameters, implementation } = AGGREGATES_BY_NAME.get(name)!;
  const list = parameters[0]!.convert(createColumnVector(values));
  return rank === undefined
    ? implementation(list)
    : implementation(list, parameters[1]!.convert(rank));
}
