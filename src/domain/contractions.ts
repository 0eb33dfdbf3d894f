import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod/v3';

import { getElapsedMs, instantSchema, type Instant } from './instant';

const MAX_SERIES_INTERVAL_MS = 30 * millisecondsInMinute;

export const contractionSchema = z.object({
  id: z.string().min(1),
  startedAt: instantSchema,
  /** Null while the contraction is being timed. */
  endedAt: instantSchema.nullable(),
});

export type Contraction = z.infer<typeof contractionSchema>;

export interface ContractionWithInterval extends Contraction {
  /** Time from the previous start to this one; null for the first contraction of a series. */
  intervalMs: number | null;
}

export interface ContractionSummary {
  count: number;
  averageDurationMs: number | null;
  averageIntervalMs: number | null;
}

export function findRunningContraction(contractions: Contraction[]): Contraction | undefined {
  return contractions.find(contraction => contraction.endedAt === null);
}

/** A running contraction is measured up to now. */
export function getContractionDurationMs(contraction: Contraction, now: Instant): number {
  return getElapsedMs(contraction.startedAt, contraction.endedAt ?? now);
}

/** contractions is ordered newest first. An interval over 30 minutes starts a new series. */
export function addIntervals(contractions: Contraction[]): ContractionWithInterval[] {
  return contractions.map((contraction, index) => {
    const previous = contractions[index + 1];
    const intervalMs = previous ? getElapsedMs(previous.startedAt, contraction.startedAt) : 0;
    const isInSeries = intervalMs > 0 && intervalMs <= MAX_SERIES_INTERVAL_MS;
    return { ...contraction, intervalMs: isInSeries ? intervalMs : null };
  });
}

/** Contractions that are running or ended in the hour before now. */
export function getLastHourContractions(
  contractions: ContractionWithInterval[],
  now: Instant,
): ContractionWithInterval[] {
  const endIndex = contractions.findIndex(
    ({ endedAt }) => getElapsedMs(endedAt ?? now, now) > millisecondsInHour,
  );
  return endIndex === -1 ? contractions : contractions.slice(0, endIndex);
}

export function getIntervalsMs(contractions: ContractionWithInterval[]): number[] {
  return contractions.flatMap(contraction => contraction.intervalMs ?? []);
}

function getAverage(values: number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;
}

/** A running contraction is counted, but its unfinished duration is not averaged. */
export function summarizeContractions(contractions: ContractionWithInterval[]): ContractionSummary {
  const durationsMs = contractions.flatMap(({ startedAt, endedAt }) =>
    endedAt ? getElapsedMs(startedAt, endedAt) : [],
  );
  return {
    count: contractions.length,
    averageDurationMs: getAverage(durationsMs),
    averageIntervalMs: getAverage(getIntervalsMs(contractions)),
  };
}
