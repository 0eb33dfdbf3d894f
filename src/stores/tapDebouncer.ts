import type { Clock } from 'src/services/types';

const DEBOUNCE_MS = 300;

/** Returns a function that accepts a tap when DEBOUNCE_MS have passed since the last accepted one. */
export function createTapDebouncer(clock: Clock): () => boolean {
  let lastAcceptedMs = -Infinity;
  return function acceptTap() {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastAcceptedMs < DEBOUNCE_MS) return false;
    lastAcceptedMs = nowMs;
    return true;
  };
}
