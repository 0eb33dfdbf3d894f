import { TextInput } from 'react-native';

import { createSequentialId } from 'dev/samples/sampleRecords';
import { systemClock } from 'src/services/systemClock';

/** The methods are Jest mock functions, so a test can inspect or fail them. */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getItem: jest.fn(async key => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: jest.fn(async key => void entries.delete(key)),
  };
}

function TextDatePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />;
}

/** The clock is the real one, driven by Jest's fake timers and the process's time zone. */
export function createTestServices(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    clock: systemClock,
    dialogs: { confirmAction: jest.fn(async () => true), showMessage: jest.fn() },
    files: {
      shareJson: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    widget: { update: jest.fn(async () => {}) },
    DatePicker: TextDatePicker,
    appVersion: '1.2.3',
    createId: createSequentialId,
    playHaptic: jest.fn(async () => {}),
    setKeepAwake: jest.fn(async () => {}),
    setSystemTheme: jest.fn(),
    openUrl: jest.fn(async () => {}),
    logError: jest.fn(),
    ...overrides,
  };
}
