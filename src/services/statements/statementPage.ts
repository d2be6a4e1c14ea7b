import {
  type StatementContent,
  type StatementRow,
  listBalanceParts,
  listStatementRows,
} from '../../domain/statement';
import {formatAmountInWords} from '../../i18n/amountInWords';
import {Html, html} from '../../utils/html';
import {joinParts} from '../../utils/text';
import type {QueryContext} from '../context';
import {renderPage} from '../printing/pageLayout';
import type {StatementDetails} from './statementDetails.service';
import {
  type StatementLocale,
  createStatementLocale,
  formatPeriod,
} from './statementLocale';

export interface StatementPageInput extends StatementDetails {
  logoUri: string | null;
  signatureUri: string | null;
}

const STYLES = new Html(`
  @page { @bottom-center { content: counter(page) ' / ' counter(pages); font: 10px sans-serif; } }
  h2 { margin: 0 0 10px; font-size: 16px; }
  tbody { break-inside: avoid; }
  td:first-child { white-space: nowrap; }
  .entry td { font-weight: 600; }
  .line td { padding-top: 0; padding-bottom: 4px; font-size: 11px; }
  tbody tr:not(:last-child) td { border-bottom: 0; }
  .summary strong { font-size: 15px; }
  .signatures > * { min-height: 104px; }
  .signatures img { display: block; height: 80px; }
  .ending { break-before: avoid; break-inside: avoid; }
  .hash { margin-top: 10px; font-size: 9px; }
`);

function renderRow({t, formatter}: StatementLocale, row: StatementRow): Html {
  const {formatAmount} = formatter;
  const lines = row.lines.map(
    line =>
      html`<tr class="line muted">
        <td></td>
        <td>${line.description}</td>
        <td class="number">${line.quantityText}</td>
        <td class="number">${line.unitPriceText}</td>
        <td class="number">${formatAmount(line.amount)}</td>
        <td></td>
      </tr>`,
  );
  const title = joinParts(
    row.isPriorPeriod && t('statements.priorPeriod'),
    row.title,
  );
  return html`<tbody>
    <tr class="entry">
      <td>${formatter.formatFullDate(row.businessDate)}</td>
      <td colspan="3">${title}</td>
      <td class="number">${formatAmount(row.amount)}</td>
      <td class="number">${formatAmount(row.balance)}</td>
    </tr>
    ${lines}
  </tbody>`;
}

function renderTable(locale: StatementLocale, content: StatementContent): Html {
  const {t, formatter} = locale;
  const renderBalance = (name: 'openingBalance' | 'closingBalance'): Html =>
    html`<tbody>
      <tr class="entry">
        <td colspan="5">${t(`statements.${name}`)}</td>
        <td class="number">${formatter.formatAmount(content[name])}</td>
      </tr>
    </tbody>`;
  return html`<table>
    <thead>
      <tr>
        <th>${t('common.date')}</th>
        <th>${t('statements.details')}</th>
        <th class="number">${t('common.quantity')}</th>
        <th class="number">${t('statements.pdf.unitPrice')}</th>
        <th class="number">${t('common.amount')}</th>
        <th class="number">${t('statements.pdf.balance')}</th>
      </tr>
    </thead>
    ${renderBalance('openingBalance')}
    ${listStatementRows(content).map(row => renderRow(locale, row))}
    ${renderBalance('closingBalance')}
  </table>`;
}

function renderSummary(
  {t, formatter}: StatementLocale,
  content: StatementContent,
): Html {
  const figures = [
    ...listBalanceParts(content),
    {name: 'closingBalance', amount: content.closingBalance} as const,
  ].map(
    ({name, amount}) =>
      html`<div>
        <p class="label">${t(`statements.${name}`)}</p>
        <strong>${formatter.formatMoney(amount)}</strong>
      </div>`,
  );
  return html`<p class="label">
      ${t(`common.pickers.${content.partyType}.label`)}
    </p>
    <h2>${content.partyName}</h2>
    <div class="columns summary">${figures}</div>`;
}

function renderEnding(
  {t, formatter}: StatementLocale,
  {statement, content, signatureUri}: StatementPageInput,
): Html {
  const {closingBalance, currency, language} = content;
  const {signerName, signedAt, contentHash} = statement;
  const words = formatAmountInWords(closingBalance, currency, language);
  const signer =
    signedAt &&
    t('statements.signature.signed', {
      name: signerName,
      time: formatter.formatInstant(signedAt),
    });
  return html`<div class="ending">
    <div class="totals summary">
      <p>
        <span
          ><span class="label">${t('statements.pdf.inWords')}</span>
          ${words}</span
        >
        <strong class="number">${formatter.formatMoney(closingBalance)}</strong>
      </p>
    </div>
    <div class="signatures">
      <div>
        <p class="label">${t('statements.pdf.issuer')}</p>
        <p>${content.shop.name}</p>
      </div>
      <div>
        <p class="label">${t('statements.pdf.confirmation')}</p>
        <p>${joinParts(content.partyName, formatPeriod(formatter, content))}</p>
        ${signatureUri && html`<img src="${signatureUri}" alt="" />`}
        <p>${signer}</p>
      </div>
    </div>
    <p class="hash muted">
      ${contentHash && `${t('statements.pdf.contentHash')} ${contentHash}`}
    </p>
  </div>`;
}

export async function renderStatementPage(
  context: QueryContext,
  input: StatementPageInput,
): Promise<string> {
  const {content, logoUri} = input;
  const locale = createStatementLocale(context, content.language);
  return renderPage({
    language: content.language,
    shop: {...content.shop, accent: context.shop.accent},
    logoUri,
    title: locale.t('statements.statement'),
    subtitle: formatPeriod(locale.formatter, content),
    styles: STYLES,
    body: html`${[renderSummary(locale, content), renderTable(locale, content), renderEnding(locale, input)]}`,
  });
}
