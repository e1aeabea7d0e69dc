import type { User } from '../../../src/domain/api';
import { getMemberProfile } from '../../../src/domain/createEntities';
import {
  batchRequestSchema,
  type BatchRequest,
  type BatchResponse,
} from '../../../src/domain/operations/batch';
import { defineCallable } from '../common/defineFunction';
import { sendPushNotifications } from '../push';
import { applyBatch } from './applyBatch';
import { firestoreStore } from './firestoreStore';
import { publishActivity } from './publishActivity';

/** If a step after the commit fails, the device resends the batch and the step runs again. */
export async function handleBatch(request: BatchRequest, caller: User): Promise<BatchResponse> {
  const { threadId } = request;
  const profile = getMemberProfile(caller);
  const { response, operations } = await applyBatch(firestoreStore, request, profile);
  await Promise.all([
    publishActivity(firestoreStore, threadId, operations),
    sendPushNotifications({ threadId, actorId: caller.id, operations, records: response.records }),
  ]);
  return response;
}

// A warm instance keeps a cold start out of the path of every edit.
export const applyOperations = defineCallable(batchRequestSchema, handleBatch, {
  minInstances: 1,
  memory: '512MiB',
});
