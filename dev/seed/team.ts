import type { ThreadType } from '../../src/domain/entities';
import type { Operation } from '../../src/domain/operations/operation';
import { type Account, createThread, shareThread, submitOperations } from '../client';

export const TEST_LOGINS = {
  alex: { email: 'alex@example.com', displayName: 'Alex Rivera' },
  maya: { email: 'maya@example.com', displayName: 'Maya Chen' },
  tom: { email: 'tom@example.com', displayName: 'Tom Okafor' },
  ines: { email: 'ines@example.com', displayName: 'Ines Silva' },
};

export type Team = Record<keyof typeof TEST_LOGINS, Account>;

export async function createSharedThread(
  [owner, ...editors]: [Account, ...Account[]],
  threadType: ThreadType,
  title: string,
  operations: Operation[] = [],
): Promise<string> {
  const threadId = await createThread(owner, threadType, title, operations);
  for (const editor of editors) await shareThread(owner, threadId, editor);
  return threadId;
}

export function markAsRead(account: Account, threadId: string): Promise<void> {
  const now = Date.now();
  return submitOperations(account, threadId, [
    { type: 'saveMembership', fields: { lastReadAt: now, lastViewedAt: now } },
  ]);
}
