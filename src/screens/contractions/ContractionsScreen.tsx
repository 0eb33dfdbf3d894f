import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';

import stopwatchImage from 'assets/illustrations/stopwatch.webp';
import { BulletList } from 'src/components/ui/BulletList';
import { Card } from 'src/components/ui/Card';
import { EmptyState } from 'src/components/ui/EmptyState';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import {
  ALWAYS_CALL_SIGNS,
  CONTRACTION_ALERT_TEXTS,
  PRETERM_ADVICE,
  TERM_ADVICE,
} from 'src/content/contractionAdvice';
import { getContractionAlert, isAtTerm } from 'src/domain/contractionAlert';
import {
  addIntervals,
  findRunningContraction,
  type ContractionWithInterval,
} from 'src/domain/contractions';
import { useStoreState } from 'src/hooks/useAppStore';
import { useClockValue } from 'src/hooks/useClockValue';
import { useKeepAwake } from 'src/hooks/useKeepAwake';
import { useGestationalAgeDays } from 'src/hooks/usePregnancy';
import { BottomBar } from 'src/screens/shared/BottomBar';
import { CallNotice } from 'src/screens/shared/CallNotice';
import { CorruptRecordNotice } from 'src/screens/shared/CorruptRecordNotice';
import { EntryList } from 'src/screens/shared/EntryList';
import { Screen } from 'src/screens/shared/Screen';
import { ShareReportButton } from 'src/screens/shared/ShareReportButton';
import { StackHeader } from 'src/screens/shared/StackHeader';

import { ContractionButton } from './ContractionButton';
import { ContractionRow } from './ContractionRow';
import { LastHourCard } from './LastHourCard';

export function ContractionsScreen(): ReactNode {
  const storedContractions = useStoreState(state => state.contractions);
  const contractions = useMemo(() => addIntervals(storedContractions), [storedContractions]);
  const gestationalAgeDays = useGestationalAgeDays();
  const alert = useClockValue(now => getContractionAlert(contractions, gestationalAgeDays, now));
  const generalAdvice = isAtTerm(gestationalAgeDays) ? TERM_ADVICE : PRETERM_ADVICE;
  const listRef = useRef<FlashListRef<ContractionWithInterval>>(null);
  useKeepAwake();

  // The button is pinned, so a new prompt could otherwise appear out of view.
  useEffect(() => {
    if (alert) listRef.current?.scrollToTop();
  }, [alert]);

  return (
    <Screen header={<StackHeader title="Contraction timer" action={<ShareReportButton />} />}>
      <EntryList
        ref={listRef}
        label="Contractions"
        entries={contractions}
        renderEntry={contraction => <ContractionRow {...contraction} />}
        emptyState={
          <EmptyState
            isCompact
            image={stopwatchImage}
            title="Nothing timed yet"
            text="A timer can’t tell whether this is labor. Your midwife or doctor can help with that."
          />
        }>
        {alert ? (
          <CallNotice isUrgent {...CONTRACTION_ALERT_TEXTS[alert]} />
        ) : (
          <CallNotice {...generalAdvice} />
        )}
        {contractions.length > 0 && <LastHourCard contractions={contractions} />}
        <Card>
          <SectionLabel label="Always call right away if" />
          <BulletList items={ALWAYS_CALL_SIGNS} />
        </Card>
        <CorruptRecordNotice name="contractions" />
      </EntryList>
      <BottomBar>
        <ContractionButton runningContraction={findRunningContraction(contractions)} />
      </BottomBar>
    </Screen>
  );
}
