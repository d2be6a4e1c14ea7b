import type {StatementsRoutes} from '../../../models/navigation/statements';
import type {StackDefinition} from '../stackDefinition';

export const statementsStack: StackDefinition<StatementsRoutes> = {};
