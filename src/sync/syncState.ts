import {count, inArray} from 'drizzle-orm';
import {defineLocalValue} from '../database/localState';
import {outboxTable} from '../database/schema/local';
import type {Reader} from '../database/transaction';

export interface PullState {
  /** Absent before the first page. */
  cursor?: string;
  /** Whether a pull has reached the end of the shop's log. Until then the figures would be partial. */
  isRestored: boolean;
}

export const pullState = defineLocalValue<PullState>('pull', {
  isRestored: false,
});

export interface OutboxCounts {
  pendingCount: number;
  rejectedCount: number;
}

export async function getOutboxCounts({db}: Reader): Promise<OutboxCounts> {
  const rows = await db
    .select({state: outboxTable.state, rowCount: count()})
    .from(outboxTable)
    .where(inArray(outboxTable.state, ['pending', 'rejected']))
    .groupBy(outboxTable.state);
  const getCount = (state: string): number =>
    rows.find(row => row.state === state)?.rowCount ?? 0;
  return {
    pendingCount: getCount('pending'),
    rejectedCount: getCount('rejected'),
  };
}
