// Numbers are in plain units: 20 is 20 m, and 400 is 400.00.
import {v7 as createId} from 'uuid';
import {
  buildStockLine,
  toMoney,
  toQuantity,
  toUnitPrice,
} from '../../dev/inputs';
import {sumQuantities} from '../../src/domain/stockAllocation';
import {recordPayment} from '../../src/services/finance/payment.service';
import {receiveIncomingGoods} from '../../src/services/processing/incomingGoods.service';
import {sendProcessingOrder} from '../../src/services/processing/saveOrder.service';
import {recordPayout} from '../../src/services/returns/payout.service';
import {postReturn} from '../../src/services/returns/postReturn.service';
import {getReturnDetails} from '../../src/services/returns/returnDetails.service';
import {getReturnSource} from '../../src/services/returns/returnSource.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {getBalance} from '../purchases/support';
import {addOrder, getStockTotal} from '../support/records';

/** Sells 50 m at 20.00 unless `fields` says otherwise, and returns the source of a sales return. */
export async function addSale(
  {phone, productId, customerId},
  {paid = 0, ...fields} = {},
) {
  return {
    kind: 'sales',
    sourceId: await addOrder(phone, {
      productId,
      customerId,
      paidAmount: toMoney(paid),
      ...fields,
    }),
  };
}

/** Sends 100 m to be dyed at 2.50 a metre, receives 94 m, and returns the source of a processing return. */
export async function addProcessedGoods({phone, productId, supplierId}) {
  const orderId = createId();
  await phone.runCommand(sendProcessingOrder, {
    id: orderId,
    processorId: supplierId,
    process: 'Dyeing',
    lines: [buildStockLine({productId, quantity: toQuantity(100)})],
    outputProductId: productId,
    outputColour: 'Navy',
    expectedQuantity: toQuantity(95),
    expectedDate: null,
    feeBasis: 'perOutputUnit',
    feeRate: toUnitPrice(2.5),
    lumpSumFee: 0,
    note: '',
  });
  await phone.runCommand(receiveIncomingGoods, {
    id: createId(),
    orderId,
    line: buildStockLine({productId, colour: 'Navy', quantity: toQuantity(94)}),
  });
  return {kind: 'processing', sourceId: orderId};
}

/** Returns `quantity`, or the whole rolls with `rollNumbers`, of the source's first line. Returns the return's id. */
export async function addReturn(
  {phone},
  source,
  {quantity = 20, unit, rollNumbers = [], ...fields} = {},
) {
  const [line] = (await phone.runQuery(getReturnSource, source)).lines;
  const rolls = line.rolls
    .filter(roll => rollNumbers.includes(roll.rollNumber))
    .map(roll => ({rollId: roll.id, quantity: roll.quantity}));
  return phone.runCommand(postReturn, {
    id: createId(),
    ...source,
    refundMethod: 'offset',
    lines: [
      {
        sourceLineId: line.id,
        unit: unit ?? line.unit,
        quantity: sumQuantities(rolls) || toQuantity(quantity),
        rolls,
      },
    ],
    ...fields,
  });
}

export async function getCredit({phone}, returnId) {
  return (
    (await phone.runQuery(getReturnDetails, returnId)).goodsReturn
      .refundAmount / 100
  );
}

export async function getRefund({phone}, returnId) {
  const {state, ...amounts} = (await phone.runQuery(getReturnDetails, returnId))
    .refund;
  return {
    state,
    ...Object.fromEntries(
      Object.entries(amounts).map(([name, amount]) => [name, amount / 100]),
    ),
  };
}

export function addPayout({phone}, returnId, amount) {
  return phone.runCommand(recordPayout, {
    returnId,
    amount: toMoney(amount),
    paymentMethod: 'cash',
  });
}

export function receiveMoney({phone, customerId}, amount, billId) {
  return phone.runCommand(recordPayment, {
    partyType: 'customer',
    partyId: customerId,
    billId,
    amount: toMoney(amount),
    paymentMethod: 'cash',
  });
}

export async function getCustomerBooks({phone, productId, customerId}) {
  return {
    stock: await getStockTotal(phone, productId),
    balance: await getBalance(phone, customerId),
  };
}

export async function listRollsInStock({phone, productId}) {
  const {batches} = await phone.runQuery(getProductStock, productId);
  return batches
    .flatMap(batch => batch.rolls)
    .map(roll => [roll.rollNumber, roll.quantity / 1000]);
}
