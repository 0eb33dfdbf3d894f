import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';

import { Card } from 'src/components/ui/Card';
import { Notice } from 'src/components/ui/Notice';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import { SegmentedControl, type SegmentOption } from 'src/components/ui/SegmentedControl';
import { FLU_VACCINE_NOTE } from 'src/content/keyDates';
import type { CalendarDate } from 'src/domain/calendarDate';
import type { ScheduledKeyDate } from 'src/domain/keyDates';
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

const SECTIONS = ['Now and next', 'Still available', 'Earlier'] as const;

// A test with no end date would otherwise lead the timeline for the rest of the pregnancy.
function getSection({ status, category, bound }: ScheduledKeyDate): (typeof SECTIONS)[number] {
  if (status === 'past') return 'Earlier';
  return status === 'open' && category === 'test' && bound === 'from'
    ? 'Still available'
    : 'Now and next';
}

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
      {SECTIONS.map(section => (
        <KeyDateTimeline
          key={section}
          label={section}
          keyDates={keyDates.filter(keyDate => getSection(keyDate) === section)}
        />
      ))}
      <Notice tone="secondary" icon={Syringe} title="In flu season" text={FLU_VACCINE_NOTE} />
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
