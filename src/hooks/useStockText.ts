import {useFormatter, useShop} from '../context/shopContext';
import type {Product} from '../database/schema/catalogue';
import type {Quantity} from '../domain/numbers';
import {isInScope} from '../domain/stocktake';

const MASK = '•••';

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
      ? `${MASK} ${formatUnit(product.unit)}`
      : prefix + formatQuantity(quantity, product.unit);
  };
}

/** Returns the function that masks a formatted stock value during any blind count: value ÷ cost is the quantity. */
export function useStockValueMask(): (valueText: string) => string {
  const {hiddenScopes} = useShop();
  return valueText => (hiddenScopes.length > 0 ? MASK : valueText);
}
