import { serializeRecord } from 'src/domain/records';
import { createRecordStorage, StorageLimitError } from 'src/services/recordStorage';
import { createMemoryStorage } from 'test/createTestServices';

const MAX_NOTE_BYTES = 1_800_000 - serializeRecord([{ note: '' }]).length;

function writeNote(storage, note) {
  return createRecordStorage(storage).writeRecord('kickSessions', [{ note }]);
}

describe('the storage limit', () => {
  it('allows a value of exactly 1.8 MB', async () => {
    const storage = createMemoryStorage();
    await writeNote(storage, 'a'.repeat(MAX_NOTE_BYTES));
    expect(storage.entries.get('tenmoon.kickSessions')).toHaveLength(1_800_000);
  });

  it.each([
    ['one byte past 1.8 MB', 'a', MAX_NOTE_BYTES + 1],
    ['past 1.8 MB in bytes but not in characters', '胎', 600_000],
  ])('refuses to write a value %s', async (_, character, characterCount) => {
    const storage = createMemoryStorage();
    const note = character.repeat(characterCount);
    await expect(writeNote(storage, note)).rejects.toThrow(StorageLimitError);
    expect(storage.setItem).not.toHaveBeenCalled();
  });
});
