import { z } from 'zod';

import { createEmitter } from '../emitter';
import type { Unsubscribe } from '../types';
import type { AccountStorage } from './accountStorage';
import { openPersistentMap } from './persistentMap';
import type { StorageScheduler } from './storageScheduler';

const draftSchema = z.object({ id: z.string(), threadId: z.string(), text: z.string() });
export type Draft = z.infer<typeof draftSchema>;

export type Drafts = {
  getText(threadId: string, draftName: string): string;
  setText(threadId: string, draftName: string, text: string): void;
  listDrafts(): Draft[];
  deleteDrafts(ids: readonly string[]): void;
  /** Notifies when `setText` adds or removes a draft, and not with every keystroke. */
  subscribeToCount(listener: () => void): Unsubscribe;
};

export async function openDrafts(
  storage: AccountStorage,
  scheduler: StorageScheduler,
): Promise<Drafts> {
  const drafts = await openPersistentMap(storage, 'drafts', draftSchema);
  const persist = scheduler.createWriter('queue', drafts.flush);
  const countEmitter = createEmitter();
  const getDraftId = (threadId: string, draftName: string): string => `${threadId}/${draftName}`;

  return {
    getText: (threadId, draftName) =>
      drafts.values.get(getDraftId(threadId, draftName))?.text ?? '',
    setText(threadId, draftName, text) {
      const id = getDraftId(threadId, draftName);
      const previousCount = drafts.values.size;
      if (text === '') drafts.delete(id);
      else drafts.set(id, { id, threadId, text });
      void persist();
      if (drafts.values.size !== previousCount) countEmitter.emit();
    },
    listDrafts: () => [...drafts.values.values()],
    deleteDrafts(ids) {
      for (const id of ids) drafts.delete(id);
      void persist();
    },
    subscribeToCount: countEmitter.subscribe,
  };
}
