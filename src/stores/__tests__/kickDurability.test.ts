import * as fc from 'fast-check';

import { flushWrites, getRecords, loadStoredRecords, openStore } from 'test/openStore';
import { buildRunningRecords, buildYesterdaySession } from 'test/recordBuilders';
import {
  delayWrites,
  failWrites,
  interceptWrites,
  logWrites,
  suspendWrites,
} from 'test/storageFaults';

const PAST_SESSION = buildYesterdaySession(1, 1);
const INITIAL_RECORDS = { kickSessions: [PAST_SESSION] };

const STEPS = {
  start: ({ actions }) => actions.startKickSession(),
  kick: ({ actions }) => actions.recordKick(),
  undo: ({ actions }) => actions.undoKick(),
  finish: ({ actions }) => actions.finishKickSession(),
  // The list of sessions is reachable only after Finish.
  delete: ({ actions, store }) => {
    actions.finishKickSession();
    actions.deleteKickSession(store.getState().kickSessions.at(-1)?.id);
  },
};

const SCENARIO = ['start', 'kick', 'kick', 'undo', 'kick', 'finish', 'delete'];

/** Each write of SCENARIO, with the sessions that storage holds just before it. */
const WRITES = [
  ['the first write of Start', ['finished: 60']],
  ['the second write of Start', ['running: ', 'finished: 60']],
  ['the write of the first kick', ['running: ', 'finished: 60']],
  ['the write of the second kick', ['running: 1', 'finished: 60']],
  ['the write of Undo', ['running: 1,2', 'finished: 60']],
  ['the write of the kick after Undo', ['running: 1', 'finished: 60']],
  ['the first write of Finish', ['running: 1,4', 'finished: 60']],
  ['the second write of Finish', ['finished: 1,4', 'finished: 60']],
  ['the write of Delete', ['finished: 1,4', 'finished: 60']],
].map(([name, storedSessions], writeIndex) => ({ name, storedSessions, writeIndex }));

/** Each session as its state and the seconds from its start to each kick. */
function describeSessions({ kickSessions, kicks }) {
  return kickSessions.map(({ state, startedAt, kickOffsetsMs }) => {
    const offsetsMs =
      kickOffsetsMs ?? kicks.map(({ at }) => Date.parse(at) - Date.parse(startedAt));
    return `${state}: ${offsetsMs.map(offsetMs => offsetMs / 1000)}`;
  });
}

async function describeStoredSessions(storage) {
  return describeSessions(await loadStoredRecords(storage));
}

/** Runs one step a second. */
async function runSteps(appStore, stepNames) {
  for (const stepName of stepNames) {
    STEPS[stepName](appStore);
    await jest.advanceTimersByTimeAsync(1000);
  }
}

/** Returns the store after SCENARIO, and the return value of prepareStorage. */
async function runScenario(prepareStorage) {
  const appStore = await openStore({ records: INITIAL_RECORDS });
  const result = prepareStorage(appStore.storage);
  await runSteps(appStore, SCENARIO);
  return [appStore, result];
}

describe('start, kick, undo, finish and delete', () => {
  it('make two writes for Start and for Finish, and one for each other step', async () => {
    const [, writeLog] = await runScenario(logWrites);
    expect(writeLog).toHaveLength(WRITES.length);
  });

  describe.each(WRITES)('at $name', ({ storedSessions, writeIndex }) => {
    it.each([
      ['the app stops', suspendWrites],
      ['storage fails', failWrites],
    ])('keep exactly the stored kicks when %s', async (_, injectFault) => {
      const [appStore] = await runScenario(storage => injectFault(storage, writeIndex));
      expect(await describeStoredSessions(appStore.storage)).toEqual(storedSessions);
    });

    it('store every change on Retry after storage fails', async () => {
      const [appStore, repairStorage] = await runScenario(storage =>
        failWrites(storage, writeIndex),
      );
      expect(appStore.store.getState().saveError).toBe('writeFailed');

      repairStorage();
      appStore.actions.retrySave();
      await flushWrites();
      expect(appStore.store.getState().saveError).toBeNull();
      expect(await describeStoredSessions(appStore.storage)).toEqual(['finished: 1,4']);
    });
  });
});

describe('after the app stops between the two writes of Finish', () => {
  it.each([
    ['a new session', ['start'], 1, ['running: ', 'finished: 60,120']],
    ['a session started after a deletion', ['delete', 'start'], 2, ['running: ']],
  ])('%s inherits no kicks', async (_, stepNames, successCount, expectedSessions) => {
    const firstLaunch = await openStore({ records: buildRunningRecords(2) });
    suspendWrites(firstLaunch.storage, 1);
    await runSteps(firstLaunch, ['finish']);

    const entries = Object.fromEntries(firstLaunch.storage.entries);
    const secondLaunch = await openStore({ entries });
    suspendWrites(secondLaunch.storage, successCount);
    await runSteps(secondLaunch, stepNames);
    expect(await describeStoredSessions(secondLaunch.storage)).toEqual(expectedSessions);
  });
});

describe('any steps over slow storage that fails at any write', () => {
  const scenarioArbitrary = fc.record({
    stepNames: fc.array(fc.constantFrom(...SCENARIO), { minLength: 6, maxLength: 14 }),
    delayMs: fc.integer({ min: 1, max: 3500 }),
    failingIndexes: fc.uniqueArray(fc.nat(10), { maxLength: 3 }),
  });

  async function openUnreliableStore({ delayMs, failingIndexes }) {
    const appStore = await openStore({ records: INITIAL_RECORDS });
    const repairStorage = interceptWrites(appStore.storage, writeIndex => {
      if (failingIndexes.includes(writeIndex)) throw new Error(`Write ${writeIndex} failed.`);
    });
    delayWrites(appStore.storage, delayMs);
    return { ...appStore, repairStorage };
  }

  function checkScenarios(predicate) {
    return fc.assert(fc.asyncProperty(scenarioArbitrary, predicate), { seed: 1, numRuns: 50 });
  }

  it('leave only states that the user saw in storage, in the order that they occurred', () =>
    checkScenarios(async scenario => {
      const appStore = await openUnreliableStore(scenario);
      const { store, storage } = appStore;
      const seenStates = [describeSessions(store.getState()).join()];
      const storedStates = [];
      store.subscribe(state => seenStates.push(describeSessions(state).join()));
      interceptWrites(storage, async () => {
        storedStates.push((await describeStoredSessions(storage)).join());
      });
      await runSteps(appStore, ['start', ...scenario.stepNames]);
      await flushWrites();

      for (const storedState of storedStates) {
        expect(seenStates).toContain(storedState);
        seenStates.splice(0, seenStates.indexOf(storedState));
      }
    }));

  it('leave storage equal to memory after Retry', () =>
    checkScenarios(async scenario => {
      const appStore = await openUnreliableStore(scenario);
      await runSteps(appStore, ['start', ...scenario.stepNames]);
      const expectedRecords = getRecords(appStore.store);
      appStore.repairStorage();
      appStore.actions.retrySave();
      await flushWrites();
      expect(await loadStoredRecords(appStore.storage)).toEqual(expectedRecords);
    }));
});
