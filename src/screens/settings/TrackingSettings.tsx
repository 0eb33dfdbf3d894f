import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Moon from 'lucide-react-native/icons/moon';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { ListGroup } from 'src/components/ui/ListGroup';
import { ListRow } from 'src/components/ui/ListRow';
import { useActions, useServices, useStoreState } from 'src/hooks/useAppStore';
import { BirthRow } from 'src/screens/shared/BirthRow';

export function TrackingSettings(): ReactNode {
  const navigation = useNavigation();
  const { resumeTracking } = useActions();
  const { dialogs } = useServices();
  const pregnancy = useStoreState(state => state.pregnancy);

  // After a loss, a stray tap must not bring back the weeks and the countdown.
  async function confirmResume(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Track this pregnancy again?',
      message: 'Tenmoon and its widget will show your weeks, sizes and countdown.',
      confirmLabel: 'Resume',
      confirmStyle: 'default',
    });
    if (isConfirmed) resumeTracking();
  }

  if (!pregnancy) return null;
  const { outcome } = pregnancy;
  if (!outcome) {
    return (
      <ListGroup label="Tracking">
        <BirthRow />
        <ListRow
          icon={Moon}
          tone="secondary"
          title="Stop tracking"
          subtitle="At any time, for any reason"
          onPress={() => navigation.navigate('StopTracking')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup label="Tracking">
      {outcome.type === 'birth' && <BirthRow birthDate={outcome.birthDate} />}
      <ListRow
        icon={Undo2}
        tone="secondary"
        title={outcome.type === 'birth' ? 'Undo “Baby is here”' : 'Resume tracking'}
        subtitle="Go back to your saved dates"
        onPress={confirmResume}
      />
      <ListRow
        icon={CalendarPlus}
        tone="tertiary"
        title="Start a new pregnancy"
        subtitle="If and when you want to"
        onPress={() => navigation.navigate('DatingMethod')}
      />
    </ListGroup>
  );
}
