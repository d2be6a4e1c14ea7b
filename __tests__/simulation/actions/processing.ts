import {v7 as createId} from 'uuid';
import {buildRollList, buildStockLine} from '../../../dev/inputs';
import {buildProcessingInput} from '../../../dev/processingInputs';
import {FEE_BASES} from '../../../src/domain/processing';
import {addProcessingExtra} from '../../../src/services/processing/charges.service';
import {receiveIncomingGoods} from '../../../src/services/processing/incomingGoods.service';
import {
  cancelProcessingOrder,
  closeProcessingOrder,
  startProcessing,
} from '../../../src/services/processing/orderState.service';
import {getOrderStatus} from '../../../src/services/processing/orderStatus';
import {
  changeProcessingTerms,
  saveProcessingDraft,
  sendProcessingOrder,
} from '../../../src/services/processing/saveOrder.service';
import {
  listReturnableLines,
  returnUnusedInput,
} from '../../../src/services/processing/unusedInput.service';
import {getProductStock} from '../../../src/services/stock/stockLevels.service';
import {pickBusinessDate, pickRecord} from '../pickRecord';

const roles = ['owner', 'plant'];

function pickTerms(random) {
  return {
    expectedQuantity: random.nextInteger(10_000, 60_000),
    feeBasis: random.pickItem(FEE_BASES),
    feeRate: random.nextInteger(0, 40_000),
    lumpSumFee: random.nextInteger(0, 20_000),
  };
}

/** Saves a new order or an existing draft with `command`. */
function defineSaveAction(command) {
  return {
    name: command.name,
    roles,
    async run(phone, random) {
      const processor = await pickRecord(phone, random, 'supplier');
      const batch = await pickRecord(phone, random, 'batch');
      if (!processor || !batch) {
        return;
      }
      const draft = await pickRecord(
        phone,
        random,
        'processingOrder',
        order => order.state === 'draft',
      );
      const outputProduct = await pickRecord(phone, random, 'product');
      const {product} = await phone.runQuery(getProductStock, batch.productId);
      const line = buildStockLine({
        productId: product.id,
        colour: batch.colour,
        batchId: random.pickItem([batch.id, null]),
        unit:
          product.unit === 'm' ? random.pickItem(['m', 'yd']) : product.unit,
        quantity: random.nextInteger(1000, 50_000),
      });
      await phone.runCommand(
        command,
        buildProcessingInput({
          id: draft?.id ?? createId(),
          processorId: processor.id,
          lines: [line],
          outputProductId: outputProduct.id,
          outputColour: random.pickItem(outputProduct.colours) ?? '',
          businessDate: await pickBusinessDate(phone, random),
          ...pickTerms(random),
        }),
      );
    },
  };
}

/** Runs `command` on a sent order, with the input that `buildInput` makes from the order's status. */
function defineOrderAction(command, buildInput) {
  return {
    name: command.name,
    roles,
    async run(phone, random) {
      const order = await pickRecord(
        phone,
        random,
        'processingOrder',
        ({state}) => state !== 'draft' && state !== 'cancelled',
      );
      if (order) {
        const status = await phone.runQuery(getOrderStatus, order.id);
        await phone.runCommand(
          command,
          await buildInput(status, random, phone),
        );
      }
    },
  };
}

/** One lot in three goes into an existing batch, which can close a cycle. */
async function buildLotInput({order, outputProduct}, random, phone) {
  const batch =
    random.nextFraction() < 1 / 3
      ? await pickRecord(
          phone,
          random,
          'batch',
          ({productId}) => productId === outputProduct.id,
        )
      : undefined;
  const lengths = Array.from(
    {length: random.nextInteger(0, 3)},
    () => random.nextInteger(30, 150) / 10,
  );
  return {
    id: createId(),
    orderId: order.id,
    line: buildStockLine({
      productId: outputProduct.id,
      colour: order.outputColour,
      batchId: batch?.id ?? null,
      batchNumber: `W${random.nextInteger(1, 99)}`,
      unit: outputProduct.unit,
      ...(lengths.length > 0
        ? buildRollList(lengths)
        : {quantity: random.nextInteger(1000, 40_000)}),
    }),
    businessDate: await pickBusinessDate(phone, random),
  };
}

export const processingActions = [
  defineSaveAction(saveProcessingDraft),
  defineSaveAction(sendProcessingOrder),
  defineOrderAction(changeProcessingTerms, ({order}, random) => ({
    ...order,
    ...pickTerms(random),
  })),
  defineOrderAction(startProcessing, ({order}) => order.id),
  defineOrderAction(receiveIncomingGoods, buildLotInput),
  defineOrderAction(addProcessingExtra, ({order}, random) => ({
    orderId: order.id,
    category: 'freight',
    amount: random.nextInteger(1, 5000),
    settlement: random.pickItem([
      {paymentMethod: 'cash'},
      {supplierId: order.processorId},
    ]),
  })),
  defineOrderAction(returnUnusedInput, ({order, inputs}, random) => {
    const line = random.pickItem(inputs.flatMap(listReturnableLines));
    return {
      orderId: order.id,
      lines: line
        ? [{...line, quantity: random.nextInteger(1, line.quantity)}]
        : [],
    };
  }),
  defineOrderAction(closeProcessingOrder, ({order}) => order.id),
  defineOrderAction(cancelProcessingOrder, ({order}, random) => ({
    orderId: order.id,
    disposal: random.pickItem(['bringBack', 'writeOff']),
  })),
];
