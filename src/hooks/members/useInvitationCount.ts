import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import type { Thread } from '../../domain/entities';
import { fetchInvitations } from '../../services/members';
import { useIsOnline } from '../sync';

/**
 * The number of pending invitations to a thread whose only member is its owner. It is null for any
 * other thread, and until the server has answered, since the device does not store invitations.
 */
export function useInvitationCount({ id, memberIds, version }: Thread): number | null {
  const { firebase } = useDependencies();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isUnshared = memberIds.length === 1;
  const isOnServer = version > 0;
  const [count, setCount] = useState(isOnServer ? null : 0);
  // A screen above this one, such as Share, can change the invitations.
  if (!isFocused && isOnServer && count !== null) setCount(null);

  useEffect(() => {
    if (!isUnshared || !isOnServer || !isFocused || !isOnline) return;
    const fetchCount = async (): Promise<number> => (await fetchInvitations(firebase, id)).length;
    fetchCount().then(setCount, () => undefined);
  }, [firebase, id, isFocused, isOnServer, isOnline, isUnshared]);

  return isUnshared ? count : null;
}
