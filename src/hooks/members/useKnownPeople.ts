import { useEffect, useMemo, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import type { Person } from '../../domain/members/people';
import { listCollaborators, listInvitees } from '../../services/collaborators';
import { useContacts } from '../contacts/useContacts';
import { useInbox } from '../sync';

/** The user's collaborators, then their contacts, then the people whom they recently invited. */
export function useKnownPeople(): readonly Person[] {
  const { firebase } = useDependencies();
  const { syncClient } = useSession();
  const { contacts } = useContacts();
  const [collaborators, setCollaborators] = useState<readonly Person[]>([]);
  const [invitees, setInvitees] = useState<readonly Person[]>([]);

  // On a new device, the members of a thread are known only once it has been fetched.
  const fetchedThreadCount = useInbox().items.filter(({ lastEvent }) => lastEvent !== null).length;

  useEffect(() => {
    let isCurrent = true;
    listCollaborators(syncClient).then(
      (people) => isCurrent && setCollaborators(people),
      // Without suggestions, a typed address still works.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchedThreadCount, syncClient]);

  useEffect(() => {
    void listInvitees(firebase, syncClient).then(setInvitees);
  }, [firebase, syncClient]);

  return useMemo(
    () => [...collaborators, ...contacts, ...invitees],
    [collaborators, contacts, invitees],
  );
}
