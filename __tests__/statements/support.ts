// Amounts are in plain units: 44.2 is 44.20.
import {requestSignature} from '../../src/features/statements/signatureRequest';
import {getMonthlyRun} from '../../src/services/statements/monthlyRun.service';
import {
  createStatement,
  createStatements,
} from '../../src/services/statements/statement.service';
import {getStatementDetails} from '../../src/services/statements/statementDetails.service';
import {listStatements} from '../../src/services/statements/statementList.service';

export const FEBRUARY = {fromDate: '2026-02-01', toDate: '2026-02-28'};
export const MARCH = {fromDate: '2026-03-01', toDate: '2026-03-31'};
export const APRIL = {fromDate: '2026-04-01', toDate: '2026-04-30'};
export const MAY = {fromDate: '2026-05-01', toDate: '2026-05-31'};

export function addStatement({workspace, party}, period) {
  return workspace.runCommand(createStatement, {...party, ...period});
}

export async function readStatement(ledger, period, language = 'en') {
  return ledger.workspace.runQuery(getStatementDetails, {
    statementId: await addStatement(ledger, period),
    language,
  });
}

export async function readFigures(ledger, period) {
  const {content} = await readStatement(ledger, period);
  return {
    opening: content.openingBalance / 100,
    amounts: content.entries.map(({amount}) => amount / 100),
    closing: content.closingBalance / 100,
  };
}

/** Requests a signature as the app does, and returns the link. */
export async function freezeStatement(ledger, period, language = 'en') {
  const phone = ledger.workspace;
  const statementId = await addStatement(ledger, period);
  await phone.syncAllowingRejections();
  const link = await requestSignature(phone.getSyncContext(), {
    statementId,
    language,
  });
  await phone.syncAllowingRejections();
  return {...link, statementId};
}

export async function withdrawRequest(phone, id) {
  await phone.client.requestJson('delete', '/statements/{id}/sign-request', {
    path: {id},
  });
  await phone.syncAllowingRejections();
}

export async function runMonth(workspace, period, partyType = 'customer') {
  const input = {partyType, ...period};
  const {pendingPartyIds} = await workspace.runQuery(getMonthlyRun, input);
  await workspace.runCommand(createStatements, {
    ...input,
    partyIds: pendingPartyIds,
  });
  return pendingPartyIds;
}

export function listSummaries(workspace, filter = {}) {
  return workspace.runQuery(listStatements, {
    search: '',
    signState: null,
    limit: 1000,
    offset: 0,
    ...filter,
  });
}
