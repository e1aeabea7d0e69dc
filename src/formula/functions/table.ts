import type { FunctionCategory, FunctionInfo } from '../types';
import { DATABASE_FUNCTIONS } from './database/database';
import { CALENDAR_FUNCTIONS } from './date/calendar';
import { DAY_COUNT_FUNCTIONS } from './date/dayCounts';
import { WORKDAY_FUNCTIONS } from './date/workdays';
import type { FunctionDefinition } from './definition';
import { COMPLEX_FUNCTIONS } from './engineering/complex';
import { CONVERT_FUNCTIONS } from './engineering/convert';
import { NUMBER_BASE_FUNCTIONS } from './engineering/numberBases';
import { SPECIAL_FUNCTIONS } from './engineering/special';
import { ANNUITY_FUNCTIONS } from './financial/annuities';
import { BOND_FUNCTIONS } from './financial/bonds';
import { CASH_FLOW_FUNCTIONS } from './financial/cashFlows';
import { COUPON_FUNCTIONS } from './financial/coupons';
import { DEPRECIATION_FUNCTIONS } from './financial/depreciation';
import { DISCOUNT_FUNCTIONS } from './financial/discounts';
import { EURO_FUNCTIONS } from './financial/euro';
import { RATE_FUNCTIONS } from './financial/rates';
import { FORECAST_FUNCTIONS } from './forecasting/forecasts';
import { GROUPING_FUNCTIONS } from './grouping/grouping';
import { VALUE_TYPE_FUNCTIONS } from './information/valueTypes';
import { WORKBOOK_INFORMATION_FUNCTIONS } from './information/workbookInformation';
import { BOOLEAN_FUNCTIONS } from './logical/booleans';
import { CONDITIONAL_FUNCTIONS } from './logical/conditionals';
import { LAMBDA_FUNCTIONS } from './logical/lambdas';
import { FILTERING_FUNCTIONS } from './lookup/filtering';
import { LOOKUP_FUNCTIONS } from './lookup/lookups';
import { REFERENCE_FUNCTIONS } from './lookup/references';
import { RESHAPING_FUNCTIONS } from './lookup/reshaping';
import { ARITHMETIC_FUNCTIONS } from './math/arithmetic';
import { COMBINATORICS_FUNCTIONS } from './math/combinatorics';
import { GENERATOR_FUNCTIONS } from './math/generators';
import { MATRIX_FUNCTIONS } from './math/matrices';
import { NUMERAL_FUNCTIONS } from './math/numerals';
import { ROUNDING_FUNCTIONS } from './math/rounding';
import { SUBTOTAL_FUNCTIONS } from './math/subtotals';
import { SUM_FUNCTIONS } from './math/sums';
import { TRIGONOMETRY_FUNCTIONS } from './math/trigonometry';
import { AVERAGE_FUNCTIONS } from './statistics/averages';
import {
  CONDITIONAL_STATISTICS_FUNCTIONS,
  CONDITIONAL_SUM_FUNCTIONS,
} from './statistics/conditional';
import { CONTINUOUS_DISTRIBUTION_FUNCTIONS } from './statistics/continuousDistributions';
import { CORRELATION_FUNCTIONS } from './statistics/correlation';
import { DISCRETE_DISTRIBUTION_FUNCTIONS } from './statistics/discreteDistributions';
import { DISPERSION_FUNCTIONS } from './statistics/dispersion';
import { HYPOTHESIS_TEST_FUNCTIONS } from './statistics/hypothesisTests';
import { NORMAL_DISTRIBUTION_FUNCTIONS } from './statistics/normalDistribution';
import { RANK_FUNCTIONS } from './statistics/ranks';
import { REGRESSION_FUNCTIONS } from './statistics/regression';
import { SAMPLING_DISTRIBUTION_FUNCTIONS } from './statistics/samplingDistributions';
import { BAHT_FUNCTIONS } from './text/baht';
import { CHARACTER_FUNCTIONS } from './text/characters';
import { CONVERSION_FUNCTIONS } from './text/conversion';
import { EDITING_FUNCTIONS } from './text/editing';
import { JAPANESE_FUNCTIONS } from './text/japanese';
import { JOINING_FUNCTIONS } from './text/joining';
import { REGEX_FUNCTIONS } from './text/regex';
import { SPLITTING_FUNCTIONS } from './text/splitting';
import { XML_FUNCTIONS } from './xml/filterXml';

