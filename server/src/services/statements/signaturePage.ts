import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import type {Knex} from 'knex';
import {formatMoney} from '../../currency.js';
import {findMedia} from '../media/media.service.js';
import {sumBy} from '../rules/rule.js';
import {PAGE_MESSAGES} from './pageMessages.js';
import type {Outcome} from './signatureLink.service.js';
import type {Statement} from './statementRecord.js';

/** The build copies `assets/` into `dist/`, so the relative path holds there too. */
const PAGE_DIRECTORY = fileURLToPath(
  new URL('../../../assets/signature', import.meta.url),
);

export const PAGE_ASSET_PATHS = new Map([
  ['page.css', path.join(PAGE_DIRECTORY, 'page.css')],
  ['page.js', path.join(PAGE_DIRECTORY, 'page.js')],
  ['signaturePad.js', createRequire(import.meta.url).resolve('signature_pad')],
]);

const eta = new Eta({views: PAGE_DIRECTORY, cache: true});

async function buildStatementView(
  database: Knex,
  statement: Statement,
  locale: string,
): Promise<object> {
  const {shopId, frozenContent: content, signatureKey} = statement;
  assert(content, `statement ${statement.id} has a link but no frozenContent`);
  const {accent, logoKey, timeZone} = await database('shop')
    .where({shopId})
    .first('accent', 'logoKey', 'timeZone');
  const loadDataUri = async (key: string | null): Promise<string | null> => {
    const file = key && (await findMedia(database, shopId, key));
    return file
      ? `data:${file.contentType};base64,${file.content.toString('base64')}`
      : null;
  };
  const dateFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  let balance = content.openingBalance;
  return {
    statement,
    content,
    accent,
    logoUri: await loadDataUri(logoKey),
    signatureUri: await loadDataUri(signatureKey),
    entries: content.entries.map(entry => {
      balance += entry.amount;
      return {...entry, balance};
    }),
    charges: sumBy(content.entries, ({amount}) => Math.max(amount, 0)),
    credits: sumBy(content.entries, ({amount}) => Math.min(amount, 0)),
    formatMoney: (amount: number) =>
      formatMoney(amount, content.currency, locale).replace('-', '−'),
    formatDate: (date: string) => dateFormat.format(Date.parse(date)),
    formatInstant: (instant: number) =>
      new Date(instant).toLocaleString(locale, {
        dateStyle: 'medium',
        timeStyle: 'short',
        timeZone,
      }),
  };
}

/** Renders the notice of `outcome`, above `statement` when the visitor may read it. */
export async function renderSignaturePage(
  database: Knex,
  language: keyof typeof PAGE_MESSAGES,
  outcome: Outcome,
  statement?: Statement,
): Promise<string> {
  const messages = PAGE_MESSAGES[language];
  return eta.render('page', {
    messages,
    outcome,
    notice: messages.outcomes[outcome],
    ...(statement &&
      (await buildStatementView(database, statement, messages.locale))),
  });
}
