import { createSource, STOPPED_PREGNANCY } from 'test/widget/sources';

import { getWidgetSnapshot } from '../snapshot';

test('holds the age, the countdown, the dates and the theme', () => {
  expect(getWidgetSnapshot(createSource({ theme: 'dark' }))).toMatchObject({
    weeks: 17,
    days: 1,
    daysToGo: 160,
    dueDate: '2026-10-08',
    computedOn: '2026-05-01',
    theme: 'dark',
  });
});

test.each([
  ['2026-01-09', '1 week, 1 day. 272 days to go.'],
  ['2026-10-07', '39 weeks, 6 days. 1 day to go.'],
  ['2026-10-08', '40 weeks, 0 days. Due today.'],
  ['2026-10-09', '40 weeks, 1 day. Due date passed, 1 day over.'],
])('the spoken label on %s is "%s"', (currentDate, expectedLabel) => {
  expect(getWidgetSnapshot(createSource({ currentDate })).spokenLabel).toBe(expectedLabel);
});

test('the age is 0w 0d when the clock is set before the pregnancy', () => {
  expect(getWidgetSnapshot(createSource({ currentDate: '2025-12-20' }))).toMatchObject({
    ageText: '0w 0d',
    percent: 0,
  });
});

test('the due date follows the field order of the locale', () => {
  expect(getWidgetSnapshot(createSource({ locale: 'en-GB' }))).toMatchObject({
    dueDateText: 'Due 8 Oct',
  });
});

test('holds no pregnancy data after tracking stops', () => {
  expect(getWidgetSnapshot(createSource({ pregnancy: STOPPED_PREGNANCY }))).toStrictEqual({
    type: 'message',
    icon: 'moon',
    title: 'Tenmoon',
    spokenLabel: 'Tenmoon',
    theme: 'system',
    computedOn: '2026-05-01',
  });
});
