import { COLORS } from 'src/theme/colors';
import { nativeWidget, readWidget } from 'test/widget/host';
import { BORN_PREGNANCY, createSource, STOPPED_PREGNANCY } from 'test/widget/sources';

async function updateWidget(overrides = {}) {
  const source = createSource(overrides);
  jest.useFakeTimers({ now: new Date(`${source.currentDate}T12:00Z`) });
  await nativeWidget.update(source);
}

afterEach(() => jest.useRealTimers());

test('the small widget shows the trimester, the age and the countdown', async () => {
  await updateWidget();

  expect(readWidget('small').texts).toEqual(['TRIMESTER 2', '17w 1d', '160 days to go']);
});

test('the medium widget adds the due date and the percentage', async () => {
  await updateWidget();

  expect(readWidget('medium').texts).toEqual([
    'SECOND TRIMESTER',
    '17w 1d',
    '160 days to go',
    'Due Oct 8',
    '43%',
  ]);
});

describe.each(['small', 'medium'])('the %s widget', size => {
  test.each([
    ['2026-10-08', '40w 0d', 'Due today'],
    ['2026-10-14', '40w 6d', 'Due date passed\n6 days over'],
    ['2026-11-04', '43w 6d', 'Due date passed\n27 days over'],
  ])('shows the age and the countdown on %s, at %s', async (currentDate, age, countdown) => {
    await updateWidget({ currentDate });

    expect(readWidget(size).texts).toEqual(expect.arrayContaining([age, countdown]));
  });

  test.each([
    [0, '2026-01-01'],
    [43, '2026-05-01'],
    [100, '2026-10-14'],
  ])('draws %i%% progress on %s', async (expectedPercent, currentDate) => {
    await updateWidget({ currentDate });

    expect(readWidget(size).progressPercent).toBe(expectedPercent);
  });

  test.each([
    ['without dates', { pregnancy: null }, ['Set your dates']],
    ['from 44w 0d', { currentDate: '2026-11-05' }, ['Due date', 'Oct 8, 2026']],
    [
      'after a birth',
      { pregnancy: BORN_PREGNANCY, currentDate: '2026-10-03' },
      ['Born', 'Oct 2, 2026'],
    ],
    ['after tracking stops', { pregnancy: STOPPED_PREGNANCY }, ['Tenmoon']],
  ])('shows and speaks only a message %s', async (_, overrides, expectedTexts) => {
    await updateWidget(overrides);

    expect(readWidget(size)).toMatchObject({
      texts: expectedTexts,
      spokenLabel: expectedTexts.join(' '),
      progressPercent: undefined,
    });
  });

  test('speaks the age in full words', async () => {
    await updateWidget();

    expect(readWidget(size).spokenLabel).toBe('17 weeks, 1 day. 160 days to go.');
  });

  describe.each([
    ['with dates', {}],
    ['without dates', { pregnancy: null }],
  ])('%s', (_, overrides) => {
    test('opens Home on a tap', async () => {
      await updateWidget(overrides);

      expect(readWidget(size).url).toBe('tenmoon://home');
    });

    test.each([
      ['light', 'system', 'light'],
      ['dark', 'system', 'dark'],
      ['light', 'light', 'dark'],
      ['dark', 'dark', 'light'],
    ])('is %s with theme %s on a %s system', async (expectedScheme, theme, systemScheme) => {
      const { background, primary, secondaryText, text } = COLORS[expectedScheme];
      await updateWidget({ ...overrides, theme });

      const { backgroundColor, textColors } = readWidget(size, systemScheme);

      expect(backgroundColor).toBe(background);
      expect([primary, secondaryText, text]).toEqual(expect.arrayContaining(textColors));
    });
  });
});
