import type { CalendarDate } from 'src/domain/calendarDate';
import { getDateFormatter } from 'src/domain/dateFormatter';
import type { Pregnancy } from 'src/domain/pregnancy';
import { getPregnancyProgress } from 'src/domain/progress';
import {
  formatAge,
  formatCountdown,
  formatSpokenAge,
  TRIMESTER_NAMES,
} from 'src/domain/progressText';
import type { ThemePreference } from 'src/domain/settings';

/** Everything that a widget's content derives from. */
export interface WidgetSource {
  pregnancy: Pregnancy | null;
  theme: ThemePreference;
  currentDate: CalendarDate;
  timeZone: string;
  locale: string;
}

interface BaseSnapshot {
  theme: ThemePreference;
  computedOn: CalendarDate;
  spokenLabel: string;
}

/** A tracked pregnancy, from 0w 0d to 43w 6d. */
export interface ProgressSnapshot extends BaseSnapshot {
  type: 'progress';
  weeks: number;
  days: number;
  daysToGo: number;
  dueDate: CalendarDate;
  percent: number;
  /** "Second trimester" */
  trimesterText: string;
  /** "Trimester 2" */
  shortTrimesterText: string;
  /** "23w 4d" */
  ageText: string;
  /** "115 days to go". Has two lines after the due date: "Due date passed", "6 days over". */
  countdownText: string;
  /** "Due Oct 8" */
  dueDateText: string;
  /** "59%" */
  percentText: string;
}

interface Message {
  icon: 'calendar' | 'moon';
  title: string;
  detail?: string;
}

/** Every state that displays no age: an icon above one or two short lines. */
export interface MessageSnapshot extends BaseSnapshot, Message {
  type: 'message';
}

/** One day's content. It holds no null, which the iOS timeline storage cannot serialize. */
export type WidgetSnapshot = ProgressSnapshot | MessageSnapshot;

function getMessageSnapshot(
  source: Pick<WidgetSource, 'theme' | 'currentDate'>,
  message: Message,
): MessageSnapshot {
  return {
    type: 'message',
    theme: source.theme,
    computedOn: source.currentDate,
    spokenLabel: message.detail ? `${message.title} ${message.detail}` : message.title,
    ...message,
  };
}

/** Correct on any day, because it displays neither an age nor a countdown. */
export function getDueDateSnapshot(source: WidgetSource, dueDate: CalendarDate): MessageSnapshot {
  const detail = getDateFormatter(source.locale, source.timeZone).formatDate(dueDate);
  return getMessageSnapshot(source, { icon: 'calendar', title: 'Due date', detail });
}

/** For a failed storage read, after which it is unknown whether dates are set. */
export function getUnavailableSnapshot(currentDate: CalendarDate): MessageSnapshot {
  return getMessageSnapshot(
    { theme: 'system', currentDate },
    { icon: 'moon', title: 'Open Tenmoon' },
  );
}

function getBirthSnapshot(source: WidgetSource, birthDate: CalendarDate): MessageSnapshot {
  const detail = getDateFormatter(source.locale, source.timeZone).formatDate(birthDate);
  return getMessageSnapshot(source, { icon: 'moon', title: 'Born', detail });
}

function getTrackingSnapshot(source: WidgetSource, dueDate: CalendarDate): WidgetSnapshot {
  const { age, daysToGo, percent, trimester } = getPregnancyProgress(dueDate, source.currentDate);
  if (!age) return getDueDateSnapshot(source, dueDate);
  const { formatMonthDay } = getDateFormatter(source.locale, source.timeZone);
  const countdownParts = formatCountdown(daysToGo).split(' · ');
  return {
    type: 'progress',
    theme: source.theme,
    computedOn: source.currentDate,
    spokenLabel: `${formatSpokenAge(age)}. ${countdownParts.join(', ')}.`,
    ...age,
    daysToGo,
    dueDate,
    percent,
    trimesterText: TRIMESTER_NAMES[trimester],
    shortTrimesterText: `Trimester ${trimester}`,
    ageText: formatAge(age),
    countdownText: countdownParts.join('\n'),
    dueDateText: `Due ${formatMonthDay(dueDate)}`,
    percentText: `${percent}%`,
  };
}

export function getWidgetSnapshot(source: WidgetSource): WidgetSnapshot {
  if (!source.pregnancy) {
    return getMessageSnapshot(source, { icon: 'calendar', title: 'Set your dates' });
  }
  const { dueDate, outcome } = source.pregnancy;
  if (!outcome) return getTrackingSnapshot(source, dueDate);
  if (outcome.type === 'birth') return getBirthSnapshot(source, outcome.birthDate);
  return getMessageSnapshot(source, { icon: 'moon', title: 'Tenmoon' });
}
