import { useState, type ReactNode } from 'react';

import { PageIntro } from 'src/components/ui/PageIntro';
import { ResultCard } from 'src/components/ui/ResultCard';
import type { CalendarDate } from 'src/domain/calendarDate';
import { WEEKS_RANGE } from 'src/domain/dating';
import type { Pregnancy } from 'src/domain/pregnancy';
import { getPregnancyProgress } from 'src/domain/progress';
import { TRIMESTER_NAMES } from 'src/domain/progressText';
import { formatCount } from 'src/domain/text';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { createAgeResult } from 'src/screens/shared/ageResult';
import { DateField } from 'src/screens/shared/DateField';
import { ScrollContent } from 'src/screens/shared/ScrollContent';

import { GuideLink } from './GuideLink';

interface LookupByDateProps {
  pregnancy: Pregnancy;
}

interface DateResultProps extends LookupByDateProps {
  date: CalendarDate | null;
}

function formatDistanceToDueDate(daysToGo: number): string {
  if (daysToGo === 0) return 'your due date';
  return `${formatCount(Math.abs(daysToGo), 'day')} ${daysToGo > 0 ? 'before' : 'after'} your due date`;
}

function DateResult({ pregnancy, date }: DateResultProps): ReactNode {
  const { formatDate } = useDateFormatter();
  if (date === null) return <ResultCard caption="Choose a day to see your week on it." />;

  const { gestationalAgeDays, age, trimester, daysToGo } = getPregnancyProgress(
    pregnancy.dueDate,
    date,
  );
  const distanceText = formatDistanceToDueDate(daysToGo);
  if (gestationalAgeDays < 0)
    return <ResultCard caption={`${formatDate(date)} is before this pregnancy began.`} />;
  if (!age || age.weeks > WEEKS_RANGE.max) {
    return <ResultCard caption={`${formatDate(date)} is ${distanceText}, beyond week 42.`} />;
  }
  return (
    <>
      <ResultCard
        results={[{ label: 'On', value: formatDate(date) }, createAgeResult('How far along', age)]}
        caption={`${TRIMESTER_NAMES[trimester]} · ${distanceText}`}
      />
      <GuideLink week={age.weeks} />
    </>
  );
}

export function LookupByDate({ pregnancy }: LookupByDateProps): ReactNode {
  const [date, setDate] = useState<CalendarDate | null>(null);
  return (
    <ScrollContent>
      <PageIntro
        title="How far along on a day?"
        text="For a trip, a wedding or your last day at work."
      />
      <DateField label="Day to look up" value={date} onChange={setDate} />
      <DateResult pregnancy={pregnancy} date={date} />
    </ScrollContent>
  );
}
