import { createInstant } from 'src/domain/instant';

import type { Clock } from './types';

// A new Intl.DateTimeFormat asks the operating system, so it sees a zone change without a restart.
export const systemClock: Clock = {
  getNow: () => createInstant(Date.now()),
  getMonotonicMs: () => performance.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
