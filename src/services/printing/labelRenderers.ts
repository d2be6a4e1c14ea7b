import {LOCALE_BY_LANGUAGE} from '../../i18n/formatter';
import type {Language} from '../../i18n/messages';
import type {PaperWidth} from '../../platform/printer';
import {splitIntoChunks} from '../../utils/collections';
import {Html, html} from '../../utils/html';
import {createQrPath} from './qrCode';
import {ReceiptBuilder} from './receiptBuilder';

export interface PrintedLabel {
  /** The content of the QR code. */
  code: string;
  /** The product and the colour. */
  title: string;
  /** The batch number and the roll number. */
  subtitle: string;
  details: string[];
}

const LABELS_PER_ROW = 2;
const SHEET_STYLES = new Html(`
  @page { size: A4; }
  * { box-sizing: border-box; margin: 0; }
  body { font: 12px/1.4 -apple-system, Roboto, 'PingFang SC', 'Noto Sans CJK SC', sans-serif; overflow-wrap: anywhere; }
  section { display: flex; padding: 0 1px; break-inside: avoid; }
  article { display: flex; align-items: center; width: ${100 / LABELS_PER_ROW}%; min-height: 38mm; padding: 2mm; border: 1px dashed silver; }
  svg { flex: none; width: 32mm; height: 32mm; }
  h1, h2 { font-size: 15px; }
`);

function renderLabel({code, title, subtitle, details}: PrintedLabel): Html {
  const {viewBox, path} = createQrPath(code);
  return html`<article>
    <svg viewBox="${viewBox}" shape-rendering="crispEdges">
      <path d="${path}" />
    </svg>
    <div>
      <h1>${title}</h1>
      <h2>${subtitle}</h2>
      ${details.map(detail => html`<p>${detail}</p>`)}
    </div>
  </article>`;
}

/** Returns A4 pages of labels with cutting lines, for `Pdf.renderHtml`. */
export function renderLabelSheet(
  labels: PrintedLabel[],
  language: Language,
): string {
  return html`<!doctype html>
    <html lang="${LOCALE_BY_LANGUAGE[language]}">
      <head>
        <meta charset="utf-8" />
        <style>
          ${SHEET_STYLES}
        </style>
      </head>
      <body>
        ${splitIntoChunks(labels, LABELS_PER_ROW).map(row => html`<section>${row.map(renderLabel)}</section>`)}
      </body>
    </html>`.markup;
}

/** Returns the ESC/POS bytes of `labels`, with a cut after each. */
export function renderLabelReceipt(
  labels: PrintedLabel[],
  paperWidth: PaperWidth,
): Uint8Array {
  const receipt = new ReceiptBuilder(paperWidth);
  for (const {code, title, subtitle, details} of labels) {
    receipt.addText(title, {
      isCentered: true,
      isBold: true,
      isDoubleHeight: true,
    });
    receipt.addText(subtitle, {isCentered: true, isBold: true});
    receipt.addQrCode(code);
    details.forEach(detail => receipt.addText(detail, {isCentered: true}));
    receipt.addCut();
  }
  return receipt.getBytes();
}
