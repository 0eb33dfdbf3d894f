import { z } from 'zod/v3';

/** A point in time as an ISO 8601 string in UTC. */
export type Instant = string;

export const instantSchema = z.string().datetime();

export function createInstant(timeMs: number): Instant {
  return new Date(timeMs).toISOString();
}

/** Clamped at zero, because the device clock can move back between start and end. */
export function getElapsedMs(start: Instant, end: Instant): number {
  return Math.max(0, Date.parse(end) - Date.parse(start));
}
