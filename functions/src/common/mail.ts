import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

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

/** Returns the value of a parameter or secret, or throws an error that names the missing one. */
export function requireSetting(setting: { name: string; value(): string }): string {
  const value = setting.value();
  if (!value) throw new Error(`The setting ${setting.name} is missing. See docs/deployment.md.`);
  return value;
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
