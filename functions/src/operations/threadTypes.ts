import type { ThreadType } from '../../../src/domain/entities';
import { getEntityReference } from '../common/entities';

const MAX_CACHED_TYPE_COUNT = 10_000;

const typesByThreadId = new Map<string, ThreadType>();

/**
 * A thread's type never changes, so an instance reads it once, outside any transaction. Resolves to
 * `undefined`, which is not cached, if the thread does not exist.
 */
export async function readThreadType(threadId: string): Promise<ThreadType | undefined> {
  const cachedType = typesByThreadId.get(threadId);
  if (cachedType) return cachedType;

  const snapshot = await getEntityReference('threads', threadId, threadId).get();
  const type = snapshot.get('type') as ThreadType | undefined;
  if (typesByThreadId.size >= MAX_CACHED_TYPE_COUNT) typesByThreadId.clear();
  if (type) typesByThreadId.set(threadId, type);
  return type;
}
