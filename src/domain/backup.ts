import { z } from 'zod/v3';

import { instantSchema, type Instant } from './instant';
import { parseJson } from './json';
import { findRunningSession } from './kicks';
import {
  dropOrphanedKicks,
  exceedsStorageLimit,
  FORMAT_VERSION,
  RECORD_NAMES,
  recordsSchema,
  serializeRecord,
  type Records,
} from './records';

export const MAX_BACKUP_BYTES = 5_000_000;
const BACKUP_FORMAT = 'tenmoon-backup';
/** A UTF-8 decoder substitutes this character for bytes that it cannot decode. */
const REPLACEMENT_CHARACTER = '\uFFFD';

function hasUniqueIds(rows: { id: string }[]): boolean {
  return new Set(rows.map(row => row.id)).size === rows.length;
}

function areRecordsConsistent({ kickSessions, kicks, contractions }: Records): boolean {
  const runningSession = findRunningSession(kickSessions);
  return (
    [kickSessions, kicks, contractions].every(hasUniqueIds) &&
    kickSessions.every(session => session.state === 'finished' || session === runningSession) &&
    contractions.filter(contraction => contraction.endedAt === null).length <= 1
  );
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

const backupSchema = headerSchema.extend({
  version: z.literal(FORMAT_VERSION),
  exportedAt: instantSchema,
  records: recordsSchema.refine(areRecordsConsistent).transform(dropOrphanedKicks),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupError =
  | 'fileTooLarge'
  | 'notText'
  | 'empty'
  | 'truncated'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidRecords'
  | 'overStorageLimit';

export type BackupParseResult =
  { backup: Backup; error?: never } | { backup?: never; error: BackupError };

export function serializeBackup(records: Records, exportedAt: Instant): string {
  const json = JSON.stringify({
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    exportedAt,
    records: Object.fromEntries(RECORD_NAMES.map(name => [name, records[name]])),
  });
  // Escaped, so that a literal one in a backup always indicates lost text.
  return json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function getSyntaxError(text: string): BackupError {
  if (text.includes('\u0000')) return 'notText';
  const startsAsJsonObject = /^\{\s*("|$)/.test(text);
  return startsAsJsonObject || text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'notBackup';
}

/** Accepts the file whole or not at all. */
export function parseBackup(fileText: string): BackupParseResult {
  // trim() also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { error: 'empty' };

  const json = parseJson(text);
  if (json === undefined) return { error: getSyntaxError(text) };

  const { data: header } = headerSchema.safeParse(json);
  if (!header) return { error: 'notBackup' };
  if (typeof header.version === 'number' && header.version > FORMAT_VERSION) {
    return { error: 'newerVersion' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) return { error: 'notText' };

  const { data: backup } = backupSchema.safeParse(json);
  if (!backup) return { error: 'invalidRecords' };
  const isOverLimit = Object.values(backup.records).map(serializeRecord).some(exceedsStorageLimit);
  return isOverLimit ? { error: 'overStorageLimit' } : { backup };
}
