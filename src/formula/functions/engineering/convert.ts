import { ERRORS, throwUnless } from '../../values/errors';
import { defineFunction } from '../definition';
import { strictNumber, text } from '../parameters';
import { BINARY_PREFIXES, METRIC_PREFIXES, UNITS, type Unit } from './units';

function findUnit(name: string): Unit {
  const plainUnit = UNITS.get(name);
  if (plainUnit) return plainUnit;
  for (const prefixLength of [2, 1]) {
    const unit = UNITS.get(name.slice(prefixLength));
    if (!unit?.prefixPower) continue;
    const prefix = name.slice(0, prefixLength);
    const scale =
      METRIC_PREFIXES[prefix] ??
      (unit.quantity === 'information' ? BINARY_PREFIXES[prefix] : undefined);
    if (scale) return { ...unit, factor: unit.factor * scale ** unit.prefixPower };
  }
  throw ERRORS.notAvailable;
}

function convertUnits(value: number, fromName: string, toName: string): number {
  const from = findUnit(fromName);
  const to = findUnit(toName);
  throwUnless(from.quantity === to.quantity, ERRORS.notAvailable);
  const result = ((value + from.offset) * from.factor) / to.factor - to.offset;
  // Subtracting the offset of a temperature scale exposes the rounding error of the sum.
  return to.offset === 0 ? result : Number(result.toFixed(11));
}

export const CONVERT_FUNCTIONS = [
  defineFunction(
    'CONVERT',
    'Converts a measurement from one unit to another.',
    [strictNumber('number'), text('from_unit'), text('to_unit')],
    convertUnits,
  ),
];
