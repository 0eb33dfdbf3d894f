import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppStoreContext } from 'src/hooks/useAppStore';
import { DisclaimerGuard } from 'src/navigation/DisclaimerGuard';
import type { AppStore } from 'src/stores/appStore';

import { ErrorBoundary } from './ErrorBoundary';
import { synchronizeClock, synchronizeWidget } from './synchronization';
import { ThemeProvider } from './ThemeProvider';

interface LoadedAppProps {
  appStore: AppStore;
}

export function LoadedApp({ appStore }: LoadedAppProps): ReactNode {
  const { store, services } = appStore;
  const theme = useStore(store, state => state.settings.theme);

  useEffect(() => synchronizeClock(appStore), [appStore]);
  useEffect(() => synchronizeWidget(appStore), [appStore]);
  useEffect(() => services.setSystemTheme(theme), [services, theme]);

  return (
    <AppStoreContext value={appStore}>
      <ThemeProvider theme={theme}>
        <ErrorBoundary>
          <DisclaimerGuard />
        </ErrorBoundary>
      </ThemeProvider>
    </AppStoreContext>
  );
}
