import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type DocumentData, getFirestore } from 'firebase-admin/firestore';
import { CONTENT_COLLECTIONS } from '../../src/domain/entities';
import { ADMIN_SDK_ENVIRONMENT } from '../settings';

const COLLECTIONS = new Set(['threads', ...Object.values(CONTENT_COLLECTIONS).flat()]);
const TIME_FIELD_NAME = /^at$|At$/;

function shiftTimes(data: DocumentData, ageMs: number): DocumentData {
  return Object.fromEntries(
    Object.entries(data)
      .filter(([name, value]) => TIME_FIELD_NAME.test(name) && value > 0)
      .map(([name, value]) => [name, value - ageMs]),
  );
}

/** The server sets every time, so threads look lived in only if they are moved into the past. */
export async function backdateThreads(agesMsByThreadId: Record<string, number>): Promise<void> {
  Object.assign(process.env, ADMIN_SDK_ENVIRONMENT);
  const app = initializeApp(undefined, 'seed');
  const firestore = getFirestore(app);
  const batch = firestore.batch();
  for (const name of COLLECTIONS) {
    const query = firestore.collection(name).where('threadId', 'in', Object.keys(agesMsByThreadId));
    for (const snapshot of (await query.get()).docs) {
      const ageMs = agesMsByThreadId[snapshot.get('threadId')] ?? 0;
      batch.update(snapshot.ref, shiftTimes(snapshot.data(), ageMs));
    }
  }
  await batch.commit();
  await deleteApp(app);
}
