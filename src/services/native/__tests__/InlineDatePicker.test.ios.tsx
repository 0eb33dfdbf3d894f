import { fireEventAsync, screen } from '@testing-library/react-native';

import { InlineDatePicker } from 'src/services/native/InlineDatePicker';
import { renderDatingForm, selectPickerItem } from 'test/datingForm';
import { getDisplayedDate, getPickedTimestamp, LOCAL_TIMES_ON_MAY_1 } from 'test/nativeDatePicker';
import { pressSettingsRow } from 'test/navigation';
import { renderPregnancy } from 'test/renderPregnancy';
import { pressButton } from 'test/userActions';

function getSelectedDate(label) {
  const { date, timeZoneName } = screen.getByLabelText(label).props;
  return getDisplayedDate(date, timeZoneName);
}

async function tapCalendarDay(label, day) {
  const calendar = screen.getByLabelText(label);
  const timestamp = getPickedTimestamp(day, calendar.props.date, calendar.props.timeZoneName);
  await fireEventAsync(calendar, 'change', { nativeEvent: { timestamp } });
}

describe.each(LOCAL_TIMES_ON_MAY_1)('InlineDatePicker in $timeZone', localTime => {
  const options = { ...localTime, DatePicker: InlineDatePicker };

  it('opens on the local date without choosing it', async () => {
    await renderDatingForm('IVF day 5', options);
    expect(getSelectedDate('Transfer date')).toBe('2026-05-01');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('lets the user confirm today', async () => {
    await renderDatingForm('Ultrasound', options);
    await pressButton('Use today, May 1, 2026');
    await selectPickerItem('Weeks at the scan', '12 weeks');
    expect(screen.getByText('12w 0d')).toBeOnTheScreen();
  });

  it('passes the tapped day to the form', async () => {
    await renderDatingForm('IVF day 5', options);
    await tapCalendarDay('Transfer date', '2026-02-01');
    expect(screen.getByText('Oct 20, 2026')).toBeOnTheScreen();
  });

  it('reopens on the saved date', async () => {
    await renderPregnancy(options);
    await pressSettingsRow('Edit dates');
    expect(getSelectedDate('First day of last period')).toBe('2026-01-01');
  });
});

describe('InlineDatePicker with a chosen date', () => {
  beforeEach(async () => {
    await renderPregnancy({ DatePicker: InlineDatePicker, settings: { theme: 'dark' } });
    await pressSettingsRow('Edit dates');
  });

  it('no longer offers to confirm today', () => {
    expect(screen.queryByText(/Use today/)).not.toBeOnTheScreen();
  });

  it('follows the theme of the app', () => {
    expect(screen.getByLabelText('First day of last period')).toHaveProp('themeVariant', 'dark');
  });
});
