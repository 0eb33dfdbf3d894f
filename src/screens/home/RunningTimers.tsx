import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { ListGroup } from 'src/components/ui/ListGroup';
import { ListRow } from 'src/components/ui/ListRow';
import { findRunningContraction } from 'src/domain/contractions';
import { findRunningSession } from 'src/domain/kicks';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';

export function RunningTimers(): ReactNode {
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const session = findRunningSession(useStoreState(state => state.kickSessions));
  const contraction = findRunningContraction(useStoreState(state => state.contractions));
  if (!session && !contraction) return null;
  return (
    <ListGroup>
      {session && (
        <ListRow
          icon={Footprints}
          tone="primary"
          title="Kick session running"
          subtitle={`Started at ${formatTime(session.startedAt)}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Kicks' })}
        />
      )}
      {contraction && (
        <ListRow
          icon={Timer}
          tone="primary"
          title="Timing a contraction"
          subtitle={`Started at ${formatTime(contraction.startedAt)}`}
          onPress={() => navigation.navigate('Contractions')}
        />
      )}
    </ListGroup>
  );
}
