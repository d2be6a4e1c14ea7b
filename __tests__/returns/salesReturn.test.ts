import {v7 as createId} from 'uuid';
import {buildRollList, toMoney, toQuantity} from '../../dev/inputs';
import {getReturnSource} from '../../src/services/returns/returnSource.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {addReceipt, buildPricedLine, setUpShop} from '../purchases/support';
import {
  addReturn,
  addSale,
  getCredit,
  getCustomerBooks,
  getRefund,
  listRollsInStock,
} from './support';

const ROLLS = [98.5, 102.3, 100, 97.8, 101.6];

describe('by quantity', () => {
  let shop;

  beforeEach(async () => {
    shop = await setUpShop(undefined, {stock: 100});
  });

  it('credits the customer at once, restocks the goods and starts pending', async () => {
    const returnId = await addReturn(shop, await addSale(shop));

    expect(await getCustomerBooks(shop)).toEqual({stock: 70, balance: 600});
    expect(await getRefund(shop, returnId)).toMatchObject({
      state: 'pending',
      unsettledAmount: 400,
    });
  });

  it('rounds the running total of a discounted line', async () => {
    const source = await addSale(shop, {
      quantity: 30,
      price: 10,
      discount: toMoney(10),
    });
    const returnThird = async () =>
      getCredit(shop, await addReturn(shop, source, {quantity: 10}));

    expect([
      await returnThird(),
      await returnThird(),
      await returnThird(),
    ]).toEqual([96.67, 96.66, 96.67]);
  });

  it('shares the discount by line value, and refunds no other charges', async () => {
    const lines = [30, 10].map(price =>
      buildPricedLine(shop.productId, {quantity: 10, price}),
    );
    const source = await addSale(shop, {
      lines,
      discount: toMoney(40),
      otherCharges: toMoney(15),
    });

    expect(
      await getCredit(shop, await addReturn(shop, source, {quantity: 10})),
    ).toBe(270);
  });

  it('refuses a third 20 m of 50 m, names the quantities and changes nothing', async () => {
    const source = await addSale(shop);
    await addReturn(shop, source);
    await addReturn(shop, source);

    await expect(addReturn(shop, source)).rejects.toMatchObject({
      code: 'returnExceedsSource',
      details: {
        requested: toQuantity(20),
        available: toQuantity(10),
        unit: 'm',
      },
    });
    expect(await getCustomerBooks(shop)).toEqual({stock: 90, balance: 200});
  });

  it('accepts the last 10 m of 50 m', async () => {
    const source = await addSale(shop);
    for (const quantity of [20, 20, 10]) {
      await addReturn(shop, source, {quantity});
    }

    expect(await getCustomerBooks(shop)).toEqual({stock: 100, balance: 0});
  });

  it('credits 500.00 for 45.72 m of 100 yd at 10.00', async () => {
    await addReturn(
      shop,
      await addSale(shop, {quantity: 100, price: 10, line: {unit: 'yd'}}),
      {quantity: 45.72, unit: 'm'},
    );

    expect(await getCustomerBooks(shop)).toEqual({stock: 54.28, balance: 500});
  });

  it('credits a yard at its exact price, although its stock quantity is rounded', async () => {
    const source = await addSale(shop, {
      quantity: 100,
      price: 100,
      line: {unit: 'yd'},
    });

    expect(
      await getCredit(shop, await addReturn(shop, source, {quantity: 1})),
    ).toBe(100);
  });

  it('applies the limit across units', async () => {
    const source = await addSale(shop, {quantity: 100, line: {unit: 'yd'}});
    await addReturn(shop, source, {quantity: 45.72, unit: 'm'});

    await expect(
      addReturn(shop, source, {quantity: 50.001}),
    ).rejects.toMatchObject({details: {available: toQuantity(50), unit: 'yd'}});
  });

  it('posts the same form once', async () => {
    const source = await addSale(shop);
    const id = createId();
    await addReturn(shop, source, {id});
    await addReturn(shop, source, {id});

    expect(await getCustomerBooks(shop)).toEqual({stock: 70, balance: 600});
  });

  it('refuses a voided order', async () => {
    const source = await addSale(shop);
    await shop.phone.runCommand(voidSalesOrder, {
      orderId: source.sourceId,
      reason: 'Wrong cloth',
    });

    await expect(addReturn(shop, source)).rejects.toMatchObject({
      code: 'sourceVoided',
    });
  });

  it.each([
    ['a quantity of 0', {quantity: 0}, 'mustBePositive'],
    ['no lines', {lines: []}, 'noReturnedGoods'],
    ['a unit that does not convert', {unit: 'kg'}, 'stockQuantityRequired'],
    [
      'a date before the sale',
      {businessDate: '2020-01-01'},
      'returnPrecedesSource',
    ],
  ])('refuses %s', async (_title, fields, code) => {
    await expect(
      addReturn(shop, await addSale(shop), fields),
    ).rejects.toMatchObject({code});
  });
});

describe('by roll', () => {
  let shop;
  let source;

  beforeEach(async () => {
    shop = await setUpShop();
    await addReceipt(shop, {rolls: ROLLS});
    source = await addSale(shop, {
      price: 12.8,
      discount: toMoney(2.56),
      line: buildRollList(ROLLS),
    });
  });

  it('credits 1,308.92 for the 102.3 m roll of an order rounded off to 6,400.00', async () => {
    expect(
      await getCredit(shop, await addReturn(shop, source, {rollNumbers: [2]})),
    ).toBe(1308.92);
  });

  it('puts the same roll back in stock', async () => {
    await addReturn(shop, source, {rollNumbers: [2]});

    expect(await listRollsInStock(shop)).toEqual([[2, 102.3]]);
  });

  it('restores every roll when the rest is returned by quantity', async () => {
    await addReturn(shop, source, {quantity: 130});
    await addReturn(shop, source, {quantity: 370.2});

    expect(await listRollsInStock(shop)).toEqual(
      ROLLS.map((length, index) => [index + 1, length]),
    );
  });

  it('refuses a roll that was already returned', async () => {
    const [{id, rolls}] = (await shop.phone.runQuery(getReturnSource, source))
      .lines;
    const {id: rollId, quantity} = rolls[0];
    const lines = [
      {sourceLineId: id, unit: 'm', quantity, rolls: [{rollId, quantity}]},
    ];
    await addReturn(shop, source, {lines});

    await expect(addReturn(shop, source, {lines})).rejects.toMatchObject({
      code: 'rollUnavailable',
    });
  });
});

describe('with a billing deduction of 0.8 kg a roll', () => {
  let shop;
  let source;

  beforeEach(async () => {
    const rolls = [25.3, 24.8, 26.1];
    shop = await setUpShop(undefined, {unit: 'kg'});
    await addReceipt(shop, {unit: 'kg', rolls});
    source = await addSale(shop, {
      price: 32,
      line: {
        unit: 'kg',
        rollDeduction: toQuantity(0.8),
        ...buildRollList(rolls),
      },
    });
  });

  it('credits a whole roll what it was billed, and restocks its full weight', async () => {
    await addReturn(shop, source, {rollNumbers: [3]});

    expect(await getCustomerBooks(shop)).toEqual({stock: 26.1, balance: 1552});
  });

  it('credits half the weight with half the billed amount', async () => {
    expect(
      await getCredit(shop, await addReturn(shop, source, {quantity: 38.1})),
    ).toBe(1180.8);
  });
});
