import {getStockDetails} from '../../services/stock/stockDetails.service';
import {listStockHistory} from '../../services/stock/stockHistory.service';
import {
  getProductStock,
  listProductStocks,
} from '../../services/stock/stockLevels.service';
import {listLowStock, listStock} from '../../services/stock/stockList.service';
import {definePagedQuery, defineQuery, localApi} from '../localApi';

export const stockApi = localApi.injectEndpoints({
  endpoints: build => ({
    getProductStock: defineQuery(build, getProductStock),
    listProductStocks: defineQuery(build, listProductStocks),
    listStock: definePagedQuery(build, listStock),
    listLowStock: defineQuery(build, listLowStock),
    getStockDetails: defineQuery(build, getStockDetails),
    listStockHistory: definePagedQuery(build, listStockHistory),
  }),
});
