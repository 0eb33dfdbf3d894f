import { screen } from '@testing-library/react-native';

import { buildContractions } from 'dev/samples/sampleRecords';
import {
  BIRTH_OUTCOME,
  buildPregnancyAtAge,
  buildRunningRecords,
  CONTACT,
  NOW,
  STOPPED_OUTCOME,
} from 'test/recordBuilders';
import { openContractionTimer, openKicks, openSummary, openWhenToCall } from 'test/timerScreens';
import { pressButton } from 'test/userActions';

const EMERGENCY_TITLE = 'Call your local emergency number now';
const EMERGENCIES_FIRST = [
  EMERGENCY_TITLE,
  'Heavy bleeding',
  'Chest pain',
  'Trouble breathing',
  'A seizure',
  'Call your midwife or doctor now, day or night',
];
const URGENT_SIGNS = [
  /headache/,
  /vision/,
  /fainting/,
  /38 °C/,
  /swollen face or hands/,
  /painful leg/,
  /racing heart/,
  /vomiting/,
  /Belly pain/,
  /Movements that slow/,
  /fluid leaking/,
  /exhaustion/,
  /harming yourself/,
  /Itchy palms/,
  /when you pee/,
  /shoulder/,
];

const SAFETY_NOTICES = [
  ['the idle kick counter', openKicks, {}],
  ['the running kick counter', openKicks, buildRunningRecords(3)],
  ['the two-hour kick prompt', openKicks, buildRunningRecords(3, 130)],
  ['a kick summary', openSummary, buildRunningRecords(3)],
  ['the contraction timer', openContractionTimer, {}],
  ['a contraction prompt', openContractionTimer, { contractions: buildContractions(NOW, [1, 5]) }],
];

describe.each([
  ['during a pregnancy', buildPregnancyAtAge(20, 0)],
  ['with no dates', null],
  ['after a birth', buildPregnancyAtAge(39, 0, { outcome: BIRTH_OUTCOME })],
  ['with tracking stopped', buildPregnancyAtAge(12, 0, { outcome: STOPPED_OUTCOME })],
])('When to call, one tap from Home %s,', (_, pregnancy) => {
  beforeEach(() => openWhenToCall({ pregnancy }));

  it('lists the emergencies first, under the emergency number', () => {
    const texts = screen.getAllByText(new RegExp(EMERGENCIES_FIRST.join('|')));
    expect(texts.map(text => text.props.children)).toEqual(EMERGENCIES_FIRST);
  });

  it('lists the labor emergencies', () => {
    expect(screen.getByText(/The cord showing/)).toBeOnTheScreen();
    expect(screen.getByText(/A strong urge to push/)).toBeOnTheScreen();
  });

  it('lists the urgent signs and says that the list is not complete', () => {
    expect(URGENT_SIGNS.filter(sign => !screen.queryByText(sign))).toEqual([]);
    expect(screen.getByText(/This list is not complete/)).toBeOnTheScreen();
  });

  it('leads to the contraction timer', async () => {
    await pressButton(/^Contraction timer/);
    expect(screen.getByRole('button', { name: 'Start contraction' })).toBeOnTheScreen();
  });
});

describe.each(SAFETY_NOTICES)('the safety notice of %s', (_, openScreen, records) => {
  it('opens When to call', async () => {
    await openScreen(records);
    await pressButton('When to call');
    expect(screen.getByText(EMERGENCY_TITLE)).toBeOnTheScreen();
  });

  it('opens the dialer with the saved number', async () => {
    const { openUrl } = await openScreen({ ...records, contact: CONTACT });
    await pressButton('Call Maternity unit');
    expect(openUrl.mock.calls).toEqual([['tel:+442079460000']]);
  });
});
