export type DocumentsRoutes = {
  DocumentPreview: {
    entity: 'salesOrder' | 'purchaseOrder' | 'processingOrder' | 'goodsReturn';
    id: string;
    intent: 'share' | 'print';
  };
  Labels: {batchIds: string[]};
  Printer: undefined;
};
