import { defineString } from 'firebase-functions/params';
import type { Invitation, User } from '../../../src/domain/api';
import type { Thread, ThreadType } from '../../../src/domain/entities';
import { createExcerpt } from '../../../src/domain/text';
import type { Mail } from '../common/mail';
import { composeMail } from '../common/mailLayout';
import { requireSetting } from '../common/settings';

const appUrl = defineString('APP_URL', {
  description: 'The address of the web app, which invitations link to',
});

const THREAD_TYPE_NAMES: Record<ThreadType, string> = {
  document: 'document',
  spreadsheet: 'spreadsheet',
  tasklist: 'task list',
  chat: 'group chat',
};

export function composeInvitationMail(invitation: Invitation, thread: Thread, inviter: User): Mail {
  const inviterName = createExcerpt(inviter.displayName) || inviter.email;
  const title = createExcerpt(thread.title);
  const roleName = invitation.role === 'editor' ? 'an editor' : 'a commenter';
  return composeMail({
    to: invitation.email,
    subject: `${inviterName} invited you to “${title}” on Sheaf`,
    heading: `${inviterName} invited you to “${title}”`,
    body:
      `You can join this ${THREAD_TYPE_NAMES[thread.type]} as ${roleName}. ` +
      `Sign in to Sheaf with ${invitation.email} and it will be in your Inbox.`,
    action: { type: 'link', label: 'Open Sheaf', url: requireSetting(appUrl) },
    footnote: `Sent for ${inviter.email}. If you don't know them, you can ignore this email.`,
  });
}
