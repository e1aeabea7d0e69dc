/**
 * The fields that the server filters on, by collection. A server query has either one filter or
 * only equality filters, so single-field indexes serve it. A test checks that
 * firestore.indexes.json exempts none of these fields.
 */
export const LOOKUP_FIELDS = {
  accountDeletions: ['createdAt'],
  blockComments: ['threadId', 'authorId'],
  blocks: ['threadId'],
  cellChunks: ['threadId'],
  cellComments: ['threadId', 'authorId'],
  cells: ['threadId'],
  changeLog: ['threadId'],
  contacts: ['ownerId'],
  deviceTokens: ['userId'],
  exportJobs: ['threadId', 'userId', 'createdAt'],
  idempotencyRecords: ['threadId', 'userId'],
  importJobs: ['threadId', 'userId', 'createdAt'],
  importStagings: ['createdAt'],
  invitations: ['threadId', 'email', 'invitedBy'],
  memberships: ['threadId', 'userId'],
  messages: ['threadId', 'authorId'],
  pushNotifications: ['threadId', 'userId', 'actorId', 'target.id', 'createdAt'],
  rateLimits: ['expiresAt'],
  sheets: ['threadId'],
  signInCodes: ['expiresAt'],
  tasks: ['threadId'],
  threads: ['deletedAt'],
  users: ['email'],
} as const;

export type LookupCollection = keyof typeof LOOKUP_FIELDS;
export type LookupField<Collection extends LookupCollection> =
  (typeof LOOKUP_FIELDS)[Collection][number];
