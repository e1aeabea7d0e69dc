import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { z } from 'zod';
import { darkTheme, lightTheme } from '../styles/theme';
import { useDependencies } from './DependenciesContext';

const STORAGE_KEY = 'sheaf:appearance';
const preferenceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type AppearancePreference = z.infer<typeof preferenceSchema>;

interface AppearanceSetting {
  preference: AppearancePreference;
  setPreference: (preference: AppearancePreference) => void;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage } = useDependencies();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<AppearancePreference>('system');
  const scheme = preference === 'system' ? systemScheme : preference;

  // Without working storage, the preference lasts until the app closes.
  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (storedValue) => setPreference(preferenceSchema.parse(storedValue)),
      () => undefined,
    );
  }, [storage]);

  // Native views, such as pickers and the share sheet, follow the preference too.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  const setting = useMemo<AppearanceSetting>(
    () => ({
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        storage.setItem(STORAGE_KEY, nextPreference).catch(() => undefined);
      },
    }),
    [preference, storage],
  );

  return (
    <AppearanceContext value={setting}>
      <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>{children}</PaperProvider>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance requires an AppearanceProvider ancestor');
  return setting;
}
