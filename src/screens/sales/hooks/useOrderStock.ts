import isDeepEqual from 'fast-deep-equal';
import {useWatch} from 'react-hook-form';
import {parsePartialLine} from '../../../components';
import {
  type AllocatedLine,
  allocateStock,
  listMixedColours,
} from '../../../domain/stockAllocation';
import {salesApi} from '../../../features/sales/salesApi';
import type {SaleableProduct} from '../../../services/sales/priceSuggestion.service';
import {groupBy} from '../../../utils/collections';
import type {OrderLineValues} from '../orderLine.validation';
import type {OrderForm} from './useOrderForm';

export interface LineStock extends AllocatedLine<SaleableProduct> {
  hasMixedBatches: boolean;
}

interface OrderStock {
  /** A line has no entry while its product loads, or when its product does not exist. */
  stockByLineKey: Map<string, LineStock>;
  isLoaded: boolean;
}

/** The last allocation of each query result, so that a keystroke allocates only the lines of one product again. */
const allocationCache = new WeakMap<
  SaleableProduct,
  {lines: OrderLineValues[]; entries: [string, LineStock][]}
>();

function allocateProductLines(
  stock: SaleableProduct,
  lines: OrderLineValues[],
): [string, LineStock][] {
  const cached = allocationCache.get(stock);
  if (cached && isDeepEqual(cached.lines, lines)) {
    return cached.entries;
  }
  const allocations = allocateStock(lines.map(parsePartialLine), [stock]);
  const mixedColours = listMixedColours(
    stock,
    allocations.filter((_, index) => !lines[index].isSample),
  );
  const entries = lines.map((line, index): [string, LineStock] => [
    line.key,
    {
      stock,
      allocation: allocations[index],
      hasMixedBatches: !line.isSample && mixedColours.includes(line.colour),
    },
  ]);
  allocationCache.set(stock, {lines, entries});
  return entries;
}

/** Returns the live stock and allocation of each line. */
export function useOrderStock({control}: OrderForm): OrderStock {
  const [customerId, lines] = useWatch({
    control,
    name: ['customerId', 'lines'],
  });
  const linesByProduct = groupBy(lines, line => line.productId);
  const {data: stocks = [], currentData} =
    salesApi.useListSaleableProductsQuery({
      customerId: customerId || null,
      productIds: [...linesByProduct.keys()],
    });
  return {
    stockByLineKey: new Map(
      stocks.flatMap(stock =>
        allocateProductLines(stock, linesByProduct.get(stock.product.id) ?? []),
      ),
    ),
    isLoaded: currentData !== undefined,
  };
}
