// Numbers are in plain units: 100 is 100 m, and 6 is 6.00.
import {v7 as createId} from 'uuid';
import {
  buildRollList,
  buildStockLine,
  toQuantity,
  toUnitPrice,
} from '../../dev/inputs';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {createSupplier} from '../../src/services/parties/supplier.service';
import {
  buyAndReceive,
  receiveGoods,
} from '../../src/services/purchases/goodsReceipt.service';
import {correctReceiptPrice} from '../../src/services/purchases/priceCorrection.service';
import {getPurchaseDetails} from '../../src/services/purchases/purchaseDetails.service';
import {createPurchaseOrder} from '../../src/services/purchases/purchaseOrder.service';
import {listReceiptLines} from '../../src/services/purchases/receiptLines';
import {voidGoodsReceipt} from '../../src/services/purchases/voidReceipt.service';
import {addCustomer, addProduct} from '../support/records';

/** Returns a phone with a supplier, a customer and a product, which has no stock unless `productFields` gives some. */
export async function setUpShop(workspace, productFields = {}) {
  const phone = workspace ?? (await createOfflineWorkspace());
  return {
    phone,
    productId: await addProduct(phone, {stock: 0, ...productFields}),
    supplierId: await phone.runCommand(createSupplier, {
      name: 'Shengze Weaving',
    }),
    customerId: await addCustomer(phone),
  };
}

export function buildPricedLine(
  productId,
  {quantity = 100, price = 6, rolls, ...fields} = {},
) {
  return buildStockLine({
    productId,
    quantity: toQuantity(quantity),
    unitPrice: toUnitPrice(price),
    ...(rolls && buildRollList(rolls)),
    ...fields,
  });
}

/** Returns the id of a new one-line purchase order. */
export function addPurchase(
  {phone, productId, supplierId},
  line = {},
  state = 'ordered',
) {
  return phone.runCommand(createPurchaseOrder, {
    id: createId(),
    supplierId,
    state,
    lines: [buildPricedLine(productId, line)],
  });
}

/** Receives `lines` against the first ordered line, and returns the receipt's id. */
export async function receiveLines(
  {phone, productId},
  purchaseOrderId,
  ...lines
) {
  const {order} = await phone.runQuery(getPurchaseDetails, purchaseOrderId);
  return phone.runCommand(receiveGoods, {
    id: createId(),
    purchaseOrderId,
    lines: lines.map(line =>
      buildPricedLine(productId, {purchaseLineId: order.lines[0].id, ...line}),
    ),
  });
}

/** Buys and receives one line, and returns the receipt's id. */
export function addReceipt(
  {phone, productId, supplierId},
  line = {},
  fields = {},
) {
  return phone.runCommand(buyAndReceive, {
    id: createId(),
    supplierId,
    lines: [buildPricedLine(productId, line)],
    ...fields,
  });
}

export async function correctPrice({phone}, receiptId, price) {
  const [line] = await phone.runQuery(listReceiptLines, receiptId);
  await phone.runCommand(correctReceiptPrice, {
    receiptId,
    receiptLineId: line.id,
    unitPrice: toUnitPrice(price),
  });
}

export function voidReceipt({phone}, receiptId) {
  return phone.runCommand(voidGoodsReceipt, {receiptId, reason: 'Keyed twice'});
}

export async function getBalance(phone, partyId) {
  return (await phone.runQuery(getPartyBalance, partyId)) / 100;
}
