import {eq} from 'drizzle-orm';
import {getRecord} from '../../database/records';
import type {LedgerEntry} from '../../database/schema/ledger';
import {type Statement, statementTable} from '../../database/schema/statements';
import {addDays} from '../../domain/dates';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import type {SignState, StatementContent} from '../../domain/statement';
import type {Language} from '../../i18n/messages';
import {sumBy} from '../../utils/collections';
import {joinParts} from '../../utils/text';
import {type QueryContext, requirePermission} from '../context';
import {getDocumentNumbers} from '../documentLinks.service';
import {getStatedBalance, listStatedEntries} from './statedEntries';
import {loadStatementLines} from './statementLines';
import {selectSignState} from './statementList.service';
import {
  type StatementLocale,
  createStatementLocale,
  formatPeriod,
} from './statementLocale';

export interface StatementQuery {
  statementId: string;
  /** A frozen statement keeps the language in which it was frozen. */
  language: Language;
}

export interface StatementDetails {
  statement: Statement;
  signState: SignState;
  content: StatementContent;
}

/** An entry's note is the shop's own, so it is left out. */
function getEntryTitle(
  {t}: StatementLocale,
  {kind, reversesId, paymentMethod}: LedgerEntry,
  documentNumber: string | undefined,
): string {
  const title = t(`finance.kinds.${kind}`);
  return joinParts(
    reversesId ? t('finance.entry.reversalOf', {title}) : title,
    documentNumber,
    paymentMethod && t(`common.paymentMethods.${paymentMethod}`),
  );
}

/** Derives the content of `statement` from the ledger. */
export async function buildStatementContent(
  context: QueryContext,
  statement: Statement,
  language: Language,
): Promise<StatementContent> {
  const {partyType, partyId, fromDate, toDate} = statement;
  const {name, phone, address, currency} = context.shop;
  const locale = createStatementLocale(context, language);
  const party = await getRecord(context, partyType, partyId);
  const openingBalance = await getStatedBalance(
    context,
    partyId,
    addDays(fromDate, -1),
  );
  const entries = await listStatedEntries(context, partyId, statement);
  const documentNumbers = await getDocumentNumbers(context, entries);
  const linesByEntry = await loadStatementLines(context, locale, entries);
  return {
    language,
    shop: {name, phone, address},
    currency,
    partyType,
    partyName: party.name,
    fromDate,
    toDate,
    openingBalance,
    closingBalance: openingBalance + sumBy(entries, entry => entry.amount),
    entries: entries.map(entry => ({
      id: entry.id,
      businessDate: entry.businessDate,
      documentType: entry.documentType,
      documentId: entry.documentId,
      title: getEntryTitle(
        locale,
        entry,
        documentNumbers.get(entry.documentId),
      ),
      amount: entry.amount,
      lines: linesByEntry.get(entry.id) ?? [],
    })),
  };
}

export async function getStatementDetails(
  context: QueryContext,
  {statementId, language}: StatementQuery,
): Promise<StatementDetails> {
  const statement = await getRecord(context, 'statement', statementId);
  requirePermission(context, LEDGER_PERMISSIONS[statement.partyType]);
  const [{signState}] = await context.db
    .select({signState: selectSignState(context.now)})
    .from(statementTable)
    .where(eq(statementTable.id, statementId));
  return {
    statement,
    signState,
    content:
      statement.frozenContent ??
      (await buildStatementContent(context, statement, language)),
  };
}

/** Returns the message that sends `url` to the party, in the statement's language. */
export async function getLinkMessage(
  context: QueryContext,
  {content, url}: {content: StatementContent; url: string},
): Promise<string> {
  const {t, formatter} = createStatementLocale(context, content.language);
  return t('statements.signature.message', {
    partyName: content.partyName,
    shopName: content.shop.name,
    period: formatPeriod(formatter, content),
    url,
  });
}
