import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import type {PushRequest} from '../../schemas/sync.js';
import {type RateLimit, consumeRateLimit} from '../rateLimit.js';
import type {Session} from '../session.service.js';
import {createRejectedLogEntry} from './logEntry.js';
import {parseMutations} from './parseMutations.js';
import {loadStoredResults} from './push.service.js';
import {ShopWriter} from './shopWriter.js';

const INACTIVE_PUSH_LIMIT: RateLimit = {
  name: 'inactivePush',
  maxCount: 100,
  windowSeconds: 86_400,
};

/** Stores a deactivated member's mutations as rejected, with their content. It returns nothing of the shop's. */
export async function storeInactiveMutations(
  {database, notifier}: ServerContext,
  session: Session,
  request: PushRequest,
): Promise<void> {
  await consumeRateLimit(database, INACTIVE_PUSH_LIMIT, session.userId);
  const parsedById = new Map(
    parseMutations(session, request.mutations).map(parsed => [
      parsed.id,
      parsed,
    ]),
  );
  const error = new ApiError(
    'memberInactive',
    `member ${session.userId} is inactive`,
  );
  await database.transaction(async transaction => {
    const writer = await ShopWriter.lockShop(transaction, session.shopId);
    const storedResults = await loadStoredResults(writer, [
      ...parsedById.keys(),
    ]);
    for (const [id, parsed] of parsedById) {
      if (!storedResults.has(id)) {
        const logEntry = parsed.mutation
          ? createRejectedLogEntry(session, parsed.mutation, error)
          : parsed.rejection;
        writer.appendMutation(logEntry, []);
      }
    }
    await writer.flush();
  });
  notifier.notifyChanges(session.shopId);
}
