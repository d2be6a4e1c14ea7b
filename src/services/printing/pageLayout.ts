import type {Shop} from '../../database/schema/shop';
import {LOCALE_BY_LANGUAGE} from '../../i18n/formatter';
import type {Language} from '../../i18n/messages';
import {Html, html} from '../../utils/html';
import {joinParts} from '../../utils/text';
import {type Palette, createPalette} from '../../utils/theme';

export interface PageContent {
  language: Language;
  shop: Pick<Shop, 'name' | 'phone' | 'address' | 'accent'>;
  /** A `data:` URI, or null to leave the logo out. */
  logoUri: string | null;
  title: string;
  /** The document's number or period. */
  subtitle: string;
  /** May use `table`, `.number`, `.muted`, `.columns`, `.label`, `.totals` and `.signatures`. */
  body: Html;
  /** More CSS rules. */
  styles?: Html;
}

function buildStyles(palette: Palette): Html {
  return new Html(`
    @page { size: A4; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${palette.foreground}; font: 12px/1.45 -apple-system, Roboto, 'PingFang SC', 'Noto Sans CJK SC', sans-serif; overflow-wrap: anywhere; }
    h1, p { margin: 0; }
    header { display: flex; align-items: center; gap: 12px; margin-bottom: 14px; padding-bottom: 12px; border-bottom: 2px solid ${palette.accentFill}; }
    header img { width: 52px; height: 52px; border-radius: 8px; object-fit: contain; }
    header .shop { flex: 1; }
    header .shop strong { font-size: 18px; }
    header .title { flex: none; text-align: right; }
    h1 { color: ${palette.accentFill}; font-size: 22px; letter-spacing: 0.06em; text-transform: uppercase; }
    table { width: 100%; margin: 12px 0; border-collapse: collapse; }
    thead { display: table-header-group; }
    tr, .totals, .signatures { break-inside: avoid; }
    th, td { padding: 5px 8px; text-align: left; vertical-align: top; }
    th { background: ${palette.raised}; color: ${palette.chipText}; white-space: nowrap; }
    td { border-bottom: 1px solid ${palette.chip}; }
    .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .muted, .label { color: ${palette.chipText}; }
    .label { font-size: 10px; letter-spacing: 0.06em; text-transform: uppercase; }
    .columns, .signatures { display: flex; gap: 32px; }
    .columns > *, .signatures > * { flex: 1; }
    .totals p { display: flex; justify-content: space-between; gap: 16px; padding: 2px 0; }
    .signatures { margin-top: 28px; }
    .signatures > * { min-height: 64px; border-bottom: 1px solid ${palette.muted}; }
  `);
}

/** Returns an A4 document for `Pdf.renderHtml`: the shop's details and the title, above `body`. */
export function renderPage({
  language,
  shop,
  logoUri,
  title,
  subtitle,
  body,
  styles,
}: PageContent): string {
  return html`<!doctype html>
    <html lang="${LOCALE_BY_LANGUAGE[language]}">
      <head>
        <meta charset="utf-8" />
        <title>${joinParts(title, subtitle)}</title>
        <style>
          ${[buildStyles(createPalette('light', shop.accent)), styles]}
        </style>
      </head>
      <body>
        <header>
          ${logoUri && html`<img src="${logoUri}" alt="" />`}
          <div class="shop">
            <strong>${shop.name}</strong>
            <p class="muted">${joinParts(shop.address, shop.phone)}</p>
          </div>
          <div class="title">
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </div>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
