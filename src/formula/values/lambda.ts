import type { Value } from './types';

/** A LAMBDA, or a function that is named without a call, as in BYROW(A1:B9,SUM). */
export class Lambda {
  constructor(
    /** An omitted argument is undefined. */
    readonly call: (values: (Value | undefined)[]) => Value,
    readonly acceptsArgumentCount: (argumentCount: number) => boolean,
    /** The least work that one call charges. */
    readonly workPerCall: number,
    /** Undefined for a LAMBDA. */
    readonly functionName?: string,
  ) {}
}

/** The result of HSTACK(SUM,MAX) or VSTACK(SUM,MAX), since an array cannot hold a lambda. */
export class LambdaVector {
  constructor(
    readonly lambdas: readonly Lambda[],
    readonly isVertical: boolean,
  ) {}
}
