import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useCallback } from 'react';
import type { RootStackParamList, ThreadTarget } from '../navigation/routes';

export type OpenThread = (threadId: string, target?: ThreadTarget) => void;

/** Returns a function that pushes a thread over the current screen, unless it is that screen. */
export function useOpenThread(): OpenThread {
  const navigation = use(NavigationContainerRefContext);
  return useCallback(
    (threadId, target) => {
      // The second tap of a double tap arrives while the first one's transition still runs.
      const route = navigation?.getCurrentRoute();
      const params = route?.name === 'Thread' && (route.params as RootStackParamList['Thread']);
      const isOpen =
        params && params.threadId === threadId && (!target || target.id === params.target?.id);
      if (!isOpen) navigation?.dispatch(StackActions.push('Thread', { threadId, target }));
    },
    [navigation],
  );
}
