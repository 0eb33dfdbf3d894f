import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import calendarImage from 'assets/illustrations/calendar.webp';
import { Button } from 'src/components/ui/Button';
import { EmptyState } from 'src/components/ui/EmptyState';

interface NoDatesStateProps {
  title: string;
  text: string;
}

export function NoDatesState({ title, text }: NoDatesStateProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState image={calendarImage} title={title} text={text}>
      <Button label="Set your dates" onPress={() => navigation.navigate('DatingMethod')} />
    </EmptyState>
  );
}
