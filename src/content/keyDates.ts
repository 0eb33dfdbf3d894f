import type { KeyDate } from 'src/domain/keyDates';
import type { CareSchedule } from 'src/domain/settings';

/** The `endDay` of a window whose source gives no end: 42w0d. */
const OPEN_ENDED_END_DAY = 294;

const SHARED_KEY_DATES: KeyDate[] = [
  {
    title: 'Second trimester',
    category: 'milestone',
    startDay: 98,
    endDay: 98,
    description:
      'The middle stretch of pregnancy begins at 14 weeks. Some calendars start it a little earlier.',
  },
  {
    title: 'Third trimester',
    category: 'milestone',
    startDay: 196,
    endDay: 196,
    description:
      'The last stretch begins at 28 weeks. Get to know your baby’s movements, and call your midwife or doctor at once if they change.',
  },
  {
    title: 'Due date',
    category: 'milestone',
    startDay: 280,
    endDay: 280,
    description:
      'Forty weeks by the count, and always an estimate. About 4 in 100 babies are born on the day itself.',
  },
];

const US_KEY_DATES: KeyDate[] = [
  {
    title: 'First visit',
    category: 'visit',
    startDay: 42,
    endDay: 70,
    bound: 'by',
    description:
      'Your midwife or doctor goes over your health, offers blood tests and plans your care with you, ideally by 10 weeks.',
  },
  {
    title: 'Dating scan',
    category: 'test',
    startDay: 56,
    endDay: 97,
    bound: 'by',
    description:
      'An ultrasound measures your baby to confirm or adjust your due date. It is best done before 14 weeks.',
  },
  {
    title: 'Nuchal screening',
    category: 'test',
    startDay: 70,
    endDay: 97,
    description:
      'An optional ultrasound measurement at the back of your baby’s neck. It gives a chance of some chromosome conditions, not a diagnosis.',
  },
  {
    title: 'Cell-free DNA test',
    category: 'test',
    startDay: 70,
    endDay: OPEN_ENDED_END_DAY,
    bound: 'from',
    description:
      'An optional test of your blood, also called NIPT. It gives a chance of some chromosome conditions, not a diagnosis.',
  },
  {
    title: 'Quad blood test',
    category: 'test',
    startDay: 105,
    endDay: 160,
    description:
      'A second-trimester screening option. Ask whether it adds anything to the screening you have already had.',
  },
  {
    title: 'Anatomy scan',
    category: 'test',
    startDay: 126,
    endDay: 160,
    description: 'A detailed ultrasound that looks at how your baby’s body is developing.',
  },
  {
    title: 'Glucose test',
    category: 'test',
    startDay: 168,
    endDay: 202,
    description: 'A routine blood sugar test that checks for gestational diabetes.',
  },
  {
    title: 'Whooping cough vaccine',
    category: 'vaccine',
    startDay: 189,
    endDay: 258,
    description:
      'Also called Tdap. It is offered in each pregnancy, even if you have had it before.',
  },
  {
    title: 'Anti-D injection',
    category: 'treatment',
    isConditional: true,
    startDay: 196,
    endDay: 202,
    description:
      'Also called Rh immune globulin, it is offered if your blood is Rh negative, and extra doses are sometimes needed. Whatever your blood type, call your midwife or doctor right away after bleeding, a fall or a blow to your belly.',
  },
  {
    title: 'RSV vaccine',
    category: 'vaccine',
    startDay: 224,
    endDay: 258,
    seasonMonths: [9, 10, 11, 12, 1],
    description:
      'A vaccine against the respiratory virus RSV, offered from September to January in most of the US. It is not repeated if you had it in an earlier pregnancy, so ask about an antibody shot for your baby instead.',
  },
  {
    title: 'Last flights',
    category: 'travel',
    startDay: 224,
    endDay: 252,
    bound: 'by',
    description:
      'Most airlines allow flying up to 36 weeks. Check with yours, and with your midwife or doctor, before you book.',
  },
  {
    title: 'Group B strep test',
    category: 'test',
    startDay: 252,
    endDay: 265,
    description:
      'A routine swab to see whether you carry group B strep bacteria. The result helps plan your care in labor.',
  },
  {
    title: 'Early term',
    category: 'milestone',
    startDay: 259,
    endDay: 259,
    description:
      'Weeks 37 and 38 are called early term. Your baby’s brain, lungs and liver are still maturing.',
  },
  {
    title: 'Full term',
    category: 'milestone',
    startDay: 273,
    endDay: 273,
    description: 'In the US, full term runs from 39 weeks to the end of week 40.',
  },
];

