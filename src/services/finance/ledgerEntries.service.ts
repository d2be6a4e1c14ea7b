import {and, desc, eq, isNotNull, isNull} from 'drizzle-orm';
import {isAnyOf, sumOrZero} from '../../database/expressions';
import {findRecord, getRecord, listRecordsById} from '../../database/records';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import type {Money} from '../../domain/numbers';
import {type Page, type QueryContext, requirePermission} from '../context';
import {getDocumentNumbers} from '../documentLinks.service';
import {getPartyBalance} from '../parties/party.service';
import {getReversalId} from '../reversals';
import type {PartyKey} from './ledgerPostings';

export interface EntrySummary extends LedgerEntry {
  partyName: string | null;
  authorName: string | null;
  documentNumber: string | null;
  isReversed: boolean;
}

export interface EntryDetails {
  entry: EntrySummary;
  /** The reversal of `entry`, or the entry that it reverses. */
  counterpart: LedgerEntry | null;
  /** The entry that opened the bill that `entry` names. */
  billEntry: EntrySummary | null;
}

export type PartyEntry = EntrySummary & {balanceAfter: Money};

/** Within one mutation, a reversal counts as older than the entry that replaces its original. */
export const NEWEST_ENTRY_FIRST = [
  desc(ledgerEntryTable.businessDate),
  desc(ledgerEntryTable.createdAt),
  desc(isNull(ledgerEntryTable.reversesId)),
  desc(ledgerEntryTable.id),
];

export async function summarizeEntries(
  context: QueryContext,
  entries: LedgerEntry[],
): Promise<EntrySummary[]> {
  const partyIds = entries.flatMap(entry => entry.partyId ?? []);
  const namedRecords = [
    ...(await listRecordsById(context, 'customer', partyIds)),
    ...(await listRecordsById(context, 'supplier', partyIds)),
    ...(await listRecordsById(
      context,
      'member',
      entries.map(entry => entry.createdBy),
    )),
  ];
  const names = new Map<string | null, string>(
    namedRecords.map(({id, name}) => [id, name]),
  );
  const documentNumbers = await getDocumentNumbers(context, entries);
  const reversals = await context.db
    .select({reversesId: ledgerEntryTable.reversesId})
    .from(ledgerEntryTable)
    .where(
      isAnyOf(
        ledgerEntryTable.reversesId,
        entries.map(entry => entry.id),
      ),
    );
  return entries.map(entry => ({
    ...entry,
    partyName: names.get(entry.partyId) ?? null,
    authorName: names.get(entry.createdBy) ?? null,
    documentNumber: documentNumbers.get(entry.documentId) ?? null,
    isReversed: reversals.some(({reversesId}) => reversesId === entry.id),
  }));
}

/** Lists a party's entries, newest first, each with the running balance. */
export async function listPartyEntries(
  context: QueryContext,
  {partyType, partyId, limit, offset}: PartyKey & Page,
): Promise<PartyEntry[]> {
  requirePermission(context, LEDGER_PERMISSIONS[partyType]);
  const {db} = context;
  const isOfParty = eq(ledgerEntryTable.partyId, partyId);
  const newerEntries = db
    .select({amount: ledgerEntryTable.amount})
    .from(ledgerEntryTable)
    .where(isOfParty)
    .orderBy(...NEWEST_ENTRY_FIRST)
    .limit(offset)
    .as('newer_entries');
  const [{newerAmount}] = await db
    .select({newerAmount: sumOrZero(newerEntries.amount)})
    .from(newerEntries);
  const entries = await db
    .select()
    .from(ledgerEntryTable)
    .where(isOfParty)
    .orderBy(...NEWEST_ENTRY_FIRST)
    .limit(limit)
    .offset(offset);
  let balance = (await getPartyBalance(context, partyId)) - newerAmount;
  return (await summarizeEntries(context, entries)).map(entry => {
    const balanceAfter = balance;
    balance -= entry.amount;
    return {...entry, balanceAfter};
  });
}

export async function getEntryDetails(
  context: QueryContext,
  entryId: string,
): Promise<EntryDetails> {
  const record = await getRecord(context, 'ledgerEntry', entryId);
  const counterpart = await findRecord(
    context,
    'ledgerEntry',
    record.reversesId ?? getReversalId(entryId),
  );
  const billRecords = record.billId
    ? await context.db
        .select()
        .from(ledgerEntryTable)
        .where(
          and(
            eq(ledgerEntryTable.billId, record.billId),
            isNotNull(ledgerEntryTable.dueDate),
          ),
        )
        .limit(1)
    : [];
  const [entry, billEntry = null] = await summarizeEntries(context, [
    record,
    ...billRecords,
  ]);
  return {entry, counterpart: counterpart ?? null, billEntry};
}
