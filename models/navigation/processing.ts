export type ProcessingRoutes = {
  ProcessingOrders: undefined;
  ProcessingForm: {orderId: string} | undefined;
  /** `documentId` is the order, or one of its incoming goods. */
  ProcessingDetail: {documentId: string};
  /** With a `rollId`, it follows only that roll of the batch. */
  BatchTrace: {batchId: string; rollId?: string};
};
