import { html, type Html } from './html';

export interface SummaryField {
  label: string;
  value: string;
  details?: string[];
}

function renderField({ label, value, details = [] }: SummaryField): Html {
  return html`
    <div>
      <dt>${label}</dt>
      <dd class="summary-value">${value}</dd>
      ${details.map(detail => html`<dd class="caption">${detail}</dd>`)}
    </div>
  `;
}

export function renderSummary(fields: SummaryField[]): Html {
  return html`<dl class="summary">${fields.map(renderField)}</dl>`;
}
