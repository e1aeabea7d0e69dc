import { onCall } from 'firebase-functions/https';

import {
  batchRequestSchema,
  type BatchRequest,
  type BatchResponse,
} from '../../../src/domain/operations/batch';
import { readLiveUser, requireUserId } from '../common/caller';
import { parseRequest } from '../common/defineFunction';
import { sendPushNotifications } from '../push/sendPushNotifications';
import { applyBatch } from './applyBatch';
import { firestoreStore } from './firestoreStore';
import { publishActivity } from './publishActivity';

/** If a step after the commit fails, the device resends the batch and the step runs again. */
export async function handleBatch(request: BatchRequest, userId: string): Promise<BatchResponse> {
  const { threadId } = request;
  // The transaction checks the user, which saves a round trip. An empty batch has no transaction.
  if (request.operations.length === 0) await readLiveUser(userId);
  const { response, operations } = await applyBatch(firestoreStore, request, userId);
  await Promise.all([
    publishActivity(firestoreStore, threadId, operations),
    sendPushNotifications({ threadId, actorId: userId, operations, records: response.records }),
  ]);
  return response;
}

// A warm instance keeps a cold start out of the path of every edit.
export const applyOperations = onCall({ minInstances: 1, memory: '512MiB' }, ({ auth, data }) => {
  const userId = requireUserId(auth?.uid);
  return handleBatch(parseRequest(batchRequestSchema, data), userId);
});
