import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
import { requireSetting } from './settings';

const SMTP_TIMEOUT_MS = 15_000;

/** A function that calls `sendMail` must list this in its `secrets` option. */
export const smtpUrl = defineSecret('SMTP_URL');

const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of sign-in codes and invitations, such as Sheaf <hello@example.com>',
});

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export async function sendMail(mail: Mail): Promise<void> {
  const transport = createTransport({
    url: requireSetting(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ ...mail, from: requireSetting(mailFrom) });
}
