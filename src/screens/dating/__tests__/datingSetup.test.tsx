import { screen } from '@testing-library/react-native';

import {
  buildLmpInput,
  buildScanInput,
  fillDatingForm,
  getSelectedPickerItem,
  renderDatingForm,
  renderSavedDates,
} from 'test/datingForm';
import { restartApp } from 'test/renderApp';
import { pressButton, resumeAppAt } from 'test/userActions';

const RANGE_ERROR = 'These dates give a pregnancy length outside 0–42 weeks.';
const FUTURE_ERROR = /in the future/;

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

describe('saving dates on 2026-05-01', () => {
  it('shows the progress of an LMP of 2026-01-01 on Home', async () => {
    await renderSavedDates({ method: 'Last period', date: '2026-01-01' });
    for (const text of ['17w 1d', 'Second trimester', 'Oct 8, 2026', '160 days to go', '43%']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['a 21-day cycle', '18w 1d', 'Oct 1, 2026', buildLmpInput('2026-01-01', '21 days')],
    ['a 35-day cycle', '16w 1d', 'Oct 15, 2026', buildLmpInput('2026-01-01', '35 days')],
    ['a conception', '17w 1d', 'Oct 8, 2026', { method: 'Conception', date: '2026-01-15' }],
    ['a day-3 transfer', '15w 1d', 'Oct 22, 2026', { method: 'IVF day 3', date: '2026-02-01' }],
    ['a day-5 transfer', '15w 3d', 'Oct 20, 2026', { method: 'IVF day 5', date: '2026-02-01' }],
    ['a scan', '14w 5d', 'Oct 25, 2026', buildScanInput('2026-04-01', '10 weeks', '3 days')],
    ['a given due date', '17w 1d', 'Oct 8, 2026', { method: 'Due date', date: '2026-10-08' }],
  ])('dates %s as %s, due %s', async (_description, expectedAge, expectedDueDate, input) => {
    await renderSavedDates(input);
    expect(screen.getByText(expectedAge)).toBeOnTheScreen();
    expect(screen.getByText(expectedDueDate)).toBeOnTheScreen();
  });

  it('shows a due date of 2026-04-25 as 6 days over at 100%', async () => {
    await renderSavedDates({ method: 'Due date', date: '2026-04-25' });
    expect(screen.getByText('Due date passed · 6 days over')).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('keeps the dates across a restart', async () => {
    await restartApp(await renderSavedDates(buildLmpInput('2026-01-01')));
    expect(screen.getByText('17w 1d')).toBeOnTheScreen();
  });

  it('stores every field of the Pregnancy record with a format version', async () => {
    const { storage } = await renderSavedDates(buildScanInput('2026-04-01', '10 weeks', '3 days'));
    expect(JSON.parse(storage.entries.get('tenmoon.pregnancy'))).toMatchObject({
      version: 1,
      data: {
        id: expect.any(String),
        method: 'ultrasound',
        inputDate: '2026-04-01',
        cycleLengthDays: null,
        scanWeeks: 10,
        scanDays: 3,
        lmpEquivalent: '2026-01-18',
        dueDate: '2026-10-25',
        createdAt: '2026-05-01T12:00:00.000Z',
        updatedAt: '2026-05-01T12:00:00.000Z',
      },
    });
  });
});

describe('a dating form', () => {
  it.each(['Last period', 'Due date', 'Ultrasound', 'Conception', 'IVF day 3', 'IVF day 5'])(
    'opens for "%s" with no error and Save disabled',
    async method => {
      await renderDatingForm(method);
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
      expect(getSaveButton()).toBeDisabled();
    },
  );

  it('chooses no date for the user', async () => {
    await renderDatingForm('Last period');
    expect(screen.getByLabelText('First day of last period')).toHaveDisplayValue('');
  });

  it('defaults to a 28-day cycle', async () => {
    await renderDatingForm('Last period');
    expect(getSelectedPickerItem('Cycle length')).toBe('28 days');
  });

  it('says to use the dating scan', async () => {
    await renderDatingForm('Ultrasound');
    expect(screen.getByText(/dating scan, not a later growth scan/)).toBeOnTheScreen();
  });

  it('keeps Save disabled until the weeks at the scan are chosen', async () => {
    await renderDatingForm('Ultrasound');
    await fillDatingForm({ method: 'Ultrasound', date: '2026-04-01' });
    expect(getSaveButton()).toBeDisabled();
  });

  it('previews the age and the due date', async () => {
    await renderDatingForm('Last period');
    await fillDatingForm(buildLmpInput('2026-01-01', '30 days'));
    expect(screen.getByLabelText('Today you are: 16 weeks, 6 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Due date: Oct 10, 2026')).toBeOnTheScreen();
  });

  it('stores nothing when the user goes back', async () => {
    const { storage } = await renderDatingForm('Last period');
    await fillDatingForm(buildLmpInput('2026-01-01'));
    await pressButton('Back');
    expect(storage.setItem).not.toHaveBeenCalled();
  });
});

describe('invalid dates on 2026-05-01', () => {
  it.each([
    ['an LMP 50 weeks ago', buildLmpInput('2025-05-16'), RANGE_ERROR],
    ['a cycle shift to after today', buildLmpInput('2026-04-28', '35 days'), RANGE_ERROR],
    ['a due date 281 days ahead', { method: 'Due date', date: '2027-02-06' }, RANGE_ERROR],
    ['a scan today at 42w 1d', buildScanInput('2026-05-01', '42 weeks', '1 day'), RANGE_ERROR],
    ['an LMP tomorrow', buildLmpInput('2026-05-02'), FUTURE_ERROR],
    ['a transfer tomorrow', { method: 'IVF day 5', date: '2026-05-02' }, FUTURE_ERROR],
  ])('rejects %s', async (_description, input, expectedError) => {
    await renderDatingForm(input.method);
    await fillDatingForm(input);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(getSaveButton()).toBeDisabled();
  });

  it('clears the error once the date is corrected', async () => {
    await renderDatingForm('Last period');
    await fillDatingForm(buildLmpInput('2025-01-01'));
    await fillDatingForm(buildLmpInput('2026-01-01'));
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('accepts a future date once that day arrives', async () => {
    await renderDatingForm('IVF day 5');
    await fillDatingForm({ method: 'IVF day 5', date: '2026-05-02' });
    await resumeAppAt('2026-05-02T09:00:00Z');
    expect(getSaveButton()).toBeEnabled();
  });
});
