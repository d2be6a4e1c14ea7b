import type {Unit} from '../../src/domain/enums';

export type StockRoutes = {
  StockHistory: {productId: string; batchId?: string};
  FilteredStock: {filter: 'low' | 'negative'};
  Adjustments: undefined;
  /** The parameters fill the first line. */
  AdjustmentForm:
    | {productId: string; unit: Unit; colour: string; batchId: string | null}
    | undefined;
  AdjustmentDetail: {adjustmentId: string};
  Stocktakes: undefined;
  /** With a `batchId`, it counts only that batch, roll by roll. */
  Stocktake: {stocktakeId: string; batchId?: string};
};
