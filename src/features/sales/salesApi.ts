import {
  approveSalesDraft,
  discardSalesDraft,
  saveSalesDraft,
} from '../../services/sales/draft.service';
import {
  countOpenDrafts,
  findDraftDetails,
  listSalesDrafts,
} from '../../services/sales/draftList.service';
import {getOrderDetails} from '../../services/sales/orderDetails.service';
import {listOrders} from '../../services/sales/orderList.service';
import {
  getCopyPrefill,
  getOrderProgress,
  getRepeatPrefill,
  listPrefillProducts,
} from '../../services/sales/orderPrefill.service';
import {postSalesOrder} from '../../services/sales/postOrder.service';
import {listSaleableProducts} from '../../services/sales/priceSuggestion.service';
import {voidSalesOrder} from '../../services/sales/voidOrder.service';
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
    getOrderProgress: defineQuery(build, getOrderProgress),
    getRepeatPrefill: defineQuery(build, getRepeatPrefill),
    getCopyPrefill: defineQuery(build, getCopyPrefill),
    listPrefillProducts: defineQuery(build, listPrefillProducts),
    listSaleableProducts: defineQuery(build, listSaleableProducts),
    postSalesOrder: defineCommand(build, postSalesOrder),
    voidSalesOrder: defineCommand(build, voidSalesOrder),
    listSalesDrafts: definePagedQuery(build, listSalesDrafts),
    countOpenDrafts: defineQuery(build, countOpenDrafts),
    findDraftDetails: defineQuery(build, findDraftDetails),
    saveSalesDraft: defineCommand(build, saveSalesDraft),
    approveSalesDraft: defineCommand(build, approveSalesDraft),
    discardSalesDraft: defineCommand(build, discardSalesDraft),
  }),
});
