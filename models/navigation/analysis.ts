export type AnalysisRoutes = {
  AbcReport: undefined;
  Restock: undefined;
  PriceIndex: undefined;
};
