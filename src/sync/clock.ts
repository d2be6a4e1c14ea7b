import {gt} from 'drizzle-orm';
import {outboxTable} from '../database/schema/local';
import type {Transaction} from '../database/transaction';
import {clockState} from '../services/workspace';

/** The server's time during a request, and the device's time before and after it. */
export interface ClockSample {
  sentAt: number;
  serverTime: number;
  receivedAt: number;
}

/** A burst of commands runs this far ahead at most, because each takes a new millisecond. */
const MAX_TIMESTAMP_LEAD_MS = 1000;

/** Moves the offset as little as `sample` requires, so a slow response does not disturb a correct one. */
export async function correctClock(
  transaction: Transaction,
  {sentAt, serverTime, receivedAt}: ClockSample,
): Promise<void> {
  const clock = await clockState.read(transaction);
  const offsetMs = Math.max(
    serverTime - receivedAt,
    Math.min(clock.offsetMs, serverTime - sentAt),
  );
  const now = receivedAt + offsetMs;
  if (clock.lastTimestamp > now + MAX_TIMESTAMP_LEAD_MS) {
    // Sent or replayed later, a future timestamp would win over the edits that follow it.
    await transaction.db
      .update(outboxTable)
      .set({timestamp: now})
      .where(gt(outboxTable.timestamp, now));
    await clockState.write(transaction, {offsetMs, lastTimestamp: now});
  } else if (offsetMs !== clock.offsetMs) {
    await clockState.write(transaction, {...clock, offsetMs});
  }
}
