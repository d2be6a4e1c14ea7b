import {v7 as createId} from 'uuid';
import {buildCreation, buildUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import type {NewRecord} from '../../database/entities';
import {getRecord} from '../../database/records';
import type {Customer} from '../../database/schema/parties';
import {AppError} from '../../domain/errors';
import type {Money} from '../../domain/numbers';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {getPartyBalance} from './party.service';

export type CustomerFields = Omit<NewRecord<'customer'>, 'id'>;
export type CustomerWithBalance = Customer & {balance: Money};

export async function getCustomer(
  context: QueryContext,
  customerId: string,
): Promise<CustomerWithBalance> {
  return {
    ...(await getRecord(context, 'customer', customerId)),
    balance: await getPartyBalance(context, customerId),
  };
}

function validateCustomerFields(
  context: QueryContext,
  fields: Partial<CustomerFields>,
): void {
  requirePermission(context, 'sell');
  if (fields.creditLimit !== undefined || fields.creditRating !== undefined) {
    requirePermission(context, 'manageCredit');
  }
  if (fields.name?.trim() === '') {
    throw new AppError('required', {field: 'name'});
  }
}

/** Returns the new customer's id. */
export async function createCustomer(
  context: CommandContext,
  fields: CustomerFields,
): Promise<string> {
  validateCustomerFields(context, fields);
  const id = createId();
  await commitMutation(context, 'createCustomer', [
    buildCreation('customer', {id, ...fields}),
  ]);
  return id;
}

export async function updateCustomer(
  context: CommandContext,
  {id, ...fields}: Partial<CustomerFields> & {id: string},
): Promise<void> {
  const change = buildUpdate(
    'customer',
    await getRecord(context, 'customer', id),
    fields,
  );
  validateCustomerFields(context, change.fields);
  await commitMutation(context, 'updateCustomer', [change]);
}
