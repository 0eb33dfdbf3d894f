import {
  addIntervals,
  getContractionDurationMs,
  getLastHourContractions,
  summarizeContractions,
  type ContractionWithInterval,
} from 'src/domain/contractions';
import { formatDuration } from 'src/domain/duration';
import { formatCount } from 'src/domain/text';

import { html, type Html } from './html';
import { renderSectionHeading } from './renderSectionHeading';
import { renderSummary } from './renderSummary';
import { renderTable, type TableColumn } from './renderTable';
import { REPORT_DAY_COUNT, selectReportEntries, type ReportContext } from './reportContext';
import { getStartColumns } from './startColumns';

/** Three chunks fill a page. */
const TABLE_CHUNK_SIZE = 10;

interface ContractionRow extends ContractionWithInterval {
  seriesNumber: number;
}

/** contractions is ordered newest first, and the oldest series is number 1. */
function addSeriesNumbers(contractions: ContractionWithInterval[]): ContractionRow[] {
  const rows: ContractionRow[] = [];
  let seriesNumber = 1;
  for (const contraction of [...contractions].reverse()) {
    if (contraction.intervalMs === null && rows.length > 0) seriesNumber += 1;
    rows.push({ ...contraction, seriesNumber });
  }
  return rows.reverse();
}

function getColumns(context: ReportContext): TableColumn<ContractionRow>[] {
  return [
    ...getStartColumns(context),
    {
      heading: 'Length',
      renderCell: row =>
        row.endedAt
          ? formatDuration(getContractionDurationMs(row, context.now))
          : 'Still being timed',
    },
    {
      heading: 'Interval',
      renderCell: ({ intervalMs }) =>
        intervalMs === null ? html`<em>First of series</em>` : formatDuration(intervalMs),
    },
    { heading: 'Series', renderCell: row => row.seriesNumber },
  ];
}

function formatAverage(averageMs: number | null): string {
  return averageMs === null ? '–' : formatDuration(averageMs);
}

function renderLastHour(
  contractions: ContractionWithInterval[],
  { now, formatter }: ReportContext,
): Html {
  const summary = summarizeContractions(getLastHourContractions(contractions, now));
  if (summary.count === 0) {
    return html`<p class="empty-state">None were recorded in the last hour.</p>`;
  }
  return renderSummary([
    {
      label: 'Last hour',
      value: formatCount(summary.count, 'contraction'),
      details: [`Up to ${formatter.formatTime(now)}`],
    },
    {
      label: 'Average length',
      value: formatAverage(summary.averageDurationMs),
      details: ['In the last hour'],
    },
    {
      label: 'Average interval',
      value: formatAverage(summary.averageIntervalMs),
      details: ['In the last hour, start to start'],
    },
  ]);
}

const EMPTY_STATE = html`
  <p class="empty-state">No contractions were recorded in these ${REPORT_DAY_COUNT} days.</p>
`;

const SERIES_FOOTNOTE = html`
  <p class="footnote">
    An interval runs from the start of the previous contraction to the start of this one. A gap of
    over 30 minutes begins a new series.
  </p>
`;

export function renderContractionSection(context: ReportContext): Html {
  // Intervals are added before filtering, because a series can begin before startDate.
  const contractions = selectReportEntries(addIntervals(context.records.contractions), context);
  const countText = formatCount(contractions.length, 'contraction');
  const table = renderTable(addSeriesNumbers(contractions), {
    columns: getColumns(context),
    chunkSize: TABLE_CHUNK_SIZE,
  });
  return html`
    <section id="contractions">
      <div class="unbreakable">
        ${renderSectionHeading('Contractions', countText, context)}
        ${contractions.length > 0 ? renderLastHour(contractions, context) : EMPTY_STATE}
      </div>
      ${table} ${contractions.length > 0 && SERIES_FOOTNOTE}
    </section>
  `;
}
