export type ProcessingRoutes = {
  ProcessingOrders: undefined;
  ProcessingForm: undefined;
  /** `documentId` is the order, or one of its incoming goods. */
  ProcessingDetail: {documentId: string};
  BatchTrace: {batchId: string};
};
