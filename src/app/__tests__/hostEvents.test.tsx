import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { WIDGET_URL } from 'src/widget/identifiers';
import { createTestServices } from 'test/createTestServices';
import { buildLmpInput, fillDatingForm, renderSavedDates } from 'test/datingForm';
import { pressSettingsRow } from 'test/navigation';
import { renderApp } from 'test/renderApp';
import { renderPregnancy } from 'test/renderPregnancy';
import { openLink, pressButton, selectTab } from 'test/userActions';

const queryHomeCountdown = () => screen.queryByText('160 days to go');

describe('the widget link', () => {
  afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

  it.each([
    ['another tab', () => selectTab('Journey')],
    ['two stacked screens', () => pressSettingsRow('About this guide')],
  ])('opens Home from %s', async (_description, leaveHome) => {
    await renderPregnancy();
    await leaveHome();
    await openLink(WIDGET_URL);
    expect(queryHomeCountdown()).toBeOnTheScreen();
  });

  it('opens Home a second time', async () => {
    await renderPregnancy();
    await openLink(WIDGET_URL);
    await selectTab('Kicks');
    await openLink(WIDGET_URL);
    expect(queryHomeCountdown()).toBeOnTheScreen();
  });

  it('does not skip the disclaimer in a running app', async () => {
    await renderApp();
    await openLink(WIDGET_URL);
    expect(screen.getByRole('button')).toHaveAccessibleName('I understand');
  });

  it('skips neither the disclaimer nor Dating Setup on a cold start', async () => {
    Linking.getInitialURL.mockResolvedValue(WIDGET_URL);
    await renderApp();
    await pressButton('I understand');
    expect(screen.getByText('What do you know so far?')).toBeOnTheScreen();
  });
});

describe('a rejected widget update', () => {
  const error = new Error('Widget unavailable');
  const widget = { update: () => Promise.reject(error) };

  it('does not disturb saving dates', async () => {
    await renderSavedDates(buildLmpInput('2026-01-01'), { widget });
    expect(queryHomeCountdown()).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('is logged', async () => {
    const { logError } = await renderPregnancy({ widget });
    expect(logError).toHaveBeenCalledWith(error);
  });
});

describe('a render error in the date picker', () => {
  let DatePicker;

  beforeEach(() => {
    DatePicker = jest.fn(createTestServices().DatePicker);
  });

  async function triggerRenderError() {
    // React logs each error that a boundary catches.
    console.error.mockImplementationOnce(() => {});
    DatePicker.mockImplementation(() => {
      throw new Error('Render failed');
    });
    await pressSettingsRow('Edit dates');
  }

  it('shows the failure screen', async () => {
    await renderPregnancy({ DatePicker });
    await triggerRenderError();
    expect(screen.getByText('The app ran into a problem')).toBeOnTheScreen();
  });

  it('returns to Home on Retry', async () => {
    await renderPregnancy({ DatePicker });
    await triggerRenderError();
    await pressButton('Retry');
    expect(queryHomeCountdown()).toBeOnTheScreen();
  });

  it('returns to Home on Retry when the dates were first saved in this launch', async () => {
    await renderApp({ DatePicker });
    await pressButton('I understand');
    await pressButton('Last period');
    await fillDatingForm(buildLmpInput('2026-01-01'));
    await pressButton('Save');
    await triggerRenderError();
    await pressButton('Retry');
    expect(queryHomeCountdown()).toBeOnTheScreen();
  });
});
