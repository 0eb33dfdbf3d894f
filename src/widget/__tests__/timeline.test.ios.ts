import {
  BORN_PREGNANCY,
  createSource,
  STOPPED_PREGNANCY,
  TRACKED_PREGNANCY,
} from 'test/widget/sources';

import { createTimeline } from '../ios/timeline';

const UNTRACKED_STATES = [
  ['no dates', null],
  ['a birth', BORN_PREGNANCY],
  ['stopped tracking', STOPPED_PREGNANCY],
];

function collectLeafValues(value) {
  return value instanceof Object ? Object.values(value).flatMap(collectLeafValues) : [value];
}

test('has 60 daily entries before the last one', () => {
  const types = createTimeline(createSource()).map(entry => entry.props.snapshot.type);

  expect(types).toEqual([...Array(60).fill('progress'), 'message']);
});

test.each([
  ['a 23-hour day', 'America/New_York', '2026-03-08', ['2026-03-08T05:00Z', '2026-03-09T04:00Z']],
  ['a 25-hour day', 'America/New_York', '2026-11-01', ['2026-11-01T04:00Z', '2026-11-02T05:00Z']],
  [
    'a skipped midnight',
    'America/Santiago',
    '2026-09-06',
    ['2026-09-06T04:00Z', '2026-09-07T03:00Z'],
  ],
])('entries start with the local day across %s', (_, timeZone, currentDate, expectedInstants) => {
  const entries = createTimeline(createSource({ timeZone, currentDate })).slice(0, 2);

  expect(entries.map(entry => entry.date)).toEqual(
    expectedInstants.map(instant => new Date(instant)),
  );
});

test.each(UNTRACKED_STATES)('has one entry for %s', (_, pregnancy) => {
  expect(createTimeline(createSource({ pregnancy }))).toHaveLength(1);
});

test.each([['tracking', TRACKED_PREGNANCY], ...UNTRACKED_STATES])(
  'the props for %s hold only values that UserDefaults can store',
  (_, pregnancy) => {
    const props = createTimeline(createSource({ pregnancy })).map(entry => entry.props);

    const invalidValues = collectLeafValues(props).filter(
      value => typeof value !== 'string' && !Number.isFinite(value),
    );

    expect(invalidValues).toHaveLength(0);
  },
);
