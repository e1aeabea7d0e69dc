import { useEffect, useMemo, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import type { Person } from '../../domain/members/people';
import { listCollaborators } from '../../services/collaborators';
import { useContacts } from '../contacts/useContacts';

/** The user's collaborators, then their contacts. */
export function useKnownPeople(): readonly Person[] {
  const { syncClient } = useSession();
  const { contacts } = useContacts();
  const [collaborators, setCollaborators] = useState<readonly Person[]>([]);

  useEffect(() => {
    // Without suggestions, a typed address still works.
    listCollaborators(syncClient).then(setCollaborators, () => undefined);
  }, [syncClient]);

  return useMemo(() => [...collaborators, ...contacts], [collaborators, contacts]);
}
