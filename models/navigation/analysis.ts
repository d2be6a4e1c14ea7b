import type {Period} from '../../src/domain/periods';

export type AnalysisRoutes = {
  ProfitAnalysis: {period: Period};
  AbcReport: undefined;
  Restock: undefined;
  PriceIndex: undefined;
};
