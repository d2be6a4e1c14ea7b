import type {Knex} from 'knex';
import {ApiError} from '../../errors.js';

export const INITIAL_CURSOR = '0';

export function formatCursor(mutation: {sequence: number; id: string}): string {
  return `${mutation.sequence}_${mutation.id}`;
}

/**
 * Returns the sequence number in `cursor`. Throws `cursorMismatch` when the log does not hold the cursor's mutation at
 * that number, which happens after the database is restored from an older dump.
 */
export async function verifyCursor(
  database: Knex,
  shopId: string,
  cursor = INITIAL_CURSOR,
): Promise<number> {
  const sequence = Number(cursor.split('_')[0]);
  if (sequence > 0) {
    const mutation = await database('mutation')
      .where({shopId, sequence})
      .first('id', 'sequence');
    if (!mutation || formatCursor(mutation) !== cursor) {
      throw new ApiError(
        'cursorMismatch',
        `cursor ${cursor} is not in the shop's mutation log`,
      );
    }
  }
  return sequence;
}
