import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { CaughtMail } from '../client/mail';
import { LOOPBACK_HOST, MAIL_PAGE_URL, PORTS } from '../settings';
import { renderMailPage } from './mailPage';

const MAX_MAIL_COUNT = 2000;

type MailListener = (mail: CaughtMail) => void;

function createSmtpServer(onMail: MailListener): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, respond) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          onMail({ to: address, subject, text, html: html || '', receivedAt: Date.now() });
        }
        respond();
      }, respond);
    },
  });
}

function createPageServer(mails: CaughtMail[]): Server {
  return createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', MAIL_PAGE_URL);
    if (pathname === '/mails') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(mails.filter(({ to }) => to === searchParams.get('to'))));
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderMailPage(mails));
    }
  });
}

/** Accepts every mail over SMTP, delivers none, and serves them newest first over HTTP. */
export async function startMailCatcher(onMail?: MailListener): Promise<void> {
  const mails: CaughtMail[] = [];
  const smtpServer = createSmtpServer((mail) => {
    mails.unshift(mail);
    mails.splice(MAX_MAIL_COUNT);
    onMail?.(mail);
  });
  smtpServer.on('error', (error) => console.error(`SMTP catcher: ${error.message}`));
  await Promise.all([
    once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening'),
    once(createPageServer(mails).listen(PORTS.mailPage, LOOPBACK_HOST), 'listening'),
  ]);
}
