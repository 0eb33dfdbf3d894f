import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import moonImage from 'assets/illustrations/moon.webp';
import { Button } from 'src/components/ui/Button';
import { EmptyState } from 'src/components/ui/EmptyState';
import { SegmentedControl, type SegmentOption } from 'src/components/ui/SegmentedControl';
import type { PregnancyProgress } from 'src/domain/progress';
import { TRIMESTER_NAMES } from 'src/domain/progressText';
import { useHasPregnancyEnded, useProgress } from 'src/hooks/usePregnancy';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { TabHeader } from 'src/screens/shared/TabHeader';

import { KeyDatesView } from './KeyDatesView';
import { WeekList } from './WeekList';

export type JourneyView = 'weeks' | 'keyDates';

type JourneyScreenProps = StaticScreenProps<{ view: JourneyView }>;

const VIEW_OPTIONS: SegmentOption<JourneyView>[] = [
  { value: 'weeks', label: 'Weeks' },
  { value: 'keyDates', label: 'Key dates' },
];

function formatOverline(progress: PregnancyProgress | null): string {
  if (!progress?.age) return 'The 40-week guide';
  return `Week ${progress.age.weeks} · ${TRIMESTER_NAMES[progress.trimester]}`;
}

function EndedJourney(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader overline="Tracking is off" title="Journey" />}>
      <ScrollContent>
        <EmptyState
          image={moonImage}
          title="The guide is put away"
          text="If you ever want it again, you can turn tracking on in Settings.">
          <Button
            label="Open Settings"
            variant="outline"
            onPress={() => navigation.navigate('Settings')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function JourneyScreen({ route }: JourneyScreenProps): ReactNode {
  const navigation = useNavigation();
  const progress = useProgress();
  const currentWeek = progress?.age?.weeks ?? null;
  const hasPregnancyEnded = useHasPregnancyEnded();
  const { view } = route.params;
  if (hasPregnancyEnded) return <EndedJourney />;

  const viewSwitch = (
    <SegmentedControl
      label="Journey view"
      options={VIEW_OPTIONS}
      value={view}
      onChange={nextView => navigation.dispatch(CommonActions.setParams({ view: nextView }))}
    />
  );
  return (
    <Screen
      header={<TabHeader overline={formatOverline(progress)} title="Your journey" />}
      toolbar={viewSwitch}>
      {view === 'weeks' ? <WeekList currentWeek={currentWeek} /> : <KeyDatesView />}
    </Screen>
  );
}
