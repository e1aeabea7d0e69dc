import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { Contact } from '../../domain/api';
import { getPersonLabel } from '../../domain/names';
import { LIMITS } from '../../domain/limits';
import { isActiveMember } from '../../domain/permissions';
import { createExcerpt } from '../../domain/text';
import type { Firebase } from '../../services/firebase';
import { addMember, fetchInvitations } from '../../services/members';
import type { SyncClient } from '../../sync/types';
import { useOnlineAction } from '../useOnlineAction';
import { useOpenThread } from '../useOpenThread';

/** Returns the id of the latest chat whose only other member has `email`. */
async function findDirectChat(syncClient: SyncClient, email: string): Promise<string | undefined> {
  for (const { thread } of syncClient.inbox.getState().items) {
    if (thread.type !== 'chat' || thread.memberIds.length !== 2) continue;
    const members = await syncClient.readThread(thread.id, (view) =>
      view.listEntities('memberships').filter(isActiveMember),
    );
    if (members.some((member) => member.email === email)) return thread.id;
  }
  return undefined;
}

/** Returns the id of the latest chat with no other member, whose only invitee is `email`. */
async function findInvitedChat(
  firebase: Firebase,
  syncClient: SyncClient,
  email: string,
): Promise<string | undefined> {
  for (const { thread } of syncClient.inbox.getState().items) {
    if (thread.type !== 'chat' || thread.memberIds.length !== 1) continue;
    // The rules refuse the query until the server has the thread.
    await syncClient.waitUntilSynced(thread.id);
    const invitations = await fetchInvitations(firebase, thread.id);
    if (invitations.length === 1 && invitations[0]?.email === email) return thread.id;
  }
  return undefined;
}

/** Returns a function that opens the chat with a contact, and creates it if there is none. */
export function useStartChat(): (contact: Contact) => Promise<void> {
  const { t } = useTranslation('contacts');
  const { firebase } = useDependencies();
  const { user, syncClient } = useSession();
  const openThread = useOpenThread();
  const showSnackbar = useSnackbar();
  const { runAction } = useOnlineAction();

  async function addContact(threadId: string, contact: Contact): Promise<void> {
    const name = getPersonLabel(contact);
    const response = await syncClient
      .waitUntilSynced(threadId)
      .then(() => addMember(firebase, threadId, contact.email, 'editor'))
      .catch(() => null);
    if (response?.status === 'added' || response?.status === 'alreadyMember') return;
    const isInvited = response?.status === 'invited';
    showSnackbar({ message: t(isInvited ? 'chat.invited' : 'chat.notAdded', { name }) });
  }

  async function openOrCreateChat(contact: Contact): Promise<void> {
    const invitedId = await findInvitedChat(firebase, syncClient, contact.email);
    if (invitedId) return openThread(invitedId);
    const title = t('chat.title', { name: getPersonLabel(contact), userName: user.displayName });
    const threadId = syncClient.createThread('chat', createExcerpt(title, LIMITS.titleLength));
    openThread(threadId);
    // It reports its own result, and an invitation can outlast the action's timeout.
    void addContact(threadId, contact);
  }

  return async (contact) => {
    const existingId = await findDirectChat(syncClient, contact.email);
    if (existingId) return openThread(existingId);
    const failure = await runAction(() => openOrCreateChat(contact));
    if (failure !== null) showSnackbar({ message: failure });
  };
}
