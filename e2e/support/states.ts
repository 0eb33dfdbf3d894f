import { readFileSync } from 'node:fs';

import {
  chooseBackupFile,
  enterText,
  openPreview,
  pressButton,
  selectNumber,
  selectOption,
  selectTab,
} from './preview';

// A step is an action and its arguments after the page.
const ACCEPT = [pressButton, 'I understand'];
const SETTINGS = [pressButton, 'Settings'];
const JOURNEY = [selectTab, 'Journey'];
const KEY_DATES = [JOURNEY, [selectOption, 'Key dates']];
const KICKS = [selectTab, 'Kicks'];
const FINISH = [pressButton, 'Finish'];
const CURRENT_WEEK = [pressButton, /^Week \d+\./];
const TIMER = [pressButton, 'Contraction timer'];
const WHEN_TO_CALL = [pressButton, 'When to call'];
const LOOKUP = [pressButton, 'Look up a date'];
const BIRTH = [pressButton, 'Baby is here'];
const LMP_FORM = [ACCEPT, [pressButton, 'Last period']];
const CONTACT = [SETTINGS, [pressButton, 'Who to call']];
const WIDGET = [SETTINGS, [pressButton, 'Add the widget']];
const BACKUP = [SETTINGS, [pressButton, 'Back up or restore']];
const CHOOSE_BACKUP = [
  page => chooseBackupFile(page, readFileSync('test/fixtures/backup-v1.json')),
];
const LMP_LABEL = 'First day of last period';

/** Every screen and state: its name, the sample that it starts from, and the steps that reach it. */
export const STATES = [
  ['welcome', null],
  ['dating-methods', null, ACCEPT],
  ['dating-untouched', null, ...LMP_FORM],
  ['dating-valid', null, ...LMP_FORM, [enterText, LMP_LABEL, '2026-01-01']],
  ['dating-error', null, ...LMP_FORM, [enterText, LMP_LABEL, '2025-01-01']],
  [
    'dating-ultrasound',
    null,
    ACCEPT,
    [pressButton, 'Ultrasound'],
    [enterText, 'Scan date', '2026-04-01'],
    [selectNumber, 'Weeks at the scan', 10],
  ],
  [
    'dating-ivf',
    null,
    ACCEPT,
    [pressButton, 'IVF day 5'],
    [enterText, 'Transfer date', '2026-02-01'],
  ],
  [
    'dating-edit',
    'week-23',
    SETTINGS,
    [pressButton, 'Edit dates'],
    [selectNumber, 'Cycle length', 32],
  ],
  ['dating-corrupt', 'corrupt-dates'],
  ['dating-new-pregnancy', 'stopped', SETTINGS, [pressButton, 'Start a new pregnancy']],
  ['dating-explanation', 'week-23', [pressButton, '23 weeks, 4 days']],
  ['home', 'week-23'],
  ['home-empty', 'no-dates'],
  ['home-week-0', 'week-0'],
  ['home-week-5', 'week-5'],
  ['home-third-trimester', 'imperial'],
  ['home-counting', 'counting'],
  ['home-due-today', 'due-today'],
  ['home-overdue', 'overdue'],
  ['home-past-42-weeks', 'past-42-weeks'],
  ['home-past-44-weeks', 'past-44-weeks'],
  ['home-clock-behind', 'clock-behind'],
  ['home-born', 'born'],
  ['home-stopped', 'stopped'],
  ['journey', 'week-23', JOURNEY],
  ['journey-no-dates', 'no-dates', JOURNEY],
  ['journey-overdue', 'overdue', JOURNEY],
  ['journey-stopped', 'stopped', JOURNEY],
  ['key-dates-us', 'week-23', ...KEY_DATES],
  ['key-dates-uk', 'imperial', ...KEY_DATES, [selectOption, 'Typical UK']],
  ['key-dates-no-dates', 'no-dates', ...KEY_DATES],
  ['week', 'week-23', JOURNEY, [pressButton, 'Week 24,']],
  ['week-early', 'week-2', CURRENT_WEEK],
  ['week-imperial', 'imperial', CURRENT_WEEK],
  ['week-no-dates', 'no-dates', JOURNEY, [pressButton, 'Week 1,']],
  ['lookup-date', 'week-23', LOOKUP, [enterText, 'Day to look up', '2026-08-15']],
  ['lookup-outside', 'week-23', LOOKUP, [enterText, 'Day to look up', '2027-01-15']],
  ['lookup-week', 'week-23', LOOKUP, [selectOption, 'By week']],
  ['kicks-empty', 'week-23', KICKS],
  ['kicks-history', 'week-30', KICKS],
  ['kicks-corrupt', 'corrupt-session', KICKS],
  ['kicks-stopped', 'stopped', KICKS],
  ['kicks-running', 'counting', KICKS],
  ['kicks-two-hours', 'counting-two-hours', KICKS],
  ['kicks-summary', 'counting', KICKS, FINISH],
  ['kicks-summary-two-hours', 'counting-two-hours', KICKS, FINISH],
  ['kicks-session', 'week-30', KICKS, [pressButton, 'After dinner']],
  ['kicks-auto-finished', 'auto-finished', KICKS, [pressButton, 'Finished automatically']],
  ['contractions-empty', 'week-30', TIMER],
  ['contractions-series', 'contractions', TIMER],
  ['contractions-running', 'contraction-running', TIMER],
  ['contractions-close', 'contractions-close', TIMER],
  ['contractions-seven-minutes', 'contractions-seven-minutes', TIMER],
  ['contractions-preterm', 'contractions-preterm', TIMER],
  ['call', 'week-30', WHEN_TO_CALL],
  ['call-stopped', 'stopped', WHEN_TO_CALL],
  ['contact', 'week-30', ...CONTACT],
  [
    'contact-error',
    'week-23',
    ...CONTACT,
    [enterText, 'Phone number', 'midwife'],
    [pressButton, 'Save'],
  ],
  ['birth', 'overdue', BIRTH, [enterText, 'Birth date', '2026-06-12']],
  ['birth-error', 'overdue', BIRTH, [enterText, 'Birth date', '2026-07-12']],
  ['stop-tracking', 'week-23', SETTINGS, [pressButton, 'Stop tracking']],
  ['settings', 'week-23', SETTINGS],
  ['settings-born', 'born', SETTINGS],
  ['settings-delete', 'week-23', SETTINGS, [pressButton, 'Delete all data']],
  ['about-guide', 'week-23', SETTINGS, [pressButton, 'About this guide']],
  ['widget-help', 'week-23', ...WIDGET],
  ['widget-help-no-dates', 'no-dates', ...WIDGET],
  ['backup', 'week-30', ...BACKUP],
  ['backup-error', 'week-30', ...BACKUP, [chooseBackupFile, '{"hello":1}']],
  ['backup-preview', 'week-30', ...BACKUP, CHOOSE_BACKUP],
  ['backup-restored', 'no-dates', ...BACKUP, CHOOSE_BACKUP, [pressButton, 'Restore this backup']],
  ['failure-read', 'read-failure'],
  ['failure-write', 'write-failure', SETTINGS, [selectOption, 'Imperial']],
  [
    'failure-render',
    'render-failure',
    [pressButton, 'Set your dates'],
    [pressButton, 'Last period'],
  ],
].map(([name, sample, ...steps]) => ({ name, sample, steps }));

export async function openState(page, { sample, steps }) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page, sample);
  for (const [action, ...actionArguments] of steps) await action(page, ...actionArguments);
}
