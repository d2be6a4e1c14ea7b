import type {SpreadsheetsRoutes} from '../../../models/navigation/spreadsheets';
import type {StackDefinition} from '../stackDefinition';

export const spreadsheetsStack: StackDefinition<SpreadsheetsRoutes> = {};
