import backupFixture from './fixtures/backup-v1.json';

/** What the file picker returns for a file that holds content, a string or a Buffer. */
export function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return { sizeBytes: bytes.length, readText: jest.fn(async () => bytes.toString('utf8')) };
}

/** The version 1 fixture as text, with recordOverrides replacing its records of the same name. */
export function createBackupText(recordOverrides = {}) {
  return JSON.stringify({
    ...backupFixture,
    records: { ...backupFixture.records, ...recordOverrides },
  });
}
