import {Html, html} from '../../utils/html';
import {createPalette} from '../../utils/theme';
import type {
  PrintedBatch,
  PrintedDocument,
  PrintedField,
  PrintedLine,
} from './documentModel';
import {type PageContent, renderPage} from './pageLayout';

type PageOptions = Pick<PageContent, 'language' | 'shop' | 'logoUri'> & {
  /** A `data:` URI, or null to leave the image out. */
  paymentQrUri: string | null;
};

const FIGURE_COLUMNS = ['quantity', 'unitPrice', 'amount'] as const;
type FigureColumn = (typeof FIGURE_COLUMNS)[number];

function buildStyles({accent}: PageContent['shop']): Html {
  const {chip, dangerText} = createPalette('light', accent);
  return new Html(`
    .status { margin-bottom: 12px; padding: 4px; border: 3px solid; color: ${dangerText}; font-size: 22px; font-weight: bold; letter-spacing: 0.2em; text-align: center; }
    .fields { display: flex; flex-wrap: wrap; }
    .fields > * { width: 33.3%; padding: 0 12px 6px 0; }
    .goods { width: 100%; }
    tbody tr { break-inside: auto; }
    tbody td.number { vertical-align: bottom; }
    .pair { display: flex; justify-content: space-between; gap: 16px; margin-top: 2px; }
    .emphasized { font-size: 14px; font-weight: bold; }
    .rolls { margin: 2px 0 4px; }
    .rolls span { display: inline-block; min-width: 10%; margin: 0 -1px -1px 0; padding: 2px 3px; border: 1px solid ${chip}; font-size: 11px; }
    .notes > *, .totals { margin-bottom: 10px; }
    .text { white-space: pre-line; }
    .payment { display: inline-block; text-align: center; }
    .payment img { width: 150px; height: 150px; object-fit: contain; }
  `);
}

function renderField({label, value, isEmphasized}: PrintedField): Html {
  return html`<div>
    <p class="label">${label}</p>
    <p class="text ${isEmphasized && 'emphasized'}">${value}</p>
  </div>`;
}

function renderPair({label, value, isEmphasized}: PrintedField): Html {
  return html`<p class="pair ${isEmphasized && 'emphasized'}">
    <span>${label}</span><span class="number">${value}</span>
  </p>`;
}

function renderBatch({caption, quantity, rolls}: PrintedBatch): Html {
  return html`<div class="muted">
      ${renderPair({label: caption, value: quantity})}
    </div>
    <div class="rolls">
      ${rolls.map(roll => html`<span class="number">${roll}</span>`)}
    </div>`;
}

function renderLine(line: PrintedLine, columns: FigureColumn[]): Html {
  return html`<tr>
    <td>
      <strong>${line.title}</strong
      >${line.batches.map(renderBatch)}${line.deductions.map(renderPair)}
    </td>
    ${columns.map(column => html`<td class="number">${line[column]}</td>`)}
  </tr>`;
}

/** Returns the A4 page of `printedDocument`, for `Pdf.renderHtml`. */
export function renderDocumentHtml(
  printedDocument: PrintedDocument,
  {paymentQrUri, ...page}: PageOptions,
): string {
  const {
    statusMark,
    fields,
    columnTitles,
    lines,
    totals,
    balances,
    notes,
    paymentCaption,
    signatures,
  } = printedDocument;
  const columns = FIGURE_COLUMNS.filter(column =>
    lines.some(line => line[column]),
  );
  return renderPage({
    ...page,
    title: printedDocument.title,
    subtitle: printedDocument.documentNumber,
    styles: buildStyles(page.shop),
    body: html`${statusMark && html`<p class="status">${statusMark}</p>`}
      <div class="fields">${fields.map(renderField)}</div>
      <table>
        <thead>
          <tr>
            <th class="goods">${columnTitles.goods}</th>
            ${columns.map(column => html`<th class="number">${columnTitles[column]}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${lines.map(line => renderLine(line, columns))}
        </tbody>
      </table>
      <div class="columns">
        <div class="notes">
          ${notes.map(renderField)}
          ${
            paymentCaption &&
            paymentQrUri &&
            html`<div class="payment">
              <img src="${paymentQrUri}" alt="" />
              <p>${paymentCaption}</p>
            </div>`
          }
        </div>
        <div>
          <div class="totals">${totals.map(renderPair)}</div>
          <div class="totals">${balances.map(renderPair)}</div>
        </div>
      </div>
      <div class="signatures">
        ${signatures.map(signature => html`<p class="label">${signature}</p>`)}
      </div>`,
  });
}
