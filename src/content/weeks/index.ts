import type { WeekContent } from 'src/content/types';

import { FIRST_TRIMESTER_WEEKS } from './firstTrimester';
import { SECOND_TRIMESTER_WEEKS } from './secondTrimester';
import { THIRD_TRIMESTER_WEEKS } from './thirdTrimester';

export const WEEKS: WeekContent[] = [
  ...FIRST_TRIMESTER_WEEKS,
  ...SECOND_TRIMESTER_WEEKS,
  ...THIRD_TRIMESTER_WEEKS,
];

/** @throws {RangeError} If `week` is not an integer from 1 to 40. */
export function getWeekContent(week: number): WeekContent {
  const content = WEEKS.find(entry => entry.week === week);
  if (!content) {
    throw new RangeError(`week must be an integer from 1 to ${WEEKS.length}, received ${week}`);
  }
  return content;
}
