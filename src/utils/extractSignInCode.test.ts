import { extractSignInCode } from './extractSignInCode';

it.each(['081207', ' 081 207\n', '081-207', '081207 is your code. It expires in 10 minutes.'])(
  'finds the code in %j',
  (text) => {
    expect(extractSignInCode(text)).toBe('081207');
  },
);

it.each(['', '08120', '0812075', 'Call 555 0100 123'])('finds no code in %j', (text) => {
  expect(extractSignInCode(text)).toBeNull();
});
