import type {SyncServer} from '../api/syncServer';
import {refreshCaches} from '../database/caches';
import type {Workspace} from '../services/workspace';
import {sumBy} from '../utils/collections';
import {applyServerRecords} from './applyServerRecords';
import {pullState} from './syncState';

/** Pulls until the server has no more. Each page commits with its cursor, so an interrupted pull resumes. */
export async function pullChanges(
  {database}: Workspace,
  server: SyncServer,
  onPageStored?: (recordCount: number) => void,
): Promise<void> {
  let state = await database.read(pullState.read);
  for (let hasMore = true; hasMore;) {
    const page = await server.pullRecords(state.cursor);
    hasMore = page.hasMore;
    const nextState = {
      cursor: page.cursor,
      isRestored: state.isRestored || !hasMore,
    };
    await database.write(async transaction => {
      await applyServerRecords(transaction, page.records);
      await pullState.write(transaction, nextState);
      // No screen reads the caches during a restore, so they are computed once, with the last page.
      if (nextState.isRestored) {
        await refreshCaches(transaction);
      }
    });
    state = nextState;
    onPageStored?.(
      sumBy(Object.values(page.records), records => records.length),
    );
  }
}
