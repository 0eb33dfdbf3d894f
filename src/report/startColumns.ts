import type { Instant } from 'src/domain/instant';
import { getLocalDate } from 'src/domain/localTime';

import type { TableColumn } from './renderTable';
import type { ReportContext } from './reportContext';

/** The date and time columns that both tables begin with. */
export function getStartColumns({
  formatter,
  timeZone,
}: ReportContext): TableColumn<{ startedAt: Instant }>[] {
  return [
    {
      heading: 'Date',
      renderCell: row => formatter.formatShortWeekdayDate(getLocalDate(row.startedAt, timeZone)),
    },
    { heading: 'Start', renderCell: row => formatter.formatTime(row.startedAt) },
  ];
}
