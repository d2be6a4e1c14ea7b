import type {Knex} from 'knex';
import {v7 as createId} from 'uuid';
import type {ServerContext} from '../../context.js';
import type {Answer, StatementContent} from '../../schemas/statement.js';
import {storeMedia} from '../media/media.service.js';
import {hashSecretToken} from '../secretToken.js';
import {ShopWriter} from '../sync/shopWriter.js';
import {normalizeSignature} from './signatureImage.js';
import {type Statement, updateStatement} from './statementRecord.js';

export interface Link {
  state:
    'unknown' | 'revoked' | 'expired' | 'requested' | 'signed' | 'disputed';
  language?: StatementContent['language'];
  /** Absent when the link no longer gives access to it. */
  statement?: Statement;
}

/** What a visitor is told: the state of the link, or why an answer was refused. */
export type Outcome =
  | Link['state']
  | 'alreadyAnswered'
  | 'blankName'
  | 'blankSignature'
  | 'blankComment'
  | 'rateLimited';

const SIGNER = {userId: null, deviceCode: null};
const SIGNATURE_KEY_PREFIXES = {
  customer: 'signature',
  supplier: 'supplierSignature',
};

export async function resolveLink(
  database: Knex,
  token: string,
): Promise<Link> {
  // One query, so that a link is never paired with a later version of its statement.
  const row = await database('signatureLink')
    .join('statement', {
      'statement.shopId': 'signatureLink.shopId',
      'statement.id': 'signatureLink.statementId',
    })
    .where({tokenHash: hashSecretToken(token)})
    .first('statement.*', 'language', 'revokedAt');
  if (!row) {
    return {state: 'unknown'};
  }
  const {language, revokedAt, ...statement} = row;
  if (revokedAt) {
    return {state: 'revoked', language};
  }
  if (
    statement.signState !== 'signed' &&
    statement.linkExpiresAt <= Date.now()
  ) {
    return {state: 'expired', language};
  }
  return {state: statement.signState, language, statement};
}

async function storeSignature(
  transaction: Knex.Transaction,
  statement: Statement,
  signerName: string,
  image: Buffer | null,
): Promise<Outcome> {
  if (!image) {
    return 'blankSignature';
  }
  const signatureKey = `${SIGNATURE_KEY_PREFIXES[statement.partyType]}-${createId()}.png`;
  await storeMedia(transaction, statement.shopId, signatureKey, {
    contentType: 'image/png',
    content: image,
  });
  await updateStatement(transaction, SIGNER, 'signStatement', statement, {
    signState: 'signed',
    signerName,
    signatureKey,
    signedAt: Date.now(),
    // The stored PDF lacks the signature. The next share replaces it.
    pdfKey: null,
  });
  return 'signed';
}

async function storeDispute(
  transaction: Knex.Transaction,
  statement: Statement,
  {name, comment}: Answer,
): Promise<Outcome> {
  if (!comment) {
    return 'blankComment';
  }
  await updateStatement(transaction, SIGNER, 'disputeStatement', statement, {
    signState: 'disputed',
    signerName: name,
    disputeComment: comment,
  });
  return 'disputed';
}

/** Signs or disputes the statement of `token`. Any outcome but `signed` and `disputed` has changed nothing. */
export async function answerLink(
  {database, notifier}: ServerContext,
  token: string,
  answer: Answer,
): Promise<Outcome> {
  const link = await resolveLink(database, token);
  if (!link.statement) {
    return link.state;
  }
  const {shopId} = link.statement;
  const image = await normalizeSignature(answer.signature);
  const outcome = await database.transaction<Outcome>(async transaction => {
    await ShopWriter.lockShop(transaction, shopId);
    // The link can be answered or revoked while this request waits for the lock.
    const {state, statement} = await resolveLink(transaction, token);
    if (!statement) {
      return state;
    }
    if (state !== 'requested') {
      return 'alreadyAnswered';
    }
    if (!answer.name) {
      return 'blankName';
    }
    return answer.decision === 'sign'
      ? storeSignature(transaction, statement, answer.name, image)
      : storeDispute(transaction, statement, answer);
  });
  if (outcome === 'signed' || outcome === 'disputed') {
    notifier.notifyChanges(shopId);
  }
  return outcome;
}
