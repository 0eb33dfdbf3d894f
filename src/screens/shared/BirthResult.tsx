import type { ReactNode } from 'react';

import { ResultCard } from 'src/components/ui/ResultCard';
import type { CalendarDate } from 'src/domain/calendarDate';
import { getAgeOnDate, type Pregnancy } from 'src/domain/pregnancy';
import { useDateFormatter } from 'src/hooks/useDateFormatter';

import { createAgeResult } from './ageResult';

export interface BirthResultProps {
  pregnancy: Pregnancy;
  birthDate: CalendarDate;
}

export function BirthResult({ pregnancy, birthDate }: BirthResultProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const age = getAgeOnDate(pregnancy, birthDate);
  return (
    <ResultCard
      results={[
        { label: 'Born on', value: formatDate(birthDate) },
        createAgeResult('Born at', age),
      ]}
      caption={age ? undefined : 'That is 4 weeks or more after your due date, so no age is shown.'}
    />
  );
}
