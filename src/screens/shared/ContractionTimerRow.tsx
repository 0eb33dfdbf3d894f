import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ui/ListRow';

export function ContractionTimerRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Timer}
      tone="primary"
      title="Contraction timer"
      subtitle="How long, and how far apart"
      onPress={() => navigation.navigate('Contractions', undefined, { pop: true })}
    />
  );
}
