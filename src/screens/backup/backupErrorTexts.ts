import type { BackupError } from 'src/domain/backup';

const FIND_BACKUP = 'Nothing was changed. Look for a file named “tenmoon-backup” with a date.';
const COPY_AGAIN = 'Nothing was changed. Copy the file again, or make a new backup.';

export const BACKUP_ERROR_TEXTS: Record<BackupError, { title: string; text: string }> = {
  fileTooLarge: { title: 'This file is over the 5 MB limit', text: FIND_BACKUP },
  notText: {
    title: 'This file isn’t readable text',
    text: 'Nothing was changed. It may be a photo or a document. If you edited your backup, save it again as UTF-8.',
  },
  empty: { title: 'This file is empty', text: COPY_AGAIN },
  truncated: { title: 'This file is cut off or damaged', text: COPY_AGAIN },
  notBackup: { title: 'This file isn’t a Tenmoon backup', text: FIND_BACKUP },
  newerVersion: {
    title: 'This backup is from a newer Tenmoon',
    text: 'Nothing was changed. Update the app, then try again.',
  },
  invalidRecords: { title: 'Some entries in this backup are damaged', text: COPY_AGAIN },
  overStorageLimit: {
    title: 'This backup holds more than Tenmoon can store',
    text: 'Nothing was changed. Delete some older sessions on the other phone, then make a new backup.',
  },
};
