import {useShop} from '../../../context/shopContext';
import type {OrderPrefill} from '../../../domain/orderPrefill';
import {salesApi} from '../../../features/sales/salesApi';
import {applyPrefill} from '../applyPrefill';
import type {OrderValues} from '../order.validation';

/** Returns the function that loads the products of `prefill`, and applies it to what `getValues` returns by then. */
export function usePrefill(): (
  getValues: () => OrderValues,
  prefill: OrderPrefill,
) => Promise<OrderValues> {
  const {
    shop: {lengthUnit},
    formatter: {scales},
  } = useShop();
  const [queryProducts] = salesApi.useLazyListPrefillProductsQuery();
  return async (getValues, prefill) => {
    const products = await queryProducts(
      (prefill.lines ?? []).map(line => line.productId),
    ).unwrap();
    return applyPrefill(getValues(), prefill, {products, lengthUnit, scales});
  };
}
