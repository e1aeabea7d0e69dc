import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { firestore } from './admin';
import type { LookupCollection, LookupField } from './lookupFields';

const PAGE_SIZE = 400;

export function queryByField<Collection extends LookupCollection>(
  collection: Collection,
  field: LookupField<Collection>,
  operator: '==' | '<=',
  value: unknown,
): Query {
  return firestore.collection(collection).where(field, operator, value);
}

/** Yields the results of `query` in pages, so that memory does not grow with their number. */
export async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(PAGE_SIZE);
  }
}

export async function* readDocuments(query: Query): AsyncGenerator<QueryDocumentSnapshot> {
  for await (const page of readPages(query)) yield* page;
}

/** Deletes the results of `query` in pages. After an interruption, a new call deletes the rest. */
export async function deleteDocuments(query: Query): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    const batch = firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
  }
}
