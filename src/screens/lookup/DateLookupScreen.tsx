import { useState, type ReactNode } from 'react';

import { SegmentedControl, type SegmentOption } from 'src/components/ui/SegmentedControl';
import { useTrackedPregnancy } from 'src/hooks/usePregnancy';
import { Screen } from 'src/screens/shared/Screen';
import { StackHeader } from 'src/screens/shared/StackHeader';

import { LookupByDate } from './LookupByDate';
import { LookupByWeek } from './LookupByWeek';

type LookupMode = 'date' | 'week';

const MODE_OPTIONS: SegmentOption<LookupMode>[] = [
  { value: 'date', label: 'By date' },
  { value: 'week', label: 'By week' },
];

export function DateLookupScreen(): ReactNode {
  const pregnancy = useTrackedPregnancy();
  const [mode, setMode] = useState<LookupMode>('date');
  const Lookup = mode === 'date' ? LookupByDate : LookupByWeek;
  return (
    <Screen
      header={<StackHeader title="Look up a date" />}
      toolbar={
        <SegmentedControl label="Look up" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      }>
      {pregnancy && <Lookup pregnancy={pregnancy} />}
    </Screen>
  );
}
