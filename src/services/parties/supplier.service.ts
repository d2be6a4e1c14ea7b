import {v7 as createId} from 'uuid';
import {buildCreation, buildUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import type {NewRecord} from '../../database/entities';
import {getRecord} from '../../database/records';
import type {Supplier} from '../../database/schema/parties';
import {AppError} from '../../domain/errors';
import type {Money} from '../../domain/numbers';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {getPartyBalance} from './party.service';

export type SupplierFields = Omit<NewRecord<'supplier'>, 'id'>;
export type SupplierWithBalance = Supplier & {balance: Money};

export async function getSupplier(
  context: QueryContext,
  supplierId: string,
): Promise<SupplierWithBalance> {
  return {
    ...(await getRecord(context, 'supplier', supplierId)),
    balance: await getPartyBalance(context, supplierId),
  };
}

function validateSupplierFields(
  context: QueryContext,
  fields: Partial<SupplierFields>,
): void {
  requirePermission(context, 'managePurchases');
  if (fields.name?.trim() === '') {
    throw new AppError('required', {field: 'name'});
  }
}

/** Returns the new supplier's id. */
export async function createSupplier(
  context: CommandContext,
  fields: SupplierFields,
): Promise<string> {
  validateSupplierFields(context, fields);
  const id = createId();
  await commitMutation(context, 'createSupplier', [
    buildCreation('supplier', {id, ...fields}),
  ]);
  return id;
}

export async function updateSupplier(
  context: CommandContext,
  {id, ...fields}: Partial<SupplierFields> & {id: string},
): Promise<void> {
  validateSupplierFields(context, fields);
  await commitMutation(context, 'updateSupplier', [
    buildUpdate('supplier', await getRecord(context, 'supplier', id), fields),
  ]);
}
