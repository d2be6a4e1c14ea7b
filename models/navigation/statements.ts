import type {PartyType} from '../../src/domain/enums';
import type {SignState} from '../../src/domain/statement';

export type StatementsRoutes = {
  Statements: {signState: SignState} | undefined;
  StatementForm: {partyType: PartyType; partyId?: string};
  MonthlyStatements: {partyType: PartyType};
  StatementDetail: {statementId: string};
};
