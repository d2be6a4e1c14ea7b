import {v7 as createId} from 'uuid';
import {buildCreation} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import type {NewRecord} from '../../database/entities';
import {AppError} from '../../domain/errors';
import {type CommandContext, requirePermission} from '../context';

export type SupplierFields = Omit<NewRecord<'supplier'>, 'id'>;

/** Returns the new supplier's id. */
export async function createSupplier(
  context: CommandContext,
  fields: SupplierFields,
): Promise<string> {
  requirePermission(context, 'managePurchases');
  if (fields.name.trim() === '') {
    throw new AppError('required', {field: 'name'});
  }
  const id = createId();
  await commitMutation(context, 'createSupplier', [
    buildCreation('supplier', {id, ...fields}),
  ]);
  return id;
}
