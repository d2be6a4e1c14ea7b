import {sumOrZero} from '../../database/expressions';
import {onOrderLineTable} from '../../database/schema/purchases';
import type {Quantity} from '../../domain/numbers';
import type {QueryContext} from '../context';

export interface QuantityOnOrder {
  productId: string;
  colour: string;
  /** In the product's unit. */
  quantity: Quantity;
}

/** Lists what placed purchase orders have yet to deliver, per product and colour. Drafts do not count. */
export function listQuantitiesOnOrder({
  db,
}: QueryContext): Promise<QuantityOnOrder[]> {
  const {productId, colour, quantity} = onOrderLineTable;
  return db
    .select({productId, colour, quantity: sumOrZero(quantity)})
    .from(onOrderLineTable)
    .groupBy(productId, colour);
}
