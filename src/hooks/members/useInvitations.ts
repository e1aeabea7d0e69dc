import { useEffect, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import type { Invitation } from '../../domain/api';
import { listenToInvitations } from '../../services/members';

export function useInvitations(threadId: string, isOwner: boolean): readonly Invitation[] {
  const { firebase } = useDependencies();
  const [invitations, setInvitations] = useState<readonly Invitation[]>([]);
  useEffect(() => {
    if (isOwner) return listenToInvitations(firebase, threadId, setInvitations);
  }, [firebase, isOwner, threadId]);
  return isOwner ? invitations : [];
}
