import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ui/ListRow';
import type { CalendarDate } from 'src/domain/calendarDate';
import { useDateFormatter } from 'src/hooks/useDateFormatter';

interface BirthRowProps {
  birthDate?: CalendarDate;
}

export function BirthRow({ birthDate }: BirthRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const texts = birthDate
    ? { title: 'Edit birth date', subtitle: formatDate(birthDate) }
    : { title: 'Baby is here', subtitle: 'Add the birth date' };
  return (
    <ListRow
      {...texts}
      icon={Sunrise}
      tone="warning"
      onPress={() => navigation.navigate('Birth')}
    />
  );
}
