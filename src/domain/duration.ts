import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

import { formatCount } from './text';

interface DurationFields {
  hours: number;
  minutes: number;
  seconds: number;
}

function splitDuration(durationMs: number): DurationFields {
  return {
    hours: millisecondsToHours(durationMs),
    minutes: millisecondsToMinutes(durationMs) % 60,
    seconds: millisecondsToSeconds(durationMs) % 60,
  };
}

/** "0:07", "12:48", "1:02:05" */
export function formatTimer(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const padField = (value: number): string => String(value).padStart(2, '0');
  return hours > 0
    ? `${hours}:${padField(minutes)}:${padField(seconds)}`
    : `${minutes}:${padField(seconds)}`;
}

/** "45 s", "20 min 5 s", "2 h 10 min" */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  if (minutes > 0) return seconds > 0 ? `${minutes} min ${seconds} s` : `${minutes} min`;
  return `${seconds} s`;
}

/** "20 minutes, 5 seconds", for screen readers. */
export function formatSpokenDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const parts = [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && formatCount(minutes, 'minute'),
    seconds > 0 && formatCount(seconds, 'second'),
  ];
  return parts.filter(Boolean).join(', ') || '0 seconds';
}
