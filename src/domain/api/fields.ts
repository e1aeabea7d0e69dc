import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

/** Normalizes an address, so that its case and surrounding spaces never matter. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** The owner role is never granted: it belongs to the creator or to their successor. */
export const grantableRoleSchema = z.enum(['editor', 'commenter']);
export type GrantableRole = z.infer<typeof grantableRoleSchema>;
