import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

// Clears the tab bar with its raised button, and a composer.
const DEFAULT_CLEARANCE = 84;

/** The snackbar's distance from the bottom safe-area inset. */
export const useClearanceStore = create(() => ({ clearance: DEFAULT_CLEARANCE }));

/** Keeps the snackbar at least `height` above the inset while the caller's screen has focus. */
export function useSnackbarClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useClearanceStore.setState({ clearance: Math.max(height, DEFAULT_CLEARANCE) });
      return () => useClearanceStore.setState({ clearance: DEFAULT_CLEARANCE });
    }, [height]),
  );
}
