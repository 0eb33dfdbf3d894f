import {
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupParseResult,
} from 'src/domain/backup';
import { RECORD_NAMES } from 'src/domain/records';
import { renderReport } from 'src/report/renderReport';

import { getAutoFinishChanges } from './kickActions';
import type { ActionContext } from './types';
import { selectWidgetSource } from './widgetSource';

export interface DataActions {
  retrySave(): void;
  shareReport(): Promise<void>;
  shareBackup(): Promise<void>;
  /** Resolves to null when the user cancels. Changes no record. */
  pickBackup(): Promise<BackupParseResult | null>;
  /** Resolves after the last write, or after the failure that sets saveError. */
  restoreBackup(backup: Backup): Promise<void>;
  /** Rejects when anything could not be removed. */
  deleteAllData(): Promise<void>;
}

export function createDataActions({
  store,
  services,
  saveRecords,
  purgeRecords,
}: ActionContext): DataActions {
  const { clock, files, widget } = services;

  return {
    retrySave: () => void saveRecords({}),

    async shareReport() {
      const state = store.getState();
      const { timeZone, locale, currentDate } = state;
      const html = renderReport({ records: state, now: clock.getNow(), timeZone, locale });
      await files.sharePdf(`tenmoon-report-${currentDate}.pdf`, html);
    },

    async shareBackup() {
      const state = store.getState();
      const json = serializeBackup(state, clock.getNow());
      await files.shareJson(`tenmoon-backup-${state.currentDate}.json`, json);
    },

    async pickBackup() {
      const file = await files.pickFile();
      if (!file) return null;
      if (file.sizeBytes > MAX_BACKUP_BYTES) return { error: 'fileTooLarge' };
      return parseBackup(await file.readText());
    },

    restoreBackup({ records }) {
      const disclaimerAcceptedAt =
        records.settings.disclaimerAcceptedAt ?? store.getState().settings.disclaimerAcceptedAt;
      store.setState({ corruptRecordNames: [] });
      return saveRecords({
        ...records,
        ...getAutoFinishChanges(records, clock.getNow()),
        settings: { ...records.settings, disclaimerAcceptedAt },
      });
    },

    async deleteAllData() {
      await purgeRecords(RECORD_NAMES.filter(name => name !== 'settings'));
      await files.deleteTemporaryFiles();
      await widget.update(selectWidgetSource(store.getState()));
      // Purging settings opens Welcome, which must not show while any data remains. The other
      // records are purged again, because the user can save one during the two calls above.
      await purgeRecords(RECORD_NAMES);
      store.setState({ saveError: null });
    },
  };
}
