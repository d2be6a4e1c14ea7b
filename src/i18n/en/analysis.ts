export const analysis = {
  setup: {
    title: 'Welcome to your shop',
    message: 'A few steps, and your first sale is in the books.',
    import: 'Import your lists from Excel',
    product: 'Add your first product',
    productHint: 'With its price and opening stock',
    customer: 'Add a customer',
    customerHint: 'A name is enough',
    order: 'Write your first order',
    orderHint: 'Stock and balances follow by themselves',
  },

  netSales: 'Net sales',
  mySales: 'My sales',
  grossProfit: 'Gross profit',
  orders: 'Orders',
  margin: 'Margin',
  versusPrior: 'vs prior',
  reversedSales: 'After {{amount}} of returns and voids',
  noSales: 'No sales in this period',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  mainActions: {
    OrderForm: 'Write a sales order',
    CustomerForm: 'Add customer',
    PurchaseForm: 'Buy stock',
    ProcessingForm: 'Send for processing',
    AdjustmentForm: 'Adjust stock',
  },
  trend: {
    title: 'Sales trend',
    units: {
      day: 'Daily, {{currencySymbol}}',
      month: 'Monthly, {{currencySymbol}}',
    },
    intervals: {day: 'By day', month: 'By month'},
  },
  overdue: {
    title: 'Overdue receivables',
    summary_one: '{{count}} customer, oldest {{age}}',
    summary_other: '{{count}} customers, oldest {{age}}',
    none: 'Nobody is late',
  },
  lowStock: {chip: 'Low stock: {{text}}', all: 'All low stock'},
  topCustomers: {
    title: 'Top customers',
    expand: 'See all {{customerCount}}',
    collapse: 'Show fewer',
  },
  plant: {
    productsInStock: 'Products in stock',
    batches: 'Batches',
    openOrders: 'Open orders',
    late: 'Late',
    processing: 'Out for processing',
    allOrders: 'All orders',
    empty: 'Nothing is out for processing',
    emptyHint: 'Tap + to send cloth to a processor.',
  },
  profit: {
    title: 'Profit analysis',
    total: 'Total gross profit',
    sales: 'Sales {{amount}}',
    margin: '{{percent}} margin',
    emptyHint: 'Choose a longer period above.',
    dimensions: {
      product: 'Product',
      customer: 'Customer',
      salesperson: 'Salesperson',
    },
    unassigned: {
      product: 'Other charges on orders',
      customer: 'Walk-in customers',
      salesperson: 'Former staff',
    },
  },
  abc: {
    title: 'ABC report',
    chart: 'Share of sales, last 90 days',
    chartHint: 'Best sellers first. The line adds them up.',
    chartValue: '{{name}}: {{share}}, running total {{cumulativeShare}}',
    noSales:
      'Nothing was sold in the last 90 days, so every product is in class C.',
    sales_one: 'Sales of {{count}} product',
    sales_other: 'Sales of {{count}} products',
    stockValue: 'Stock at cost',
    stock: 'Stock {{amount}}',
    turnover: 'Stock turns over in',
    turnsIn_one: 'Turns in {{count}} day',
    turnsIn_other: 'Turns in {{count}} days',
    empty: 'Nothing to rank yet',
    emptyHint:
      'Add products and write orders to see which ones carry the shop.',
    emptyClass: 'No product is in this class',
    noIdleStock: 'All your stock is moving',
    lists: {
      A: {
        label: 'Class A',
        advice: 'The first 80% of sales. Never let these run out.',
      },
      B: {
        label: 'Class B',
        advice: 'The next 15% of sales. Restock them as they sell.',
      },
      C: {
        label: 'Class C',
        advice: 'The rest. Keep little, or buy only to order.',
      },
      idle: {
        label: 'Idle',
        advice:
          'In stock, but neither sold nor sent for processing in 90 days. Think about clearing it.',
      },
    },
  },
  rfm: {
    title: 'Customer value',
    recencyScore: 'Last order',
    frequencyScore: 'Frequency',
    monetaryScore: 'Spending',
    orderCount_one: '{{count}} order',
    orderCount_other: '{{count}} orders',
    scored:
      'RFM scores against your other customers over 365 days. Updated once a day, last on {{date}}.',
    unranked:
      'Not ranked. Customers with an order in the last 365 days are ranked once a day.',
    segments: {
      champion: {
        name: 'Champion',
        advice: 'Buys often, a lot and lately. Show them new fabrics first.',
      },
      loyal: {
        name: 'Loyal',
        advice: 'A dependable buyer. Keep their usual colours in stock.',
      },
      growing: {
        name: 'Promising',
        advice: 'Bought lately and could buy more. Send a colour card.',
      },
      recent: {
        name: 'New or occasional',
        advice: 'Bought lately, but only a little. Ask how the fabric worked.',
      },
      regular: {
        name: 'Regular',
        advice: 'A typical customer. Stay in touch before each season.',
      },
      cooling: {
        name: 'Cooling',
        advice: 'A small buyer who is going quiet. Send this season’s samples.',
      },
      mustKeep: {
        name: 'Win back',
        advice:
          'One of your best, but away for long. Call or visit them yourself.',
      },
      atRisk: {
        name: 'At risk',
        advice: 'Used to buy well and has gone quiet. Ask what changed.',
      },
      dormant: {
        name: 'Dormant',
        advice:
          'Bought little, and a while ago. Tell them about clearance lots.',
      },
      lost: {
        name: 'Lost',
        advice: 'Away the longest. Collect what is owed, and try one offer.',
      },
    },
  },
  rating: {
    title: 'Suggested credit rating',
    paidOnTime_one:
      'Payments on {{count}} bill in the last year came on time on average.',
    paidOnTime_other:
      'Payments on {{count}} bills in the last year came on time on average.',
    paidLate_one:
      'Payments on {{count}} bill in the last year came {{delay}} late on average.',
    paidLate_other:
      'Payments on {{count}} bills in the last year came {{delay}} late on average.',
    noPayments: 'No payment has gone to a bill of the last year.',
    overdue: '{{amount}} is overdue, by up to {{age}}.',
    notOverdue: 'Nothing is overdue.',
    apply: 'Set rating to {{rating}}',
    applied: 'Credit rating set to {{rating}}',
  },
};
