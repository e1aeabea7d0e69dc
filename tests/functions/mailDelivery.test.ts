import { createAccount, createThread, createUniqueEmail, listDocuments } from './support';

import type { CallableRequest } from 'firebase-functions/https';
import { requestCode } from '../../functions/src/auth/requestCode';
import { sendMail } from '../../functions/src/common/mail';
import { addMember } from '../../functions/src/members/addMember';
import { createId } from '../../src/domain/ids';

// These tests run the functions in this process, where the mail server can be made to fail.
jest.mock('firebase-functions/logger');
jest.mock('../../functions/src/common/mail', () => ({
  ...jest.requireActual('../../functions/src/common/mail'),
  sendMail: jest.fn(),
}));

function createRequest(data: object, { userId = '', forwardedFor = createId() } = {}) {
  const rawRequest = { get: () => forwardedFor };
  return { data, auth: { uid: userId }, rawRequest } as unknown as CallableRequest;
}

const failNextMail = () => jest.mocked(sendMail).mockRejectedValueOnce(new Error('Timeout'));

afterEach(() => jest.restoreAllMocks());

it('reports a code that was not mailed, and allows a retry at once', async () => {
  const request = createRequest({ email: createUniqueEmail() });
  failNextMail();

  await expect(requestCode.run(request)).rejects.toMatchObject({ code: 'unavailable' });

  expect(await requestCode.run(request)).toMatchObject({ status: 'sent' });
});

it('reports an invitation that was not mailed, and does not keep it', async () => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(alex, 'chat', 'Design team');
  const data = { threadId, email: createUniqueEmail(), role: 'editor' };
  failNextMail();

  await expect(addMember.run(createRequest(data, alex))).rejects.toMatchObject({
    code: 'unavailable',
  });

  expect(await listDocuments('invitations', 'threadId', threadId)).toEqual([]);
});

it('limits the codes for one IP address, whatever a client prepends to the header', async () => {
  jest.replaceProperty(process, 'env', { ...process.env, MAX_SIGN_IN_CODES_PER_IP_PER_HOUR: '2' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const clientAddress = createId();
  const statuses = [];

  for (let count = 0; count < 3; count += 1) {
    const forwardedFor = `${createId()}, ${clientAddress}`;
    const request = createRequest({ email: createUniqueEmail() }, { forwardedFor });
    statuses.push((await requestCode.run(request)).status);
  }

  expect(statuses).toEqual(['sent', 'sent', 'rateLimited']);
});
