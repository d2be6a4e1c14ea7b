import type {ProcessingRoutes} from '../../../models/navigation/processing';
import type {StackDefinition} from '../stackDefinition';

export const processingStack: StackDefinition<ProcessingRoutes> = {};
