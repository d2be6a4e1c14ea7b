import {getOrderDetails} from '../../services/sales/orderDetails.service';
import {listOrders} from '../../services/sales/orderList.service';
import {
  isOrderPosted,
  postSalesOrder,
} from '../../services/sales/postOrder.service';
import {listSaleableProducts} from '../../services/sales/priceSuggestion.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const salesApi = localApi.injectEndpoints({
  endpoints: build => ({
    listOrders: definePagedQuery(build, listOrders),
    getOrderDetails: defineQuery(build, getOrderDetails),
    isOrderPosted: defineQuery(build, isOrderPosted),
    listSaleableProducts: defineQuery(build, listSaleableProducts),
    postSalesOrder: defineCommand(build, postSalesOrder),
  }),
});
