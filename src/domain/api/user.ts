import { z } from 'zod';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import type { NotificationKind } from './push';

// firestore.rules repeats these limits, and tests/rules checks that they agree.
export const MAX_DISPLAY_NAME_LENGTH = LIMITS.displayNameLength;
export const MAX_AVATAR_URL_LENGTH = 8192;

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

// An object schema drops unknown keys, so an installed app survives a kind that is added later.
export const notificationSettingsSchema = z.object({
  message: z.boolean(),
  mention: z.boolean(),
  assignment: z.boolean(),
  comment: z.boolean(),
}) satisfies z.ZodType<Record<NotificationKind, boolean>>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  message: true,
  mention: true,
  assignment: true,
  comment: true,
};

/**
 * A document of `users`. The server creates it at the first sign-in and deletes it with the
 * account. Its owner may update `displayName`, `avatarUrl` and `notificationSettings`.
 */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until a new user has entered a name. */
  displayName: z.string(),
  /** A base64 data URI of a JPEG, PNG or WebP image. */
  avatarUrl: z.string().nullable(),
  notificationSettings: notificationSettingsSchema,
  createdAt: z.number(),
});
export type User = z.infer<typeof userSchema>;

/** `userId` must be the caller's id: it guards against deleting another signed-in account. */
export const deleteAccountRequestSchema = z.object({ userId: idSchema });
