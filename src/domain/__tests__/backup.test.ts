import { buildRunningSession } from 'dev/samples/sampleRecords';
import { parseBackup, serializeBackup } from 'src/domain/backup';
import { createBackupText } from 'test/backupFiles';
import backupFixture from 'test/fixtures/backup-v1.json';
import { buildYesterdaySession, NOW } from 'test/recordBuilders';

const { records } = backupFixture;
const INDENTED_TEXT = JSON.stringify(backupFixture, null, 2);

function reverseKeys(_, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('parseBackup', () => {
  it.each([
    ['a byte order mark', `\uFEFF${INDENTED_TEXT}`],
    ['CRLF line endings', INDENTED_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backupFixture, null, '\t')],
    ['no indentation', JSON.stringify(backupFixture)],
    ['another key order', JSON.stringify(backupFixture, reverseKeys)],
    ['surrounding blank lines', `\n${INDENTED_TEXT}\n\n`],
    ['escaped accents', INDENTED_TEXT.replace('é', '\\u00e9')],
  ])('reads the whole version 1 backup after a re-save with %s', (_, text) => {
    expect(parseBackup(text)).toEqual({ backup: backupFixture });
  });

  it.each(['latin1', 'utf16le'])('rejects a re-save in %s as unreadable text', encoding => {
    const text = createBackupText({
      kickSessions: [buildYesterdaySession(1, 1, { note: 'Café' })],
    });
    expect(parseBackup(Buffer.from(text, encoding).toString('utf8'))).toEqual({ error: 'notText' });
  });

  it('reads its own backup of a note that contains the replacement character', () => {
    const kickSessions = [buildYesterdaySession(1, 1, { note: 'Pasted \uFFFD \\\uFFFD' })];
    const { backup } = parseBackup(serializeBackup({ ...records, kickSessions }, NOW));
    expect(backup.records.kickSessions).toEqual(kickSessions);
  });

  it('reports a file that is cut off at any byte as truncated', () => {
    const bytes = Buffer.from(createBackupText());
    const errors = Array.from(
      { length: bytes.length - 1 },
      (_, index) => parseBackup(bytes.toString('utf8', 0, index + 1)).error,
    );
    expect([...new Set(errors)]).toEqual(['truncated']);
  });

  it.each([
    ['a line above it', `// May backup\n${INDENTED_TEXT}`],
    ['a mail signature below it', `${INDENTED_TEXT}\nSent from my phone`],
  ])('reports a backup with %s as damaged', (_, text) => {
    expect(parseBackup(text)).toEqual({ error: 'truncated' });
  });

  it.each(['null', '[]', '42', 'Shopping list', '{"format":"other-app","version":2}'])(
    'reports %s as not a backup',
    text => {
      expect(parseBackup(text)).toEqual({ error: 'notBackup' });
    },
  );

  it('reports a file of white space as empty', () => {
    expect(parseBackup('\uFEFF \r\n')).toEqual({ error: 'empty' });
  });

  it('reports a newer version whose records have an unknown structure', () => {
    const text = JSON.stringify({ format: 'tenmoon-backup', version: 2, tables: [] });
    expect(parseBackup(text)).toEqual({ error: 'newerVersion' });
  });

  it.each([
    ['one invalid session', { kickSessions: [...records.kickSessions, { id: 'invalid' }] }],
    ['a duplicated kick', { kicks: [...records.kicks, records.kicks[0]] }],
    ['two running sessions', { kickSessions: [buildRunningSession(NOW), ...records.kickSessions] }],
    [
      'two running contractions',
      { contractions: records.contractions.map(row => ({ ...row, endedAt: null })) },
    ],
    ['an impossible date', { pregnancy: { ...records.pregnancy, inputDate: '2026-02-30' } }],
    ['a number that cannot be dialed', { contact: { name: '', phoneNumber: 'midwife' } }],
    ['a missing list', { contractions: undefined }],
  ])('rejects the whole backup for %s', (_, recordOverrides) => {
    expect(parseBackup(createBackupText(recordOverrides))).toEqual({ error: 'invalidRecords' });
  });
});