const FAMILIES_BY_CATEGORY: Record<FunctionCategory, FunctionDefinition[][]> = {
  database: [DATABASE_FUNCTIONS],
  date: [CALENDAR_FUNCTIONS, DAY_COUNT_FUNCTIONS, WORKDAY_FUNCTIONS],
  engineering: [COMPLEX_FUNCTIONS, CONVERT_FUNCTIONS, NUMBER_BASE_FUNCTIONS, SPECIAL_FUNCTIONS],
  financial: [
    ANNUITY_FUNCTIONS,
    BOND_FUNCTIONS,
    CASH_FLOW_FUNCTIONS,
    COUPON_FUNCTIONS,
    DEPRECIATION_FUNCTIONS,
    DISCOUNT_FUNCTIONS,
    EURO_FUNCTIONS,
    RATE_FUNCTIONS,
  ],
  information: [VALUE_TYPE_FUNCTIONS, WORKBOOK_INFORMATION_FUNCTIONS],
  logical: [BOOLEAN_FUNCTIONS, CONDITIONAL_FUNCTIONS, LAMBDA_FUNCTIONS],
  lookup: [
    FILTERING_FUNCTIONS,
    GROUPING_FUNCTIONS,
    LOOKUP_FUNCTIONS,
    REFERENCE_FUNCTIONS,
    RESHAPING_FUNCTIONS,
  ],
  math: [
    ARITHMETIC_FUNCTIONS,
    COMBINATORICS_FUNCTIONS,
    GENERATOR_FUNCTIONS,
    MATRIX_FUNCTIONS,
    NUMERAL_FUNCTIONS,
    ROUNDING_FUNCTIONS,
    SUBTOTAL_FUNCTIONS,
    SUM_FUNCTIONS,
    TRIGONOMETRY_FUNCTIONS,
    CONDITIONAL_SUM_FUNCTIONS,
  ],
  statistics: [
    AVERAGE_FUNCTIONS,
    CONDITIONAL_STATISTICS_FUNCTIONS,
    CONTINUOUS_DISTRIBUTION_FUNCTIONS,
    CORRELATION_FUNCTIONS,
    DISCRETE_DISTRIBUTION_FUNCTIONS,
    DISPERSION_FUNCTIONS,
    FORECAST_FUNCTIONS,
    HYPOTHESIS_TEST_FUNCTIONS,
    NORMAL_DISTRIBUTION_FUNCTIONS,
    RANK_FUNCTIONS,
    REGRESSION_FUNCTIONS,
    SAMPLING_DISTRIBUTION_FUNCTIONS,
  ],
  text: [
    BAHT_FUNCTIONS,
    CHARACTER_FUNCTIONS,
    CONVERSION_FUNCTIONS,
    EDITING_FUNCTIONS,
    JAPANESE_FUNCTIONS,
    JOINING_FUNCTIONS,
    REGEX_FUNCTIONS,
    SPLITTING_FUNCTIONS,
    XML_FUNCTIONS,
  ],
};

const FUNCTIONS_BY_NAME = new Map(
  Object.entries(FAMILIES_BY_CATEGORY).flatMap(([category, families]) =>
    families
      .flat()
      .map(
        (definition) =>
          [definition.name, { ...definition, category: category as FunctionCategory }] as const,
      ),
  ),
);

/** Ignores letter case. */
export function findFunction(name: string): (FunctionDefinition & FunctionInfo) | undefined {
  return FUNCTIONS_BY_NAME.get(name.toUpperCase());
}

/** In alphabetical order. */
export const FUNCTION_NAMES: readonly string[] = [...FUNCTIONS_BY_NAME.keys()].sort();

/** In alphabetical order. */
export const FUNCTIONS: readonly FunctionInfo[] = FUNCTION_NAMES.map((name) =>
  FUNCTIONS_BY_NAME.get(name)!,
);
