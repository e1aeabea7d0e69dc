import { getDocsFromServer, onSnapshot, type QuerySnapshot } from 'firebase/firestore';

import {
  invitationSchema,
  type AddMemberResponse,
  type DoneResponse,
  type GrantableRole,
  type Invitation,
  type RestoreThreadResponse,
  type SetMemberRoleResponse,
} from '../domain/api';
import type { Unsubscribe } from '../sync/types';
import { callFunction, type Firebase } from './firebase';
import { listenWithRetry } from './listenWithRetry';
import { queryInvitations } from './queries';

// Each call needs a connection, and rejects when the server is unreachable or refuses the caller.

export function addMember(
  firebase: Firebase,
  threadId: string,
  email: string,
  role: GrantableRole,
): Promise<AddMemberResponse> {
  return callFunction(firebase, 'addMember', { threadId, email, role });
}

export function setMemberRole(
  firebase: Firebase,
  threadId: string,
  userId: string,
  role: GrantableRole,
): Promise<SetMemberRoleResponse> {
  return callFunction(firebase, 'setMemberRole', { threadId, userId, role });
}

export function removeMember(
  firebase: Firebase,
  threadId: string,
  userId: string,
): Promise<DoneResponse> {
  return callFunction(firebase, 'removeMember', { threadId, userId });
}

export function withdrawInvitation(
  firebase: Firebase,
  threadId: string,
  email: string,
): Promise<DoneResponse> {
  return callFunction(firebase, 'withdrawInvitation', { threadId, email });
}

export function leaveThread(firebase: Firebase, threadId: string): Promise<DoneResponse> {
  return callFunction(firebase, 'leaveThread', { threadId });
}

export function deleteThread(firebase: Firebase, threadId: string): Promise<DoneResponse> {
  return callFunction(firebase, 'deleteThread', { threadId });
}

export function restoreThread(
  firebase: Firebase,
  threadId: string,
): Promise<RestoreThreadResponse> {
  return callFunction(firebase, 'restoreThread', { threadId });
}

function parseInvitations({ docs }: QuerySnapshot): Invitation[] {
  return docs
    .flatMap((document) => invitationSchema.safeParse(document.data()).data ?? [])
    .sort((left, right) => left.createdAt - right.createdAt);
}

/** Returns the pending invitations, oldest first. Only the thread's owner may read them. */
export async function fetchInvitations(
  { firestore }: Firebase,
  threadId: string,
): Promise<Invitation[]> {
  return parseInvitations(await getDocsFromServer(queryInvitations(firestore, threadId)));
}

/** Reports the pending invitations, oldest first. Only the thread's owner may read them. */
export function listenToInvitations(
  { firestore }: Firebase,
  threadId: string,
  listener: (invitations: Invitation[]) => void,
): Unsubscribe {
  return listenWithRetry((onError) =>
    onSnapshot(
      queryInvitations(firestore, threadId),
      (snapshot) => listener(parseInvitations(snapshot)),
      onError,
    ),
  );
}
