import {isDeepStrictEqual} from 'node:util';
import type {Knex} from 'knex';
import {ApiError} from '../../errors.js';
import type {StatementContent} from '../../schemas/statement.js';
import {sumBy} from '../rules/rule.js';
import {filterStatedEntries, listOtherCutoffs} from './cutoffs.js';
import type {Statement} from './statementRecord.js';

interface LedgerAmount {
  id: string;
  businessDate: string;
  amount: number;
}

const DAY_MS = 86_400_000;

function getPreviousDate(date: string): string {
  return new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
}

function sumAmounts(items: {amount: number}[]): number {
  return sumBy(items, item => item.amount);
}

function listEntryKeys(entries: LedgerAmount[]): string[] {
  return entries
    .map(({id, businessDate, amount}) => `${id} ${businessDate} ${amount}`)
    .sort();
}

function checkLineSums({entries}: StatementContent): void {
  for (const {id, amount, lines} of entries) {
    if (lines.length > 0 && sumAmounts(lines) !== amount) {
      throw new ApiError(
        'invalidRequest',
        `lines of entry ${id} sum to ${sumAmounts(lines)}, expected ${amount}`,
      );
    }
  }
}

/** Throws `statementOutdated` unless `content` agrees with the server's records. Returns the statement's `cutoffEntryIds`. */
export async function verifyContent(
  database: Knex,
  statement: Statement,
  content: StatementContent,
): Promise<string[] | null> {
  const {shopId, partyType, partyId, fromDate, toDate} = statement;
  const {currency, ...shop} = await database('shop')
    .where({shopId})
    .first('name', 'phone', 'address', 'currency');
  const party = await database(partyType)
    .where({shopId, id: partyId})
    .first('name');
  const ledger: LedgerAmount[] = await database('ledgerEntry')
    .where({shopId, partyId})
    .select('id', 'businessDate', 'amount');
  const cutoffs = await listOtherCutoffs(database, statement);
  const closingEntries = filterStatedEntries(ledger, cutoffs, toDate);
  const openingEntries = new Set(
    filterStatedEntries(ledger, cutoffs, getPreviousDate(fromDate)),
  );

  const actual = {...content, entries: listEntryKeys(content.entries)};
  const expected = {
    shop,
    currency,
    partyType,
    partyName: party.name,
    fromDate,
    toDate,
    openingBalance: sumAmounts([...openingEntries]),
    closingBalance: sumAmounts(closingEntries),
    entries: listEntryKeys(
      closingEntries.filter(entry => !openingEntries.has(entry)),
    ),
  };
  for (const [field, value] of Object.entries(expected)) {
    if (!isDeepStrictEqual(Reflect.get(actual, field), value)) {
      throw new ApiError(
        'statementOutdated',
        `${field} of statement ${statement.id} differs from the server's records`,
      );
    }
  }
  checkLineSums(content);

  const frozenIds = new Set(cutoffs.flatMap(cutoff => cutoff.cutoffEntryIds));
  return cutoffs.some(cutoff => cutoff.toDate >= toDate)
    ? null
    : closingEntries.map(({id}) => id).filter(id => !frozenIds.has(id));
}
