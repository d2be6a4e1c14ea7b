// Reads and writes move values as raw rows: a rebuild handles every stock move of the shop.
import {sql} from 'drizzle-orm';
import type {DocumentType} from '../../domain/enums';
import type {Money, Quantity} from '../../domain/numbers';
import type {Reader, Transaction} from '../transaction';

/** Joins `move_value` to `stock_move` by its primary key. */
export const IS_VALUE_OF_MOVE = sql`move_value.batch_id = stock_move.batch_id and move_value.move_id = stock_move.id`;

/** A reversal's id is derived, so the winner of a conflict can replace a move by one with the same id and another date. */
const IS_CURRENT_VALUE = `move_value.batch_id = move.batch_id and move_value.move_id = move.id
  and move_value.business_date = move.business_date and move_value.quantity = move.quantity
  and move_value.document_id = move.document_id and move_value.line_id is move.line_id`;

export interface StoredMove {
  id: string;
  batchId: string;
  quantity: Quantity;
  documentType: DocumentType;
  documentId: string;
  /** The line that a sales return names, else the move's own line, else its document. */
  issueKey: string;
  /** Null until the move is valued. */
  storedValue: Money | null;
}

/** Lists the moves of `batchIds`, each batch's in the order that they occurred. */
export async function listStoredMoves(
  {connection}: Reader,
  batchIds: string[],
): Promise<StoredMove[]> {
  const rows = await connection.execute(
    `select move.id, move.batch_id, move.quantity, move.document_type, move.document_id,
      coalesce(return_line.source_line_id, move.line_id, move.document_id), move_value.value
    from stock_move move
    left join return_line on move.document_type = 'salesReturn' and return_line.id = move.line_id
    left join move_value on ${IS_CURRENT_VALUE}
    where move.batch_id in (select value from json_each(?))
    order by move.batch_id, move.occurred_at, move.id`,
    [JSON.stringify(batchIds)],
  );
  return rows.map(
    ([
      id,
      batchId,
      quantity,
      documentType,
      documentId,
      issueKey,
      storedValue,
    ]) =>
      ({
        id,
        batchId,
        quantity,
        documentType,
        documentId,
        issueKey,
        storedValue,
      }) as StoredMove,
  );
}

export async function writeMoveValues(
  {connection}: Transaction,
  moveValues: [moveId: string, value: Money][],
): Promise<void> {
  if (moveValues.length === 0) {
    return;
  }
  await connection.execute(
    `insert into move_value (move_id, batch_id, product_id, document_type, document_id, line_id, business_date, quantity, value)
    select move.id, batch_id, product_id, document_type, document_id, line_id, business_date, quantity, changed.value ->> 1
    from json_each(?) changed cross join stock_move move
    where move.id = changed.value ->> 0
    on conflict do update set value = excluded.value`,
    [JSON.stringify(moveValues)],
  );
}

/** Deletes the values of the moves that a rejection removed or replaced. Returns the ids of their documents. */
export async function deleteOrphanedValues(
  {connection}: Transaction,
  batchIds: string[],
  existingMoves: StoredMove[],
): Promise<string[]> {
  const [[valueCount]] = await connection.execute(
    'select count(*) from move_value where batch_id in (select value from json_each(?))',
    [JSON.stringify(batchIds)],
  );
  if (
    valueCount ===
    existingMoves.filter(move => move.storedValue !== null).length
  ) {
    return [];
  }
  const rows = await connection.execute(
    `delete from move_value
    where batch_id in (select value from json_each(?))
      and not exists (select 1 from stock_move move where ${IS_CURRENT_VALUE})
    returning document_id`,
    [JSON.stringify(batchIds)],
  );
  return rows.map(([documentId]) => String(documentId));
}
