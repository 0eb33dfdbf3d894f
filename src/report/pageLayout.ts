export const PAGE_MARGIN_POINTS = 48;

/** In points, 72 to the inch. */
interface PaperSize {
  width: number;
  height: number;
}

const LETTER_SIZE: PaperSize = { width: 612, height: 792 };
const A4_SIZE: PaperSize = { width: 595, height: 842 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(locale: string): PaperSize {
  return locale.split('-').some(subtag => LETTER_REGIONS.includes(subtag)) ? LETTER_SIZE : A4_SIZE;
}
