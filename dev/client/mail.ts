import { MAIL_PAGE_URL } from '../settings';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}

/** Returns the mails that the SMTP catcher holds for `email`, newest first. */
export async function listMails(email: string): Promise<CaughtMail[]> {
  const response = await fetch(`${MAIL_PAGE_URL}/mails?to=${encodeURIComponent(email)}`);
  return (await response.json()) as CaughtMail[];
}

/** Returns the latest code. `requestCode` responds only after the catcher has stored its mail. */
export async function readSignInCode(email: string): Promise<string> {
  const mails = await listMails(email);
  const code = mails.map(({ subject }) => /^(\d+) is your/.exec(subject)?.[1]).find(Boolean);
  if (!code) throw new Error(`No sign-in code was mailed to ${email}.`);
  return code;
}
