import type { ReactNode } from 'react';

import { ResultCard } from 'src/components/ui/ResultCard';
import { countDaysBetween, type CalendarDate } from 'src/domain/calendarDate';
import { getPregnancyProgress } from 'src/domain/progress';
import { formatDueDateShift } from 'src/domain/progressText';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { createAgeResult } from 'src/screens/shared/ageResult';

interface DatingResultProps {
  dueDate: CalendarDate;
  previousDueDate?: CalendarDate;
}

export function DatingResult({ dueDate, previousDueDate }: DatingResultProps): ReactNode {
  const currentDate = useStoreState(state => state.currentDate);
  const { formatDate } = useDateFormatter();
  const { age } = getPregnancyProgress(dueDate, currentDate);
  return (
    <ResultCard
      results={[
        createAgeResult('Today you are', age),
        { label: 'Due date', value: formatDate(dueDate) },
      ]}
      caption={previousDueDate && formatDueDateShift(countDaysBetween(previousDueDate, dueDate))}
    />
  );
}
