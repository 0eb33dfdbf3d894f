import { formatDuration } from 'src/domain/duration';
import { getKickChartBars, getTimeToTenKicksMs } from 'src/domain/kickPattern';
import {
  findRunningSession,
  getFinishedSessions,
  getSessionDurationMs,
  type FinishedKickSession,
} from 'src/domain/kicks';
import { getLocalDate } from 'src/domain/localTime';
import { getAgeAtInstant, getTrackedPregnancy } from 'src/domain/pregnancy';
import { formatAge } from 'src/domain/progressText';
import { formatCount } from 'src/domain/text';

import { html, type Html, type HtmlValue } from './html';
import { renderKickChart } from './renderKickChart';
import { renderSectionHeading } from './renderSectionHeading';
import { renderTable, type TableColumn } from './renderTable';
import { REPORT_DAY_COUNT, selectReportEntries, type ReportContext } from './reportContext';
import { getStartColumns } from './startColumns';

/** Seven rows fit on one page even when every note has the maximum length. */
const TABLE_CHUNK_SIZE = 7;

type SessionColumn = TableColumn<FinishedKickSession>;

function renderTimeToTenKicks(session: FinishedKickSession): HtmlValue {
  const durationMs = getTimeToTenKicksMs(session);
  return durationMs === null ? html`<strong>× Not reached</strong>` : formatDuration(durationMs);
}

function renderSessionLength(session: FinishedKickSession): Html {
  return html`
    ${formatDuration(getSessionDurationMs(session))}
    ${session.isAutoFinished && html`<p class="caption">Auto-finished</p>`}
  `;
}

function getAgeColumn({ records, timeZone }: ReportContext): SessionColumn {
  return {
    heading: 'Gestational age',
    renderCell: ({ startedAt }) => {
      const age = getAgeAtInstant(records.pregnancy, startedAt, timeZone);
      return age ? formatAge(age) : '–';
    },
  };
}

function getColumns(context: ReportContext): SessionColumn[] {
  return [
    ...getStartColumns(context),
    ...(getTrackedPregnancy(context.records.pregnancy) ? [getAgeColumn(context)] : []),
    { heading: 'Kicks', renderCell: session => session.kickCount },
    { heading: 'Time to ten', renderCell: renderTimeToTenKicks },
    { heading: 'Session length', renderCell: renderSessionLength },
  ];
}

function formatSessionCounts(sessions: FinishedKickSession[]): string {
  const underTenCount = sessions.filter(session => getTimeToTenKicksMs(session) === null).length;
  const totalText = formatCount(sessions.length, 'session');
  return underTenCount > 0 ? `${totalText}, ${underTenCount} with fewer than ten kicks` : totalText;
}

function renderRunningSession({ records, timeZone, formatter }: ReportContext): Html | null {
  const session = findRunningSession(records.kickSessions);
  if (!session) return null;
  const date = formatter.formatMonthDay(getLocalDate(session.startedAt, timeZone));
  return html`
    <p class="footnote">
      Not included: a session started on ${date} at ${formatter.formatTime(session.startedAt)} was
      still running, with ${formatCount(records.kicks.length, 'kick')} so far.
    </p>
  `;
}

const EMPTY_STATE = html`
  <p class="empty-state">
    No finished kick sessions were recorded in these ${REPORT_DAY_COUNT} days.
  </p>
`;

const AUTO_FINISHED_FOOTNOTE = html`
  <p class="footnote">
    Auto-finished: the session was left running, so the app ended it at the last recorded kick, or
    at its start if there was none.
  </p>
`;

export function renderKickSection(context: ReportContext): Html {
  const { records, timeZone } = context;
  const sessions = selectReportEntries(getFinishedSessions(records.kickSessions), context);
  const bars = getKickChartBars(sessions, timeZone);
  const table = renderTable(sessions, {
    columns: getColumns(context),
    chunkSize: TABLE_CHUNK_SIZE,
    getNote: session => session.note,
  });
  return html`
    <section id="kicks">
      <div class="unbreakable">
        ${renderSectionHeading('Kick sessions', formatSessionCounts(sessions), context)}
        ${sessions.length > 0 ? renderKickChart(bars, context) : EMPTY_STATE}
      </div>
      ${table} ${sessions.some(session => session.isAutoFinished) && AUTO_FINISHED_FOOTNOTE}
      ${renderRunningSession(context)}
    </section>
  `;
}
