import type { ComponentType } from 'react';

import type { CalendarDate } from 'src/domain/calendarDate';
import type { Instant } from 'src/domain/instant';
import type { ThemePreference } from 'src/domain/settings';
import type { WidgetSource } from 'src/widget/snapshot';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  getNow(): Instant;
  /** Unaffected by changes to the device's date and time. */
  getMonotonicMs(): number;
  /** An IANA zone name. */
  getTimeZone(): string;
  /** A BCP 47 tag, which decides how dates and times are displayed. */
  getLocale(): string;
}

export interface DatePickerProps {
  label: string;
  /** Null until the user chooses a date. */
  value: CalendarDate | null;
  /** The date that the calendar opens on while value is null. */
  currentDate: CalendarDate;
  timeZone: string;
  formatDate: (date: CalendarDate) => string;
  onChange: (date: CalendarDate) => void;
}

export interface DialogText {
  title: string;
  message: string;
}

interface Confirmation extends DialogText {
  confirmLabel: string;
  /** Defaults to 'destructive'. */
  confirmStyle?: 'default' | 'destructive';
}

export interface Dialogs {
  /** Resolves to false when cancelled or dismissed. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  showMessage(text: DialogText): void;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileSharing {
  /** Opens the share sheet. Resolves whether the user shares or cancels. */
  shareJson(fileName: string, json: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Resolves to null when cancelled. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface Widget {
  update(source: WidgetSource): Promise<void>;
}

/** Everything that the app needs from its host. An entry point passes it to App. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  dialogs: Dialogs;
  files: FileSharing;
  widget: Widget;
  DatePicker: ComponentType<DatePickerProps>;
  appVersion: string;
  createId(): string;
  playHaptic(): Promise<void>;
  /** The screen stays awake while any tag is active. */
  setKeepAwake(tag: string, isActive: boolean): Promise<void>;
  /** Makes system dialogs, pickers and the keyboard follow theme. */
  setSystemTheme(theme: ThemePreference): void;
  /** Rejects when no app handles url. */
  openUrl(url: string): Promise<void>;
  /** Writes to the device's local log. */
  logError(error: unknown): void;
}
