/**
 * A spreadsheet error. Functions may return or throw one. It does not extend Error, because
 * capturing a stack trace would dominate the time of a column of failed lookups.
 */
export class ErrorValue {
  /** `typeNumber` is the result of ERROR.TYPE, and the order in which errors sort. */
  constructor(
    readonly error: string,
    readonly typeNumber?: number,
  ) {}
}

export const ERRORS = {
  null: new ErrorValue('#NULL!', 1),
  divideByZero: new ErrorValue('#DIV/0!', 2),
  value: new ErrorValue('#VALUE!', 3),
  reference: new ErrorValue('#REF!', 4),
  name: new ErrorValue('#NAME?', 5),
  number: new ErrorValue('#NUM!', 6),
  notAvailable: new ErrorValue('#N/A', 7),
  spill: new ErrorValue('#SPILL!', 9),
  calculation: new ErrorValue('#CALC!', 14),
  circular: new ErrorValue('#CIRC'),
  syntax: new ErrorValue('#ERROR!'),
};

const ERRORS_BY_CODE = new Map(Object.values(ERRORS).map((value) => [value.error, value]));

export function findError(code: string): ErrorValue | undefined {
  return ERRORS_BY_CODE.get(code);
}

/** Throws `error`, by default #NUM!, unless `condition` holds. */
export function throwUnless(
  condition: boolean,
  error: ErrorValue = ERRORS.number,
): asserts condition {
  if (!condition) throw error;
}
