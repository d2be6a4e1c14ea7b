export const analysis = {
  setup: {
    title: 'Welcome to your shop',
    message: 'Three steps, and your first sale is in the books.',
    product: 'Add your first product',
    productHint: 'With its price and opening stock',
    customer: 'Add a customer',
    customerHint: 'A name is enough',
    order: 'Write your first order',
    orderHint: 'Stock and balances follow by themselves',
  },
};
