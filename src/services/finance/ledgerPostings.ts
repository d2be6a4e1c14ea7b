import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation} from '../../database/changes';
import type {NewRecord} from '../../database/entities';
import type {CommandContext} from '../context';
import {getAuthorFields} from '../documents';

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
