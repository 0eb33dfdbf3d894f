import { useCallback, useEffect, useState } from 'react';

import type { Services } from 'src/services/types';
import { loadAppStore, type AppStore } from 'src/stores/appStore';

type StartupState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; appStore: AppStore };

export function useStartup(services: Services): [state: StartupState, retryStartup: () => void] {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  const loadStore = useCallback(() => {
    loadAppStore(services).then(
      appStore => setState({ status: 'ready', appStore }),
      (error: unknown) => {
        services.logError(error);
        setState({ status: 'failed' });
      },
    );
  }, [services]);

  useEffect(loadStore, [loadStore]);
  return [state, loadStore];
}
