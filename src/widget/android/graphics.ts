import type { WidgetPalette } from '../palette';
import type { MessageSnapshot } from '../snapshot';

// A path fixes the start of the dash at the top. SVG renderers differ on where a circle starts.
const RING_PATH = 'M50 5a45 45 0 0 1 0 90a45 45 0 0 1 0-90';
const RING_LENGTH = 2 * Math.PI * 45;

function createSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

export function createRingSvg(percent: number, palette: WidgetPalette): string {
  const dashArray = `${(RING_LENGTH * percent) / 100} ${RING_LENGTH}`;
  return createSvg(
    '0 0 100 100',
    `<g fill="none" stroke-width="9.5" stroke-linecap="round">
      <path d="${RING_PATH}" stroke="${palette.border}"/>
      <path d="${RING_PATH}" stroke="${palette.primary}" stroke-dasharray="${dashArray}"/>
    </g>`,
  );
}

/** Lucide's calendar-heart icon. */
function createCalendarSvg(color: string): string {
  return createSvg(
    '0 0 24 24',
    `<g fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
      <path d="M12.127 21H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2v5.125"/>
      <path d="M14.62 17.8A2.25 2.25 0 1 1 18 14.836a2.25 2.25 0 1 1 3.38 2.966l-2.626 2.856a.998.998 0 0 1-1.507 0z"/>
      <path d="M16 2v3"/>
      <path d="M3 9h18"/>
      <path d="M8 2v3"/>
    </g>`,
  );
}

/** The mark in assets/brand/source/adaptive-monochrome.svg. */
function createMoonSvg(color: string): string {
  return createSvg(
    '96 96 320 320',
    `<g fill="${color}">
      <path d="M221.7 102.3A156 156 0 1 0 412.3 277.3A131 131 0 1 1 221.7 102.3Z"/>
      <circle cx="281" cy="229" r="59"/>
    </g>`,
  );
}

export function createIconSvg(icon: MessageSnapshot['icon'], color: string): string {
  return icon === 'moon' ? createMoonSvg(color) : createCalendarSvg(color);
}
