import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { IconButton } from 'src/components/ui/IconButton';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { useProgress } from 'src/hooks/usePregnancy';
import { NoDatesState } from 'src/screens/shared/NoDatesState';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { TabHeader } from 'src/screens/shared/TabHeader';

import { BirthHome, StoppedHome } from './OutcomeHome';
import { RunningTimers } from './RunningTimers';
import { TrackingHome } from './TrackingHome';

function getGreeting(hour: number): string {
  if (hour < 5) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

function HomeContent(): ReactNode {
  const pregnancy = useStoreState(state => state.pregnancy);
  const progress = useProgress();
  if (!pregnancy) {
    return (
      <NoDatesState
        title="Let’s find your week"
        text="Add one date to see how far along you are and when you’re due."
      />
    );
  }
  if (progress) return <TrackingHome pregnancy={pregnancy} progress={progress} />;
  if (pregnancy.outcome?.type === 'birth')
    return <BirthHome pregnancy={pregnancy} birthDate={pregnancy.outcome.birthDate} />;
  return <StoppedHome />;
}

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { formatLongWeekdayDate } = useDateFormatter();
  const currentDate = useStoreState(state => state.currentDate);
  // After a pregnancy ends, the greeting does not assume that the day is good.
  const greeting = useStoreState(state =>
    state.pregnancy?.outcome ? 'Hello' : getGreeting(state.currentHour),
  );
  const header = (
    <TabHeader overline={formatLongWeekdayDate(currentDate)} title={greeting}>
      <IconButton
        label="When to call"
        icon={Phone}
        onPress={() => navigation.navigate('WhenToCall')}
      />
      <IconButton
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <RunningTimers />
        <HomeContent />
      </ScrollContent>
    </Screen>
  );
}
