import fc from 'fast-check';
import {buildOrderInput, buildStockLine} from '../../dev/inputs';
import {getReturnableQuantity} from '../../src/domain/goodsReturn';
import {calculateOrderTotal} from '../../src/domain/salesOrder';
import {getReturnSource} from '../../src/services/returns/returnSource.service';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {addReceipt, setUpShop} from '../purchases/support';
import {addReturn, getCustomerBooks, listRollsInStock} from './support';

it('credits exactly the discounted value, and restores the stock, over any sequence of part returns', async () => {
  const shop = await setUpShop(undefined, {gsm: 180, widthCm: 185});
  await addReceipt(shop, {
    rolls: Array.from({length: 40}, (_, index) => 90 + index / 10),
  });
  const [initialBooks, initialRolls] = [
    await getCustomerBooks(shop),
    await listRollsInStock(shop),
  ];
  const unitArbitrary = fc.constantFrom('m', 'yd', 'kg');
  const lineArbitrary = fc.record({
    unit: unitArbitrary,
    quantity: fc.integer({min: 3000, max: 300_000}),
    unitPrice: fc.integer({min: 0, max: 2_000_000}),
    rollCount: fc.integer({min: 1, max: 3}),
    rollDeduction: fc.constantFrom(0, 800),
    billingBasisPoints: fc.constantFrom(10_000, 9700),
  });
  const partArbitrary = fc.record({
    lineIndex: fc.nat(2),
    unit: unitArbitrary,
    percent: fc.integer({min: 1, max: 100}),
    isRoll: fc.boolean(),
  });

  async function returnPart(source, {lineIndex, unit, percent, isRoll}) {
    const line = (await shop.phone.runQuery(getReturnSource, source)).lines[
      lineIndex
    ];
    const roll = isRoll && line?.rolls[0];
    const request = roll
      ? {
          unit: line.unit,
          quantity: roll.quantity,
          rolls: [{rollId: roll.id, quantity: roll.quantity}],
        }
      : {
          unit,
          quantity:
            line &&
            Math.floor((getReturnableQuantity(line, unit) * percent) / 100),
          rolls: [],
        };
    if (request.quantity > 0) {
      await addReturn(shop, source, {
        lines: [{sourceLineId: line.id, ...request}],
      });
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(lineArbitrary, {minLength: 1, maxLength: 3}),
      fc.nat(100),
      fc.array(partArbitrary, {maxLength: 8}),
      async (lineFields, discountPercent, parts) => {
        const lines = lineFields.map(fields =>
          buildStockLine({productId: shop.productId, ...fields}),
        );
        const discount = Math.floor(
          (calculateOrderTotal({lines, discount: 0, otherCharges: 0}) *
            discountPercent) /
            100,
        );
        const sourceId = await shop.phone.runCommand(
          postSalesOrder,
          buildOrderInput({customerId: shop.customerId, lines, discount}),
        );
        const remainders = lines.map(({unit}, lineIndex) => ({
          lineIndex,
          unit,
          percent: 100,
        }));
        for (const part of [...parts, ...remainders]) {
          await returnPart({kind: 'sales', sourceId}, part);
        }

        expect([
          await getCustomerBooks(shop),
          await listRollsInStock(shop),
        ]).toEqual([initialBooks, initialRolls]);
      },
    ),
    {seed: 20_270_310, numRuns: 30},
  );
});
