import { html, type Html, type HtmlValue } from './html';

export interface TableColumn<Row> {
  heading: string;
  renderCell: (row: Row) => HtmlValue;
}

interface TableOptions<Row> {
  columns: TableColumn<Row>[];
  /** The number of rows under one header. They must fit on one page. */
  chunkSize: number;
  /** Text that spans every column, below the row's cells. */
  getNote?: (row: Row) => string | null;
}

function renderNote(note: string, columnCount: number): Html {
  return html`
    <tr>
      <td class="note" colspan="${columnCount}">
        <span class="caption">Note:</span> <bdi>${note}</bdi>
      </td>
    </tr>
  `;
}

function renderRow<Row>(row: Row, { columns, getNote }: TableOptions<Row>): Html {
  const note = getNote?.(row);
  return html`
    <tbody>
      <tr>
        ${columns.map(column => html`<td>${column.renderCell(row)}</td>`)}
      </tr>
      ${note ? renderNote(note, columns.length) : null}
    </tbody>
  `;
}

function renderChunk<Row>(rows: Row[], options: TableOptions<Row>): Html {
  return html`
    <div class="table-chunk unbreakable">
      <table>
        <thead>
          <tr>
            ${options.columns.map(column => html`<th scope="col">${column.heading}</th>`)}
          </tr>
        </thead>
        ${rows.map(row => renderRow(row, options))}
      </table>
    </div>
  `;
}

/**
 * WebKit, which prints on iOS, neither repeats a thead nor keeps a tr on one page. It does keep a
 * div on one page, so every chunkSize rows get a div and a header of their own.
 */
export function renderTable<Row>(rows: Row[], options: TableOptions<Row>): Html[] {
  const { chunkSize } = options;
  return Array.from({ length: Math.ceil(rows.length / chunkSize) }, (_, index) =>
    renderChunk(rows.slice(index * chunkSize, (index + 1) * chunkSize), options),
  );
}
