import escapeHtml from 'escape-html';
import type { CaughtMail } from '../client/mail';

const VISIBLE_MAIL_COUNT = 30;

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { max-width: 640px; margin: 32px auto; padding: 0 16px; }
  details { border: 1px solid GrayText; border-radius: 12px; margin: 8px 0; padding: 12px 16px; }
  summary { cursor: pointer; }
  iframe { border: 0; width: 100%; height: 480px; margin-top: 12px; }`;

function renderMail({ to, subject, html, receivedAt }: CaughtMail): string {
  return `<details>
    <summary>
      <strong>${escapeHtml(subject)}</strong><br>
      ${escapeHtml(to)} · ${new Date(receivedAt).toLocaleTimeString()}
    </summary>
    <iframe sandbox title="${escapeHtml(subject)}" srcdoc="${escapeHtml(html)}"></iframe>
  </details>`;
}

export function renderMailPage(mails: CaughtMail[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sheaf development mail</title>
    <style>${STYLE}</style>
    <h1>Sheaf development mail</h1>
    <p>Sign-in codes and invitations arrive here, newest first. <a href="/">Refresh</a></p>
    ${mails.slice(0, VISIBLE_MAIL_COUNT).map(renderMail).join('')}`;
}
