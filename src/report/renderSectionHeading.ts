import { html, type Html } from './html';
import type { ReportContext } from './reportContext';

export function renderSectionHeading(
  title: string,
  countText: string,
  { startDate, currentDate, formatter }: ReportContext,
): Html {
  return html`
    <div class="section-heading">
      <h2>${title}</h2>
      <p class="caption">${formatter.formatDateRange(startDate, currentDate)} · ${countText}</p>
    </div>
  `;
}
