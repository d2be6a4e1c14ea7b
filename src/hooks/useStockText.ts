import {useFormatter, useShop} from '../context/shopContext';
import type {Product} from '../database/schema/catalogue';
import type {Quantity} from '../domain/numbers';
import {isInScope} from '../domain/stocktake';

/** Returns the function that tells whether a blind count hides a product's quantities from this user. */
export function useStockHiding(): (
  product: Pick<Product, 'id' | 'category'>,
) => boolean {
  const {hiddenScopes} = useShop();
  return product => hiddenScopes.some(scope => isInScope(scope, product));
}

/** Returns the function with which every screen formats a quantity on hand, or masks it during a blind count. */
export function useStockText(): (
  product: Pick<Product, 'id' | 'unit' | 'category'>,
  quantity: Quantity,
  options?: {isSigned: boolean},
) => string {
  const {formatQuantity, formatUnit} = useFormatter();
  const isStockHidden = useStockHiding();
  return (product, quantity, options) => {
    const prefix = options?.isSigned && quantity > 0 ? '+' : '';
    return isStockHidden(product)
      ? `••• ${formatUnit(product.unit)}`
      : prefix + formatQuantity(quantity, product.unit);
  };
}
