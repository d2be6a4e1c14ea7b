export const returns = {
  title: 'Returns',
  new: 'New return',
  return: 'Return',
  search: 'Name or document number',
  empty: 'No returns yet',
  emptyHint: 'Start one here, or from the order that the goods came with.',
  kinds: {sales: 'Sales', purchase: 'Purchase', processing: 'Processing'},
  states: {
    pending: 'Pending',
    partRefunded: 'Part refunded',
    refunded: 'Refunded',
  },
  partialLedger:
    'Payments to processors are on the owner’s phone only, so a refund that was offset there stays pending here.',
  sources: {
    sales: 'Choose the order that the goods were sold on.',
    purchase: 'Choose the delivery that the goods came in.',
    processing: 'Choose the processing order that the goods came from.',
  },
  noSources: 'Nothing to return yet',
  noSourcesHint: 'Goods can be returned once they are sold or received.',
  allReturned: 'Nothing is left to return',
  allReturnedHint: 'Choose another document.',
  quantity: 'Quantity to return',
  returnable: '{{quantity}} can be returned',
  returnAll: 'Return all',
  credit: 'Credit',
  saved: 'Return saved',
  source: 'Source',
  method: 'Refund method',
  methods: {offset: 'Offset on account', payout: 'Money back'},
  methodHints: {
    offset: 'No money moves. The credit reduces what is owed.',
    payout: 'What was overpaid is refunded. Any rest reduces what is owed.',
  },
  refundAmount: 'Refund',
  paidOut: 'Money refunded',
  offset: 'Settled by offset',
  unsettled: 'Not settled yet',
  awaitingSettlement:
    'The credit is already off the balance. It shows as refunded once the rest of {{number}} is paid.',
  payout: {
    customer: 'Pay refund',
    supplier: 'Receive refund',
    limit: 'up to {{amount}}',
    save: 'Save refund',
    saved: 'Refund saved',
    reversed: 'Refund reversed',
  },
  errors: {
    noReturnedGoods: 'Enter a quantity for at least one line.',
    returnExceedsSource:
      'Only {{available, quantity}} of {{product}} can still be returned, not {{requested, quantity}}.',
    sourceVoided: '{{number}} has been voided.',
    returnPrecedesSource:
      'A return cannot be dated before the goods were delivered.',
    payoutPrecedesReturn: 'A refund cannot be dated before its return.',
    payoutExceedsLimit:
      'At most {{limit, money}} can be refunded, not {{requested, money}}.',
    walkInCannotOffset: 'A walk-in has no account to offset against.',
  },
  actions: {
    postReturn: 'Recorded a return',
    recordPayout: 'Recorded a refund',
    changeRefundMethod: 'Changed a refund method',
  },
};
