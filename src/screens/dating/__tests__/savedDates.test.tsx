import { screen } from '@testing-library/react-native';

import { buildFinishedSession } from 'dev/samples/sampleRecords';
import {
  buildLmpInput,
  buildScanInput,
  fillDatingForm,
  getSelectedPickerItem,
  renderSavedDates,
} from 'test/datingForm';
import { pressHero, pressSettingsRow } from 'test/navigation';
import { restartApp } from 'test/renderApp';
import { renderPregnancy } from 'test/renderPregnancy';
import { pressButton } from 'test/userActions';

const SCAN_INPUT = buildScanInput('2026-04-01', '10 weeks', '3 days');

async function editDates(input) {
  await pressSettingsRow('Edit dates');
  await fillDatingForm(input);
}

describe('editing dates', () => {
  it('opens prefilled with the LMP and the cycle length', async () => {
    await renderSavedDates(buildLmpInput('2026-01-01', '35 days'));
    await pressSettingsRow('Edit dates');
    expect(screen.getByLabelText('First day of last period')).toHaveDisplayValue('2026-01-01');
    expect(getSelectedPickerItem('Cycle length')).toBe('35 days');
  });

  it('opens prefilled with the scan', async () => {
    await renderSavedDates(SCAN_INPUT);
    await pressSettingsRow('Edit dates');
    expect(screen.getByLabelText('Scan date')).toHaveDisplayValue('2026-04-01');
    expect(getSelectedPickerItem('Weeks at the scan')).toBe('10 weeks');
    expect(getSelectedPickerItem('Days at the scan')).toBe('3 days');
  });

  it.each([
    ['2026-01-01', '28 days', 'Same due date as before'],
    ['2026-01-05', '28 days', '4 days later than before'],
    ['2026-01-01', '32 days', '4 days later than before'],
    ['2025-12-31', '28 days', '1 day earlier than before'],
  ])('describes LMP %s with a cycle of %s as "%s"', async (date, cycleLength, expectedText) => {
    await renderPregnancy();
    await editDates(buildLmpInput(date, cycleLength));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('returns to a recomputed Home', async () => {
    await renderPregnancy();
    await editDates(buildLmpInput('2026-01-05'));
    await pressButton('Save');
    expect(screen.getByText('164 days to go')).toBeOnTheScreen();
  });

  it('applies the cycle shift once when the same dates are saved again', async () => {
    await restartApp(await renderSavedDates(buildLmpInput('2026-01-01', '35 days')));
    await pressSettingsRow('Edit dates');
    await pressButton('Save');
    expect(screen.getByText('Oct 15, 2026')).toBeOnTheScreen();
  });

  it('drops the cycle shift when the user changes to another method', async () => {
    const services = await renderSavedDates(buildLmpInput('2026-01-01', '35 days'));
    await pressSettingsRow('Edit dates');
    await pressButton('Use another method');
    await pressButton('Ultrasound');
    await fillDatingForm(SCAN_INPUT);
    await pressButton('Save');
    await restartApp(services);
    expect(screen.getByText('14w 5d')).toBeOnTheScreen();
  });

  it('leaves kick data untouched', async () => {
    const kickSessions = [buildFinishedSession('2026-04-30T18:00:00.000Z')];
    const { storage } = await renderPregnancy({ records: { kickSessions } });
    await editDates(buildLmpInput('2026-01-05'));
    await pressButton('Save');
    expect(JSON.parse(storage.entries.get('tenmoon.kickSessions')).data).toEqual(kickSessions);
  });
});

describe('How your dates are worked out', () => {
  it.each([
    ['an LMP', buildLmpInput('2026-01-01', '32 days'), /Jan 1, 2026.*32-day/, /280 days later/],
    ['a scan', SCAN_INPUT, /Apr 1, 2026.*10 weeks, 3 days/, /back from your scan/],
    ['a conception', { method: 'Conception', date: '2026-01-15' }, /Jan 15, 2026/, /266 days/],
    ['a day-3 transfer', { method: 'IVF day 3', date: '2026-02-01' }, /Feb 1, 2026/, /263 days/],
    ['a day-5 transfer', { method: 'IVF day 5', date: '2026-02-01' }, /Feb 1, 2026/, /261 days/],
    ['a due date', { method: 'Due date', date: '2026-10-08' }, /given: Oct 8/, /counts back/],
  ])('states the input and the rule for %s', async (_name, input, expectedInput, expectedRule) => {
    await renderSavedDates(input);
    await pressHero();
    expect(screen.getByText(expectedInput)).toBeOnTheScreen();
    expect(screen.getByText(expectedRule)).toBeOnTheScreen();
  });

  it('answers whether 17w 1d is week 17 or the 18th week', async () => {
    await renderPregnancy();
    await pressHero();
    expect(screen.getByText('17w 1d: is that week 17 or my 18th week?')).toBeOnTheScreen();
    expect(screen.getByText(/completed 17 weeks, so you are in your 18th week/)).toBeOnTheScreen();
  });

  it('shows no age from 44w 0d', async () => {
    await renderPregnancy({ ageDays: 308 });
    await pressHero();
    expect(screen.getByText('How your dates are worked out')).toBeOnTheScreen();
    expect(screen.queryByText(/\d+w \dd/)).not.toBeOnTheScreen();
  });

  it('links to the prefilled form', async () => {
    await renderPregnancy();
    await pressHero();
    await pressButton('Edit dates');
    expect(screen.getByDisplayValue('2026-01-01')).toBeOnTheScreen();
  });
});
