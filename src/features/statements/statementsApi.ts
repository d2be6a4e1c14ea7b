import {MESSAGES} from '../../i18n/messages';
import {getMonthlyRun} from '../../services/statements/monthlyRun.service';
import {
  archiveStatement,
  changeStatementPeriod,
  createStatement,
  createStatements,
} from '../../services/statements/statement.service';
import {
  type StatementQuery,
  getStatementDetails,
} from '../../services/statements/statementDetails.service';
import {listStatements} from '../../services/statements/statementList.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';
import {getMediaContext} from '../media/mediaApi';
import type {Runtime} from '../runtime';
import {defineServerCommand, serverApi} from '../serverApi';
import {requestSignature} from './signatureRequest';
import {renderStatementPdf, storeStatementPdf} from './statementPdf';

async function shareSignatureLink(
  runtime: Runtime,
  query: StatementQuery,
): Promise<void> {
  const syncEngine = runtime.getSyncEngine();
  await syncEngine.syncNow();
  const {message} = await requestSignature(
    {workspace: runtime.getWorkspace(), client: runtime.client},
    query,
  );
  syncEngine.requestSync();
  await runtime.dependencies.capabilities.sharing.shareText(message);
}

async function withdrawSignRequest(
  runtime: Runtime,
  id: string,
): Promise<void> {
  await runtime.client.requestJson('delete', '/statements/{id}/sign-request', {
    path: {id},
  });
  await runtime.getSyncEngine().syncNow();
}

async function shareStatementPdf(
  runtime: Runtime,
  query: StatementQuery,
): Promise<void> {
  const {capabilities, connectivity} = runtime.dependencies;
  const context = getMediaContext(runtime);
  const details = await context.workspace.runQuery(getStatementDetails, query);
  const {language, partyName, fromDate, toDate} = details.content;
  const file = await renderStatementPdf(context, capabilities.pdf, details);
  // Offline, the statement may have been signed meanwhile, and the server would reject its outdated PDF.
  if (connectivity.isOnline()) {
    await storeStatementPdf(context, details.statement, file);
  }
  await capabilities.sharing.shareFile(
    file,
    `${MESSAGES[language].statements.statement} ${fromDate} ${toDate} ${partyName}.pdf`,
  );
}

export const statementsApi = localApi.injectEndpoints({
  endpoints: build => ({
    listStatements: definePagedQuery(build, listStatements),
    getStatementDetails: defineQuery(build, getStatementDetails),
    getMonthlyRun: defineQuery(build, getMonthlyRun),
    createStatement: defineCommand(build, createStatement),
    createStatements: defineCommand(build, createStatements),
    changeStatementPeriod: defineCommand(build, changeStatementPeriod),
    archiveStatement: defineCommand(build, archiveStatement),
  }),
});

export const statementSharingApi = serverApi.injectEndpoints({
  endpoints: build => ({
    shareSignatureLink: defineServerCommand(build, shareSignatureLink),
    withdrawSignRequest: defineServerCommand(build, withdrawSignRequest),
    shareStatementPdf: defineServerCommand(build, shareStatementPdf),
  }),
});
