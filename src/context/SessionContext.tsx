import {
  createContext,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  createSessionManager,
  type Session,
  type SessionManager,
  type SessionState,
} from '../services/session/sessionManager';
import { useDependencies } from './DependenciesContext';

export type SessionActions = Pick<SessionManager, 'start' | 'signIn' | 'signOut'>;

type SessionContextValue = { state: SessionState; actions: SessionActions };

export const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const dependencies = useDependencies();
  const manager = useMemo(() => createSessionManager(dependencies), [dependencies]);
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const value = useMemo(() => ({ state, actions: manager }), [state, manager]);

  useEffect(() => {
    void manager.start();
    return () => void manager.stop();
  }, [manager]);

  return <SessionContext value={value}>{children}</SessionContext>;
}

function useSessionContext(): SessionContextValue {
  const value = use(SessionContext);
  if (!value) throw new Error('The session hooks require a SessionProvider ancestor');
  return value;
}

export function useSessionState(): SessionState {
  return useSessionContext().state;
}

export function useSessionActions(): SessionActions {
  return useSessionContext().actions;
}

/** For the screens and overlays that are mounted only while someone is signed in. */
export function useSession(): Session {
  const state = useSessionState();
  if (state.status !== 'signedIn') {
    throw new Error(`useSession requires status "signedIn", not "${state.status}"`);
  }
  return state;
}
