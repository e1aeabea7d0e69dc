import escapeHtml from 'escape-html';
import type { Mail } from './mail';

// Mail clients load no stylesheet, so the app's light colours are repeated inline.
const COLORS = {
  background: '#f8f9fa',
  surface: '#ffffff',
  outline: '#e3e6ea',
  text: '#212529',
  secondaryText: '#666e76',
  primary: '#267c38',
  primaryContainer: '#ebfbee',
};
const FONT_FAMILY = 'Inter,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

type MailAction = { type: 'code'; code: string } | { type: 'link'; label: string; url: string };

/** Every field is plain text. */
interface MailContent {
  to: string;
  subject: string;
  heading: string;
  body: string;
  action: MailAction;
  footnote: string;
}

function renderAction(action: MailAction): string {
  if (action.type === 'code') {
    return `<div style="padding:18px 0;border-radius:12px;text-align:center;font-size:34px;
      font-weight:800;letter-spacing:8px;color:${COLORS.primary};
      background:${COLORS.primaryContainer}">${escapeHtml(action.code)}</div>`;
  }
  return `<a href="${escapeHtml(action.url)}" style="display:block;padding:15px 0;
    border-radius:12px;text-align:center;font-weight:700;text-decoration:none;
    color:${COLORS.surface};background:${COLORS.primary}">${escapeHtml(action.label)}</a>`;
}

function renderHtml({ subject, heading, body, action, footnote }: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:${COLORS.background};color:${COLORS.text};
  font:15px/1.5 ${FONT_FAMILY};word-break:break-word">
  <table role="presentation" align="center" width="100%" style="max-width:440px"><tr><td>
    <p style="margin:0 0 16px;font-size:22px;font-weight:800;color:${COLORS.primary}">Sheaf</p>
    <div style="padding:24px;border:1px solid ${COLORS.outline};border-radius:12px;
      background:${COLORS.surface}">
      <h1 style="margin:0 0 8px;font-size:20px;line-height:1.3">${escapeHtml(heading)}</h1>
      <p style="margin:0 0 20px">${escapeHtml(body)}</p>
      ${renderAction(action)}
    </div>
    <p style="margin:16px 0 0;font-size:13px;color:${COLORS.secondaryText}">
      ${escapeHtml(footnote)}
    </p>
  </td></tr></table>
</body>
</html>`;
}

export function composeMail(content: MailContent): Mail {
  const { to, subject, heading, body, action, footnote } = content;
  const actionText = action.type === 'code' ? action.code : `${action.label}: ${action.url}`;
  const text = [heading, body, actionText, footnote].join('\n\n');
  return { to, subject, text, html: renderHtml(content) };
}
