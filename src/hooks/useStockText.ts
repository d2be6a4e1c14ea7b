import {useFormatter} from '../context/shopContext';
import type {Product} from '../database/schema/catalogue';
import type {Quantity} from '../domain/numbers';

/** Returns the function with which every screen formats a quantity on hand. */
export function useStockText(): (
  product: Pick<Product, 'id' | 'unit' | 'category'>,
  quantity: Quantity,
) => string {
  const {formatQuantity} = useFormatter();
  return (product, quantity) => formatQuantity(quantity, product.unit);
}
