// A shop that has greige dyed into twill. Numbers are in plain units: 50 is 50 m, and 20 is 20.00.
import {v7 as createId} from 'uuid';
import {
  buildStockLine,
  toMoney,
  toQuantity,
  toUnitPrice,
} from '../../dev/inputs';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {buildProcessingInput} from '../../dev/processingInputs';
import {getBatchCost} from '../../src/services/cost/batchCost.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {createSupplier} from '../../src/services/parties/supplier.service';
import {addProcessingExtra} from '../../src/services/processing/charges.service';
import {receiveIncomingGoods} from '../../src/services/processing/incomingGoods.service';
import {sendProcessingOrder} from '../../src/services/processing/saveOrder.service';
import {buyAndReceive} from '../../src/services/purchases/goodsReceipt.service';
import {listReceiptLines} from '../../src/services/purchases/receiptLines';
import {postReturn} from '../../src/services/returns/postReturn.service';
import {getReturnSource} from '../../src/services/returns/returnSource.service';
import {addCustomer, addProduct} from '../support/records';

/** Returns the receipt's only line. */
export async function buyGoods({phone, weaverId}, {quantity, price, ...line}) {
  const receiptId = await phone.runCommand(buyAndReceive, {
    id: createId(),
    supplierId: weaverId,
    lines: [
      buildStockLine({
        ...line,
        quantity: toQuantity(quantity),
        unitPrice: toUnitPrice(price),
      }),
    ],
  });
  const [receiptLine] = await phone.runQuery(listReceiptLines, receiptId);
  return receiptLine;
}

/** Creates the shop's records on the owner's phone, and buys 1,000 m of greige at 6.00. */
export async function createDyeingShop(ownerPhone) {
  const phone = ownerPhone ?? (await createOfflineWorkspace());
  const shop = {
    phone,
    greigeId: await addProduct(phone, {
      name: 'Greige',
      code: 'G1',
      stock: 0,
      cost: 5,
    }),
    twillId: await addProduct(phone, {stock: 0, cost: 10}),
    customerId: await addCustomer(phone),
    weaverId: await phone.runCommand(createSupplier, {name: 'Weaver'}),
    dyerId: await phone.runCommand(createSupplier, {
      name: 'Dyer',
      isProcessor: true,
    }),
  };
  return {
    ...shop,
    greigeLine: await buyGoods(shop, {
      productId: shop.greigeId,
      quantity: 1000,
      price: 6,
    }),
  };
}

/** By default: 1,000 m of greige, to come back as 950 m of twill at 2.50 per output metre. */
export function buildDyeingInput(
  shop,
  {quantity = 1000, expected = 950, line = {}, ...fields} = {},
) {
  return buildProcessingInput({
    processorId: shop.dyerId,
    lines: [
      buildStockLine({
        productId: shop.greigeId,
        quantity: toQuantity(quantity),
        ...line,
      }),
    ],
    outputProductId: shop.twillId,
    expectedQuantity: toQuantity(expected),
    feeRate: toUnitPrice(2.5),
    ...fields,
  });
}

export function sendOrder(shop, options = {}) {
  return shop.phone.runCommand(
    sendProcessingOrder,
    buildDyeingInput(shop, options),
  );
}

/** Returns the id of the lot's batch. */
export function receiveLot({phone, twillId}, orderId, quantity, line = {}) {
  return phone.runCommand(receiveIncomingGoods, {
    id: createId(),
    orderId,
    line: buildStockLine({
      productId: twillId,
      quantity: toQuantity(quantity),
      ...line,
    }),
  });
}

export function addFreight(
  {phone},
  orderId,
  amount,
  settlement = {paymentMethod: 'cash'},
) {
  return phone.runCommand(addProcessingExtra, {
    orderId,
    category: 'freight',
    amount: toMoney(amount),
    settlement,
  });
}

/** Returns `quantity` of the first line of a source document. */
export async function returnGoods({phone}, kind, sourceId, quantity) {
  const {lines} = await phone.runQuery(getReturnSource, {kind, sourceId});
  return phone.runCommand(postReturn, {
    id: createId(),
    kind,
    sourceId,
    lines: [
      {
        sourceLineId: lines[0].id,
        unit: 'm',
        quantity: toQuantity(quantity),
        rolls: [],
      },
    ],
    refundMethod: 'offset',
  });
}

export async function getUnitCost({phone}, batchId) {
  return (await phone.runQuery(getBatchCost, batchId)).unitCost / 10_000;
}

export async function getDyerBalance({phone, dyerId}) {
  return (await phone.runQuery(getPartyBalance, dyerId)) / 100;
}
