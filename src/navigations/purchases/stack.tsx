import type {PurchasesRoutes} from '../../../models/navigation/purchases';
import type {StackDefinition} from '../stackDefinition';

export const purchasesStack: StackDefinition<PurchasesRoutes> = {};
