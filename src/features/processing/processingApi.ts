import {listStockAtProcessors} from '../../services/processing/atProcessor.service';
import {addProcessingExtra} from '../../services/processing/charges.service';
import {receiveIncomingGoods} from '../../services/processing/incomingGoods.service';
import {getProcessingDetails} from '../../services/processing/orderDetails.service';
import {listProcessingOrders} from '../../services/processing/orderList.service';
import {
  cancelProcessingOrder,
  closeProcessingOrder,
  startProcessing,
} from '../../services/processing/orderState.service';
import {
  changeProcessingTerms,
  saveProcessingDraft,
  sendProcessingOrder,
} from '../../services/processing/saveOrder.service';
import {returnUnusedInput} from '../../services/processing/unusedInput.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const processingApi = localApi.injectEndpoints({
  endpoints: build => ({
    listProcessingOrders: definePagedQuery(build, listProcessingOrders),
    getProcessingDetails: defineQuery(build, getProcessingDetails),
    listStockAtProcessors: defineQuery(build, listStockAtProcessors),
    saveProcessingDraft: defineCommand(build, saveProcessingDraft),
    sendProcessingOrder: defineCommand(build, sendProcessingOrder),
    changeProcessingTerms: defineCommand(build, changeProcessingTerms),
    startProcessing: defineCommand(build, startProcessing),
    receiveIncomingGoods: defineCommand(build, receiveIncomingGoods),
    addProcessingExtra: defineCommand(build, addProcessingExtra),
    returnUnusedInput: defineCommand(build, returnUnusedInput),
    closeProcessingOrder: defineCommand(build, closeProcessingOrder),
    cancelProcessingOrder: defineCommand(build, cancelProcessingOrder),
  }),
});
