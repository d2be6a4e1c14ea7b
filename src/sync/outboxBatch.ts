import {and, gt, inArray} from 'drizzle-orm';
import type {Mutation} from '../../models';
import {
  MAX_MUTATION_CHANGES,
  MAX_MUTATION_JSON_LENGTH,
} from '../database/commitMutation';
import type {LocalDatabase} from '../database/localDatabase';
import {
  type OutboxEntry,
  QUEUED_STATES,
  outboxTable,
} from '../database/schema/local';

const MAX_PUSH_MUTATIONS = 500;

/** Returns the oldest queued entries after `previousBatch` that fit in one push. */
export async function readNextBatch(
  database: LocalDatabase,
  previousBatch: OutboxEntry[] = [],
): Promise<OutboxEntry[]> {
  const entries = await database.read(({db}) =>
    db
      .select()
      .from(outboxTable)
      .where(
        inArray(
          outboxTable.sequence,
          // Sorting the sequence numbers alone leaves the content of the later entries unread.
          db
            .select({sequence: outboxTable.sequence})
            .from(outboxTable)
            .where(
              and(
                inArray(outboxTable.state, QUEUED_STATES),
                gt(outboxTable.sequence, previousBatch.at(-1)?.sequence ?? 0),
              ),
            ),
        ),
      )
      .orderBy(outboxTable.sequence)
      .limit(MAX_PUSH_MUTATIONS),
  );
  let changeCount = 0;
  let jsonLength = 0;
  const overflowIndex = entries.findIndex(({changes}) => {
    changeCount += changes.length;
    jsonLength += JSON.stringify(changes).length;
    return (
      changeCount > MAX_MUTATION_CHANGES ||
      jsonLength > MAX_MUTATION_JSON_LENGTH
    );
  });
  return overflowIndex === -1
    ? entries
    : entries.slice(0, Math.max(1, overflowIndex));
}

export function buildMutation(entry: OutboxEntry): Mutation {
  const {id, action, timestamp, changes, state} = entry;
  return {
    id,
    action,
    timestamp,
    changes,
    isReplay: state === 'replaying' || undefined,
  };
}
