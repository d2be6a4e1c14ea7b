// An entry that arrives after a freeze, and is dated up to its `toDate`, counts from the following day.
import type {Knex} from 'knex';
import type {Statement} from './statementRecord.js';

export interface Cutoff {
  toDate: string;
  cutoffEntryIds: string[];
}

/** Lists the cutoffs of the party's other statements, earliest first. */
export function listOtherCutoffs(
  database: Knex,
  {shopId, partyId, id}: Statement,
): Promise<Cutoff[]> {
  return database('statement')
    .where({shopId, partyId})
    .whereNot({id})
    .whereNotNull('cutoffEntryIds')
    .orderBy('toDate')
    .select('toDate', 'cutoffEntryIds');
}

/** Returns the `entries` that a statement's balance at the end of `date` includes. */
export function filterStatedEntries<
  Entry extends {id: string; businessDate: string},
>(entries: Entry[], cutoffs: Cutoff[], date: string): Entry[] {
  const cutoffIndex = cutoffs.findIndex(({toDate}) => toDate >= date);
  const frozenIds = new Set(
    cutoffs.slice(0, cutoffIndex + 1).flatMap(cutoff => cutoff.cutoffEntryIds),
  );
  return entries.filter(
    ({id, businessDate}) =>
      businessDate <= date && (cutoffIndex === -1 || frozenIds.has(id)),
  );
}
