import {getRecord} from '../database/records';
import type {Product} from '../database/schema/catalogue';
import type {PartyType} from '../domain/enums';
import type {CommandContext, QueryContext} from './context';
import {createCustomer} from './parties/customer.service';
import {createSupplier} from './parties/supplier.service';
import {type ProductFields, createProduct} from './products/product.service';

export async function getPartyName(
  context: QueryContext,
  {partyType, partyId}: {partyType: PartyType; partyId: string},
): Promise<string> {
  return (await getRecord(context, partyType, partyId)).name;
}

/** Returns the new party's id. */
export function createParty(
  context: CommandContext,
  {partyType, name}: {partyType: PartyType; name: string},
): Promise<string> {
  return partyType === 'customer'
    ? createCustomer(context, {name})
    : createSupplier(context, {name});
}

export async function createPickedProduct(
  context: CommandContext,
  fields: ProductFields,
): Promise<Product> {
  return getRecord(context, 'product', await createProduct(context, fields));
}
