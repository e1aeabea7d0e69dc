import { z } from 'zod';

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
};

export async function openDrafts(
  storage: AccountStorage,
  scheduler: StorageScheduler,
): Promise<Drafts> {
  const drafts = await openPersistentMap(storage, 'drafts', draftSchema);
  const persist = scheduler.createWriter('queue', drafts.flush);
  const getDraftId = (threadId: string, draftName: string): string => `${threadId}/${draftName}`;

  return {
    getText: (threadId, draftName) =>
      drafts.values.get(getDraftId(threadId, draftName))?.text ?? '',
    setText(threadId, draftName, text) {
      const id = getDraftId(threadId, draftName);
      if (text === '') drafts.delete(id);
      else drafts.set(id, { id, threadId, text });
      void persist();
    },
    listDrafts: () => [...drafts.values.values()],
    deleteDrafts(ids) {
      for (const id of ids) drafts.delete(id);
      void persist();
    },
  };
}
