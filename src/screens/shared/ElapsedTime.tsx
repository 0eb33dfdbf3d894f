import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { ReactNode } from 'react';

import { Text } from 'src/components/ui/Text';
import { formatSpokenDuration, formatTimer } from 'src/domain/duration';
import { getElapsedMs, type Instant } from 'src/domain/instant';
import { useClockValue } from 'src/hooks/useClockValue';
import type { ColorToken } from 'src/theme/colors';

interface ElapsedTimeProps {
  startedAt: Instant;
  color?: ColorToken;
}

export function ElapsedTime({ startedAt, color }: ElapsedTimeProps): ReactNode {
  const elapsedSeconds = useClockValue(now => millisecondsToSeconds(getElapsedMs(startedAt, now)));
  const elapsedMs = secondsToMilliseconds(elapsedSeconds);
  return (
    <Text role="timer" aria-label={formatSpokenDuration(elapsedMs)} variant="timer" color={color}>
      {formatTimer(elapsedMs)}
    </Text>
  );
}
