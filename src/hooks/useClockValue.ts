import { useSyncExternalStore } from 'react';

import type { Instant } from 'src/domain/instant';

import { useServices } from './useAppStore';

// Shorter than a second, so that timer drift never skips a displayed second.
const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Re-renders the calling component only when the value that selector derives from the time changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selector: (now: Instant) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => selector(clock.getNow()));
}
