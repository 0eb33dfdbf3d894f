import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from 'src/screens/failure/FailureScreen';
import type { Services } from 'src/services/types';
import { FONT_ASSETS } from 'src/theme/fonts';

import { LoadedApp } from './LoadedApp';
import { ThemeProvider } from './ThemeProvider';
import { useStartup } from './useStartup';

interface AppProps {
  services: Services;
}

void SplashScreen.preventAutoHideAsync();

export function App({ services }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, retryStartup] = useStartup(services);
  // After a fontError the app still opens, in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && startup.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {startup.status === 'ready' ? (
          <LoadedApp appStore={startup.appStore} />
        ) : (
          <ThemeProvider theme="system">
            <FailureScreen title="Your data couldn’t be opened" onRetry={retryStartup} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
