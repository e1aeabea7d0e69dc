import { findFunction, FUNCTION_NAMES, FUNCTIONS } from '..';

it('has at least 460 functions without counting their other names', () => {
  const distinctNames = FUNCTION_NAMES.filter((name) => !findFunction(name)?.aliasOf);

  expect(distinctNames.length).toBeGreaterThanOrEqual(460);
});

it('describes every function in one short sentence', () => {
  const undescribed = FUNCTIONS.filter(({ description }) => !/^.{10,80}[.…]$/.test(description));

  expect(undescribed.map(({ name }) => name)).toEqual([]);
});

it('finds a function and its parameters in any letter case', () => {
  expect(findFunction('sumif')).toMatchObject({
    category: 'math',
    parameters: [
      { name: 'range', isOptional: false },
      { name: 'criterion', isOptional: false },
      { name: 'sum_range', isOptional: true },
    ],
  });
});
