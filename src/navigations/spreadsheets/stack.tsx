import type {SpreadsheetsRoutes} from '../../../models/navigation/spreadsheets';
import {ExportScreen} from '../../screens/spreadsheets/export.screen';
import {ImportScreen} from '../../screens/spreadsheets/import.screen';
import type {StackDefinition} from '../stackDefinition';

export const spreadsheetsStack: StackDefinition<SpreadsheetsRoutes> = {
  Import: {component: ImportScreen, permission: 'manageShop'},
  Export: {component: ExportScreen},
};
