export const MOVEMENT_ADVICE = {
  title: 'Moving less, or differently?',
  text: 'Call your midwife or doctor now, day or night, whatever the count.',
};

export const UNTRACKED_MOVEMENT_ADVICE = {
  title: 'If you are pregnant',
  text: 'Call your midwife or doctor at once, day or night, if movements slow or change.',
};

export const LOW_COUNT_ADVICE = {
  title: 'Call your midwife or doctor now',
  text: 'You counted fewer than 10 movements in 2 hours. Call day or night, and again any time movements slow or change.',
};

export const UNDER_TEN_ADVICE = {
  title: 'This session has fewer than 10 kicks',
  text: 'Call your midwife or doctor now, day or night, if movements slow or change. From 28 weeks, also call if you feel fewer than 10 in 2 hours.',
};

export const EARLY_COUNTING_ADVICE = {
  title: 'Counting usually starts at 28 weeks',
  text: 'First movements tend to be felt between 16 and 24 weeks. Call your midwife or doctor if you have felt none by 24 weeks.',
};
