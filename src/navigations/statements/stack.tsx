import type {StatementsRoutes} from '../../../models/navigation/statements';
import {MonthlyStatementsScreen} from '../../screens/statements/monthlyStatements.screen';
import {StatementDetailScreen} from '../../screens/statements/statementDetail.screen';
import {StatementFormScreen} from '../../screens/statements/statementForm.screen';
import {StatementsScreen} from '../../screens/statements/statements.screen';
import type {StackDefinition} from '../stackDefinition';

export const statementsStack: StackDefinition<StatementsRoutes> = {
  Statements: {component: StatementsScreen, permission: 'sell'},
  StatementForm: {component: StatementFormScreen, permission: 'sell'},
  MonthlyStatements: {component: MonthlyStatementsScreen, permission: 'sell'},
  StatementDetail: {component: StatementDetailScreen, permission: 'sell'},
};
