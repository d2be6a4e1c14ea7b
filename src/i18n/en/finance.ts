export const finance = {
  payment: {
    title: 'Record payment',
    received: 'Amount received',
    paid: 'Amount paid',
    fullAmount: 'Full amount',
    open: '{{amount}} to pay',
    save: 'Save payment',
    saved: 'Payment saved',
  },
  actions: {
    recordReceipt: 'Received a payment',
    recordPayment: 'Paid a supplier',
  },
};
