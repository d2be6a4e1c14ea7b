import {commitMutation} from '../../database/commitMutation';
import {findRecord, getRecord} from '../../database/records';
import {AppError} from '../../domain/errors';
import {findReversalRefusal} from '../../domain/ledger';
import {type CommandContext, requirePermission} from '../context';
import {buildEntryReversals, getReversalId} from '../reversals';

export interface ReversalInput {
  entryId: string;
  reason: string;
}

/** Appends the negation of an entry that no document posted. */
export async function reverseLedgerEntry(
  context: CommandContext,
  {entryId, reason}: ReversalInput,
): Promise<void> {
  requirePermission(context, 'manageFinance');
  if (reason.trim() === '') {
    throw new AppError('required', {field: 'reason'});
  }
  const entry = await getRecord(context, 'ledgerEntry', entryId);
  const reversal = await findRecord(
    context,
    'ledgerEntry',
    getReversalId(entryId),
  );
  const refusal = findReversalRefusal({
    ...entry,
    isReversed: reversal !== undefined,
  });
  if (refusal) {
    throw new AppError(refusal);
  }
  await commitMutation(
    context,
    'reverseLedgerEntry',
    await buildEntryReversals(context, [entry], reason),
  );
}
