import { logger } from 'firebase-functions';
import { HttpsError, onCall, type Request } from 'firebase-functions/https';
import { defineInt } from 'firebase-functions/params';
import {
  type RequestCodeResponse,
  requestCodeRequestSchema,
  SIGN_IN_CODE_LIFETIME_MS,
} from '../../../src/domain/api';
import { parseRequest } from '../common/defineFunction';
import { type Mail, sendMail, smtpUrl } from '../common/mail';
import { composeMail } from '../common/mailLayout';
import { consumeRateLimit, HOUR_MS } from '../common/rateLimit';
import { generateCode, hashCode, signInCodeKey, updateSignInState } from './signInCodes';
import { issueCode, revokeCode } from './signInState';

const maxCodesPerIpPerHour = defineInt('MAX_SIGN_IN_CODES_PER_IP_PER_HOUR', {
  default: 100,
  description: 'How many sign-in codes one IP address can request in an hour',
});

/** Google's front end appends the client's address. A client can forge the earlier entries. */
function getClientIp(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? 'unknown';
}

function composeCodeMail(email: string, code: string): Mail {
  const lifetimeMinutes = SIGN_IN_CODE_LIFETIME_MS / 60_000;
  return composeMail({
    to: email,
    subject: `${code} is your Sheaf sign-in code`,
    heading: 'Your sign-in code',
    body: `Enter this code in Sheaf. It works once, for the next ${lifetimeMinutes} minutes.`,
    action: { type: 'code', code },
    footnote: "If you didn't ask for a code, ignore this email. Never share it with anyone.",
  });
}

async function sendCode(email: string, now: number): Promise<RequestCodeResponse> {
  const code = generateCode();
  const codeHash = hashCode(email, code);
  const result = await updateSignInState(email, (state) => issueCode(state, codeHash, now));
  if (result.status !== 'sent') return result;

  try {
    await sendMail(composeCodeMail(email, code));
  } catch (error) {
    logger.error('Sending a sign-in code failed.', error);
    await updateSignInState(email, (state) => revokeCode(state, codeHash));
    throw new HttpsError('unavailable', 'The mail server did not accept the sign-in code.');
  }
  return result;
}

/** Reads no account data, so neither its response nor its timing reveals an account. */
export const requestCode = onCall(
  { secrets: [smtpUrl, signInCodeKey] },
  async ({ data, rawRequest }): Promise<RequestCodeResponse> => {
    const { email } = parseRequest(requestCodeRequestSchema, data);
    const now = Date.now();
    const ipLimit = {
      key: `signInCodes:${getClientIp(rawRequest)}`,
      maxCount: maxCodesPerIpPerHour.value(),
      windowMs: HOUR_MS,
    };
    const retryAfterMs = await consumeRateLimit(ipLimit, now);
    return retryAfterMs > 0 ? { status: 'rateLimited', retryAfterMs } : sendCode(email, now);
  },
);
