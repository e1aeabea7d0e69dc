import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ThreadTarget } from '../navigation/routes';

export type OpenThread = (threadId: string, target?: ThreadTarget) => void;

/** Returns a function that pushes a thread over the current screen. */
export function useOpenThread(): OpenThread {
  const navigation = useNavigation();
  return useCallback(
    (threadId, target) => navigation.dispatch(StackActions.push('Thread', { threadId, target })),
    [navigation],
  );
}
