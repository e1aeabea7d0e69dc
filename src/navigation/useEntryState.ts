import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { parseThreadLink } from '../utils/threadLinks';

const INBOX_STATE: InitialState = { routes: [{ name: 'Tabs' }] };

interface NavigationEntry {
  entryState: InitialState | undefined;
  resetToInbox: () => void;
}

/**
 * The navigation state to start in after signing in. `undefined` follows the launch URL, which
 * applies to the first session only. A thread link that arrives during sign-in takes precedence.
 */
export function useEntryState(isNavigatorMounted: boolean): NavigationEntry {
  const [entryState, setEntryState] = useState<InitialState>();

  useEffect(() => {
    if (isNavigatorMounted) return () => setEntryState(INBOX_STATE);
    // A browser loads the page again for each link.
    if (Platform.OS === 'web') return;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const threadId = parseThreadLink(url);
      if (threadId === null) return;
      setEntryState({ routes: [...INBOX_STATE.routes, { name: 'Thread', params: { threadId } }] });
    });
    return () => subscription.remove();
  }, [isNavigatorMounted]);

  return { entryState, resetToInbox: () => setEntryState(INBOX_STATE) };
}
