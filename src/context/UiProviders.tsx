import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../locales';
import { AppearanceProvider } from './AppearanceContext';
import { SnackbarProvider } from './SnackbarContext';

/** Everything that the shared components need: strings, theme, gestures, insets and overlays. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              <SnackbarProvider>
                <Portal.Host>{children}</Portal.Host>
              </SnackbarProvider>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}
