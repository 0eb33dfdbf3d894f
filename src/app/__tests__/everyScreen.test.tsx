import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { buildContractions, buildSessionHistory } from 'dev/samples/sampleRecords';
import { COLORS } from 'src/theme/colors';
import { openKeyDates, pressHero, pressSizeCard } from 'test/navigation';
import { CONTACT } from 'test/recordBuilders';
import { renderPregnancy } from 'test/renderPregnancy';
import { pressButton, selectOption, selectTab } from 'test/userActions';

const NOW = '2026-08-01T12:00:00.000Z';
const RECORDS = {
  kickSessions: buildSessionHistory(NOW, 6),
  contractions: buildContractions(NOW, [5, 15]),
  contact: CONTACT,
};

const openKicks = () => selectTab('Kicks');

/** The steps from Home to each screen. A string is the name of a button to press. */
const SCREEN_STEPS = {
  Home: [],
  Welcome: ['Settings', 'Delete all data'],
  'Dating methods': ['Settings', 'Edit dates', 'Use another method'],
  'Last period form': ['Settings', 'Edit dates'],
  'Ultrasound form': ['Settings', 'Edit dates', 'Use another method', 'Ultrasound'],
  'Dating explanation': [pressHero],
  Journey: [() => selectTab('Journey')],
  'Key dates': [openKeyDates],
  'Week Detail': [pressSizeCard],
  'Lookup by date': ['Look up a date'],
  'Lookup by week': ['Look up a date', () => selectOption('By week')],
  'Kick history': [openKicks],
  'Kick counter': [openKicks, /^Start/],
  'Kick summary': [openKicks, /^Start/, 'Finish'],
  'Contraction timer': ['Contraction timer'],
  'When to call': ['When to call'],
  Settings: ['Settings'],
  'Who to call': ['Settings', 'Who to call'],
  'Baby is here': ['Settings', 'Baby is here'],
  'Stop tracking': ['Settings', 'Stop tracking'],
  'Add the widget': ['Settings', 'Add the widget'],
  'Back up or restore': ['Settings', 'Back up or restore'],
  'About this guide': ['Settings', 'About this guide'],
};

// React Native maps the role "tab" to no iOS trait, so VoiceOver reads such a control as text.
const NATIVE_CONTROL_ROLES = Platform.select({
  ios: ['button', 'radio'],
  android: ['button', 'radio', 'tab'],
});

const LIGHT_ONLY_COLORS = Object.values(COLORS.light).filter(
  color => !Object.values(COLORS.dark).includes(color),
);

async function renderScreen(steps, settings) {
  const services = await renderPregnancy({ now: NOW, records: RECORDS, settings });
  for (const step of steps) await (typeof step === 'function' ? step() : pressButton(step));
  return services;
}

function findNativeViews(predicate) {
  return screen.root.findAll(
    view => typeof view.type === 'string' && predicate(view) && !isHiddenFromAccessibility(view),
  );
}

const isPressable = ({ props }) => props.onClick !== undefined;
const isInput = ({ type }) => /TextInput|Picker/.test(type);
const getName = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;
const getRole = ({ props }) => props.role ?? props.accessibilityRole;

/** A text input or a picker takes its role from its native class. */
function findInaccessibleControls() {
  return findNativeViews(view => isPressable(view) || isInput(view))
    .filter(
      view => !getName(view) || !(isInput(view) || NATIVE_CONTROL_ROLES.includes(getRole(view))),
    )
    .map(view => `${view.type} with role "${getRole(view)}" and name "${getName(view)}"`);
}

function findLightColors() {
  return findNativeViews(({ props }) => props.style)
    .flatMap(({ props }) => Object.values(StyleSheet.flatten(props.style)))
    .filter(value => LIGHT_ONLY_COLORS.includes(value));
}

describe('every screen', () => {
  const screens = Object.entries(SCREEN_STEPS);

  it.each(screens)('%s gives each control a native role and a name', async (_name, steps) => {
    await renderScreen(steps);
    expect(findNativeViews(isPressable)).not.toHaveLength(0);
    expect(findInaccessibleControls()).toEqual([]);
  });

  it.each(screens)('%s opens with no network request and no error', async (_name, steps) => {
    const openConnection = jest.fn();
    for (const api of ['fetch', 'XMLHttpRequest', 'WebSocket']) globalThis[api] = openConnection;
    const { logError } = await renderScreen(steps);
    expect(openConnection).not.toHaveBeenCalled();
    expect(logError).not.toHaveBeenCalled();
  });

  it('Home uses light colors in the Light theme', async () => {
    await renderScreen(SCREEN_STEPS.Home, { theme: 'light' });
    expect(findLightColors()).toContain(COLORS.light.background);
  });

  // Welcome shows only while no Settings are stored, so it has no theme preference.
  it.each(screens.filter(([name]) => name !== 'Welcome'))(
    '%s uses no light color in the Dark theme',
    async (_name, steps) => {
      await renderScreen(steps, { theme: 'dark' });
      expect(findLightColors()).toEqual([]);
    },
  );
});
