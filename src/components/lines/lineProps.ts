import type {Product} from '../../database/schema/catalogue';
import type {LineAllocation, ProductStock} from '../../domain/stockAllocation';
import type {LineErrors} from '../../hooks/useLineList';
import type {StockLineValues} from './stockLine.validation';

export interface StockLineProps {
  line: StockLineValues;
  stock: ProductStock<Product>;
  /** A `planned` line, as on a purchase order, moves no stock and so has no batch or rolls. */
  direction: 'outbound' | 'inbound' | 'planned';
  /** For an outbound line, its entry of `allocateStock`. */
  allocation?: LineAllocation;
  errors?: LineErrors<StockLineValues>;
  onChange(update: Partial<StockLineValues>): void;
}
