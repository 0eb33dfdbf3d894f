import { z } from 'zod/v3';

import { contactSchema } from './contact';
import { contractionSchema } from './contractions';
import { findRunningSession, kickSchema, kickSessionSchema } from './kicks';
import { pregnancySchema } from './pregnancy';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** The version of every stored value and of the backup file. */
export const FORMAT_VERSION = 1;

/** Android accepts a value of more than about 2 MB and then rejects every read of it. */
const MAX_RECORD_BYTES = 1_800_000;

/**
 * The key order is the write order. kickSessions precedes kicks, so a finished session is stored
 * before its kicks are removed. settings is last, so Welcome never shows while data remains.
 */
export const recordsSchema = z.object({
  /** Newest first. */
  kickSessions: z.array(kickSessionSchema),
  /** The running session's kicks, oldest first. */
  kicks: z.array(kickSchema),
  /** Newest first. */
  contractions: z.array(contractionSchema),
  contact: contactSchema.nullable(),
  pregnancy: pregnancySchema.nullable(),
  settings: settingsSchema,
});

export type Records = z.infer<typeof recordsSchema>;
export type RecordName = keyof Records;

export const RECORD_NAMES: RecordName[] = recordsSchema.keyof().options;

export const EMPTY_RECORDS: Records = {
  kickSessions: [],
  kicks: [],
  contractions: [],
  contact: null,
  pregnancy: null,
  settings: DEFAULT_SETTINGS,
};

/** Kicks outlive their session when the app stops between the two writes of Finish. */
export function dropOrphanedKicks(records: Records): Records {
  const runningSessionId = findRunningSession(records.kickSessions)?.id;
  return { ...records, kicks: records.kicks.filter(kick => kick.sessionId === runningSessionId) };
}

export function isRecordEmpty(record: Records[RecordName]): boolean {
  return record === null || (Array.isArray(record) && record.length === 0);
}

export function hasUserData(records: Records): boolean {
  return RECORD_NAMES.some(name => name !== 'settings' && !isRecordEmpty(records[name]));
}

export function serializeRecord(record: Records[RecordName]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: record });
}

export function exceedsStorageLimit(serializedRecord: string): boolean {
  return new TextEncoder().encode(serializedRecord).length > MAX_RECORD_BYTES;
}
