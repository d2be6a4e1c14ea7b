import type {AnalysisRoutes} from '../../../models/navigation/analysis';
import {AbcReportScreen} from '../../screens/analysis/abcReport.screen';
import {ProfitAnalysisScreen} from '../../screens/analysis/profitAnalysis.screen';
import {PriceIndexScreen} from '../../screens/priceIndex/priceIndex.screen';
import {RestockScreen} from '../../screens/restock/restock.screen';
import type {StackDefinition} from '../stackDefinition';

export const analysisStack: StackDefinition<AnalysisRoutes> = {
  ProfitAnalysis: {component: ProfitAnalysisScreen, permission: 'viewCost'},
  AbcReport: {component: AbcReportScreen, permission: 'viewCost'},
  Restock: {component: RestockScreen, permission: 'managePurchases'},
  PriceIndex: {component: PriceIndexScreen, permission: 'sell'},
};
