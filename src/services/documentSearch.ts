import {type SQL, type SQLWrapper, or, sql} from 'drizzle-orm';
import {matchesSearch} from '../database/expressions';
import type {PartyType} from '../domain/enums';
import {normalizeText} from '../utils/text';

/** Matches the documents whose party or number contains `search`. Undefined for a blank search, which `and` ignores. */
export function matchesPartyOrNumber(
  partyTypes: readonly PartyType[],
  columns: {partyId: SQLWrapper; documentNumber: SQLWrapper},
  search: string,
): SQL | undefined {
  const partyCondition = or(
    ...partyTypes.map(partyType =>
      matchesSearch(partyType, columns.partyId, search),
    ),
  );
  return (
    partyCondition &&
    or(
      partyCondition,
      sql`instr(${columns.documentNumber}, ${normalizeText(search).toUpperCase()}) > 0`,
    )
  );
}
