import {
  buildOrderInput,
  buildRollList,
  toMoney,
  toQuantity,
} from '../../dev/inputs';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {addReceipt, buildPricedLine, setUpShop} from '../purchases/support';
import {addReturn, receiveMoney} from '../returns/support';
import {
  createRollBill,
  createRollShop,
  mapValuesByLabel,
  queryDocument,
  sellGoods,
} from './support';

describe('lines', () => {
  it('lists the rolls under their batch', async () => {
    expect((await createRollBill()).lines).toEqual([
      {
        title: 'Twill 8012',
        batches: [
          {
            caption: 'Batch G1 · 5 rolls',
            quantity: '500.2 m',
            rolls: ['98.5', '102.3', '100.0', '97.8', '101.6'],
          },
        ],
        deductions: [],
        quantity: '500.2 m',
        unitPrice: '12.80',
        amount: '6,402.56',
      },
    ]);
  });

  it('shows each step to the billed quantity of a line that spans two batches', async () => {
    const shop = await setUpShop(undefined, {unit: 'kg'});
    await addReceipt(shop, {
      unit: 'kg',
      batchNumber: 'K1',
      rolls: [25.3, 24.8],
    });
    await addReceipt(shop, {unit: 'kg', batchNumber: 'K2', rolls: [26.1]});
    const orderId = await sellGoods(shop, {
      price: 32,
      line: {
        unit: 'kg',
        ...buildRollList([25.3, 24.8, 26.1]),
        rollDeduction: toQuantity(0.8),
        billingBasisPoints: 9500,
        billingAdjustment: toQuantity(-0.11),
      },
    });
    expect((await queryDocument(shop, orderId)).lines).toMatchObject([
      {
        batches: [
          {caption: 'Batch K1 · 2 rolls'},
          {caption: 'Batch K2 · 1 roll'},
        ],
        deductions: [
          {label: 'Delivered', value: '76.2 kg'},
          {label: 'Less 3 × 0.8 a roll', value: '−2.4 kg'},
          {label: 'Billed at 95%', value: '−3.69 kg'},
          {label: 'Adjustment', value: '−0.11 kg'},
        ],
        quantity: '70 kg',
        amount: '2,240.00',
      },
    ]);
  });

  it('keeps two lines apart when their joint amount would round differently', async () => {
    const shop = await createRollShop();
    const line = buildPricedLine(shop.productId, {
      quantity: 20.15,
      price: 12.7,
    });
    const orderId = await shop.phone.runCommand(
      postSalesOrder,
      buildOrderInput({customerId: shop.customerId, lines: [line, line]}),
    );
    const {lines} = await queryDocument(shop, orderId);
    expect(lines.map(({amount}) => amount)).toEqual(['255.91', '255.91']);
  });

  it('omits the grid when it contradicts a typed roll count', async () => {
    const {lines} = await createRollBill({}, {line: {rollCount: 4}});
    expect(lines[0].batches).toEqual([
      {caption: 'Batch G1 · 4 rolls', quantity: '500.2 m', rolls: []},
    ]);
  });
});

describe('totals', () => {
  it('leads from the lines to the total', async () => {
    const {totals} = await createRollBill({}, {otherCharges: toMoney(50)});
    expect(mapValuesByLabel(totals)).toEqual({
      'All goods': '5 rolls · 500.2 m',
      Subtotal: '6,402.56',
      Discount: '−2.56',
      'Other charges': '50.00',
      'Total (CNY)': '6,450.00',
    });
  });

  it('spells the total in financial numerals', async () => {
    const {notes} = await createRollBill(
      {language: 'zh'},
      {discount: toMoney(395.42)},
    );
    expect(notes).toEqual([{label: '合计大写', value: '陆仟零柒元壹角肆分'}]);
  });
});

describe('balances', () => {
  it('ignores later orders, payments and returns', async () => {
    const shop = await createRollShop();
    await sellGoods(shop, {quantity: 10});
    const orderId = await sellGoods(shop, {paidAmount: toMoney(300)});
    await sellGoods(shop);
    await receiveMoney(shop, 150, orderId);
    await addReturn(shop, {kind: 'sales', sourceId: orderId});
    expect(
      mapValuesByLabel((await queryDocument(shop, orderId)).balances),
    ).toEqual({
      'Previous balance': '200.00',
      'This bill': '1,000.00',
      'Paid with order': '−300.00',
      'New balance': '900.00',
    });
  });

  it('uses the balance on the date of a backdated order', async () => {
    const shop = await createRollShop();
    await sellGoods(shop);
    const orderId = await sellGoods(shop, {
      quantity: 10,
      businessDate: '2025-03-03',
    });
    expect(
      mapValuesByLabel((await queryDocument(shop, orderId)).balances),
    ).toMatchObject({'Previous balance': '0.00', 'New balance': '200.00'});
  });

  it('shows a deposit apart from the previous balance', async () => {
    const shop = await createRollShop();
    const input = buildOrderInput({
      customerId: shop.customerId,
      lines: [buildPricedLine(shop.productId, {quantity: 50, price: 20})],
    });
    await receiveMoney(shop, 300, input.id);
    await shop.phone.runCommand(postSalesOrder, input);
    expect(
      mapValuesByLabel((await queryDocument(shop, input.id)).balances),
    ).toEqual({
      'Previous balance': '0.00',
      'This bill': '1,000.00',
      Deposit: '−300.00',
      'New balance': '700.00',
    });
  });

  it('shows a walk-in customer only the payment', async () => {
    const {balances} = await createRollBill(
      {},
      {customerId: null, paidAmount: toMoney(6400)},
    );
    expect(balances).toEqual([{label: 'Paid with order', value: '6,400.00'}]);
  });
});

it('leaves every amount off a delivery note', async () => {
  const deliveryNote = await createRollBill({hasPrices: false});
  expect(deliveryNote).toMatchObject({
    title: 'Delivery note',
    lines: [{quantity: '500.2 m'}],
  });
  expect(JSON.stringify(deliveryNote)).not.toMatch(/\d\.\d\d|thousand|pay/);
});

it('marks a voided bill, and asks for no payment', async () => {
  const shop = await createRollShop();
  const orderId = await sellGoods(shop);
  await shop.phone.runCommand(voidSalesOrder, {orderId, reason: 'Keyed twice'});
  expect(await queryDocument(shop, orderId)).toMatchObject({
    statusMark: 'VOID',
    balances: [],
    paymentCaption: undefined,
  });
});
