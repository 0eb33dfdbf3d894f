import type { ContractionAlert } from 'src/domain/contractionAlert';

const CALL_NOW = 'Call your midwife or doctor now';

export const PRETERM_ADVICE = {
  title: 'Before 37 weeks and think it may be labor?',
  text: `${CALL_NOW}, whatever the timing.`,
};

export const TERM_ADVICE = {
  title: 'Think it may be labor?',
  text: `${CALL_NOW}, day or night, whatever the timing.`,
};

export const ALWAYS_CALL_SIGNS = [
  'Your water breaks',
  'You have any bleeding',
  'Your baby moves less, or differently',
];

export const CONTRACTION_ALERT_TEXTS: Record<ContractionAlert, { title: string; text: string }> = {
  sixInTenMinutes: { title: CALL_NOW, text: 'You timed 6 or more contractions in 10 minutes.' },
  overTwoMinutes: { title: CALL_NOW, text: 'You timed a contraction of more than 2 minutes.' },
  repeatedBeforeTerm: {
    title: CALL_NOW,
    text: 'You timed more than one contraction. Before 37 weeks, or if you are unsure of your week, that needs a call right away.',
  },
  fiveMinutesApart: {
    title: CALL_NOW,
    text: 'In the last hour, at least two contractions came 5 minutes apart or closer.',
  },
  sevenMinutesApart: {
    title: 'Given birth before? Call now',
    text: 'In the last hour, at least two contractions came 7 minutes apart or closer. With a first birth too, call your midwife or doctor if you think it may be labor.',
  },
};
