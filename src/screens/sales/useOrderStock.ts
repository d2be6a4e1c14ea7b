import {useWatch} from 'react-hook-form';
import {parsePartialLine} from '../../components';
import {
  type AllocatedLine,
  allocateLoadedLines,
} from '../../domain/stockAllocation';
import {salesApi} from '../../features/sales/salesApi';
import type {SaleableProduct} from '../../services/sales/priceSuggestion.service';
import {removeDuplicates} from '../../utils/collections';
import type {OrderForm} from './useOrderForm';

/** Returns the live stock and allocation of each line, or undefined while its product loads. */
export function useOrderStock({
  control,
}: OrderForm): (AllocatedLine<SaleableProduct> | undefined)[] {
  const [customerId, lines] = useWatch({
    control,
    name: ['customerId', 'lines'],
  });
  const {data: stocks = []} = salesApi.useListSaleableProductsQuery({
    customerId: customerId || null,
    productIds: removeDuplicates(lines.map(line => line.productId)),
  });
  return allocateLoadedLines(lines.map(parsePartialLine), stocks);
}
