import type {PartyType} from '../../src/domain/enums';

export type StatementsRoutes = {
  Statements: undefined;
  StatementForm: {partyType: PartyType; partyId?: string};
  MonthlyStatements: {partyType: PartyType};
  StatementDetail: {statementId: string};
};
