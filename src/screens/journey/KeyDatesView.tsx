import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';

import { Card } from 'src/components/ui/Card';
import { Notice } from 'src/components/ui/Notice';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import { SegmentedControl, type SegmentOption } from 'src/components/ui/SegmentedControl';
import { FLU_VACCINE_NOTE } from 'src/content/keyDates';
import type { CalendarDate } from 'src/domain/calendarDate';
import type { CareSchedule } from 'src/domain/settings';
import { useActions } from 'src/hooks/useAppStore';
import { useCareSchedule, useKeyDates } from 'src/hooks/useKeyDates';
import { useTrackedPregnancy } from 'src/hooks/usePregnancy';
import { NoDatesState } from 'src/screens/shared/NoDatesState';
import { ScrollContent } from 'src/screens/shared/ScrollContent';

import { KeyDateTimeline } from './KeyDateTimeline';

interface KeyDateScheduleProps {
  lmpEquivalent: CalendarDate;
}

const SCHEDULE_OPTIONS: SegmentOption<CareSchedule>[] = [
  { value: 'us', label: 'Typical US' },
  { value: 'uk', label: 'Typical UK' },
];

function KeyDateSchedule({ lmpEquivalent }: KeyDateScheduleProps): ReactNode {
  const { updateSettings } = useActions();
  const schedule = useCareSchedule();
  const keyDates = useKeyDates(lmpEquivalent);
  return (
    <>
      <Card>
        <SectionLabel label="Schedule" detail="Your own care may differ" />
        <SegmentedControl
          label="Schedule"
          options={SCHEDULE_OPTIONS}
          value={schedule}
          onChange={careSchedule => updateSettings({ careSchedule })}
        />
      </Card>
      <KeyDateTimeline
        label="Now and next"
        keyDates={keyDates.filter(({ status }) => status !== 'past')}
      />
      <Notice tone="secondary" icon={Syringe} title="In flu season" text={FLU_VACCINE_NOTE} />
      <KeyDateTimeline
        label="Earlier"
        keyDates={keyDates.filter(({ status }) => status === 'past')}
      />
    </>
  );
}

export function KeyDatesView(): ReactNode {
  const pregnancy = useTrackedPregnancy();
  return (
    <ScrollContent>
      {pregnancy ? (
        <KeyDateSchedule lmpEquivalent={pregnancy.lmpEquivalent} />
      ) : (
        <NoDatesState
          title="See what comes when"
          text="Add your dates to see when scans, tests and vaccines are typically offered."
        />
      )}
    </ScrollContent>
  );
}
