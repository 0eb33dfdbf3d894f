import { millisecondsInHour, millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

import {
  getContractionDurationMs,
  getIntervalsMs,
  getLastHourContractions,
  type Contraction,
  type ContractionWithInterval,
} from './contractions';
import { getElapsedMs, type Instant } from './instant';

const TERM_AGE_DAYS = 259;
const LONG_CONTRACTION_MS = 2 * millisecondsInMinute;
const CLUSTER_COUNT = 6;
const CLUSTER_WINDOW_MS = 10 * millisecondsInMinute;
const PRETERM_REPEAT_WINDOW_MS = 12 * millisecondsInHour;

export type ContractionAlert =
  | 'sixInTenMinutes'
  | 'overTwoMinutes'
  | 'repeatedBeforeTerm'
  | 'fiveMinutesApart'
  | 'sevenMinutesApart';

/** gestationalAgeDays is null when no pregnancy is tracked, which counts as before term. */
export function isAtTerm(gestationalAgeDays: number | null): boolean {
  return gestationalAgeDays !== null && gestationalAgeDays >= TERM_AGE_DAYS;
}

function hasCluster(contractions: Contraction[]): boolean {
  return contractions.some((last, index) => {
    const first = contractions[index + CLUSTER_COUNT - 1];
    return first && getElapsedMs(first.startedAt, last.startedAt) <= CLUSTER_WINDOW_MS;
  });
}

function hasRepeated(contractions: Contraction[], now: Instant): boolean {
  const previous = contractions[1];
  return (
    previous !== undefined && getElapsedMs(previous.startedAt, now) <= PRETERM_REPEAT_WINDOW_MS
  );
}

/** Uses the shortest interval, so that one longer gap does not withdraw a prompt to call. */
function getIntervalAlert(contractions: ContractionWithInterval[]): ContractionAlert | null {
  // Whole seconds, so that an interval displayed as "5 min" meets the five-minute threshold.
  const shortestSeconds = millisecondsToSeconds(Math.min(...getIntervalsMs(contractions)));
  if (shortestSeconds <= 5 * secondsInMinute) return 'fiveMinutesApart';
  return shortestSeconds <= 7 * secondsInMinute ? 'sevenMinutesApart' : null;
}

/** The most urgent reason to call. contractions is ordered newest first. */
export function getContractionAlert(
  contractions: ContractionWithInterval[],
  gestationalAgeDays: number | null,
  now: Instant,
): ContractionAlert | null {
  const lastHour = getLastHourContractions(contractions, now);
  if (hasCluster(lastHour)) return 'sixInTenMinutes';
  if (
    lastHour.some(contraction => getContractionDurationMs(contraction, now) > LONG_CONTRACTION_MS)
  ) {
    return 'overTwoMinutes';
  }
  if (isAtTerm(gestationalAgeDays)) return getIntervalAlert(lastHour);
  return hasRepeated(contractions, now) ? 'repeatedBeforeTerm' : null;
}
