import type { GestationalAge, Trimester } from './progress';
import { formatCount } from './text';

export const TRIMESTER_NAMES: Record<Trimester, string> = {
  1: 'First trimester',
  2: 'Second trimester',
  3: 'Third trimester',
};

/** "23w 4d" */
export function formatAge({ weeks, days }: GestationalAge): string {
  return `${weeks}w ${days}d`;
}

/** "23 weeks, 4 days" */
export function formatSpokenAge({ weeks, days }: GestationalAge): string {
  return `${formatCount(weeks, 'week')}, ${formatCount(days, 'day')}`;
}

export function formatCountdown(daysToGo: number): string {
  if (daysToGo > 0) return `${formatCount(daysToGo, 'day')} to go`;
  if (daysToGo === 0) return 'Due today';
  return `Due date passed · ${formatCount(-daysToGo, 'day')} over`;
}

/** shiftDays is the edited due date minus the stored one. */
export function formatDueDateShift(shiftDays: number): string {
  if (shiftDays === 0) return 'Same due date as before';
  return `${formatCount(Math.abs(shiftDays), 'day')} ${shiftDays > 0 ? 'later' : 'earlier'} than before`;
}

/** "1st", "12th", "23rd", for values under 100. */
export function formatOrdinal(value: number): string {
  const isTeen = value >= 11 && value <= 13;
  const suffix = ['th', 'st', 'nd', 'rd'][isTeen ? 0 : value % 10] ?? 'th';
  return `${value}${suffix}`;
}
