import type { KickAdviceType } from 'src/domain/kickPattern';

interface KickAdvice {
  title: string;
  text: string;
  isUrgent?: boolean;
}

export const KICK_ADVICE: Record<KickAdviceType, KickAdvice> = {
  general: {
    title: 'Moving less, or differently?',
    text: 'Call your midwife or doctor now, day or night, whatever the count.',
  },
  endedPregnancy: {
    title: 'If you are pregnant',
    text: 'Call your midwife or doctor at once, day or night, if movements slow or change.',
  },
  lowCount: {
    isUrgent: true,
    title: 'Call your midwife or doctor now',
    text: 'You counted fewer than 10 movements in 2 hours. Call day or night, and again any time movements slow or change.',
  },
  underTen: {
    title: 'This session has fewer than 10 kicks',
    text: 'Call your midwife or doctor now, day or night, if movements slow or change. From 28 weeks, also call if you feel fewer than 10 in 2 hours.',
  },
  autoFinishedUnderTen: {
    isUrgent: true,
    title: 'Fewer than 10 kicks in over 2 hours',
    text: 'If that is all you felt, or you aren’t sure, call your midwife or doctor now. Call again any time movements slow or change.',
  },
};

export const EARLY_COUNTING_ADVICE = {
  title: 'Counting usually starts at 28 weeks',
  text: 'First movements tend to be felt between 16 and 24 weeks. Call your midwife or doctor right away if you have felt none by 24 weeks.',
};
