import { html, type Html } from './html';
import { renderContractionSection } from './renderContractionSection';
import { renderKickSection } from './renderKickSection';
import { renderPregnancySection } from './renderPregnancySection';
import { createReportContext, type ReportContext, type ReportSource } from './reportContext';
import { STYLESHEET } from './stylesheet';

export type { ReportSource };

function renderHeader({ currentDate, now, timeZone, formatter }: ReportContext): Html {
  return html`
    <header>
      <div>
        <p class="brand">Tenmoon</p>
        <h1>Pregnancy report</h1>
      </div>
      <div class="caption">
        <p>Created ${formatter.formatDate(currentDate)} at ${formatter.formatTime(now)}</p>
        <p>Time zone: ${timeZone.replaceAll('_', ' ')}</p>
      </div>
    </header>
    <p class="disclaimer">
      The user recorded this information in the Tenmoon app. It is not a medical assessment.
    </p>
  `;
}

/** Returns a self-contained HTML document, with no script and no external resource. */
export function renderReport(source: ReportSource): string {
  const context = createReportContext(source);
  return html`
    <!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Tenmoon pregnancy report</title>
        ${STYLESHEET}
      </head>
      <body>
        ${renderHeader(context)} ${renderPregnancySection(context)} ${renderKickSection(context)}
        ${renderContractionSection(context)}
      </body>
    </html>
  `.markup.trim();
}
