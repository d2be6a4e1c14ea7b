import {type SQL, type SQLWrapper, sql} from 'drizzle-orm';
import {ledgerEntryTable} from '../../database/schema/ledger';

export function isEntryReversed(entryId: SQLWrapper): SQL {
  return sql`exists (select 1 from ledger_entry reversal where reversal.reverses_id = ${entryId})`;
}

/** Matches the ledger entries that neither are a reversal nor have one. */
export const IS_EFFECTIVE_ENTRY = sql`(${ledgerEntryTable.reversesId} is null and not ${isEntryReversed(ledgerEntryTable.id)})`;
