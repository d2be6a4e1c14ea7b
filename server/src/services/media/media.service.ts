import {createHash} from 'node:crypto';
import type {Knex} from 'knex';
import {ApiError} from '../../errors.js';
import type {MediaFile} from '../../schemas/media.js';
import type {Session} from '../session.service.js';
import {type MediaOperation, canAccessMedia} from './mediaAccess.js';
import {checkMediaContent} from './mediaContent.js';

/**
 * Stores `file` without a role check. A key is immutable, so phones can cache it: the same content again is a no-op,
 * and other content is a `conflict`.
 */
export async function storeMedia(
  database: Knex,
  shopId: string,
  key: string,
  file: MediaFile,
): Promise<void> {
  await checkMediaContent(file);
  const {contentType, content} = file;
  const checksum = createHash('sha256').update(content).digest('hex');
  await database('media')
    .insert({shopId, key, contentType, content, checksum})
    .onConflict(['shopId', 'key'])
    .ignore();
  if (!(await database('media').where({shopId, key, checksum}).first('key'))) {
    throw new ApiError('conflict', `media ${key} already has other content`);
  }
}

/** Reads a file without a role check. */
export function findMedia(
  database: Knex,
  shopId: string,
  key: string,
): Promise<MediaFile | undefined> {
  return database('media').where({shopId, key}).first('contentType', 'content');
}

function requireMediaAccess(
  {role}: Session,
  operation: MediaOperation,
  key: string,
): void {
  if (!canAccessMedia(role, operation, key)) {
    throw new ApiError(
      'forbidden',
      `role ${role} may not ${operation} media ${key}`,
    );
  }
}

export async function uploadMedia(
  database: Knex,
  session: Session,
  key: string,
  file: MediaFile,
): Promise<void> {
  requireMediaAccess(session, 'write', key);
  await storeMedia(database, session.shopId, key, file);
}

export async function downloadMedia(
  database: Knex,
  session: Session,
  key: string,
): Promise<MediaFile> {
  requireMediaAccess(session, 'read', key);
  const file = await findMedia(database, session.shopId, key);
  if (!file) {
    throw new ApiError('notFound', `media ${key} does not exist`);
  }
  return file;
}

export async function listMediaKeys(
  database: Knex,
  {shopId, role}: Session,
): Promise<string[]> {
  const keys: string[] = await database('media')
    .where({shopId})
    .orderBy('key')
    .pluck('key');
  return keys.filter(key => canAccessMedia(role, 'read', key));
}
