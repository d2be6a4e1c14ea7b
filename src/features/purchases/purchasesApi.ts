import {
  buyAndReceive,
  receiveGoods,
} from '../../services/purchases/goodsReceipt.service';
import {correctReceiptPrice} from '../../services/purchases/priceCorrection.service';
import {getPurchaseDetails} from '../../services/purchases/purchaseDetails.service';
import {listPurchases} from '../../services/purchases/purchaseList.service';
import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  createPurchaseOrder,
  placePurchaseOrder,
  updatePurchaseOrder,
} from '../../services/purchases/purchaseOrder.service';
import {listPurchasableProducts} from '../../services/purchases/purchasePrice.service';
import {getReceiptDetails} from '../../services/purchases/receiptDetails.service';
import {voidGoodsReceipt} from '../../services/purchases/voidReceipt.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const purchasesApi = localApi.injectEndpoints({
  endpoints: build => ({
    listPurchases: definePagedQuery(build, listPurchases),
    getPurchaseDetails: defineQuery(build, getPurchaseDetails),
    getReceiptDetails: defineQuery(build, getReceiptDetails),
    listPurchasableProducts: defineQuery(build, listPurchasableProducts),
    createPurchaseOrder: defineCommand(build, createPurchaseOrder),
    updatePurchaseOrder: defineCommand(build, updatePurchaseOrder),
    placePurchaseOrder: defineCommand(build, placePurchaseOrder),
    closePurchaseOrder: defineCommand(build, closePurchaseOrder),
    cancelPurchaseOrder: defineCommand(build, cancelPurchaseOrder),
    receiveGoods: defineCommand(build, receiveGoods),
    buyAndReceive: defineCommand(build, buyAndReceive),
    correctReceiptPrice: defineCommand(build, correctReceiptPrice),
    voidGoodsReceipt: defineCommand(build, voidGoodsReceipt),
  }),
});
