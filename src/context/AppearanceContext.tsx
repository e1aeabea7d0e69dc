import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from '../styles/theme';

export type AppearancePreference = 'system' | 'light' | 'dark';

interface AppearanceSetting {
  preference: AppearancePreference;
  setPreference: (preference: AppearancePreference) => void;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<AppearancePreference>('system');
  const setting = useMemo(() => ({ preference, setPreference }), [preference]);
  const scheme = preference === 'system' ? systemScheme : preference;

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
