import {buildRollList} from '../../dev/inputs';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {getBatchTrace} from '../../src/services/trace/batchTrace.service';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addCustomer, addOrder, addProduct} from '../support/records';
import {createDyeingShop, receiveLot, sendOrder} from './dyeingShop';

let shop;
let dyedBatchId;
let printedBatchId;
let soldRollId;

// Greige is dyed into two rolls. Lin buys one, and the other is printed and sold to Wang.
beforeAll(async () => {
  shop = await createDyeingShop(await createOwnerPhone());
  const {phone, twillId, customerId} = shop;
  dyedBatchId = await receiveLot(shop, await sendOrder(shop), 940, {
    batchNumber: 'D1',
    ...buildRollList([500, 440]),
  });
  soldRollId = (await phone.runQuery(getProductStock, twillId)).batches[0]
    .rolls[0].id;
  await addOrder(phone, {productId: twillId, customerId, quantity: 500});
  const printId = await addProduct(phone, {
    name: 'Print',
    code: 'P1',
    stock: 0,
  });
  const printOrderId = await sendOrder(shop, {
    quantity: 440,
    expected: 430,
    line: {productId: twillId},
    outputProductId: printId,
  });
  printedBatchId = await receiveLot(shop, printOrderId, 430, {
    productId: printId,
    batchNumber: 'P1',
  });
  await addOrder(phone, {
    productId: printId,
    customerId: await addCustomer(phone, {name: 'Wang'}),
    quantity: 30,
  });
});

function describeSteps(steps) {
  return steps.map(step =>
    step.type === 'batch'
      ? [step.depth, step.product.name]
      : [step.depth, step.documentType, step.partyName, step.quantity / 1000],
  );
}

it("follows a supplier's receipt through each process to every customer", async () => {
  const {destinations} = await shop.phone.runQuery(getBatchTrace, {
    batchId: shop.greigeLine.batchId,
  });

  expect(describeSteps(destinations)).toEqual([
    [0, 'processingOrder', 'Dyer', -1000],
    [1, 'Twill'],
    [1, 'salesOrder', 'Lin', -500],
    [1, 'processingOrder', 'Dyer', -440],
    [2, 'Print'],
    [2, 'salesOrder', 'Wang', -30],
  ]);
});

it('follows a processed batch back to its supplier', async () => {
  const {origins} = await shop.phone.runQuery(getBatchTrace, {
    batchId: printedBatchId,
  });

  expect(describeSteps(origins)).toEqual([
    [0, 'incomingGoods', 'Dyer', 430],
    [1, 'Twill'],
    [1, 'incomingGoods', 'Dyer', 940],
    [2, 'Greige'],
    [2, 'goodsReceipt', 'Weaver', 1000],
  ]);
});

it('follows one sold roll from its supplier to its customer', async () => {
  const {origins, destinations} = await shop.phone.runQuery(getBatchTrace, {
    batchId: dyedBatchId,
    rollId: soldRollId,
  });

  expect(describeSteps([...origins, ...destinations])).toEqual([
    [0, 'incomingGoods', 'Dyer', 500],
    [1, 'Greige'],
    [1, 'goodsReceipt', 'Weaver', 1000],
    [0, 'salesOrder', 'Lin', -500],
  ]);
});

it.each([
  ['sales', ['Lin']],
  ['plant', ['Dyer', 'Dyer']],
])(
  'names only the parties that a %s phone holds',
  async (role, expectedNames) => {
    const phone = await createStaffPhone(shop.phone, role);

    const {origins, destinations} = await phone.runQuery(getBatchTrace, {
      batchId: dyedBatchId,
    });

    expect(
      [...origins, ...destinations].flatMap(step => step.partyName ?? []),
    ).toEqual(expectedNames);
  },
);

it('ends at a batch that was processed back into itself', async () => {
  const cyclicShop = await createDyeingShop();
  const {
    greigeId,
    greigeLine: {batchId},
  } = cyclicShop;
  const orderId = await sendOrder(cyclicShop, {outputProductId: greigeId});
  await receiveLot(cyclicShop, orderId, 950, {productId: greigeId, batchId});

  const {destinations} = await cyclicShop.phone.runQuery(getBatchTrace, {
    batchId,
  });

  expect(describeSteps(destinations)).toEqual([
    [0, 'processingOrder', 'Dyer', -1000],
  ]);
});
