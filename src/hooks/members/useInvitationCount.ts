import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import type { Thread } from '../../domain/entities';
import { fetchInvitations } from '../../services/members';
import { useIsOnline } from '../sync';

/**
 * The pending invitations of a thread whose only member is its owner; 0 for any other thread, and
 * until the server has answered. It is read again on each return to the screen, such as from Share.
 */
export function useInvitationCount({ id, memberIds }: Thread): number {
  const { firebase } = useDependencies();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isUnshared = memberIds.length === 1;
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (!isUnshared || !isFocused || !isOnline) return;
    const fetchCount = async (): Promise<number> => (await fetchInvitations(firebase, id)).length;
    // The rules refuse the query until the server has the thread, which has no invitation then.
    fetchCount().then(setCount, () => undefined);
  }, [firebase, id, isFocused, isOnline, isUnshared]);

  return isUnshared ? count : 0;
}
