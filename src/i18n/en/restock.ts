export const restock = {
  title: 'Restock',
  orderToday: 'Order today',
  orderBy: 'Order by {{date}}',
  reason: '{{sales}}. {{supply}}: {{cover}}.',
  sales: {
    steady: 'Sold {{quantity}} in 90 days',
    rising: 'Sold {{quantity}} in 90 days, faster lately',
    falling: 'Sold {{quantity}} in 90 days, slower lately',
  },
  stock: '{{stock}} in stock',
  stockAndOrders: '{{stock}} in stock and {{onOrder}} on the way',
  cover_one: 'enough for {{count}} day',
  cover_other: 'enough for {{count}} days',
  noCover: 'not enough for a day',
  noSupplier: 'No supplier on record',
  leadTime_one: 'Delivers in {{count}} day',
  leadTime_other: 'Delivers in {{count}} days',
  assumedLeadTime_one: 'Assuming {{count}} day to deliver',
  assumedLeadTime_other: 'Assuming {{count}} days to deliver',
  selectionHint: 'Tick what you want to order',
  selected: '{{selectedCount}} selected',
  supplierChanged: 'An order has one supplier. Now selecting for {{name}}.',
  createOrder: 'Create purchase order',
  covered: {
    title: 'Nothing to reorder',
    message: 'Stock and open orders cover the next two weeks.',
  },
  noSales: {
    title: 'No sales to go by yet',
    message: 'Write some orders. Suggestions follow the last 90 days of sales.',
  },
  fallback: {
    notice:
      '{{cause}} These use the simple rule: below 14 days of stock, order enough for 30 days.',
    offline: 'Smart suggestions need network.',
    unavailable: 'Smart suggestions are not available now.',
  },
  prices: {
    title: 'Price index',
    fetched: 'Checked {{time}}',
    offline: 'Updating needs network. These prices were saved on {{time}}.',
    unavailable: 'The update failed. These prices were saved on {{time}}.',
    sample: 'Sample',
    change: '{{change}} since {{date}}',
    chart: 'Price trend of {{category}}',
    sources: {
      imported: 'Source: {{source}}',
      shopMedian:
        'Source: the weekly median selling price of five or more shops',
      sample: 'Made-up sample prices. Do not trade on them.',
    },
    ownPurchase: 'Your purchase, {{date}}',
    share: 'Add my selling prices to the index',
    shareHint:
      'Others see only a weekly median per category, from five or more shops. Never your name, customers or costs.',
    empty: 'No prices are published yet',
    emptyHint:
      'A category appears once five shops share their prices, or when your provider adds a published series.',
  },
};
