import {v7 as createId} from 'uuid';
import {buildRollList, buildStockLine} from '../../../dev/inputs';
import {
  buyAndReceive,
  receiveGoods,
} from '../../../src/services/purchases/goodsReceipt.service';
import {correctReceiptPrice} from '../../../src/services/purchases/priceCorrection.service';
import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  createPurchaseOrder,
  placePurchaseOrder,
  updatePurchaseOrder,
} from '../../../src/services/purchases/purchaseOrder.service';
import {voidGoodsReceipt} from '../../../src/services/purchases/voidReceipt.service';
import {pickBusinessDate, pickRecord} from '../pickRecord';

const pickUnitPrice = random => random.nextInteger(0, 300_000);
const pickPaidAmount = random =>
  random.pickItem([0, random.nextInteger(1, 200_000)]);

function pickDelivery(random, unit) {
  const lengths = Array.from(
    {length: random.nextInteger(1, 4)},
    () => random.nextInteger(100, 900) / 10,
  );
  return {
    batchNumber: `G${random.nextInteger(1, 9)}`,
    ...(unit !== 'pcs' && random.nextFraction() < 0.5
      ? buildRollList(lengths)
      : {quantity: random.nextInteger(1, 200) * 1000}),
  };
}

/** Returns the input of a purchase of one or two lines, or undefined without a supplier or a product. */
async function pickPurchase(phone, random) {
  const supplier = await pickRecord(phone, random, 'supplier');
  const lines = [];
  for (let count = random.nextInteger(1, 2); count > 0; count--) {
    const product = await pickRecord(phone, random, 'product');
    if (!supplier || !product) {
      return undefined;
    }
    const unit =
      product.unit === 'm' ? random.pickItem(['m', 'm', 'yd']) : product.unit;
    lines.push(
      buildStockLine({
        productId: product.id,
        colour: random.pickItem(product.colours) ?? '',
        unit,
        unitPrice: pickUnitPrice(random),
        ...pickDelivery(random, unit),
      }),
    );
  }
  return {
    id: createId(),
    supplierId: supplier.id,
    lines,
    businessDate: await pickBusinessDate(phone, random),
  };
}

function pickOrder(phone, random, ...states) {
  return pickRecord(phone, random, 'purchaseOrder', order =>
    states.includes(order.state),
  );
}

/** `pickInput` returns undefined when nothing fits. */
function defineAction(command, pickInput) {
  return {
    name: command.name,
    roles: ['owner'],
    async run(phone, random) {
      const input = await pickInput(phone, random);
      if (input) {
        await phone.runCommand(command, input);
      }
    },
  };
}

function defineStateChange(command, ...states) {
  return defineAction(
    command,
    async (phone, random) => (await pickOrder(phone, random, ...states))?.id,
  );
}

export const purchasesActions = [
  defineAction(createPurchaseOrder, async (phone, random) => {
    const purchase = await pickPurchase(phone, random);
    return (
      purchase && {
        ...purchase,
        state: random.pickItem(['ordered', 'ordered', 'ordered', 'draft']),
      }
    );
  }),
  defineAction(updatePurchaseOrder, async (phone, random) => {
    const order = await pickOrder(phone, random, 'draft', 'ordered');
    return order && {...(await pickPurchase(phone, random)), id: order.id};
  }),
  defineStateChange(placePurchaseOrder, 'draft'),
  defineStateChange(closePurchaseOrder, 'ordered'),
  defineStateChange(cancelPurchaseOrder, 'draft', 'ordered'),
  defineAction(buyAndReceive, async (phone, random) => {
    const purchase = await pickPurchase(phone, random);
    return purchase && {...purchase, paidAmount: pickPaidAmount(random)};
  }),
  defineAction(receiveGoods, async (phone, random) => {
    const order = await pickOrder(phone, random, 'ordered');
    return (
      order && {
        id: createId(),
        purchaseOrderId: order.id,
        lines: Array.from({length: random.nextInteger(1, 2)}, () => {
          const {id, productId, colour, unit, unitPrice} = random.pickItem(
            order.lines,
          );
          return buildStockLine({
            purchaseLineId: id,
            productId,
            colour,
            unit,
            unitPrice,
            ...pickDelivery(random, unit),
          });
        }),
        paidAmount: pickPaidAmount(random),
        businessDate: await pickBusinessDate(phone, random),
      }
    );
  }),
  defineAction(correctReceiptPrice, async (phone, random) => {
    const line = await pickRecord(phone, random, 'receiptLine');
    return (
      line && {
        receiptId: line.receiptId,
        receiptLineId: line.id,
        unitPrice: pickUnitPrice(random),
      }
    );
  }),
  defineAction(voidGoodsReceipt, async (phone, random) => {
    const receipt = await pickRecord(phone, random, 'goodsReceipt');
    return receipt && {receiptId: receipt.id, reason: 'Keyed twice'};
  }),
];
