import {
  callFunction,
  createAccount,
  createUniqueEmail,
  firestore,
  listMails,
  readSignInCode,
  signIn,
} from './support';

import { getSignInStateReference } from '../../functions/src/auth/signInCodes';
import { consumeRateLimit } from '../../functions/src/common/rateLimit';
import { createId } from '../../src/domain/ids';

async function requestCode() {
  const email = createUniqueEmail();
  await callFunction('requestCode', { email });
  const code = await readSignInCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

it('mails the code as text and as HTML', async () => {
  const { email, code } = await requestCode();

  expect(await listMails(email)).toMatchObject([
    { text: expect.stringContaining(code), html: expect.stringContaining(code) },
  ]);
});

it('stores neither the code nor the address', async () => {
  const { email, code } = await requestCode();

  const state = (await getSignInStateReference(email).get()).data()!;

  expect(state.codeHash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(state)).not.toContain(code);
  expect(JSON.stringify(state)).not.toContain(email);
});

it('creates a user without a name at the first sign-in', async () => {
  const { email, code } = await requestCode();

  const result = await callFunction('verifyCode', { email, code });

  const users = await firestore.collection('users').where('email', '==', email).get();
  expect(users.docs.map((user) => user.get('displayName'))).toEqual(['']);
  expect(result).toMatchObject({ status: 'verified', userId: users.docs[0]!.id });
});

it('ignores case and surrounding spaces in the address', async () => {
  const { email, userId } = await createAccount('Alex Rivera');
  await callFunction('requestCode', { email: ` ${email.toUpperCase()}` });
  const code = await readSignInCode(email);

  const result = await callFunction('verifyCode', { email: `${email.toUpperCase()} `, code });

  expect(result).toMatchObject({ status: 'verified', userId });
});

it('accepts a code once', async () => {
  const { email, code } = await requestCode();
  await callFunction('verifyCode', { email, code });

  expect(await callFunction('verifyCode', { email, code })).toEqual({ status: 'expired' });
});

it('lets a second device sign in right after the first', async () => {
  const { email, userId, displayName } = await createAccount('Alex Rivera');

  expect((await signIn(email, displayName)).userId).toBe(userId);
});

it('counts every one of several parallel guesses', async () => {
  const { email, code, wrongCode } = await requestCode();
  const sendGuess = () => callFunction('verifyCode', { email, code: wrongCode });

  const results = [
    ...(await Promise.all([sendGuess(), sendGuess(), sendGuess()])),
    ...(await Promise.all([sendGuess(), sendGuess(), sendGuess()])),
  ];

  expect(results.filter(({ status }) => status === 'incorrect')).toHaveLength(4);
  expect(await callFunction('verifyCode', { email, code })).toMatchObject({ status: 'locked' });
});

it('sends no second mail within the resend interval', async () => {
  const { email } = await requestCode();

  expect(await callFunction('requestCode', { email })).toMatchObject({ status: 'rateLimited' });
  expect(await listMails(email)).toHaveLength(1);
});

it('responds alike for an address with and without an account', async () => {
  const { email } = await createAccount('Alex Rivera');

  expect(await callFunction('requestCode', { email })).toEqual(
    await callFunction('requestCode', { email: createUniqueEmail() }),
  );
});

it('refuses uses past a rate limit until the next window', async () => {
  const limit = { key: createId(), maxCount: 2, windowMs: 1000 };
  const delays = [];

  for (const now of [5000, 5100, 5700, 6000]) delays.push(await consumeRateLimit(limit, now));

  expect(delays).toEqual([0, 0, 300, 0]);
});
