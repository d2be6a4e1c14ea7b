import type {ApiResponse} from '../../../models';
import {
  type StatementQuery,
  getLinkMessage,
  getStatementDetails,
} from '../../services/statements/statementDetails.service';
import type {SyncContext} from '../../sync/syncContext';

export type SignatureRequest = ApiResponse<'requestSignature'> & {
  /** The text to share, with the link. */
  message: string;
};

/** Sync first: the server refuses figures that differ from its own ledger. */
export async function requestSignature(
  {workspace, client}: Pick<SyncContext, 'workspace' | 'client'>,
  query: StatementQuery,
): Promise<SignatureRequest> {
  const {content} = await workspace.runQuery(getStatementDetails, query);
  const link = await client.requestJson(
    'post',
    '/statements/{id}/sign-request',
    {
      path: {id: query.statementId},
      body: content,
    },
  );
  return {
    ...link,
    message: await workspace.runQuery(getLinkMessage, {content, url: link.url}),
  };
}
