import {PAYMENT_METHODS} from '../../src/domain/enums';
import {
  type SalesLineInput,
  calculateOrderTotal,
  getUnitMode,
} from '../../src/domain/salesOrder';
import {sumQuantities} from '../../src/domain/stockAllocation';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import type {HeadlessPhone} from '../headlessPhone';
import {buildOrderInput, buildStockLine, toMoney, toQuantity} from '../inputs';
import {type Random, createRandom} from '../random';
import type {DemoShop} from './demoShop';

export const HISTORY_DAY_COUNT = 64;
/** Later steps of the demo rely on every batch keeping at least this many rolls. */
const MIN_REMAINING_ROLLS = 3;
const SALESPERSON_DAY_COUNT = 12;

async function buildLine(
  phone: HeadlessPhone,
  productId: string,
  random: Random,
): Promise<SalesLineInput> {
  const {product, batches} = await phone.runQuery(getProductStock, productId);
  const batch = random.pickItem(batches);
  const rolls = batch.rolls
    .slice(MIN_REMAINING_ROLLS, MIN_REMAINING_ROLLS + random.nextInteger(1, 3))
    .map(({id, quantity}) => ({rollId: id, quantity}));
  const cutQuantity = toQuantity(
    product.unit === 'pcs' ? 7200 : random.nextInteger(3, 6),
  );
  return buildStockLine({
    productId,
    colour: batch.colour,
    unit: product.unit,
    unitPrice: product.listPrice ?? 0,
    rolls,
    quantity: sumQuantities(rolls) || cutQuantity,
  });
}

/** Posts one order a day. The salesperson takes over for the last days. */
export async function seedSalesHistory({
  owner,
  sales,
  products,
  customerIds,
  getPastDate,
}: DemoShop): Promise<void> {
  const random = createRandom(20_270_301);
  const {twill, terry, poplin, jersey, pongee, satin, button} = products;
  const {hongda, lin, wang, chen, everbright, fang} = customerIds;
  for (let dayCount = HISTORY_DAY_COUNT - 1; dayCount >= 0; dayCount--) {
    if (dayCount === SALESPERSON_DAY_COUNT) {
      await owner.syncChanges();
      await sales.syncChanges();
    }
    const phone = dayCount > SALESPERSON_DAY_COUNT ? owner : sales;
    const lines = [
      await buildLine(
        phone,
        random.pickItem([twill, terry, twill, poplin, jersey, satin]).id,
        random,
      ),
    ];
    if (dayCount % 4 === 0) {
      lines.push(
        await buildLine(phone, random.pickItem([pongee, button]).id, random),
      );
    }
    const amount = calculateOrderTotal({lines, discount: 0, otherCharges: 0});
    const discount = amount % toMoney(1);
    const paidShare = dayCount === 0 ? 0.5 : random.pickItem([1, 0, 1, 0.5]);
    await phone.runCommand(
      postSalesOrder,
      buildOrderInput({
        customerId:
          dayCount === 0
            ? lin
            : random.pickItem([hongda, lin, wang, chen, everbright, fang], 1.4),
        mode: getUnitMode(lines[0].unit),
        lines,
        discount,
        paidAmount: (amount - discount) * paidShare,
        paymentMethod: random.pickItem(PAYMENT_METHODS.slice(0, -1)),
        businessDate: getPastDate(dayCount),
      }),
    );
  }
}
