import { toText } from '../../values/coercion';
import { ERRORS } from '../../values/errors';
import type { Scalar } from '../../values/types';
import { defineFunction } from '../definition';
import { roundToDigits } from '../math/rounding';
import { boolean, bounded, createScalarParameter, integer, number, optional } from '../parameters';

type Currency = { unitsPerEuro: number; digitCount: number };

/** The fixed rates of the currencies that Excel converts, and the decimals that it rounds them to. */
const CURRENCIES = new Map<string, Currency>(
  Object.entries({
    EUR: { unitsPerEuro: 1, digitCount: 2 },
    ATS: { unitsPerEuro: 13.7603, digitCount: 2 },
    BEF: { unitsPerEuro: 40.3399, digitCount: 0 },
    DEM: { unitsPerEuro: 1.95583, digitCount: 2 },
    ESP: { unitsPerEuro: 166.386, digitCount: 0 },
    FIM: { unitsPerEuro: 5.94573, digitCount: 2 },
    FRF: { unitsPerEuro: 6.55957, digitCount: 2 },
    GRD: { unitsPerEuro: 340.75, digitCount: 0 },
    IEP: { unitsPerEuro: 0.787564, digitCount: 2 },
    ITL: { unitsPerEuro: 1936.27, digitCount: 0 },
    LUF: { unitsPerEuro: 40.3399, digitCount: 0 },
    NLG: { unitsPerEuro: 2.20371, digitCount: 2 },
    PTE: { unitsPerEuro: 200.482, digitCount: 0 },
    SIT: { unitsPerEuro: 239.64, digitCount: 2 },
  }),
);

function toCurrency(value: Scalar): Currency {
  const currency = CURRENCIES.get(toText(value).toUpperCase());
  if (!currency) throw ERRORS.value;
  return currency;
}

/** `euroDigitCount` rounds the amount in euros that every conversion passes through. */
function convertCurrency(
  amount: number,
  source: Currency,
  target: Currency,
  isFullPrecision: boolean,
  euroDigitCount: number | undefined,
): number {
  if (source === target) return amount;
  const euros = amount / source.unitsPerEuro;
  const isRounded = euroDigitCount !== undefined && source.unitsPerEuro !== 1;
  const result = (isRounded ? roundToDigits(euros, euroDigitCount) : euros) * target.unitsPerEuro;
  return isFullPrecision ? result : roundToDigits(result, target.digitCount);
}

export const EURO_FUNCTIONS = [
  defineFunction(
    'EUROCONVERT',
    'Converts between the euro and the currencies that it replaced.',
    [
      number('number'),
      createScalarParameter('source', toCurrency),
      createScalarParameter('target', toCurrency),
      optional(boolean('full_precision'), false),
      optional(bounded(integer('triangulation_precision'), 3, Infinity, ERRORS.value)),
    ],
    convertCurrency,
  ),
];
