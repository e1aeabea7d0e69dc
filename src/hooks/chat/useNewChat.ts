import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { LIMITS } from '../../domain/limits';
import type { Person } from '../../domain/members/people';
import { getPersonLabel } from '../../domain/names';
import { addMember } from '../../services/members';
import { describeAddResult } from '../../utils/describeAddResult';
import { useOnlineAction } from '../useOnlineAction';

interface NewChat {
  name: string;
  setName: (name: string) => void;
  nameError: string | null;
  /** The people who are still to be added. */
  people: readonly Person[];
  selectPerson: (person: Person) => void;
  deselectPerson: (email: string) => void;
  /** Set once the chat exists, so that a retry only adds the remaining people. */
  threadId: string | null;
  isCreating: boolean;
  error: string | null;
  /**
   * Resolves with the thread id when the chat has all its people, and otherwise with null.
   * `typedPeople` were selected in the same event, so they are not in `people` yet.
   */
  createChat: (typedPeople: readonly Person[]) => Promise<string | null>;
}

export function useNewChat(): NewChat {
  const { t } = useTranslation(['chat', 'common']);
  const { firebase } = useDependencies();
  const { syncClient } = useSession();
  const showSnackbar = useSnackbar();
  const { runAction } = useOnlineAction();
  const [name, setName] = useState('');
  const [people, setPeople] = useState<readonly Person[]>([]);
  const [threadId, setThreadId] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const title = name.trim();
  const excessLength = title.length - LIMITS.titleLength;

  function deselectPerson(email: string): void {
    setPeople((current) => current.filter((person) => person.email !== email));
  }

  function selectPerson(person: Person): void {
    setPeople((current) => [...current.filter(({ email }) => email !== person.email), person]);
  }

  /** Returns the reason for the first failure, or null. */
  async function addPeople(chatId: string, newMembers: readonly Person[]): Promise<string | null> {
    const invitees: Person[] = [];
    for (const person of newMembers) {
      let refusal: string | null = null;
      const addPerson = async (): Promise<void> => {
        const response = await addMember(firebase, chatId, person.email, 'editor');
        if (response.status === 'threadFull' || response.status === 'rateLimited') {
          refusal = describeAddResult(response, person);
          return;
        }
        if (response.status === 'invited') invitees.push(person);
        deselectPerson(person.email);
      };
      const failure = await runAction(addPerson, { threadId: chatId });
      if (failure !== null) return t('newChat.addFailed');
      if (refusal !== null) return refusal;
    }
    const [invitee] = invitees;
    if (invitee) {
      const values = { count: invitees.length, name: getPersonLabel(invitee) };
      showSnackbar({ message: t('newChat.invited', values) });
    }
    return null;
  }

  async function createChat(typedPeople: readonly Person[]): Promise<string | null> {
    const newMembers = [...people, ...typedPeople];
    setHasSubmitted(true);
    if (title === '' || excessLength > 0) return null;
    if (newMembers.length > 0 && !syncClient.status.getState().isOnline) {
      setError(t('common:needsConnection'));
      return null;
    }

    const chatId = threadId ?? syncClient.createThread('chat', title);
    setThreadId(chatId);
    setError(null);
    setIsCreating(true);
    const failure = await addPeople(chatId, newMembers);
    setError(failure);
    setIsCreating(false);
    return failure === null ? chatId : null;
  }

  function getNameError(): string | null {
    if (excessLength > 0) return t('common:charactersOver', { count: excessLength });
    return hasSubmitted && title === '' ? t('newChat.nameRequired') : null;
  }

  return {
    name,
    setName,
    nameError: getNameError(),
    people,
    selectPerson,
    deselectPerson,
    threadId,
    isCreating,
    error,
    createChat,
  };
}
