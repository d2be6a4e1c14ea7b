import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {suggestRestock} from '../src/ai/restock/suggestRestock.js';
import {postJson, signUpOwner, useTestServer} from './support/testServer.js';

const TODAY = '2027-03-03';

function repeatSale(quantity, dayCount) {
  return new Array(dayCount).fill(quantity);
}

/** Sells 10 a day, and has 120 in stock. */
function buildItem(overrides = {}) {
  return {
    id: 'twill navy',
    dailySales: repeatSale(10000, 90),
    stock: 120000,
    onOrder: 0,
    leadTimeDays: 7,
    ...overrides,
  };
}

function getSuggestion(overrides) {
  return suggestRestock(buildItem(overrides), TODAY);
}

describe('the restock policy', () => {
  it('orders up to 145 + 315 when the stock is below the reorder level', () => {
    expect(getSuggestion({})).toEqual({
      id: 'twill navy',
      quantity: 340000,
      orderDate: TODAY,
      soldQuantity: 900000,
      expectedDailyDemand: 10000,
      trend: 'steady',
      daysOfCover: 12,
      safetyDays: 7.5,
      reorderLevel: 145000,
    });
  });

  it('counts open orders as stock', () => {
    expect(getSuggestion({onOrder: 10000}).quantity).toBe(330000);
  });

  it('adds negative stock to the quantity', () => {
    expect(getSuggestion({stock: -20000})).toMatchObject({
      quantity: 480000,
      daysOfCover: 0,
    });
  });

  it('dates the order on the day that the stock reaches the reorder level', () => {
    expect(getSuggestion({stock: 195000})).toMatchObject({
      orderDate: '2027-03-08',
      quantity: 315000,
    });
  });

  it('raises the reorder level with the lead time', () => {
    expect(getSuggestion({leadTimeDays: 21}).reorderLevel).toBe(285000);
  });

  it('bounds the effect of one exceptional order', () => {
    const dailySales = [...repeatSale(10000, 89), 50_000_000];
    expect(getSuggestion({dailySales}).expectedDailyDemand).toBe(22000);
  });

  it('lowers the demand by the share that was returned', () => {
    const dailySales = [-445000, ...repeatSale(10000, 89)];
    expect(getSuggestion({dailySales}).expectedDailyDemand).toBeCloseTo(
      5000,
      -1,
    );
  });

  it.each([
    ['rising', 2000, 20000],
    ['falling', 20000, 2000],
  ])(
    'reports a %s trend from %i to %i a day',
    (trend, earlierSale, recentSale) => {
      const dailySales = [
        ...repeatSale(earlierSale, 60),
        ...repeatSale(recentSale, 30),
      ];
      expect(getSuggestion({dailySales, stock: 0}).trend).toBe(trend);
    },
  );

  it.each([
    ['has stock for months', {stock: 900000}],
    ['has no sales', {stock: 0, dailySales: repeatSale(0, 90)}],
    [
      'had its only sale returned',
      {stock: 0, dailySales: [...repeatSale(0, 88), 50000, -50000]},
    ],
    [
      'last sold three months ago',
      {stock: 0, dailySales: [50000, ...repeatSale(0, 89)]},
    ],
  ])('suggests nothing for an item that %s', (_, overrides) => {
    expect(getSuggestion(overrides)).toBeNull();
  });
});

describe('the restock policy, on random items,', () => {
  const itemArbitrary = fc.record({
    dailySales: fc.array(
      fc.oneof(
        fc.constant(0),
        fc.integer({min: -20, max: 500}).map(units => units * 1000),
      ),
      {minLength: 90, maxLength: 90},
    ),
    stock: fc.integer({min: -100_000, max: 5_000_000}),
    onOrder: fc.nat(500_000),
    leadTimeDays: fc.nat(120),
  });

  it('suggests the same order in a unit that is 100 times smaller', () => {
    fc.assert(
      fc.property(itemArbitrary, item => {
        const suggestion = getSuggestion(item);
        const scaledSuggestion = getSuggestion({
          ...item,
          dailySales: item.dailySales.map(quantity => quantity * 100),
          stock: item.stock * 100,
          onOrder: item.onOrder * 100,
        });
        expect(scaledSuggestion?.orderDate).toBe(suggestion?.orderDate);
        expect((scaledSuggestion?.quantity ?? 0) / 100).toBeCloseTo(
          suggestion?.quantity ?? 0,
          -1,
        );
      }),
      {seed: 1},
    );
  });

  it('suggests no second order today after the first is placed', () => {
    fc.assert(
      fc.property(itemArbitrary, item => {
        const onOrder = item.onOrder + (getSuggestion(item)?.quantity ?? 0);
        expect(getSuggestion({...item, onOrder})?.orderDate).not.toBe(TODAY);
      }),
      {seed: 1},
    );
  });
});

describe('POST /ai/restock', () => {
  const server = useTestServer();

  async function postItems(items) {
    const owner = await signUpOwner(server);
    return owner.http.post('/ai/restock').send({today: TODAY, items});
  }

  it('returns only the items that need an order', async () => {
    const {body} = await postItems([
      buildItem({id: 'ample', stock: 900000}),
      buildItem({id: 'low'}),
    ]);
    expect(body.suggestions).toMatchObject([
      {id: 'low', quantity: 340000, orderDate: TODAY},
    ]);
  });

  it('accepts 2,000 items', async () => {
    const {body} = await postItems(new Array(2000).fill(buildItem()));
    expect(body.suggestions).toHaveLength(2000);
  });

  it.each([
    ['2,001 items', new Array(2001).fill(buildItem()), 'items'],
    [
      '89 days of sales',
      [buildItem({dailySales: repeatSale(1, 89)})],
      'items.0.dailySales',
    ],
  ])('refuses %s', async (_, items, field) => {
    const {body} = await postItems(items);
    expect(body.error).toMatchObject({
      code: 'invalidRequest',
      details: {field},
    });
  });

  it('requires an access token', async () => {
    await postJson(server, '/ai/restock', {today: TODAY, items: []}).expect(
      401,
    );
  });
});
