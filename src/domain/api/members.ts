import { z } from 'zod';
import { idSchema } from '../ids';
import { emailSchema, grantableRoleSchema } from './fields';

export const threadRequestSchema = z.object({ threadId: idSchema });
export const addMemberRequestSchema = threadRequestSchema.extend({
  email: emailSchema,
  role: grantableRoleSchema,
});
export const removeMemberRequestSchema = threadRequestSchema.extend({ userId: idSchema });
export const setMemberRoleRequestSchema = removeMemberRequestSchema.extend({
  role: grantableRoleSchema,
});
export const withdrawInvitationRequestSchema = threadRequestSchema.extend({ email: emailSchema });

export type AddMemberResponse =
  | { status: 'added'; userId: string }
  /** The address has no account. Inviting it again only updates the role. */
  | { status: 'invited' }
  | { status: 'alreadyMember' }
  /** Pending invitations count towards the member limit. */
  | { status: 'threadFull' }
  | { status: 'rateLimited'; retryAfterMs: number };

export type SetMemberRoleResponse = { status: 'done' } | { status: 'notMember' };

export type RestoreThreadResponse = { status: 'done' } | { status: 'expired' };

export interface DoneResponse {
  status: 'done';
}

/** A document of `invitations`. The thread's owner lists them with `threadId == id`. */
export const invitationSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  email: z.string(),
  role: grantableRoleSchema,
  invitedBy: z.string(),
  createdAt: z.number(),
});
export type Invitation = z.infer<typeof invitationSchema>;
