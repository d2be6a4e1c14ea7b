import type {AnalysisRoutes} from '../../../models/navigation/analysis';
import type {StackDefinition} from '../stackDefinition';

export const analysisStack: StackDefinition<AnalysisRoutes> = {};
