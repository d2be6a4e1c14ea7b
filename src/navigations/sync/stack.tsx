import type {SyncRoutes} from '../../../models/navigation/sync';
import type {StackDefinition} from '../stackDefinition';

export const syncStack: StackDefinition<SyncRoutes> = {};
