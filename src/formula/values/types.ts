import type { ErrorValue } from './errors';
import type { Matrix } from './matrix';
import type { Reference, ReferenceUnion } from './reference';

export type Scalar = number | string | boolean | null | ErrorValue;

export type Grid = Matrix | Reference;

/** An omitted argument is undefined. */
export type Lambda = ((values: (Value | undefined)[]) => Value) & { parameterCount: number };

export type Value = Scalar | Grid | ReferenceUnion | Lambda;