const UK_KEY_DATES: KeyDate[] = [
  {
    title: 'First visit',
    category: 'visit',
    startDay: 56,
    endDay: 90,
    description:
      'At the booking appointment, ideally by 10 weeks, a midwife goes over your health, offers blood tests and plans your care with you.',
  },
  {
    title: 'Dating scan',
    category: 'test',
    startDay: 63,
    endDay: 104,
    description:
      'Often called the 12-week scan, this ultrasound measures your baby to estimate your due date.',
  },
  {
    title: 'Cell-free DNA test',
    category: 'test',
    isConditional: true,
    startDay: 70,
    endDay: OPEN_ENDED_END_DAY,
    bound: 'from',
    description:
      'A blood test, also called NIPT, that screens for some chromosome conditions. The NHS offers it only after a higher-chance screening result.',
  },
  {
    title: 'Nuchal screening',
    category: 'test',
    startDay: 79,
    endDay: 99,
    description:
      'An optional measurement at the back of your baby’s neck, often taken at the dating scan. It gives a chance of some chromosome conditions, not a diagnosis.',
  },
  {
    title: 'Quad blood test',
    category: 'test',
    isConditional: true,
    startDay: 100,
    endDay: 139,
    description: 'A screening test of your blood, offered if nuchal screening was not possible.',
  },
  {
    title: 'Whooping cough vaccine',
    category: 'vaccine',
    startDay: 112,
    endDay: 223,
    description:
      'Offered from 16 weeks and usually given at about 20. It is best to have it before 32 weeks.',
  },
  {
    title: 'Anatomy scan',
    category: 'test',
    startDay: 126,
    endDay: 146,
    description:
      'Often called the 20-week scan, this detailed ultrasound looks at how your baby’s body is developing.',
  },
  {
    title: 'Glucose test',
    category: 'test',
    isConditional: true,
    startDay: 168,
    endDay: 202,
    description: 'A blood sugar test for gestational diabetes, offered if you have risk factors.',
  },
  {
    title: 'Anti-D injection',
    category: 'treatment',
    isConditional: true,
    startDay: 196,
    endDay: 216,
    description:
      'Offered if your blood is Rh negative, as one dose or two from week 28, and extra doses are sometimes needed. Whatever your blood type, call your midwife or doctor right away after bleeding, a fall or a blow to your belly.',
  },
  {
    title: 'RSV vaccine',
    category: 'vaccine',
    startDay: 196,
    endDay: OPEN_ENDED_END_DAY,
    bound: 'from',
    description:
      'A vaccine against the respiratory virus RSV, offered from 28 weeks in each pregnancy.',
  },
  {
    title: 'Last flights',
    category: 'travel',
    startDay: 196,
    endDay: 258,
    bound: 'by',
    description:
      'The advice is to fly before 37 weeks, or before 32 with twins. Check with your airline, which may want a letter from your midwife or doctor from 28 weeks.',
  },
  {
    title: 'Second anti-D dose',
    category: 'treatment',
    isConditional: true,
    startDay: 238,
    endDay: 244,
    description:
      'This applies only if your blood is Rh negative and your clinic gives anti-D in two doses.',
  },
  {
    title: 'Group B strep test',
    category: 'test',
    isConditional: true,
    startDay: 245,
    endDay: 265,
    description:
      'This swab is not routine in the UK. It may be offered if you have carried group B strep bacteria before.',
  },
  {
    title: 'Full term',
    category: 'milestone',
    startDay: 259,
    endDay: 294,
    description: 'In the UK, a pregnancy counts as full term from 37 weeks to 42.',
  },
];

function buildSchedule(regionalKeyDates: KeyDate[]): KeyDate[] {
  return [...SHARED_KEY_DATES, ...regionalKeyDates].sort((a, b) => a.startDay - b.startDay);
}

/** Typical care schedules in inclusive gestational days, sorted by `startDay`. */
export const KEY_DATES: Record<CareSchedule, KeyDate[]> = {
  us: buildSchedule(US_KEY_DATES),
  uk: buildSchedule(UK_KEY_DATES),
};

export const FLU_VACCINE_NOTE =
  'The flu vaccine can be given in any week of pregnancy. Ask your midwife or doctor about it when flu season comes around.';
