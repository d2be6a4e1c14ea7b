import {useWatch} from 'react-hook-form';
import {purchasesApi} from '../../features/purchases/purchasesApi';
import type {PurchasableProduct} from '../../services/purchases/purchasePrice.service';
import {removeDuplicates} from '../../utils/collections';
import type {PurchaseForm} from './purchase.validation';

/** Returns the products of `lines` by id, with their last prices. A product is absent while it loads. */
export function usePurchasableProducts(
  {control}: PurchaseForm,
  lines: {productId: string}[],
): Map<string, PurchasableProduct> {
  const {data: products = []} = purchasesApi.useListPurchasableProductsQuery({
    supplierId: useWatch({control, name: 'supplierId'}),
    productIds: removeDuplicates(lines.map(line => line.productId)),
  });
  return new Map(products.map(stock => [stock.product.id, stock]));
}
