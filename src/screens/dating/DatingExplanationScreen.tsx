import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from 'src/components/ui/Button';
import { PageIntro } from 'src/components/ui/PageIntro';
import { TextCard } from 'src/components/ui/TextCard';
import { DATING_METHOD_TEXTS } from 'src/content/datingMethods';
import type { DateFormatter } from 'src/domain/dateFormatter';
import type { Pregnancy } from 'src/domain/pregnancy';
import type { GestationalAge } from 'src/domain/progress';
import { formatAge, formatOrdinal, formatSpokenAge } from 'src/domain/progressText';
import { formatCount } from 'src/domain/text';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { useProgress, useTrackedPregnancy } from 'src/hooks/usePregnancy';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';
import { Statistics } from 'src/screens/shared/Statistics';

import { DatingResult } from './DatingResult';

function describeInput(pregnancy: Pregnancy, { formatDate }: DateFormatter): string {
  const { method, inputDate, cycleLengthDays, scanWeeks, scanDays } = pregnancy;
  const dateText = `${DATING_METHOD_TEXTS[method].dateLabel}: ${formatDate(inputDate)}`;
  if (cycleLengthDays !== null) return `${dateText}, with a ${cycleLengthDays}-day cycle.`;
  if (scanWeeks === null || scanDays === null) return `${dateText}.`;
  return `${dateText}, at ${formatSpokenAge({ weeks: scanWeeks, days: scanDays })}.`;
}

function explainWeekNumber(age: GestationalAge): { title: string; text: string } {
  const ordinalWeek = `${formatOrdinal(age.weeks + 1)} week`;
  return {
    title: `${formatAge(age)}: is that week ${age.weeks} or my ${ordinalWeek}?`,
    text: `Both. You have completed ${formatCount(age.weeks, 'week')}, so you are in your ${ordinalWeek}. Midwives and doctors count completed weeks, so Tenmoon calls this week ${age.weeks}.`,
  };
}

export function DatingExplanationScreen(): ReactNode {
  const navigation = useNavigation();
  const pregnancy = useTrackedPregnancy();
  const age = useProgress()?.age;
  const formatter = useDateFormatter();
  if (!pregnancy) return null;

  const { method, lmpEquivalent, dueDate } = pregnancy;
  return (
    <Screen header={<StackHeader title="Your dates" />}>
      <ScrollContent>
        <PageIntro
          title="How your dates are worked out"
          text={describeInput(pregnancy, formatter)}
        />
        <DatingResult dueDate={dueDate} />
        <TextCard title="Where the count starts" text={DATING_METHOD_TEXTS[method].explanation}>
          <Statistics
            statistics={[
              { label: 'Day 0', value: formatter.formatDate(lmpEquivalent) },
              { label: 'Day 280', value: formatter.formatDate(dueDate) },
            ]}
          />
        </TextCard>
        {age && <TextCard {...explainWeekNumber(age)} />}
        <TextCard
          title="A due date is an estimate"
          text="Only about 4 in 100 births happen on the day itself. If your midwife or doctor gives you a different date, use theirs."
        />
        <Button
          label="Edit dates"
          variant="tonal"
          onPress={() => navigation.navigate('DatingForm', { method })}
        />
      </ScrollContent>
    </Screen>
  );
}
