import { useState, type ReactNode } from 'react';

import { Card } from 'src/components/ui/Card';
import { NumberPicker } from 'src/components/ui/NumberPicker';
import { PageIntro } from 'src/components/ui/PageIntro';
import { ResultCard } from 'src/components/ui/ResultCard';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import { WEEKS_RANGE } from 'src/domain/dating';
import type { Pregnancy } from 'src/domain/pregnancy';
import { getWeekDateRange, LAST_GUIDE_WEEK } from 'src/domain/progress';
import { useDateFormatter } from 'src/hooks/useDateFormatter';
import { useProgress } from 'src/hooks/usePregnancy';
import { ScrollContent } from 'src/screens/shared/ScrollContent';

import { GuideLink } from './GuideLink';

interface LookupByWeekProps {
  pregnancy: Pregnancy;
}

export function LookupByWeek({ pregnancy }: LookupByWeekProps): ReactNode {
  const { formatDate, formatLongWeekdayDate } = useDateFormatter();
  const guideWeek = useProgress()?.guideWeek;
  const [selectedWeek, setSelectedWeek] = useState<number | null>(null);
  const week = selectedWeek ?? guideWeek ?? LAST_GUIDE_WEEK;
  const [startDate, endDate] = getWeekDateRange(pregnancy.lmpEquivalent, week);
  return (
    <ScrollContent>
      <PageIntro title="When does a week start?" text="For booking a scan, a class or a visit." />
      <Card>
        <SectionLabel label="Week to look up" />
        <NumberPicker
          label="Week to look up"
          range={WEEKS_RANGE}
          formatValue={value => `Week ${value}`}
          value={week}
          onChange={setSelectedWeek}
        />
      </Card>
      <ResultCard
        results={[{ label: `Week ${week} starts on`, value: formatDate(startDate) }]}
        caption={`Its last day is ${formatLongWeekdayDate(endDate)}`}
      />
      <GuideLink week={week} />
    </ScrollContent>
  );
}
