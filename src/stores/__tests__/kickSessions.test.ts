import { millisecondsInHour } from 'date-fns/constants';

import { addMinutes } from 'dev/samples/sampleRecords';
import { flushWrites, getRecords, loadStoredRecords, openStore } from 'test/openStore';
import { buildRunningRecords, NOW } from 'test/recordBuilders';

describe('a kick session', () => {
  it('cannot start while another is running', async () => {
    const records = buildRunningRecords(2);
    const { store, actions } = await openStore({ records });
    actions.startKickSession();
    expect(getRecords(store)).toMatchObject(records);
  });

  it('loses its latest kick on undo', async () => {
    const records = buildRunningRecords(3);
    const { store, actions } = await openStore({ records });
    actions.undoKick();
    expect(store.getState().kicks).toEqual(records.kicks.slice(0, 2));
  });

  it('never counts below zero', async () => {
    const { store, actions } = await openStore({ records: buildRunningRecords(0) });
    actions.undoKick();
    actions.recordKick();
    actions.finishKickSession();
    expect(store.getState().kickSessions[0].kickCount).toBe(1);
  });

  it.each(['recordKick', 'undoKick', 'finishKickSession'])(
    'ignores %s after it has finished',
    async actionName => {
      const { store, actions } = await openStore({ records: buildRunningRecords(3) });
      actions.finishKickSession();
      const finishedRecords = getRecords(store);
      jest.advanceTimersByTime(1000);
      actions[actionName]();
      expect(getRecords(store)).toEqual(finishedRecords);
    },
  );

  it('stores no negative duration or kick time when the clock moves back', async () => {
    const { actions, storage } = await openStore();
    actions.startKickSession();
    jest.setSystemTime(Date.now() - millisecondsInHour);
    actions.recordKick();
    actions.finishKickSession();
    await flushWrites();
    const { kickSessions } = await loadStoredRecords(storage);
    expect(kickSessions).toMatchObject([{ startedAt: NOW, endedAt: NOW, kickOffsetsMs: [0] }]);
  });
});

describe('the tap debounce', () => {
  it.each([
    ['ignores a tap after 299 ms', [0, 299], 1],
    ['counts a tap after exactly 300 ms', [0, 300], 2],
    ['runs from the last accepted tap', [0, 200, 200], 2],
  ])('%s', async (_, tapDelaysMs, expectedCount) => {
    const { store, actions } = await openStore({ records: buildRunningRecords(0) });
    for (const delayMs of tapDelaysMs) {
      jest.advanceTimersByTime(delayMs);
      actions.recordKick();
    }
    expect(store.getState().kicks).toHaveLength(expectedCount);
  });

  it.each([
    ['counts a tap after 300 ms when the clock moves back', 300, -millisecondsInHour, true],
    ['ignores a tap after 100 ms when the clock moves forward', 100, millisecondsInHour, false],
  ])('%s', async (_, delayMs, clockChangeMs, isCounted) => {
    const { actions } = await openStore({ records: buildRunningRecords(0) });
    actions.recordKick();
    jest.advanceTimersByTime(delayMs);
    jest.setSystemTime(Date.now() + clockChangeMs);
    expect(actions.recordKick()).toBe(isCounted);
  });
});

describe('the 12-hour limit', () => {
  it('leaves a session of exactly 12 hours running', async () => {
    const { store } = await openStore({ records: buildRunningRecords(3, 12 * 60) });
    expect(store.getState().kickSessions[0].state).toBe('running');
  });

  it.each([
    ['at its last kick', 3, addMinutes(NOW, 3)],
    ['at its start when it has no kicks', 0, NOW],
  ])('ends a longer session on launch, %s', async (_, kickCount, endedAt) => {
    const records = buildRunningRecords(kickCount, 0);
    const { store } = await openStore({ records, now: '2026-05-02T00:00:00.001Z' });
    expect(store.getState().kickSessions).toMatchObject([
      { state: 'finished', isAutoFinished: true, kickCount, endedAt },
    ]);
  });

  it.each(['recordKick', 'undoKick', 'finishKickSession'])(
    'is applied before %s',
    async actionName => {
      const records = buildRunningRecords(3, 12 * 60);
      const { store, actions } = await openStore({ records });
      jest.advanceTimersByTime(1);
      actions[actionName]();
      expect(getRecords(store)).toMatchObject({
        kickSessions: [{ isAutoFinished: true, kickCount: 3, endedAt: records.kicks[2].at }],
        kicks: [],
      });
    },
  );
});
