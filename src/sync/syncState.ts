import {inArray} from 'drizzle-orm';
import {defineLocalValue} from '../database/localState';
import {
  UNACCEPTED_STATES,
  UNSENT_STATES,
  outboxTable,
} from '../database/schema/local';
import type {Reader, Transaction} from '../database/transaction';
import type {Role} from '../domain/enums';
import type {Session} from '../domain/session';

export interface PullState {
  /** Absent before the first page. */
  cursor?: string;
  /** A position of the server's log, past `cursor`, that this phone relies on. The next push verifies it. */
  checkpoint?: string;
  /** The role by which the server filtered the stored records. */
  role?: Role;
  /** Whether a pull has reached the end of the shop's log. */
  isComplete: boolean;
  /** Whether pulled rows replace the stored append-only rows, which lack the fields that an upgrade added. */
  isOverwriting?: boolean;
}

export const pullState = defineLocalValue<PullState>('pull', {
  isComplete: false,
});

export async function updatePullState(
  transaction: Transaction,
  update: Partial<PullState>,
): Promise<void> {
  await pullState.write(transaction, {
    ...(await pullState.read(transaction)),
    ...update,
  });
}

/** Whether the screens of `session` would show complete figures. */
export function isRestoredFor(state: PullState, session: Session): boolean {
  return state.isComplete && state.role === session.role;
}

export interface OutboxCounts {
  pendingCount: number;
  rejectedCount: number;
}

export function countUnsentEntries({db}: Reader): Promise<number> {
  return db.$count(outboxTable, inArray(outboxTable.state, UNSENT_STATES));
}

export async function getOutboxCounts(reader: Reader): Promise<OutboxCounts> {
  return {
    pendingCount: await countUnsentEntries(reader),
    rejectedCount: await reader.db.$count(
      outboxTable,
      inArray(outboxTable.state, UNACCEPTED_STATES),
    ),
  };
}
