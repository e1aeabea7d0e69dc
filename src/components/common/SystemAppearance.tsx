import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useAppTheme } from '../../styles/theme';

/** Matches the status bar, and the window's background that shows during rotation, to the theme. */
export function SystemAppearance(): ReactElement {
  const { colors, dark } = useAppTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.surface);
  }, [colors.surface]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}
