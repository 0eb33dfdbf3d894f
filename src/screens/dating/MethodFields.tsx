import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Card } from 'src/components/ui/Card';
import { Columns } from 'src/components/ui/Columns';
import { NumberPicker } from 'src/components/ui/NumberPicker';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import { CYCLE_LENGTH_RANGE, DAYS_RANGE, WEEKS_RANGE } from 'src/domain/dating';
import { formatCount } from 'src/domain/text';

import type { DatingFormValues } from './datingForm';

interface FieldProps {
  control: Control<DatingFormValues>;
}

function formatDays(dayCount: number): string {
  return formatCount(dayCount, 'day');
}

export function CycleLengthField({ control }: FieldProps): ReactNode {
  const { field } = useController({ control, name: 'cycleLengthDays' });
  return (
    <Card>
      <SectionLabel label="Cycle length" detail="Not sure? Leave it at 28" />
      <NumberPicker
        label="Cycle length"
        range={CYCLE_LENGTH_RANGE}
        formatValue={formatDays}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}

export function ScanAgeFields({ control }: FieldProps): ReactNode {
  const { field: weeksField } = useController({ control, name: 'scanWeeks' });
  const { field: daysField } = useController({ control, name: 'scanDays' });
  return (
    <Card>
      <SectionLabel label="How far along on that day" />
      <Columns stacksWhenNarrow>
        <NumberPicker
          label="Weeks at the scan"
          placeholder="Weeks"
          range={WEEKS_RANGE}
          formatValue={weekCount => formatCount(weekCount, 'week')}
          value={weeksField.value}
          onChange={weeksField.onChange}
        />
        <NumberPicker
          label="Days at the scan"
          range={DAYS_RANGE}
          formatValue={formatDays}
          value={daysField.value}
          onChange={daysField.onChange}
        />
      </Columns>
    </Card>
  );
}
