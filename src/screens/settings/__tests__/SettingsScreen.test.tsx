import { screen } from '@testing-library/react-native';
import { Platform, StatusBar, useColorScheme } from 'react-native';

import { GUIDE_SOURCES } from 'src/content/sources';
import { COLORS } from 'src/theme/colors';
import { pressSettingsRow } from 'test/navigation';
import { renderApp, restartApp } from 'test/renderApp';
import { renderPregnancy } from 'test/renderPregnancy';
import { pressButton, selectOption } from 'test/userActions';

async function renderSettings(settings) {
  const services = await renderPregnancy({ settings });
  await pressButton('Settings');
  return services;
}

describe('Settings', () => {
  it.each(['System', 'Metric'])('defaults to %s', async name => {
    await renderSettings();
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it.each(['Dark', 'Imperial'])('keeps %s across a restart', async name => {
    const services = await renderSettings();
    await selectOption(name);
    await restartApp(services);
    await pressButton('Settings');
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('switches Home to inches, pounds and ounces', async () => {
    await renderPregnancy({ ageDays: 165 });
    await pressButton('Settings');
    await selectOption('Imperial');
    await pressButton('Back');
    expect(screen.getByText('≈ 12 in')).toBeOnTheScreen();
    expect(screen.getByText('≈ 1 lb 4 oz')).toBeOnTheScreen();
  });

  it.each([
    ['disclaimer', 'For learning, not medical advice'],
    ['version', /1\.2\.3/],
  ])('shows the %s', async (_name, expectedText) => {
    await renderSettings();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to Dating Setup when no dates are set', async () => {
    await renderApp({ records: {} });
    await pressSettingsRow('Set your dates');
    expect(screen.getByText('What do you know so far?')).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  afterEach(() => useColorScheme.mockReturnValue('light'));

  it.each([
    ['Dark', 'light', 'dark'],
    ['Light', 'dark', 'light'],
    ['System', 'dark', 'dark'],
    ['System', 'light', 'light'],
  ])('"%s" on a %s phone uses the %s palette', async (option, systemScheme, expectedScheme) => {
    useColorScheme.mockReturnValue(systemScheme);
    await renderSettings();
    await selectOption(option);
    expect(screen.getByText('Settings')).toHaveStyle({ color: COLORS[expectedScheme].text });
  });

  it.each([
    ['dark', 'light-content'],
    ['light', 'dark-content'],
  ])('"%s" sets the status bar to %s', async (theme, expectedStyle) => {
    await renderSettings({ theme });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
  });

  it('is applied to system dialogs', async () => {
    const { setSystemTheme } = await renderSettings();
    await selectOption('Dark');
    expect(setSystemTheme).toHaveBeenLastCalledWith('dark');
  });

  it('is sent to the widget', async () => {
    const { widget } = await renderSettings();
    await selectOption('Dark');
    expect(widget.update).toHaveBeenLastCalledWith(expect.objectContaining({ theme: 'dark' }));
  });
});

describe('the widget how-to', () => {
  beforeEach(async () => {
    await renderPregnancy();
    await pressSettingsRow('Add the widget');
  });

  it.each([
    [/Add Widget/, 'ios'],
    [/On your Lock Screen/, 'ios'],
    [/Tap Widgets/, 'android'],
  ])('shows %s on %s only', (text, platform) => {
    expect(screen.queryAllByText(text)).toHaveLength(Platform.OS === platform ? 1 : 0);
  });

  it('previews the widget with today’s figures', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(/17 weeks, 1 day\. 160 days to go/);
  });
});

describe('About this guide', () => {
  beforeEach(async () => {
    await renderPregnancy();
    await pressSettingsRow('About this guide');
  });

  it.each([/Sizes are averages/, /No clinician has reviewed/])('says %s', text => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('lists every source', () => {
    expect(GUIDE_SOURCES.filter(({ description }) => !screen.queryByText(description))).toEqual([]);
  });
});
