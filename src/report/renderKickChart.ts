import type { DateFormatter } from 'src/domain/dateFormatter';
import type { KickChartBar } from 'src/domain/kickPattern';
import { formatCount } from 'src/domain/text';

import { html, type Html } from './html';
import {
  CHART_SIZE,
  DAY_WIDTH,
  layOutKickChart,
  PLOT_AREA,
  type AxisTick,
  type BarLayout,
  type DayLayout,
} from './kickChartLayout';
import type { ReportContext } from './reportContext';

const CHART_TITLE = 'Minutes to ten kicks';
const LABEL_CHARACTER_WIDTH = 5;

function renderTick({ minutes, y }: AxisTick): Html {
  const className = minutes === 0 ? 'baseline' : 'gridline';
  return html`
    <path class="${className}" d="M${PLOT_AREA.left} ${y} H${PLOT_AREA.right}" />
    <text class="tick-label" x="${PLOT_AREA.left - 8}" y="${y + 3}">${minutes}</text>
  `;
}

function renderDayLabel({ date, centerX }: DayLayout, formatter: DateFormatter): Html {
  return html`
    <path class="baseline" d="M${centerX - DAY_WIDTH / 2} ${PLOT_AREA.bottom} v5" />
    <text x="${centerX}" y="${PLOT_AREA.bottom + 27}">${formatter.formatWeekday(date)}</text>
    <text x="${centerX}" y="${PLOT_AREA.bottom + 40}">${formatter.formatMonthDay(date)}</text>
  `;
}

/** A label that would overlap the next bar is omitted; the table has every value. */
function renderBarLabel(bar: BarLayout): Html | null {
  const label = bar.hasTenKicks ? String(bar.minutes) : formatCount(bar.kickCount, 'kick');
  if (label.length * LABEL_CHARACTER_WIDTH > bar.slotWidth) return null;
  const y = bar.top - (bar.isClipped ? 12 : 4);
  return html`<text class="bar-label" x="${bar.centerX}" y="${y}">${label}</text>`;
}

function renderClippedMarker(x: number, y: number): Html {
  return html`<path class="clipped-marker" d="M${x} ${y} m-4 3 l4 -6 l4 6 z" />`;
}

/** The marker has a fixed size, so it stays visible when a bar is too narrow to look hollow. */
function renderUnderTenMarker(x: number, y: number): Html {
  return html`<path class="under-ten-marker" d="M${x} ${y} m-3 -3 l6 6 m0 -6 l-6 6" />`;
}

function renderBar({ centerX, top, width, hasTenKicks, isClipped }: BarLayout): Html {
  return html`
    <rect
      class="${hasTenKicks ? 'solid-bar' : 'hollow-bar'}"
      x="${centerX - width / 2}"
      y="${top}"
      width="${width}"
      height="${PLOT_AREA.bottom - top}" />
    ${isClipped && renderClippedMarker(centerX, top - 6)}
    ${!hasTenKicks && renderUnderTenMarker(centerX, PLOT_AREA.bottom + 9)}
  `;
}

function renderLegendItem(symbol: Html, label: string): Html {
  return html`<li><svg viewBox="0 0 10 10" aria-hidden="true">${symbol}</svg>${label}</li>`;
}

function renderSwatch(className: string): Html {
  return html`<rect class="${className}" x="1" y="1" width="8" height="8" />`;
}

function renderLegend(bars: BarLayout[]): Html {
  const items = [
    renderLegendItem(renderSwatch('solid-bar'), 'Time to the tenth kick'),
    bars.some(bar => !bar.hasTenKicks) &&
      renderLegendItem(
        renderSwatch('hollow-bar'),
        'Fewer than ten kicks (×): length of the session',
      ),
    bars.some(bar => bar.isClipped) &&
      renderLegendItem(renderClippedMarker(5, 5), 'Longer than the scale'),
  ];
  return html`<ul class="legend caption">
    ${items}
  </ul>`;
}

export function renderKickChart(bars: KickChartBar[], context: ReportContext): Html {
  const layout = layOutKickChart(bars, context.startDate);
  return html`
    <figure>
      <figcaption>${CHART_TITLE}</figcaption>
      <svg
        class="chart"
        viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}"
        role="img"
        aria-label="${CHART_TITLE}. The table below lists each session.">
        ${layout.ticks.map(renderTick)}
        ${layout.days.map(day => renderDayLabel(day, context.formatter))}
        ${layout.bars.map(bar => [renderBar(bar), renderBarLabel(bar)])}
      </svg>
      ${renderLegend(layout.bars)}
    </figure>
  `;
}
