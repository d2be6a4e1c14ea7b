export type StockRoutes = {
  StockHistory: {productId: string; batchId?: string};
  FilteredStock: {filter: 'low' | 'negative'};
  Adjustments: undefined;
  AdjustmentForm: undefined;
  AdjustmentDetail: {adjustmentId: string};
  Stocktakes: undefined;
};
