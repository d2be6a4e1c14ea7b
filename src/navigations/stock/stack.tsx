import type {StockRoutes} from '../../../models/navigation/stock';
import {StockHistoryScreen} from '../../screens/stock/stockHistory.screen';
import type {StackDefinition} from '../stackDefinition';

export const stockStack: StackDefinition<StockRoutes> = {
  StockHistory: {component: StockHistoryScreen},
};
