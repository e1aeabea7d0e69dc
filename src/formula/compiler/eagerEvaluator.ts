import type { EagerFunction, Parameter } from '../functions/definition';
import { chargeText, chargeWork, recoverError } from '../limits';
import { broadcastElements, getBroadcastShape, mapShape, type Shape } from '../values/broadcast';
import { dereference, normalizeNumber, toScalar } from '../values/coercion';
import { Matrix } from '../values/matrix';
import { Reference } from '../values/reference';
import { ReferenceMatrix } from '../values/referenceMatrix';
import type { Value } from '../values/types';
import type { Evaluator, FormulaCell } from '../workbook/model';

export const WORK_PER_CALL = 10;

function isBroadcastArray(parameter: Parameter, value: Value | undefined): value is Matrix {
  if (parameter.broadcastsReferences) return value instanceof ReferenceMatrix;
  return parameter.isScalar && value instanceof Matrix;
}

function listElements(parameter: Parameter, array: Matrix, shape: Shape): readonly Value[] {
  const isReferenceList = array instanceof ReferenceMatrix && !parameter.isScalar;
  return broadcastElements(isReferenceList ? array.elements : array.values, array, shape);
}

/** Evaluates the arguments, broadcasts over arrays given to scalar parameters, and coerces. */
export function createEagerEvaluator(
  definition: EagerFunction,
  parameters: Parameter[],
  operands: (Evaluator | undefined)[],
): Evaluator {
  const { implementation, needsCell } = definition;
  const argumentCount = operands.length;
  const defaults = definition.parameters
    .slice(argumentCount)
    .filter(({ isRepeated }) => !isRepeated)
    .map(({ defaultValue }) => defaultValue);

  const validatedIndexes = parameters.flatMap(({ validate }, index) => (validate ? [index] : []));

  // Coerces `values` in place.
  function invoke(values: unknown[], cell: FormulaCell): Value {
    try {
      for (let index = 0; index < argumentCount; index++) {
        const value = values[index] as Value | undefined;
        if (typeof value === 'string') chargeWork(value.length >> 3);
        values[index] = parameters[index]!.convert(value);
      }
      for (let position = 0; position < validatedIndexes.length; position++) {
        const index = validatedIndexes[position]!;
        if (values[index] !== undefined) parameters[index]!.validate?.(values[index]);
      }
      for (let index = 0; index < defaults.length; index++) values.push(defaults[index]);
      const result = needsCell ? implementation(cell, ...values) : implementation(...values);
      if (typeof result === 'number') return normalizeNumber(result);
      if (typeof result === 'string') chargeText(result.length);
      return result;
    } catch (thrown) {
      return recoverError(thrown);
    }
  }

  function invokeForEachElement(values: (Value | undefined)[], cell: FormulaCell): Matrix {
    const arrays = values.map((value, index) =>
      isBroadcastArray(parameters[index]!, value) ? value : undefined,
    );
    const shape = getBroadcastShape(arrays);
    chargeWork(shape.rowCount * shape.columnCount * (WORK_PER_CALL + argumentCount));
    const elementLists = arrays.map(
      (array, index) => array && listElements(parameters[index]!, array, shape),
    );
    const results: Value[] = [];
    const matrix = mapShape(shape, (elementIndex) => {
      const elements = new Array<Value | undefined>(argumentCount);
      for (let index = 0; index < argumentCount; index++) {
        const list = elementLists[index];
        elements[index] = list ? list[elementIndex] : values[index];
      }
      const result = invoke(elements, cell);
      // OFFSET and INDIRECT are the only functions with `needsCell` that return a reference.
      if (needsCell) results.push(result);
      return typeof result === 'object' ? toScalar(result) : result;
    });
    const hasReference = results.some((result) => result instanceof Reference);
    return hasReference ? new ReferenceMatrix(matrix, results) : matrix;
  }

  return (cell, variables) => {
    const values: (Value | undefined)[] = [];
    let hasArray = false;
    for (let index = 0; index < argumentCount; index++) {
      let value = operands[index]?.(cell, variables);
      const isObject = typeof value === 'object';
      if (isObject && parameters[index]!.isScalar) {
        value = dereference(value as Value);
        hasArray ||= value instanceof Matrix;
      } else if (isObject && parameters[index]!.broadcastsReferences) {
        hasArray ||= value instanceof ReferenceMatrix;
      }
      values[index] = value;
    }
    return hasArray ? invokeForEachElement(values, cell) : invoke(values, cell);
  };
}
