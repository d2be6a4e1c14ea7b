import type {ApiClient} from '../api/client';
import type {LocalDatabase} from '../database/localDatabase';
import {describeError} from '../domain/errors';
import {buildMutation, readNextBatch} from './outboxBatch';

/**
 * Sends a deactivated member's unsent work, which the server stores as rejected for the owner to accept. The outbox does
 * not change: if the member is reactivated, the next push returns the same results.
 */
export async function pushAsInactiveMember(
  database: LocalDatabase,
  client: ApiClient,
): Promise<void> {
  try {
    for (
      let batch = await readNextBatch(database);
      batch.length > 0;
      batch = await readNextBatch(database, batch)
    ) {
      await client.requestJson('post', '/sync/inactive-push', {
        body: {mutations: batch.map(buildMutation)},
        skipsRefresh: true,
      });
    }
  } catch (error) {
    // The session ended for another reason, such as a revoked device.
    if (describeError(error).code !== 'unauthenticated') {
      throw error;
    }
  }
}
