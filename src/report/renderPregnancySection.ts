import { DATING_METHOD_TEXTS } from 'src/content/datingMethods';
import type { CalendarDate } from 'src/domain/calendarDate';
import type { DateFormatter } from 'src/domain/dateFormatter';
import { DEFAULT_CYCLE_LENGTH_DAYS } from 'src/domain/dating';
import { getAgeOnDate, type Pregnancy } from 'src/domain/pregnancy';
import { getPregnancyProgress } from 'src/domain/progress';
import { formatAge, TRIMESTER_NAMES } from 'src/domain/progressText';

import { html, type Html } from './html';
import { renderSummary, type SummaryField } from './renderSummary';
import type { ReportContext } from './reportContext';

function getCurrentAgeField(pregnancy: Pregnancy, currentDate: CalendarDate): SummaryField {
  const label = 'Gestational age';
  const { age, gestationalAgeDays, trimester } = getPregnancyProgress(
    pregnancy.dueDate,
    currentDate,
  );
  if (!age) return { label, value: 'Not shown', details: ['The dates may need updating.'] };
  const detail = gestationalAgeDays < 0 ? 'Check the phone’s date.' : TRIMESTER_NAMES[trimester];
  return { label, value: formatAge(age), details: [detail] };
}

function getStatusField(
  pregnancy: Pregnancy,
  { currentDate, formatter }: ReportContext,
): SummaryField {
  const { outcome } = pregnancy;
  if (!outcome) return getCurrentAgeField(pregnancy, currentDate);
  if (outcome.type === 'stopped') return { label: 'Tracking', value: 'Stopped' };
  const ageAtBirth = getAgeOnDate(pregnancy, outcome.birthDate);
  return {
    label: 'Birth date',
    value: formatter.formatDate(outcome.birthDate),
    details: ageAtBirth ? [`Gestational age at birth: ${formatAge(ageAtBirth)}`] : [],
  };
}

function getDatingMethodField(pregnancy: Pregnancy, formatter: DateFormatter): SummaryField {
  const { method, inputDate, cycleLengthDays } = pregnancy;
  const { title, dateLabel } = DATING_METHOD_TEXTS[method];
  const details = [`${dateLabel}: ${formatter.formatDate(inputDate)}`];
  if (method === 'lmp') {
    details.push(`Cycle length: ${cycleLengthDays ?? DEFAULT_CYCLE_LENGTH_DAYS} days`);
  }
  const ageAtScan = method === 'ultrasound' && getAgeOnDate(pregnancy, inputDate);
  if (ageAtScan) details.push(`Age at scan: ${formatAge(ageAtScan)}`);
  return { label: 'Dating method', value: title, details };
}

function getFields(context: ReportContext): SummaryField[] {
  const { pregnancy } = context.records;
  if (!pregnancy) return [{ label: 'Pregnancy dates', value: 'No dates recorded' }];
  return [
    getStatusField(pregnancy, context),
    { label: 'Estimated due date', value: context.formatter.formatDate(pregnancy.dueDate) },
    getDatingMethodField(pregnancy, context.formatter),
  ];
}

export function renderPregnancySection(context: ReportContext): Html {
  return html`<section id="pregnancy">${renderSummary(getFields(context))}</section>`;
}
