import { ACCEPTED_SETTINGS, buildPregnancy } from 'dev/samples/sampleRecords';
import { parseStoredRecords } from 'src/domain/parseStoredRecords';
import { getAgeAtInstant } from 'src/domain/pregnancy';
import { EMPTY_RECORDS, serializeRecord } from 'src/domain/records';

const PREGNANCY = buildPregnancy('2026-01-01');

const parseStoredText = (name, text) => parseStoredRecords(new Map([[name, text]]));
const serializePregnancy = fields => serializeRecord({ ...PREGNANCY, ...fields });

describe('a stored Pregnancy or Settings record', () => {
  it.each([
    ['pregnancy', 'an empty text', ''],
    ['pregnancy', 'no format version', JSON.stringify(PREGNANCY)],
    ['pregnancy', 'an unknown format version', JSON.stringify({ version: 2, data: PREGNANCY })],
    ['pregnancy', 'an unknown method', serializePregnancy({ method: 'ivf6' })],
    ['pregnancy', 'an impossible date', serializePregnancy({ inputDate: '2026-02-30' })],
    ['pregnancy', 'a 36-day cycle', serializePregnancy({ cycleLengthDays: 36 })],
    ['pregnancy', 'a scan that has no age', serializePregnancy({ method: 'ultrasound' })],
    ['settings', 'null data', serializeRecord(null)],
    ['settings', 'an unknown theme', serializeRecord({ ...ACCEPTED_SETTINGS, theme: 'sepia' })],
  ])('%s with %s is corrupt and absent', (name, _description, text) => {
    expect(parseStoredText(name, text)).toEqual({
      records: EMPTY_RECORDS,
      corruptRecordNames: [name],
    });
  });

  it('derives lmpEquivalent and dueDate from the inputs', () => {
    const text = serializePregnancy({ lmpEquivalent: '2020-01-01', dueDate: '2020-02-02' });
    expect(parseStoredText('pregnancy', text).records.pregnancy).toMatchObject({
      lmpEquivalent: '2026-01-01',
      dueDate: '2026-10-08',
    });
  });
});

describe('getAgeAtInstant', () => {
  const instant = '2026-05-01T20:00:00.000Z';

  it('uses the local date of the instant', () => {
    expect(getAgeAtInstant(PREGNANCY, instant, 'Pacific/Auckland')).toEqual({ weeks: 17, days: 2 });
  });

  it.each([
    ['before the LMP', buildPregnancy('2026-05-02')],
    ['in an earlier pregnancy', { ...PREGNANCY, previousPregnancyEndedAt: '2026-05-02T09:00:00Z' }],
    ['while tracking is off', { ...PREGNANCY, outcome: { type: 'stopped', recordedAt: instant } }],
  ])('returns null for an instant %s', (_description, pregnancy) => {
    expect(getAgeAtInstant(pregnancy, instant, 'UTC')).toBeNull();
  });
});
