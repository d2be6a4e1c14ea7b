import {type SQL, type SQLWrapper, or, sql} from 'drizzle-orm';
import {matchesSearch} from '../database/expressions';
import type {PartyType} from '../domain/enums';
import {normalizeText} from '../utils/text';

/** What no number such as `S-A1-00142` contains. Searching the numbers scans every document. */
const IMPOSSIBLE_NUMBER_PATTERN = /[^A-Z0-9-]|[A-Z]{4}/;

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
  const numberPart = normalizeText(search).toUpperCase();
  return partyCondition && !IMPOSSIBLE_NUMBER_PATTERN.test(numberPart)
    ? or(
        partyCondition,
        sql`instr(${columns.documentNumber}, ${numberPart}) > 0`,
      )
    : partyCondition;
}
