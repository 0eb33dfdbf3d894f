interface WarningSignGroup {
  title: string;
  signs: string[];
  /** False if the group also applies after a birth or a loss. */
  isPregnancyOnly: boolean;
}

const GENERAL_EMERGENCY_SIGNS = [
  'Heavy bleeding',
  'Chest pain',
  'Trouble breathing',
  'A seizure',
  'Passing out or fainting',
  'Sharp pain that is constant or comes with dizziness',
  'Feeling about to harm yourself or someone else',
];

const LABOR_EMERGENCY_SIGNS = ['The cord showing, or felt in your vagina', 'A strong urge to push'];

/** Reasons to call the local emergency number. */
export const EMERGENCY_SIGNS = [...GENERAL_EMERGENCY_SIGNS, ...LABOR_EMERGENCY_SIGNS];

export const EMERGENCY_SIGNS_AFTER_PREGNANCY = [
  ...GENERAL_EMERGENCY_SIGNS,
  ...LABOR_EMERGENCY_SIGNS.map(sign => `${sign} (if you are pregnant)`),
];

/** Reasons to call the midwife or doctor, in display order. */
export const URGENT_SIGN_GROUPS: WarningSignGroup[] = [
  {
    title: 'Your baby’s movements',
    signs: [
      'Movements that slow down or stop',
      'Any change from the usual pattern, whatever the count',
      'Fewer than 10 movements in 2 hours, from 28 weeks',
      'No movements felt by 24 weeks',
    ],
    isPregnancyOnly: true,
  },
  {
    title: 'Bleeding or a fall',
    signs: ['Bleeding or fluid leaking from your vagina', 'A fall or a blow to your belly'],
    isPregnancyOnly: true,
  },
  {
    title: 'Pain',
    signs: [
      'Belly pain that is severe or won’t go away',
      'Low belly pain on one side, especially at 4 to 12 weeks',
      'Pain at the tip of your shoulder',
      'Pain just below your ribs',
      'A headache that is sudden, severe, lasting or getting worse',
      'A swollen, red or painful leg',
      'Pain when you pee',
    ],
    isPregnancyOnly: false,
  },
  {
    title: 'Signs of labor',
    signs: [
      'You think labor may be starting, in any week',
      'Your water breaks',
      'Before 37 weeks: repeated tightenings or cramps',
      'Before 37 weeks: pelvic pressure, a dull backache or watery discharge',
      'Tightenings that are painful or regular',
      'Contractions 5 minutes apart or closer, or 7 if you have given birth before',
      'A contraction lasting more than 2 minutes',
      'Six or more contractions in 10 minutes',
    ],
    isPregnancyOnly: true,
  },
  {
    title: 'Feeling unwell',
    signs: [
      'A fever of 100.4 °F (38 °C) or higher',
      'Changes in your vision',
      'A puffy or badly swollen face or hands',
      'Sudden swelling of your feet or ankles',
      'Dizziness or feeling faint',
      'A racing heart',
      'Severe vomiting, or not keeping fluids down',
      'Extreme exhaustion',
      'Itchy palms or soles',
    ],
    isPregnancyOnly: false,
  },
  {
    title: 'Thoughts and mood',
    signs: [
      'Thoughts of harming yourself',
      'Thoughts of harming a baby or anyone else',
      'Low mood or anxiety that feels like too much',
    ],
    isPregnancyOnly: false,
  },
];

/** Stopped tracking does not imply that the pregnancy ended, so its signs move last and stay. */
export const URGENT_SIGN_GROUPS_AFTER_PREGNANCY: WarningSignGroup[] = [
  {
    title: 'Bleeding',
    signs: ['Bleeding that increases, or large clots', 'Discharge that smells bad'],
    isPregnancyOnly: false,
  },
  ...URGENT_SIGN_GROUPS.filter(group => !group.isPregnancyOnly),
  {
    title: 'If you are pregnant',
    signs: URGENT_SIGN_GROUPS.filter(group => group.isPregnancyOnly).flatMap(group => group.signs),
    isPregnancyOnly: true,
  },
];
