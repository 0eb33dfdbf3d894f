import * as fc from 'fast-check';

import { addMinutes, buildContractions, buildFinishedSession } from 'dev/samples/sampleRecords';
import { addCalendarDays } from 'src/domain/calendarDate';
import { createPregnancy } from 'src/domain/pregnancy';
import { createPickedFile } from 'test/backupFiles';
import { getRecords, loadStoredRecords, openStore } from 'test/openStore';
import {
  BIRTH_OUTCOME,
  buildRunningRecords,
  CONTACT,
  NOW,
  STOPPED_OUTCOME,
} from 'test/recordBuilders';

const instantArbitrary = fc.nat(400_000).map(minutesAgo => addMinutes(NOW, -minutesAgo));

const noteArbitrary = fc.oneof(
  fc.constantFrom(null, '<b>&"\\\n👩‍👩‍👧', '🙂'.repeat(200)),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 200, size: 'max' }),
);

const sessionArbitrary = fc
  .tuple(
    fc.tuple(instantArbitrary, fc.nat(30), fc.nat(720)),
    fc.record({ note: noteArbitrary, isAutoFinished: fc.boolean() }),
  )
  .map(([parameters, fields]) => ({ ...buildFinishedSession(...parameters), ...fields }));

const methodArbitrary = fc.oneof(
  fc.record({ method: fc.constant('lmp'), cycleLengthDays: fc.integer({ min: 21, max: 35 }) }),
  fc.record({ method: fc.constant('ultrasound'), scanWeeks: fc.nat(41), scanDays: fc.nat(6) }),
  fc.record({ method: fc.constantFrom('conception', 'ivf3', 'ivf5', 'dueDate') }),
);

const pregnancyArbitrary = fc
  .record({
    methodFields: methodArbitrary,
    inputDate: fc.nat(280).map(dayCount => addCalendarDays('2025-07-25', dayCount)),
    outcome: fc.constantFrom(null, BIRTH_OUTCOME, STOPPED_OUTCOME),
    previousPregnancyEndedAt: fc.option(instantArbitrary),
  })
  .map(({ methodFields, inputDate, ...fields }) => {
    const input = { inputDate, cycleLengthDays: null, scanWeeks: null, scanDays: null };
    return { ...createPregnancy({ ...input, ...methodFields }, 'pregnancy', NOW), ...fields };
  });

const recordsArbitrary = fc
  .record({
    running: fc.option(fc.nat(20).map(buildRunningRecords), { freq: 2 }),
    finishedSessions: fc.array(sessionArbitrary),
    contractions: fc.array(fc.integer({ min: 1, max: 600 })).map(minutesAgo =>
      buildContractions(
        NOW,
        minutesAgo.toSorted((first, second) => first - second),
      ),
    ),
    runningContractions: fc.subarray([{ id: 'running', startedAt: NOW, endedAt: null }]),
    contact: fc.constantFrom(null, CONTACT, { name: '', phoneNumber: '555.010.0199 x12' }),
    pregnancy: fc.option(pregnancyArbitrary),
    settings: fc.record({
      theme: fc.constantFrom('system', 'light', 'dark'),
      units: fc.constantFrom('metric', 'imperial'),
      disclaimerAcceptedAt: instantArbitrary,
      careSchedule: fc.constantFrom(null, 'us', 'uk'),
    }),
  })
  .map(({ running, finishedSessions, runningContractions, contractions, ...records }) => ({
    ...records,
    kickSessions: [...(running?.kickSessions ?? []), ...finishedSessions],
    kicks: running?.kicks ?? [],
    contractions: [...runningContractions, ...contractions],
  }));

describe('back up, delete all data and restore', () => {
  it('gives back the same records, in memory and in storage', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async records => {
      const { store, actions, services, storage } = await openStore({ records });
      await actions.shareBackup();
      const [, json] = services.files.shareJson.mock.lastCall;

      await actions.deleteAllData();
      expect(storage.entries.size).toBe(0);

      actions.acceptDisclaimer();
      services.files.pickFile.mockResolvedValue(createPickedFile(json));
      const { backup } = await actions.pickBackup();
      await actions.restoreBackup(backup);
      expect(getRecords(store)).toEqual(records);
      expect(await loadStoredRecords(storage)).toEqual(records);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
