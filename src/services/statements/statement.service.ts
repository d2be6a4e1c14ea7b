import {v5 as deriveId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation, buildUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {getRecord, listRecordsById} from '../../database/records';
import type {Statement} from '../../database/schema/statements';
import type {DateRange} from '../../domain/dates';
import type {PartyType} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import {type CommandContext, requirePermission} from '../context';
import {getAuthorFields} from '../documents';
import type {PartyKey} from '../finance/ledgerPostings';

export interface StatementsInput extends DateRange {
  partyType: PartyType;
  partyIds: string[];
}

const STATEMENT_NAMESPACE = 'b0d6c1f4-52a7-4e39-8c1b-6f3a9d27e845';

/** Every phone derives the same id, so two phones that generate one statement share it. */
function getStatementId(
  partyId: string,
  {fromDate, toDate}: DateRange,
): string {
  return deriveId(`${partyId} ${fromDate} ${toDate}`, STATEMENT_NAMESPACE);
}

/** Builds the changes that create the missing statements and restore the archived ones. */
async function buildStatementChanges(
  context: CommandContext,
  input: StatementsInput,
): Promise<Change[]> {
  const {partyType, partyIds, fromDate, toDate} = input;
  requirePermission(context, LEDGER_PERMISSIONS[partyType]);
  if (fromDate > toDate || toDate > context.today) {
    throw new AppError('invalidStatementPeriod', {field: 'period'});
  }
  const ids = partyIds.map(partyId => getStatementId(partyId, input));
  const statementsById = new Map(
    (await listRecordsById(context, 'statement', ids)).map(statement => [
      statement.id,
      statement,
    ]),
  );
  return ids.map((id, index) => {
    const statement = statementsById.get(id);
    return statement
      ? buildUpdate('statement', statement, {archived: false})
      : buildCreation('statement', {
          id,
          partyType,
          partyId: partyIds[index],
          fromDate,
          toDate,
          archived: false,
          ...getAuthorFields(context),
        });
  });
}

async function getEditableStatement(
  context: CommandContext,
  statementId: string,
): Promise<Statement> {
  const statement = await getRecord(context, 'statement', statementId);
  requirePermission(context, LEDGER_PERMISSIONS[statement.partyType]);
  if (statement.signState !== 'none') {
    throw new AppError(
      statement.signState === 'signed'
        ? 'statementIsSigned'
        : 'statementIsFrozen',
    );
  }
  return statement;
}

export async function createStatements(
  context: CommandContext,
  input: StatementsInput,
): Promise<void> {
  await commitMutation(
    context,
    'createStatements',
    await buildStatementChanges(context, input),
  );
}

/** Returns the id of the party's statement for the period, which is created unless it exists. */
export async function createStatement(
  context: CommandContext,
  input: PartyKey & DateRange,
): Promise<string> {
  const party = await getRecord(context, input.partyType, input.partyId);
  await createStatements(context, {...input, partyIds: [party.id]});
  return getStatementId(party.id, input);
}

/** Replaces a statement by the party's statement for another period, and returns the id of that one. */
export async function changeStatementPeriod(
  context: CommandContext,
  {statementId, ...period}: DateRange & {statementId: string},
): Promise<string> {
  const statement = await getEditableStatement(context, statementId);
  const {partyType, partyId} = statement;
  const replacementId = getStatementId(partyId, period);
  if (replacementId !== statementId) {
    await commitMutation(context, 'changeStatementPeriod', [
      ...(await buildStatementChanges(context, {
        ...period,
        partyType,
        partyIds: [partyId],
      })),
      buildUpdate('statement', statement, {archived: true}),
    ]);
  }
  return replacementId;
}

export async function archiveStatement(
  context: CommandContext,
  statementId: string,
): Promise<void> {
  const statement = await getEditableStatement(context, statementId);
  await commitMutation(context, 'archiveStatement', [
    buildUpdate('statement', statement, {archived: true}),
  ]);
}

/** Does nothing when the statement has a PDF, or changed after `version` was rendered. */
export async function attachStatementPdf(
  context: CommandContext,
  {id, version, pdfKey}: Pick<Statement, 'id' | 'version' | 'pdfKey'>,
): Promise<void> {
  const statement = await getRecord(context, 'statement', id);
  requirePermission(context, LEDGER_PERMISSIONS[statement.partyType]);
  if (statement.version === version && !statement.pdfKey) {
    await commitMutation(context, 'attachStatementPdf', [
      buildUpdate('statement', statement, {pdfKey}),
    ]);
  }
}
