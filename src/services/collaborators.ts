import { toPerson, type Person } from '../domain/members/people';
import { isActiveMember } from '../domain/permissions';
import type { SyncClient } from '../sync/types';
import type { Firebase } from './firebase';
import { fetchInvitations } from './members';

const INVITEE_THREAD_COUNT = 5;

/**
 * The people who share a thread with the user, from the most recently active thread on. It reads
 * the local store, and only the threads that have someone who was not found yet.
 */
export async function listCollaborators(syncClient: SyncClient): Promise<Person[]> {
  const peopleById = new Map<string, Person>();
  const isUnknown = (userId: string): boolean =>
    userId !== syncClient.userId && !peopleById.has(userId);

  for (const { thread, lastEvent } of syncClient.inbox.getState().items) {
    if (lastEvent === null || !thread.memberIds.some(isUnknown)) continue;
    const members = await syncClient.readThread(thread.id, (view) =>
      view.listEntities('memberships'),
    );
    for (const member of members.filter(isActiveMember)) {
      if (isUnknown(member.userId)) peopleById.set(member.userId, toPerson(member));
    }
  }
  return [...peopleById.values()];
}

/** The people who are invited to the user's latest threads. Unreachable threads are skipped. */
export async function listInvitees(firebase: Firebase, syncClient: SyncClient): Promise<Person[]> {
  const ownedItems = syncClient.inbox
    .getState()
    .items.filter(({ membership }) => membership.role === 'owner')
    .slice(0, INVITEE_THREAD_COUNT);
  const invitations = await Promise.all(
    ownedItems.map(({ thread }) => fetchInvitations(firebase, thread.id).catch(() => [])),
  );
  return invitations.flat().map(({ email }) => ({ email, name: '' }));
}
