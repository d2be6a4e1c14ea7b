import {createHash} from 'node:crypto';
import type {Knex} from 'knex';
import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import {entities} from '../../schemas/entities/index.js';
import {SIGNATURE_FIELDS} from '../../schemas/entities/statements.js';
import type {SignatureLink, StatementContent} from '../../schemas/statement.js';
import {createSecretToken, hashSecretToken} from '../secretToken.js';
import type {Session} from '../session.service.js';
import {runMemberTransaction} from '../shopTransaction.js';
import {pickFields} from '../sync/logEntry.js';
import {listOtherCutoffs} from './cutoffs.js';
import {
  type Statement,
  getStatement,
  updateStatement,
} from './statementRecord.js';
import {verifyContent} from './verifyContent.js';

const LINK_LIFETIME_MS = 14 * 86_400_000;

function requireUnsigned({id, signState}: Statement): void {
  if (signState === 'signed') {
    throw new ApiError('statementIsSigned', `statement ${id} is signed`);
  }
}

async function revokeLinks(
  database: Knex,
  {shopId, id}: Statement,
): Promise<void> {
  await database('signatureLink')
    .where({shopId, statementId: id, revokedAt: null})
    .update({revokedAt: database.fn.now()});
}

async function buildFrozenFields(
  database: Knex,
  statement: Statement,
  content: StatementContent,
): Promise<Partial<Statement>> {
  return {
    cutoffEntryIds: await verifyContent(database, statement, content),
    archived: false,
    openingBalance: content.openingBalance,
    closingBalance: content.closingBalance,
    frozenContent: content,
    contentHash: createHash('sha256')
      .update(JSON.stringify(content))
      .digest('hex'),
  };
}

/** Freezes the statement as `content`, unless it is frozen already, and replaces its link. */
export function requestSignature(
  context: ServerContext,
  session: Session,
  statementId: string,
  content: StatementContent,
): Promise<SignatureLink> {
  return runMemberTransaction(context, session, async (transaction, author) => {
    const statement = await getStatement(transaction, author, statementId);
    requireUnsigned(statement);
    const {shopId, frozenContent} = statement;
    const shareToken = createSecretToken();
    const expiresAt = Date.now() + LINK_LIFETIME_MS;
    await updateStatement(transaction, author, 'requestSignature', statement, {
      ...(!frozenContent &&
        (await buildFrozenFields(transaction, statement, content))),
      signState: 'requested',
      linkExpiresAt: expiresAt,
      signerName: '',
      disputeComment: '',
    });
    await revokeLinks(transaction, statement);
    await transaction('signatureLink').insert({
      tokenHash: hashSecretToken(shareToken),
      shopId,
      statementId,
      language: (frozenContent ?? content).language,
    });
    const baseUrl = context.config.PUBLIC_URL.replace(/\/$/, '');
    return {shareToken, url: `${baseUrl}/s/${shareToken}`, expiresAt};
  });
}

/** Whether the figures of another frozen statement depend on the cutoff of `statement`. */
async function hasDependentStatement(
  database: Knex,
  statement: Statement,
): Promise<boolean> {
  const {shopId, partyId, id, toDate, cutoffEntryIds} = statement;
  if (!cutoffEntryIds) {
    return false;
  }
  const previousCutoff = (await listOtherCutoffs(database, statement)).findLast(
    cutoff => cutoff.toDate < toDate,
  );
  const frozenDates: string[] = await database('statement')
    .where({shopId, partyId})
    .whereNot({id})
    .whereNot({signState: 'none'})
    .pluck('toDate');
  return frozenDates.some(
    date => !previousCutoff || date > previousCutoff.toDate,
  );
}

/** Revokes the link of an unsigned statement, and lets its figures follow the ledger again. */
export function withdrawSignRequest(
  context: ServerContext,
  session: Session,
  statementId: string,
): Promise<void> {
  return runMemberTransaction(context, session, async (transaction, author) => {
    const statement = await getStatement(transaction, author, statementId);
    requireUnsigned(statement);
    if (await hasDependentStatement(transaction, statement)) {
      throw new ApiError(
        'statementHasDependent',
        `another frozen statement depends on statement ${statementId}`,
      );
    }
    await updateStatement(
      transaction,
      author,
      'withdrawSignRequest',
      statement,
      pickFields(entities.statement.defaults, [...SIGNATURE_FIELDS, 'pdfKey']),
    );
    await revokeLinks(transaction, statement);
  });
}
