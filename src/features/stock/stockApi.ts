import {listStockHistory} from '../../services/stock/stockHistory.service';
import {
  getProductStock,
  listProductStocks,
} from '../../services/stock/stockLevels.service';
import {definePagedQuery, defineQuery, localApi} from '../localApi';

export const stockApi = localApi.injectEndpoints({
  endpoints: build => ({
    getProductStock: defineQuery(build, getProductStock),
    listProductStocks: defineQuery(build, listProductStocks),
    listStockHistory: definePagedQuery(build, listStockHistory),
  }),
});
