import { millisecondsInMinute } from 'date-fns/constants';
import { AppState, type NativeEventSubscription } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppStore } from 'src/stores/appStore';
import { readClockState } from 'src/stores/clockState';
import { selectWidgetSource } from 'src/stores/widgetSource';

type StopSynchronization = () => void;

function addForegroundListener(listener: () => void): NativeEventSubscription {
  return AppState.addEventListener('change', status => {
    if (status === 'active') listener();
  });
}

/** One timer aligned to the minute covers midnight, daylight saving and travel alike. */
export function synchronizeClock({ store, actions, services }: AppStore): StopSynchronization {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function refreshClock(): void {
    store.setState(readClockState(services.clock));
    actions.finishExpiredKickSession();
    const elapsedInMinuteMs = Date.parse(services.clock.getNow()) % millisecondsInMinute;
    clearTimeout(timeout);
    timeout = setTimeout(refreshClock, millisecondsInMinute - elapsedInMinuteMs);
  }

  refreshClock();
  // Timers pause in the background.
  const subscription = addForegroundListener(refreshClock);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

export function synchronizeWidget({ store, services }: AppStore): StopSynchronization {
  function updateWidget(): void {
    services.widget.update(selectWidgetSource(store.getState())).catch(services.logError);
  }

  updateWidget();
  const subscription = addForegroundListener(updateWidget);
  const unsubscribe = store.subscribe((state, previousState) => {
    if (!shallow(selectWidgetSource(state), selectWidgetSource(previousState))) updateWidget();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
