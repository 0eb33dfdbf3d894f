/** Home text for the gestational weeks outside the guide's range of 1–40, keyed by week. */
export const HOME_NOTES: Partial<Record<number, { title: string; text: string }>> = {
  0: {
    title: 'Before the beginning',
    text: 'Pregnancy is counted from the first day of your last period, so conception is usually still a week or two away. If you are planning a pregnancy, this is a good time to ask your midwife or doctor about folic acid.',
  },
  41: {
    title: 'Past your due date',
    text: 'These days can feel long. Talk with your midwife or doctor about what comes next, including induction, as timing differs by country. Call at once if your baby moves less or differently, your water breaks or you have any bleeding.',
  },
  // Also shown in week 43, so the text names no current week.
  42: {
    title: 'Stay in close touch',
    text: 'Ask your midwife or doctor today which checks and choices are open to you, and what each involves. If your baby moves less or differently, your water breaks or you bleed, call them immediately, at any hour.',
  },
};
