import { requireSetting } from './settings';

it('names a setting that has no value', () => {
  expect(() => requireSetting({ name: 'SMTP_URL', value: () => '' })).toThrow(
    'SMTP_URL is missing',
  );
});
