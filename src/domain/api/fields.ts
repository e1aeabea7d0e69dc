import { z } from 'zod';

export const MAX_EMAIL_LENGTH = 254;

/** Normalizes an address, so that its case and surrounding spaces never matter. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** An id that is safe as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** The owner role is never granted: it belongs to the creator or to their successor. */
export const grantableRoleSchema = z.enum(['editor', 'commenter']);
export type GrantableRole = z.infer<typeof grantableRoleSchema>;
