import type { ReactNode } from 'react';

import { Card } from 'src/components/ui/Card';
import { FieldError } from 'src/components/ui/FieldError';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import type { CalendarDate } from 'src/domain/calendarDate';
import { useServices, useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  error?: string | null;
  onChange: (date: CalendarDate) => void;
}

export function DateField({ label, value, error, onChange }: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormatter();
  const currentDate = useStoreState(state => state.currentDate);
  const timeZone = useStoreState(state => state.timeZone);
  return (
    <Card>
      <SectionLabel label={label} />
      <DatePicker
        label={label}
        value={value}
        currentDate={currentDate}
        timeZone={timeZone}
        formatDate={formatDate}
        onChange={onChange}
      />
      {error ? <FieldError message={error} /> : null}
    </Card>
  );
}
