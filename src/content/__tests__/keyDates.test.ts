import { KEY_DATES } from 'src/content/keyDates';
import type { KeyDate } from 'src/domain/keyDates';
import type { CareSchedule } from 'src/domain/settings';

const REQUIRED_TITLES = [
  'First visit',
  'Dating scan',
  'Nuchal screening',
  'Cell-free DNA test',
  'Second trimester',
  'Quad blood test',
  'Anatomy scan',
  'Glucose test',
  'Whooping cough vaccine',
  'Third trimester',
  'Anti-D injection',
  'RSV vaccine',
  'Last flights',
  'Group B strep test',
  'Full term',
  'Due date',
];

function findKeyDate(schedule: CareSchedule, title: string): KeyDate | undefined {
  return KEY_DATES[schedule].find(keyDate => keyDate.title === title);
}

describe.each<CareSchedule>(['us', 'uk'])('KEY_DATES.%s', schedule => {
  const keyDates = KEY_DATES[schedule];
  const titles = keyDates.map(({ title }) => title);

  it('includes every required item', () => {
    expect(titles).toEqual(expect.arrayContaining(REQUIRED_TITLES));
  });

  it('has no duplicate title', () => {
    expect(titles).toEqual([...new Set(titles)]);
  });

  it('limits each title to 22 characters', () => {
    expect(titles.filter(title => title.length > 22)).toEqual([]);
  });

  it('describes each item in one or two sentences', () => {
    expect(keyDates.filter(({ description }) => !/^([^.]+\.){1,2}$/.test(description))).toEqual([]);
  });

  it('is sorted by startDay', () => {
    const startDays = keyDates.map(({ startDay }) => startDay);

    expect(startDays).toEqual([...startDays].sort((a, b) => a - b));
  });

  it('has no endDay before its startDay', () => {
    expect(keyDates.filter(({ startDay, endDay }) => endDay < startDay)).toEqual([]);
  });

  it('ends every open-ended window on day 294', () => {
    expect(keyDates.filter(({ bound, endDay }) => bound === 'from' && endDay !== 294)).toEqual([]);
  });

  it.each([
    ['Second trimester', 98],
    ['Third trimester', 196],
    ['Due date', 280],
  ])('has the one-day milestone "%s" on day %i', (title, day) => {
    expect(findKeyDate(schedule, title)).toMatchObject({ startDay: day, endDay: day });
  });

  it('has the glucose test from 24w0d to 28w6d', () => {
    expect(findKeyDate(schedule, 'Glucose test')).toMatchObject({ startDay: 168, endDay: 202 });
  });
});

describe('seasonMonths', () => {
  it('is September to January for the US RSV vaccine', () => {
    expect(findKeyDate('us', 'RSV vaccine')?.seasonMonths).toEqual([9, 10, 11, 12, 1]);
  });

  it('is set on no other item', () => {
    const seasonalKeyDates = [...KEY_DATES.us, ...KEY_DATES.uk].filter(
      ({ seasonMonths }) => seasonMonths,
    );

    expect(seasonalKeyDates).toEqual([findKeyDate('us', 'RSV vaccine')]);
  });
});
