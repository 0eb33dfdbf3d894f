import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';

import { Columns } from 'src/components/ui/Columns';
import { ListGroup } from 'src/components/ui/ListGroup';
import { findNextKeyDate, formatKeyDateWindow } from 'src/domain/keyDates';
import type { Pregnancy } from 'src/domain/pregnancy';
import type { PregnancyProgress } from 'src/domain/progress';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { useKeyDates } from 'src/hooks/useKeyDates';
import { BirthRow } from 'src/screens/shared/BirthRow';
import { ContractionTimerRow } from 'src/screens/shared/ContractionTimerRow';

import { Tile } from './Tile';

interface HomeTilesProps {
  pregnancy: Pregnancy;
  progress: PregnancyProgress;
}

export function HomeTiles({ pregnancy, progress }: HomeTilesProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const currentDate = useStoreState(state => state.currentDate);
  const nextKeyDate = findNextKeyDate(useKeyDates(pregnancy.lmpEquivalent), currentDate);
  return (
    <>
      {progress.trimester === 3 && (
        <ListGroup>
          <ContractionTimerRow />
          {progress.daysToGo <= 0 && <BirthRow />}
        </ListGroup>
      )}
      {progress.age && (
        <Columns>
          {nextKeyDate && (
            <Tile
              icon={CalendarDays}
              tone="secondary"
              label="Coming up"
              title={`${nextKeyDate.title}${nextKeyDate.isConditional ? ', if needed' : ''}`}
              detail={formatKeyDateWindow(nextKeyDate, formatter)}
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'Journey', params: { view: 'keyDates' } })
              }
            />
          )}
          <Tile
            icon={CalendarSearch}
            tone="tertiary"
            label="Plan ahead"
            title="Look up a date"
            detail="See your week on it"
            onPress={() => navigation.navigate('DateLookup')}
          />
        </Columns>
      )}
    </>
  );
}
