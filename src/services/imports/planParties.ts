import {RFC_EMAIL_REGEX} from 'valibot';
import {entityTables} from '../../database/entities';
import type {PartyType} from '../../domain/enums';
import {groupBy} from '../../utils/collections';
import type {QueryContext} from '../context';
import {buildOpeningBalanceEntry} from '../finance/openingBalance.service';
import {
  type ImportRow,
  type RowPlan,
  buildExclusiveCreation,
  buildKey,
  deriveRecordId,
} from './importPlan';

type PartyValues =
  | Omit<ImportRow<'customers'>, 'rowNumber'>
  | Omit<ImportRow<'suppliers'>, 'rowNumber'>;

function getPhoneDigits(phone: string): string {
  return phone.replace(/\D/g, '').replace(/^0+/, '');
}

/** A blank number matches any, and a number matches itself with a country or area code. */
function isMatchingPhone(first: string, second: string): boolean {
  const [firstDigits, secondDigits] = [first, second].map(getPhoneDigits);
  return (
    firstDigits.endsWith(secondDigits) || secondDigits.endsWith(firstDigits)
  );
}

/** Returns the function that plans each row of a file, in order. */
export async function createPartyPlanner(
  {db, shop}: QueryContext,
  partyType: PartyType,
): Promise<(values: PartyValues) => RowPlan> {
  const table = entityTables[partyType];
  const parties = await db
    .select({id: table.id, name: table.name, phone: table.phone})
    .from(table);
  const partiesById = new Map(parties.map(party => [party.id, party]));
  const partiesByName = groupBy(parties, party => buildKey(party.name));
  const plannedIds = new Set<string>();

  return ({openingBalance, ...fields}) => {
    const {name, phone} = fields;
    const id = deriveRecordId(
      shop.id,
      partyType,
      buildKey(name, getPhoneDigits(phone)),
    );
    const existingParty =
      partiesById.get(id) ??
      partiesByName
        .get(buildKey(name))
        ?.find(party => isMatchingPhone(party.phone, phone));
    if (existingParty) {
      return {status: 'existing', existingName: existingParty.name};
    }
    if (plannedIds.has(id)) {
      return {
        status: 'invalid',
        code: 'duplicateRow',
        field: 'name',
        value: name,
      };
    }
    if (
      'email' in fields &&
      fields.email &&
      !RFC_EMAIL_REGEX.test(fields.email)
    ) {
      return {
        status: 'invalid',
        code: 'invalidValue',
        field: 'email',
        value: fields.email,
      };
    }
    plannedIds.add(id);
    return {
      status: 'ready',
      buildChanges: context => [
        buildExclusiveCreation(partyType, {id, ...fields}),
        ...(openingBalance === 0
          ? []
          : [
              buildOpeningBalanceEntry(context, {
                partyType,
                partyId: id,
                amount: openingBalance,
              }),
            ]),
      ],
    };
  };
}
