import type {ReturnsRoutes} from '../../../models/navigation/returns';
import type {StackDefinition} from '../stackDefinition';

export const returnsStack: StackDefinition<ReturnsRoutes> = {};
