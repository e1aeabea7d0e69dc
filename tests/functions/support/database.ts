import { WriteBatch } from 'firebase-admin/firestore';
import { firestore } from '../../../functions/src/common/admin';
import { readDocuments } from '../../../functions/src/common/queries';

/** Scans every collection, and returns the paths of the documents that contain any of `texts`. */
export async function findDocumentsContaining(...texts: string[]) {
  const paths: string[] = [];
  for (const collection of await firestore.listCollections()) {
    for await (const snapshot of readDocuments(collection)) {
      const serialized = `${snapshot.id} ${JSON.stringify(snapshot.data())}`;
      if (texts.some((text) => serialized.includes(text))) paths.push(snapshot.ref.path);
    }
  }
  return paths;
}

/** Makes every batch of this process fail while `run` runs, except the first `successCount`. */
export async function interruptWrites(successCount: number, run: () => Promise<unknown>) {
  const commit = WriteBatch.prototype.commit;
  const spy = jest.spyOn(WriteBatch.prototype, 'commit');
  spy.mockImplementation(function (this: WriteBatch) {
    const isInterrupted = spy.mock.calls.length > successCount;
    return isInterrupted ? Promise.reject(new Error('Interrupted')) : commit.call(this);
  });
  try {
    await expect(run()).rejects.toThrow();
  } finally {
    spy.mockRestore();
  }
}
