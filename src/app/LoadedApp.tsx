import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppStoreContext } from 'src/hooks/useAppStore';
import { RootNavigator } from 'src/navigation/RootNavigator';
import { WelcomeScreen } from 'src/screens/welcome/WelcomeScreen';
import type { AppStore } from 'src/stores/appStore';

import { ErrorBoundary } from './ErrorBoundary';
import { synchronizeClock, synchronizeWidget } from './synchronization';
import { ThemeProvider } from './ThemeProvider';

interface LoadedAppProps {
  appStore: AppStore;
}

export function LoadedApp({ appStore }: LoadedAppProps): ReactNode {
  const { store, actions, services } = appStore;
  const theme = useStore(store, state => state.settings.theme);
  const isDisclaimerAccepted = useStore(
    store,
    state => state.settings.disclaimerAcceptedAt !== null,
  );
  const [isFirstSetup, setIsFirstSetup] = useState(false);

  useEffect(() => synchronizeClock(appStore), [appStore]);
  useEffect(() => synchronizeWidget(appStore), [appStore]);
  useEffect(() => services.setSystemTheme(theme), [services, theme]);

  function handleAccept(): void {
    setIsFirstSetup(true);
    actions.acceptDisclaimer();
  }

  // Welcome is outside the navigator, so no link can skip the disclaimer.
  return (
    <AppStoreContext value={appStore}>
      <ThemeProvider theme={theme}>
        <ErrorBoundary>
          {isDisclaimerAccepted ? (
            <RootNavigator isFirstSetup={isFirstSetup} />
          ) : (
            <WelcomeScreen onAccept={handleAccept} />
          )}
        </ErrorBoundary>
      </ThemeProvider>
    </AppStoreContext>
  );
}
