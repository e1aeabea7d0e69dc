import { findFunction } from '../../../formula';
import { getParameterIndex, searchFunctions } from './functionSearch';

it('cycles through repeated parameters', () => {
  const sumIfs = findFunction('SUMIFS')!;
  expect(getParameterIndex(sumIfs, 6)).toBe(getParameterIndex(sumIfs, 4));
});

it('lists name matches before description matches', () => {
  const names = searchFunctions('average').map(({ name }) => name);
  expect(names.indexOf('AVERAGEIFS')).toBeLessThan(names.indexOf('DAVERAGE'));
});
