import type { DatingMethod } from 'src/domain/dating';

interface DatingMethodText {
  title: string;
  subtitle: string;
  question: string;
  hint: string;
  dateLabel: string;
  explanation: string;
}

const TRANSFER_TEXT = {
  question: 'When was your embryo transfer?',
  hint: 'Fresh or frozen, use the day of the transfer.',
  dateLabel: 'Transfer date',
};

export const DATING_METHOD_TEXTS: Record<DatingMethod, DatingMethodText> = {
  lmp: {
    title: 'Last period',
    subtitle: 'The day it started',
    question: 'When did your last period start?',
    hint: 'Use the first day of bleeding.',
    dateLabel: 'First day of last period',
    explanation:
      'Pregnancy is counted from the first day of your last period, and the due date is 280 days later. That assumes a 28-day cycle, so a longer or shorter one moves your dates by the difference.',
  },
  dueDate: {
    title: 'Due date',
    subtitle: 'One you were given',
    question: 'What due date were you given?',
    hint: 'Use the one your midwife or doctor works from.',
    dateLabel: 'Due date you were given',
    explanation:
      'A due date marks 40 weeks, or 280 days. Tenmoon counts back from the date you were given to find your week and day.',
  },
  ultrasound: {
    title: 'Ultrasound',
    subtitle: 'Weeks and days at a scan',
    question: 'What did your scan show?',
    hint: 'Use your dating scan, not a later growth scan.',
    dateLabel: 'Scan date',
    explanation:
      'Tenmoon counts back from your scan by the weeks and days it showed. The due date is 280 days after that starting point.',
  },
  conception: {
    title: 'Conception',
    subtitle: 'Or your ovulation day',
    question: 'When did you conceive?',
    hint: 'If you tracked ovulation, use that day.',
    dateLabel: 'Conception date',
    explanation:
      'By convention, the count starts 14 days before conception, so that day is already 2 weeks. The due date is 266 days after it.',
  },
  ivf3: {
    ...TRANSFER_TEXT,
    title: 'IVF day 3',
    subtitle: 'Embryo transfer date',
    explanation:
      'The count starts 14 days before fertilization, so a day-3 transfer happens at 2 weeks and 3 days. The due date is 263 days after it.',
  },
  ivf5: {
    ...TRANSFER_TEXT,
    title: 'IVF day 5',
    subtitle: 'Blastocyst transfer date',
    explanation:
      'The count starts 14 days before fertilization, so a day-5 transfer happens at 2 weeks and 5 days. The due date is 261 days after it.',
  },
};
