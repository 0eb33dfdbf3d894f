import type { CalendarDate } from 'src/domain/calendarDate';
import type { Pregnancy } from 'src/domain/pregnancy';
import type { ThemePreference } from 'src/domain/settings';

/** Everything that a widget's content derives from. */
export interface WidgetSource {
  pregnancy: Pregnancy | null;
  theme: ThemePreference;
  currentDate: CalendarDate;
  timeZone: string;
  locale: string;
}
