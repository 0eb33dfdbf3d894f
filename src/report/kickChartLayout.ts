import { addCalendarDays, type CalendarDate } from 'src/domain/calendarDate';
import type { KickChartBar } from 'src/domain/kickPattern';

import { REPORT_DAY_COUNT } from './reportContext';

// All lengths are in the units of the chart's viewBox.
export const CHART_SIZE = { width: 688, height: 190 };
export const PLOT_AREA = { left: 30, right: CHART_SIZE.width, top: 24, bottom: 144 };

export const DAY_WIDTH = (PLOT_AREA.right - PLOT_AREA.left) / REPORT_DAY_COUNT;
const DAY_PADDING = 5;
const MAX_BAR_WIDTH = 18;
const BAR_WIDTH_RATIO = 0.7;

const AXIS_STEP_COUNT = 4;
const AXIS_ROUNDING_MINUTES = 20;
/** Keeps one session of many hours from flattening all the other bars. */
const AXIS_LIMIT_MINUTES = 120;

export interface BarLayout extends KickChartBar {
  centerX: number;
  top: number;
  width: number;
  /** The width available to the bar and its label. */
  slotWidth: number;
  /** Whether minutes exceeds the axis. */
  isClipped: boolean;
}

export interface DayLayout {
  date: CalendarDate;
  centerX: number;
}

export interface AxisTick {
  minutes: number;
  y: number;
}

interface KickChartLayout {
  ticks: AxisTick[];
  days: DayLayout[];
  bars: BarLayout[];
}

function getAxisMaxMinutes(bars: KickChartBar[]): number {
  const maxMinutes = Math.max(...bars.map(bar => bar.minutes));
  const roundedMinutes = Math.ceil(maxMinutes / AXIS_ROUNDING_MINUTES) * AXIS_ROUNDING_MINUTES;
  return Math.min(roundedMinutes, AXIS_LIMIT_MINUTES);
}

function convertMinutesToY(minutes: number, axisMaxMinutes: number): number {
  const ratio = Math.min(minutes / axisMaxMinutes, 1);
  return PLOT_AREA.bottom - ratio * (PLOT_AREA.bottom - PLOT_AREA.top);
}

/** The sessions of one day share that day's width equally. */
function layOutDayBars(bars: KickChartBar[], day: DayLayout, axisMaxMinutes: number): BarLayout[] {
  const dayBars = bars.filter(bar => bar.date === day.date);
  const slotWidth = (DAY_WIDTH - 2 * DAY_PADDING) / dayBars.length;
  const middleIndex = (dayBars.length - 1) / 2;
  return dayBars.map((bar, index) => ({
    ...bar,
    centerX: day.centerX + (index - middleIndex) * slotWidth,
    top: convertMinutesToY(bar.minutes, axisMaxMinutes),
    width: Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    slotWidth,
    isClipped: bar.minutes > axisMaxMinutes,
  }));
}

/** bars is ordered oldest first and is not empty. */
export function layOutKickChart(bars: KickChartBar[], startDate: CalendarDate): KickChartLayout {
  const axisMaxMinutes = getAxisMaxMinutes(bars);
  const ticks = Array.from({ length: AXIS_STEP_COUNT + 1 }, (_, index) => {
    const minutes = (index * axisMaxMinutes) / AXIS_STEP_COUNT;
    return { minutes, y: convertMinutesToY(minutes, axisMaxMinutes) };
  });
  const days = Array.from({ length: REPORT_DAY_COUNT }, (_, index) => ({
    date: addCalendarDays(startDate, index),
    centerX: PLOT_AREA.left + (index + 0.5) * DAY_WIDTH,
  }));
  return { ticks, days, bars: days.flatMap(day => layOutDayBars(bars, day, axisMaxMinutes)) };
}
