import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from 'src/services/types';
import type { Actions, AppStore } from 'src/stores/appStore';
import type { StoreState } from 'src/stores/types';

export const AppStoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) throw new Error('AppStoreContext has no provider above this component.');
  return appStore;
}

export function useStoreState<Selection>(selector: (state: StoreState) => Selection): Selection {
  return useStore(useAppStore().store, selector);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}
