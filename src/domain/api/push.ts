import { z } from 'zod';

const notificationKindSchema = z.enum(['message', 'mention', 'assignment', 'comment']);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/**
 * A document of `deviceTokens`, written by its owner. The document id is `token` (16 to 128
 * characters of `[A-Za-z0-9_-]`), so a token belongs to one account at a time.
 */
export type DeviceToken = { userId: string; platform: 'ios' | 'android' | 'web'; token: string };

/** A document of `pushNotifications`. The device composes the sentence in its own language. */
export const pushNotificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  token: z.string(),
  kind: notificationKindSchema,
  threadId: z.string(),
  threadTitle: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  /** The beginning of the message, task or comment. */
  text: z.string(),
  target: z.object({
    collection: z.enum(['messages', 'tasks', 'cellComments', 'blockComments']),
    id: z.string(),
  }),
  createdAt: z.number(),
});
export type PushNotification = z.infer<typeof pushNotificationSchema>;
