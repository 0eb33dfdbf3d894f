export const GUIDE_SOURCES: { topic: string; description: string }[] = [
  {
    topic: 'Due dates and terms',
    description:
      'The 280-day count, IVF dating and terms such as “full term” follow the American College of Obstetricians and Gynecologists (ACOG), as others have summarized it. Dating from conception and adjusting for cycle length are conventions of due date calculators.',
  },
  {
    topic: 'Length',
    description:
      'Weeks 6 to 14 use Robinson’s ultrasound formula, and week 4 is an estimate. The other weeks come from charts on parenting websites and an unverified copy of the NHS weekly guide, which are weaker evidence. None is a measurement of your baby.',
  },
  {
    topic: 'Weight',
    description:
      'From week 20, weights are the middle values of Hadlock’s 1991 ultrasound study. Earlier weights come from a chart on a parenting website and are only a rough guide. Babies vary widely around these figures.',
  },
  {
    topic: 'Development and tips',
    description:
      'The weekly pages draw on Mayo Clinic, the MSD Manual, an OpenStax textbook, research papers, NHS pages and consumer guides, some of them through reprints or copies. They can differ on timing by a week or more. Everyday tips are our own suggestions.',
  },
  {
    topic: 'Key dates',
    description:
      'US dates draw on ACOG, American Family Physician and a hospital’s schedule. UK dates draw on NHS pages and charities such as Tommy’s. Vaccine and flying advice comes mostly from summaries and news reports, and may have changed. Your own schedule may differ.',
  },
  {
    topic: 'Movements and labor',
    description:
      'Advice on movements draws on Tommy’s, an NHS hospital, Count the Kicks and secondhand summaries of US and UK guidelines. They disagree about counting, and agree that a change needs a call. Contraction timing follows advice from US and NHS hospitals.',
  },
  {
    topic: 'Warning signs',
    description:
      'The signs come from the CDC’s Hear Her campaign, US state health departments, NHS hospitals and ambulance services, and UK charities. No list is complete, and the sources for this guide were only partly checked. Take any worry to your midwife or doctor.',
  },
];
