export const DISCLAIMER = {
  title: 'For learning, not medical advice',
  text: 'Dates and sizes are estimates. Ask your midwife or doctor about your own care, and call them if anything worries you.',
};
