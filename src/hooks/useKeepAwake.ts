import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { useServices } from './useAppStore';

/** Keeps the display on while the calling component's screen is focused. */
export function useKeepAwake(): void {
  const { setKeepAwake, logError } = useServices();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      setKeepAwake(tag, true).catch(logError);
      return () => void setKeepAwake(tag, false).catch(logError);
    }, [setKeepAwake, logError, tag]),
  );
}
