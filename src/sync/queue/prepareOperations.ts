import { applyOperation } from '../../domain/operations/applyOperation';
import { getTargetKey, operationSchema, type Operation } from '../../domain/operations/operation';
import { replacesText } from '../../domain/operations/operationText';
import type { RefusalReason } from '../../domain/operations/result';
import { createProjection, type Identity, type Projection } from '../replica/projection';
import type { ThreadView } from '../types';

export type PreparedOperations =
  { status: 'queued'; operations: Operation[] } | { status: 'refused'; reason: RefusalReason };

/** An `undefined` field would erase an earlier value when operations are coalesced. */
function omitUndefined(operation: Operation): unknown {
  return JSON.parse(JSON.stringify(operation));
}

function addBaseVersion(
  operation: Operation,
  projection: Projection,
  view: ThreadView,
  userId: string,
): Operation {
  if (!replacesText(operation) || 'baseVersion' in operation) return operation;
  const { collection, id } = getTargetKey(operation, view.threadId, userId);
  const entity = projection.getEntity(collection, id);
  const baseVersion = entity && 'contentVersion' in entity ? entity.contentVersion : 0;
  return { ...operation, baseVersion } as Operation;
}

/**
 * Validates `operations` as the server will, and leaves out those that change nothing.
 * Until the thread's content is there, only the schema and the user's role can be checked.
 */
export function prepareOperations(
  operations: readonly Operation[],
  view: ThreadView,
  identity: Identity,
  now: number,
): PreparedOperations {
  const projection = createProjection(view.threadId, identity, view.getEntity);
  const isContentKnown = view.getLoadState() === 'ready';
  const prepared: Operation[] = [];
  for (const input of operations) {
    const parsed = operationSchema.safeParse(omitUndefined(input));
    if (!parsed.success) return { status: 'refused', reason: 'invalid' };

    const operation = addBaseVersion(parsed.data, projection, view, identity.profile.userId);
    const result = projection.apply(applyOperation, operation, now);
    if (result.status === 'refused') {
      if (isContentKnown || result.reason !== 'notFound') return result;
    } else if (isContentKnown && result.records.length === 0) {
      continue;
    }
    prepared.push(operation);
  }
  return { status: 'queued', operations: prepared };
}
