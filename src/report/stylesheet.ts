import { COLORS } from 'src/theme/colors';

import { html } from './html';
import { PAGE_MARGIN_POINTS } from './pageLayout';

const colors = COLORS.light;

// No rule sets a background, because a web view may omit backgrounds when it prints.
export const STYLESHEET = html`
  <style>
    /* Matches everywhere but on iOS, where the margins option of expo-print sets the margins. */
    @supports not (-webkit-touch-callout: none) {
      @page {
        margin: ${PAGE_MARGIN_POINTS}pt;
        color: ${colors.secondaryText};
        font:
          7.5pt Roboto,
          Arial,
          sans-serif;
        @bottom-left {
          content: 'Tenmoon · Recorded by the user, not a medical assessment';
        }
        @bottom-right {
          content: 'Page ' counter(page) ' of ' counter(pages);
        }
      }
    }

    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      color: ${colors.text};
      font:
        9pt/12pt 'Helvetica Neue',
        Roboto,
        Arial,
        sans-serif;
      -webkit-text-size-adjust: 100%;
    }
    h1,
    h2,
    .summary-value {
      font-family: 'Iowan Old Style', Palatino, 'Noto Serif', serif;
    }
    h1 {
      font-size: 26pt;
      line-height: 32pt;
    }
    h2 {
      font-size: 15pt;
      line-height: 20pt;
    }
    dt,
    th,
    figcaption,
    .brand {
      color: ${colors.secondaryText};
      font-size: 7pt;
      font-weight: bold;
      letter-spacing: 0.07em;
      text-transform: uppercase;
    }
    .caption,
    .footnote {
      color: ${colors.secondaryText};
      font-size: 8pt;
      line-height: 11pt;
    }
    .footnote,
    .empty-state,
    .disclaimer {
      padding-top: 8pt;
    }
    .unbreakable {
      break-inside: avoid;
    }

    header,
    .section-heading {
      display: flex;
      justify-content: space-between;
    }
    header {
      align-items: flex-end;
      padding-bottom: 8pt;
      border-bottom: 1.5pt solid ${colors.primary};
    }
    header .caption {
      padding-bottom: 4pt;
      text-align: right;
    }
    .brand {
      color: ${colors.primary};
      font-size: 8pt;
      letter-spacing: 0.2em;
    }
    .section-heading {
      align-items: baseline;
      padding: 20pt 0 4pt;
      border-bottom: 0.75pt solid ${colors.text};
    }

    .summary {
      display: grid;
      grid-template-columns: repeat(3, 1fr);
      padding-top: 14pt;
    }
    .summary-value {
      font-size: 17pt;
      line-height: 24pt;
    }

    .table-chunk {
      padding-top: 10pt;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
      font-variant-numeric: tabular-nums;
    }
    th,
    td {
      padding: 3pt 4pt 3pt 0;
      text-align: left;
      vertical-align: top;
    }
    th {
      border-bottom: 0.75pt solid ${colors.outline};
    }
    tbody {
      border-bottom: 0.75pt solid ${colors.border};
    }
    .note {
      padding: 0 0 4pt 12pt;
      overflow-wrap: break-word;
    }

    figure {
      padding-top: 10pt;
    }
    .chart {
      display: block;
      width: 100%;
      fill: ${colors.secondaryText};
      font-size: 10px;
      text-anchor: middle;
    }
    .tick-label {
      text-anchor: end;
    }
    .bar-label {
      fill: ${colors.text};
      stroke: ${colors.surface};
      stroke-width: 3;
      paint-order: stroke;
    }
    .gridline {
      stroke: ${colors.border};
    }
    .baseline {
      stroke: ${colors.outline};
    }
    .solid-bar {
      fill: ${colors.primary};
    }
    .hollow-bar {
      fill: ${colors.surface};
      stroke: ${colors.text};
    }
    .under-ten-marker {
      stroke: ${colors.text};
      stroke-width: 1.5;
    }
    .clipped-marker {
      fill: ${colors.text};
    }
    .legend {
      display: flex;
      gap: 16pt;
      padding-top: 4pt;
      list-style: none;
    }
    .legend svg {
      width: 8pt;
      height: 8pt;
      margin-right: 4pt;
      vertical-align: -1pt;
    }
  </style>
`;
