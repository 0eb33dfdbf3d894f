import type { StoreApi } from 'zustand/vanilla';

import type { Services } from 'src/services/types';

import { loadActionContext } from './actionContext';
import { createContractionActions, type ContractionActions } from './contractionActions';
import { createDataActions, type DataActions } from './dataActions';
import { createKickActions, type KickActions } from './kickActions';
import { createPregnancyActions, type PregnancyActions } from './pregnancyActions';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import type { StoreState } from './types';

export type Actions = SettingsActions &
  PregnancyActions &
  KickActions &
  ContractionActions &
  DataActions;

export interface AppStore {
  store: StoreApi<StoreState>;
  actions: Actions;
  services: Services;
}

export async function loadAppStore(services: Services): Promise<AppStore> {
  const context = await loadActionContext(services);
  const actions: Actions = {
    ...createSettingsActions(context),
    ...createPregnancyActions(context),
    ...createKickActions(context),
    ...createContractionActions(context),
    ...createDataActions(context),
  };
  actions.finishExpiredKickSession();
  return { store: context.store, actions, services };
}
