import {
  buildOrderInput,
  buildStockLine,
  toQuantity,
  toUnitPrice,
} from '../../dev/inputs';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {getOrderDetails} from '../../src/services/sales/orderDetails.service';
import {
  addCustomer,
  addOrder,
  addProduct,
  getStockTotal,
} from '../support/records';

/** Adds one product and one customer to `workspace`, or to a new offline one. Its functions default to those two. */
export async function createSalesShop({
  workspace: givenWorkspace,
  product,
  customer,
} = {}) {
  const workspace = givenWorkspace ?? (await createOfflineWorkspace());
  const productId = await addProduct(workspace, product);
  const customerId = await addCustomer(workspace, customer);
  return {
    workspace,
    productId,
    customerId,
    postOrder: fields =>
      addOrder(workspace, {productId, customerId, ...fields}),
    buildInput: ({quantity = 50, price = 20, ...fields} = {}) =>
      buildOrderInput({
        customerId,
        lines: [
          buildStockLine({
            productId,
            quantity: toQuantity(quantity),
            unitPrice: toUnitPrice(price),
          }),
        ],
        ...fields,
      }),
    getDetails: orderId => workspace.runQuery(getOrderDetails, orderId),
    getBalance: (phone = workspace) =>
      phone.runQuery(getPartyBalance, customerId),
    getStock: (phone = workspace) => getStockTotal(phone, productId),
  };
}
