import type { Contact } from 'src/domain/contact';
import type { Settings } from 'src/domain/settings';

import type { ActionContext } from './types';

export interface SettingsActions {
  updateSettings(changes: Partial<Settings>): void;
  acceptDisclaimer(): void;
  setContact(contact: Contact | null): void;
}

export function createSettingsActions({
  store,
  services,
  saveRecords,
}: ActionContext): SettingsActions {
  function updateSettings(changes: Partial<Settings>): void {
    void saveRecords({ settings: { ...store.getState().settings, ...changes } });
  }

  return {
    updateSettings,
    acceptDisclaimer: () => updateSettings({ disclaimerAcceptedAt: services.clock.getNow() }),
    setContact: contact => void saveRecords({ contact }),
  };
}
