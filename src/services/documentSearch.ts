import {type SQL, type SQLWrapper, and, or, sql} from 'drizzle-orm';
import {entityTables} from '../database/entities';
import {matchesSearch} from '../database/expressions';
import type {PartyType} from '../domain/enums';
import {normalizeText} from '../utils/text';

/** What no number such as `S-A1-00142` contains. Searching the numbers scans every document. */
const IMPOSSIBLE_NUMBER_PATTERN = /[^A-Z0-9-]|[A-Z]{4}/;

function matchesParty(
  partyType: PartyType,
  partyId: SQLWrapper,
  search: string,
): SQL | undefined {
  const partyTable = entityTables[partyType];
  const isMatchingParty = matchesSearch(partyType, partyTable.id, search);
  return (
    isMatchingParty &&
    and(
      // SQLite evaluates this once, which saves a lookup per document when no party matches.
      sql`(select true from ${partyTable} where ${isMatchingParty})`,
      // The unary plus keeps SQLite on the date index instead of sorting every document of the matching parties.
      matchesSearch(partyType, sql`+${partyId}`, search),
    )
  );
}

/** Matches the documents whose party or number contains `search`. Undefined for a blank search, which `and` ignores. */
export function matchesPartyOrNumber(
  partyTypes: readonly PartyType[],
  columns: {partyId: SQLWrapper; documentNumber: SQLWrapper},
  search: string,
): SQL | undefined {
  const partyCondition = or(
    ...partyTypes.map(partyType =>
      matchesParty(partyType, columns.partyId, search),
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
