import type { DocumentReference } from 'firebase-admin/firestore';
import type { CollectionName } from '../../../src/domain/entities';
import { getDocumentId } from '../../../src/domain/ids';
import { firestore } from './admin';

export function getEntityReference(
  collection: CollectionName,
  threadId: string,
  entityId: string,
): DocumentReference {
  const documentId = collection === 'threads' ? threadId : getDocumentId(threadId, entityId);
  return firestore.collection(collection).doc(documentId);
}
