import {getBatchCost} from '../../services/cost/batchCost.service';
import {getOrderProfit} from '../../services/cost/orderProfit.service';
import {getProcessingCost} from '../../services/cost/processingCost.service';
import {getProfitSummary} from '../../services/cost/profitSummary.service';
import {getStockValue} from '../../services/cost/stockValue.service';
import {defineQuery, localApi} from '../localApi';

export const costApi = localApi.injectEndpoints({
  endpoints: build => ({
    getOrderProfit: defineQuery(build, getOrderProfit),
    getBatchCost: defineQuery(build, getBatchCost),
    getProcessingCost: defineQuery(build, getProcessingCost),
    getStockValue: defineQuery(build, getStockValue),
    getProfitSummary: defineQuery(build, getProfitSummary),
  }),
});
