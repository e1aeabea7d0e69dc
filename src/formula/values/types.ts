import type { ErrorValue } from './errors';
import type { Lambda, LambdaVector } from './lambda';
import type { Matrix } from './matrix';
import type { Reference, ReferenceUnion } from './reference';

export type Scalar = number | string | boolean | null | ErrorValue;

export type Grid = Matrix | Reference;

export type Value = Scalar | Grid | ReferenceUnion | Lambda | LambdaVector;
