import { millisecondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { Card } from 'src/components/ui/Card';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import { Text } from 'src/components/ui/Text';
import { Timeline } from 'src/components/ui/Timeline';
import {
  getLastHourContractions,
  summarizeContractions,
  type ContractionWithInterval,
} from 'src/domain/contractions';
import { createInstant, getElapsedMs, type Instant } from 'src/domain/instant';
import { formatCount } from 'src/domain/text';
import { useClockValue } from 'src/hooks/useClockValue';
import { createDurationStatistic, Statistics } from 'src/screens/shared/Statistics';

interface LastHourCardProps {
  contractions: ContractionWithInterval[];
}

// Ten seconds is about one point on the timeline.
const REFRESH_INTERVAL_MS = 10_000;

function roundToRefreshInterval(now: Instant): number {
  return Math.floor(Date.parse(now) / REFRESH_INTERVAL_MS) * REFRESH_INTERVAL_MS;
}

export function LastHourCard({ contractions }: LastHourCardProps): ReactNode {
  const nowMs = useClockValue(roundToRefreshInterval);
  const now = createInstant(nowMs);
  const hourStart = createInstant(nowMs - millisecondsInHour);
  const lastHour = getLastHourContractions(contractions, now);
  const { count, averageDurationMs, averageIntervalMs } = summarizeContractions(lastHour);
  const marks = lastHour.map(({ startedAt, endedAt }) => {
    const offsetMs = getElapsedMs(hourStart, startedAt);
    return {
      offsetMs,
      durationMs: Math.max(0, getElapsedMs(hourStart, endedAt ?? now) - offsetMs),
    };
  });

  return (
    <Card>
      <SectionLabel label="Last hour" />
      <Statistics
        statistics={[
          { label: 'Count', value: String(count) },
          createDurationStatistic('Average length', averageDurationMs),
          createDurationStatistic('Average apart', averageIntervalMs),
        ]}
      />
      <Timeline
        marks={marks}
        durationMs={millisecondsInHour}
        startLabel="1 hour ago"
        endLabel="Now"
        description={`Timeline of ${formatCount(count, 'contraction')} in the last hour`}
      />
      <Text variant="caption" color="secondaryText">
        Time apart is from start to start. A gap of over 30 minutes begins a new series. A timer
        can’t tell whether this is labor.
      </Text>
    </Card>
  );
}
