import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { SystemAppearance } from './src/components/common/SystemAppearance';
import { DependenciesContext } from './src/context/DependenciesContext';
import { SessionProvider } from './src/context/SessionContext';
import { UiProviders } from './src/context/UiProviders';
import { SessionRouter } from './src/navigation/SessionRouter';
import type { Dependencies } from './src/services/dependencies';
import { fontAssets } from './src/styles/fontAssets';

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // If the fonts fail to load, the app runs with the system's.
  const canRender = areFontsLoaded || fontError !== null;

  return (
    <DependenciesContext value={dependencies}>
      <UiProviders>
        <SystemAppearance />
        <SessionProvider>
          {canRender && <SessionRouter onReady={SplashScreen.hide} />}
        </SessionProvider>
      </UiProviders>
    </DependenciesContext>
  );
}
