import {ApiError} from '../../errors.js';
import type {Mutation} from '../../schemas/sync.js';
import type {LogEntry, RecordKey, ShopWriter} from './shopWriter.js';

/** Adds to a conflict, as `winner`, the logged mutation that locked the record, or else the one that last wrote it. */
export async function explainConflict(
  writer: ShopWriter,
  error: ApiError,
): Promise<ApiError> {
  const {entity, id} = (error.details ?? {}) as Partial<RecordKey>;
  const record =
    error.code === 'conflict' && entity && id && writer.getRecord(entity, id);
  if (!record) {
    return error;
  }
  await writer.flush();
  const winner = await writer
    .transaction('mutation')
    .where({shopId: writer.shopId})
    .where(record.version ? {id: record.version} : {sequence: record.sequence})
    .first('action', 'userId', 'deviceCode', 'occurredAt');
  return new ApiError(error.code, error.message, {...error.details, winner});
}

/** Whether a replayed `mutation` failed for lack of a record or a version that another phone may yet replay. */
export async function awaitsOtherReplay(
  writer: ShopWriter,
  mutation: Mutation,
  {error}: LogEntry,
): Promise<boolean> {
  if (error?.code !== 'conflict') {
    return error?.code === 'missingReference';
  }
  const expectedVersion = mutation.changes.find(
    ({entity, id}) =>
      entity === error.details?.entity && id === error.details.id,
  )?.expectedVersion;
  if (!expectedVersion) {
    return false;
  }
  await writer.flush();
  return !(await writer
    .transaction('mutation')
    .where({shopId: writer.shopId, id: expectedVersion})
    .first('id'));
}
