import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import type {NewRecord} from '../../database/entities';
import {getRecord} from '../../database/records';
import type {PartyType} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import type {Money} from '../../domain/numbers';
import type {CommandContext} from '../context';
import {getAuthorFields} from '../documents';

export interface PartyKey {
  partyType: PartyType;
  partyId: string;
}

type LedgerEntryFields = Omit<
  NewRecord<'ledgerEntry'>,
  'id' | 'createdBy' | 'createdAt'
> & {id?: string};

export function buildLedgerEntry(
  context: CommandContext,
  {id = createId(), ...fields}: LedgerEntryFields,
): Change {
  return buildCreation('ledgerEntry', {
    id,
    ...fields,
    ...getAuthorFields(context),
  });
}

/** Of two phones that act on the same balance without seeing each other, the second gets `conflict`. */
export async function buildPartyLock(
  context: CommandContext,
  {partyType, partyId}: PartyKey,
): Promise<Change> {
  return buildLockedUpdate(
    partyType,
    await getRecord(context, partyType, partyId),
  );
}

export function requirePositiveAmount(amount: Money): void {
  if (!(amount > 0)) {
    throw new AppError('mustBePositive', {field: 'amount'});
  }
}
