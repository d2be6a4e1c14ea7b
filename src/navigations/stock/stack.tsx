import type {StockRoutes} from '../../../models/navigation/stock';
import {AdjustmentDetailScreen} from '../../screens/adjustments/adjustmentDetail.screen';
import {AdjustmentFormScreen} from '../../screens/adjustments/adjustmentForm.screen';
import {AdjustmentsScreen} from '../../screens/adjustments/adjustments.screen';
import {FilteredStockScreen} from '../../screens/stock/stock.screen';
import {StockHistoryScreen} from '../../screens/stock/stockHistory.screen';
import {StocktakeScreen} from '../../screens/stocktakes/stocktake.screen';
import {StocktakesScreen} from '../../screens/stocktakes/stocktakes.screen';
import type {StackDefinition} from '../stackDefinition';

export const stockStack: StackDefinition<StockRoutes> = {
  StockHistory: {component: StockHistoryScreen},
  FilteredStock: {component: FilteredStockScreen},
  Adjustments: {component: AdjustmentsScreen, permission: 'manageStock'},
  AdjustmentForm: {component: AdjustmentFormScreen, permission: 'manageStock'},
  AdjustmentDetail: {
    component: AdjustmentDetailScreen,
    permission: 'manageStock',
  },
  Stocktakes: {component: StocktakesScreen, permission: 'manageStock'},
  Stocktake: {component: StocktakeScreen, permission: 'manageStock'},
};
