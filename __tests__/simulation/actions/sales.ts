import {buildOrderInput, buildStockLine} from '../../../dev/inputs';
import {PAYMENT_METHODS, UNITS} from '../../../src/domain/enums';
import {calculateOrderTotal} from '../../../src/domain/salesOrder';
import {sumQuantities} from '../../../src/domain/stockAllocation';
import {canConvertUnits} from '../../../src/domain/units';
import {
  approveSalesDraft,
  discardSalesDraft,
  saveSalesDraft,
} from '../../../src/services/sales/draft.service';
import {postSalesOrder} from '../../../src/services/sales/postOrder.service';
import {voidSalesOrder} from '../../../src/services/sales/voidOrder.service';
import {getProductStock} from '../../../src/services/stock/stockLevels.service';
import {pickBusinessDate, pickRecord} from '../pickRecord';

const SELLERS = ['owner', 'sales'];

async function buildRandomLine(phone, random, product) {
  const {batches} = await phone.runQuery(getProductStock, product.id);
  const batch = random.pickItem(batches);
  const rolls = (batch?.rolls ?? [])
    .slice(0, random.nextInteger(0, 2))
    .map(({id, quantity}) => ({rollId: id, quantity}));
  const units = UNITS.filter(unit =>
    canConvertUnits(unit, product.unit, product),
  );
  return buildStockLine({
    productId: product.id,
    colour: batch?.colour ?? '',
    unit: rolls.length > 0 ? product.unit : random.pickItem(units),
    rolls,
    quantity: sumQuantities(rolls) || random.nextInteger(500, 60_000),
    unitPrice: random.nextInteger(350, 400_000),
    rollDeduction: rolls.length > 0 ? random.pickItem([0, 800]) : 0,
    billingBasisPoints: random.pickItem([10_000, 9700], 3),
    isSample: random.nextFraction() < 0.1,
  });
}

async function buildRandomOrder(phone, random) {
  const lines = [];
  for (let count = random.nextInteger(1, 3); count > 0; count--) {
    const product = await pickRecord(phone, random, 'product');
    if (product) {
      lines.push(await buildRandomLine(phone, random, product));
    }
  }
  const customer =
    random.nextFraction() < 0.15
      ? undefined
      : await pickRecord(phone, random, 'customer');
  const amounts = {
    lines,
    discount: random.nextInteger(0, 99),
    otherCharges: random.pickItem([0, 1500], 2),
  };
  return buildOrderInput({
    ...amounts,
    customerId: customer?.id ?? null,
    paidAmount: customer
      ? Math.floor(calculateOrderTotal(amounts) * random.pickItem([0, 0.3, 1]))
      : 0,
    paymentMethod: random.pickItem(PAYMENT_METHODS),
    businessDate: await pickBusinessDate(phone, random),
  });
}

function postOrder(phone, input) {
  return phone.runCommand(
    postSalesOrder,
    input.customerId
      ? input
      : {...input, paidAmount: calculateOrderTotal(input)},
  );
}

function defineDraftAction(name, roles, runOnDraft) {
  return {
    name,
    roles,
    async run(phone, random) {
      const draft = await pickRecord(
        phone,
        random,
        'salesDraft',
        ({state}) => state === 'open',
      );
      if (draft) {
        await runOnDraft(phone, draft, random);
      }
    },
  };
}

export const salesActions = [
  {
    name: 'postSalesOrder',
    roles: SELLERS,
    run: async (phone, random) =>
      postOrder(phone, await buildRandomOrder(phone, random)),
  },
  {
    name: 'saveSalesDraft',
    roles: SELLERS,
    run: async (phone, random) =>
      phone.runCommand(saveSalesDraft, await buildRandomOrder(phone, random)),
  },
  defineDraftAction('editSalesDraft', SELLERS, async (phone, {id}, random) =>
    phone.runCommand(saveSalesDraft, {
      ...(await buildRandomOrder(phone, random)),
      id,
    }),
  ),
  defineDraftAction(
    'postSalesDraft',
    SELLERS,
    (phone, {id, customerId, content}) =>
      postOrder(phone, buildOrderInput({...content, id, customerId})),
  ),
  defineDraftAction('approveSalesDraft', ['owner'], (phone, {id}) =>
    phone.runCommand(approveSalesDraft, id),
  ),
  defineDraftAction('discardSalesDraft', SELLERS, (phone, {id}) =>
    phone.runCommand(discardSalesDraft, id),
  ),
  {
    name: 'voidSalesOrder',
    roles: ['owner'],
    async run(phone, random) {
      const order = await pickRecord(
        phone,
        random,
        'salesOrder',
        ({state}) => state === 'confirmed',
      );
      if (order) {
        await phone.runCommand(voidSalesOrder, {
          orderId: order.id,
          reason: 'Typo',
        });
      }
    },
  },
];
