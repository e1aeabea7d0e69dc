import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { registerLocale } from '../../domain/spreadsheet/numberFormats';
import { createSearchIndex, type SearchIndex } from '../../services/search/searchIndex';

/** An index that keeps the threads it has read until the app goes to the background. */
export function useSearchIndex(): SearchIndex {
  const { syncClient } = useSession();
  const [index] = useState(() => createSearchIndex(syncClient, registerLocale(getLocales()[0])));

  useEffect(() => {
    // A phone terminates the background apps that hold the most memory first.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') index.clear();
    });
    return () => subscription.remove();
  }, [index]);

  return index;
}
