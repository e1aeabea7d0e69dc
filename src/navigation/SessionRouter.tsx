import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen } from '../components/common';
import { useSessionActions, useSessionState } from '../context/SessionContext';
import { DisplayNameScreen } from '../screens/DisplayNameScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { MainNavigator } from './MainNavigator';
import { useEntryState } from './useEntryState';

/** Shows the part of the app that the session's state allows. */
export function SessionRouter({ onReady }: { onReady: () => void }): ReactElement {
  const state = useSessionState();
  const { start } = useSessionActions();
  const isNamed = state.status === 'signedIn' && state.user.displayName !== '';
  const { entryState, resetToInbox } = useEntryState(isNamed);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) onReady();
  }, [isLoading, onReady]);

  function renderSession(): ReactElement {
    switch (state.status) {
      case 'loading':
        return <Screen background="surface">{null}</Screen>;
      case 'signedOut':
        return <SignInScreen />;
      case 'inOtherTab':
        return <RecoveryScreen cause="otherTab" onRecover={start} />;
      case 'failed':
        return <RecoveryScreen cause="storageFailure" onRecover={start} />;
      case 'signedIn':
        return isNamed ? <MainNavigator initialState={entryState} /> : <DisplayNameScreen />;
    }
  }

  // The boundary is below the session, so pending edits keep syncing behind the recovery screen.
  return (
    <ErrorBoundary
      onReset={resetToInbox}
      resetKeys={[state.status]}
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen cause="renderError" onRecover={() => resetErrorBoundary()} />
      )}
    >
      {renderSession()}
    </ErrorBoundary>
  );
}
