import type {FinanceRoutes} from '../../../models/navigation/finance';
import type {StackDefinition} from '../stackDefinition';

export const financeStack: StackDefinition<FinanceRoutes> = {};
