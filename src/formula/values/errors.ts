/**
 * A spreadsheet error. Functions may return or throw one. It does not extend Error, because
 * capturing a stack trace would dominate the time of a column of failed lookups.
 */
export class ErrorValue {
  constructor(readonly error: string) {}
}

export const ERRORS = {
  null: new ErrorValue('#NULL!'),
  divideByZero: new ErrorValue('#DIV/0!'),
  value: new ErrorValue('#VALUE!'),
  reference: new ErrorValue('#REF!'),
  name: new ErrorValue('#NAME?'),
  number: new ErrorValue('#NUM!'),
  notAvailable: new ErrorValue('#N/A'),
  spill: new ErrorValue('#SPILL!'),
  calculation: new ErrorValue('#CALC!'),
  circular: new ErrorValue('#CIRC'),
  syntax: new ErrorValue('#ERROR!'),
};

const ERRORS_BY_CODE = new Map(Object.values(ERRORS).map((value) => [value.error, value]));

export function findError(code: string): ErrorValue | undefined {
  return ERRORS_BY_CODE.get(code);
}

/** Returns a caught error value and rethrows anything else. */
export function recoverError(thrown: unknown): ErrorValue {
  if (thrown instanceof ErrorValue) return thrown;
  throw thrown;
}

/** Throws `error`, by default #NUM!, unless `condition` holds. */
export function check(condition: boolean, error: ErrorValue = ERRORS.number): asserts condition {
  if (!condition) throw error;
}
