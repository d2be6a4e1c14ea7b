export const processing = {
  states: {
    draft: 'Draft',
    sent: 'Sent',
    inProcess: 'In process',
    partReceived: 'Part received',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  errors: {
    processingNotSent: 'This order is still a draft. Send the cloth first.',
    processingAlreadySent:
      'The cloth is already at the processor, and none of the expected {{expected, quantity}} has arrived.',
    processingPartReceived:
      '{{received, quantity}} of {{expected, quantity}} has already arrived. Close the order, or return those goods first.',
    processingCompleted:
      'This order is completed, with {{received, quantity}} of {{expected, quantity}} received.',
    processingCancelled: 'This order was cancelled.',
    dateBeforeSending:
      'The cloth was sent on {{sentDate}}. Choose that day or a later one.',
    inputUnitsDiffer:
      'The inputs are kept in different units. Charge per output unit or a lump sum.',
    unusedInputExceedsSent:
      'The processor was left with {{available, quantity}} of {{product}}, so {{requested, quantity}} cannot come back.',
    unusedInputIsEverything:
      'That is all the cloth that was sent. If none was used, cancel the order instead.',
  },
  actions: {
    saveProcessingDraft: 'Saved a processing draft',
    sendProcessingOrder: 'Sent cloth for processing',
    changeProcessingTerms: 'Changed a processing order',
    startProcessing: 'Marked an order as in process',
    receiveIncomingGoods: 'Received processed goods',
    addProcessingExtra: 'Added an extra processing cost',
    returnUnusedInput: 'Took back unused cloth',
    closeProcessingOrder: 'Closed a processing order',
    cancelProcessingOrder: 'Cancelled a processing order',
  },
};
