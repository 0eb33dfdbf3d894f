import type { StoreApi } from 'zustand/vanilla';

import type { CalendarDate } from 'src/domain/calendarDate';
import type { RecordName, Records } from 'src/domain/records';
import type { Services } from 'src/services/types';

export interface ClockState {
  currentDate: CalendarDate;
  currentHour: number;
  timeZone: string;
  locale: string;
}

export type SaveError = 'writeFailed' | 'overStorageLimit';

export interface StoreState extends Records, ClockState {
  /** Records that were invalid at launch and that their screens still report. */
  corruptRecordNames: RecordName[];
  saveError: SaveError | null;
}

export interface ActionContext {
  store: StoreApi<StoreState>;
  services: Services;
  /** Updates memory at once, then storage. Never rejects: a failure sets saveError. */
  saveRecords(changes: Partial<Records>): Promise<void>;
  /** Removes each record from storage, then from memory. Rejects at the first failure. */
  purgeRecords(names: RecordName[]): Promise<void>;
}
