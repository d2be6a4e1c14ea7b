import type {ApiResponse} from '../../models';
import {refreshCaches} from '../database/caches';
import {deferIndexes} from '../database/deferredIndexes';
import type {Transaction} from '../database/transaction';
import {applyServerRecords} from './applyServerRecords';
import {type ClockSample, correctClock} from './clock';
import type {PushOutcome} from './push';
import {recreateDatabase} from './roleChange';
import {settlePush} from './settlePush';
import type {SyncContext} from './syncContext';
import {type PullState, isRestoredFor, pullState} from './syncState';

type Page = ApiResponse<'pullRecords'> & ClockSample;

async function fetchPage(
  {workspace, server}: SyncContext,
  cursor: string | undefined,
): Promise<Page> {
  const sentAt = workspace.getDeviceTime();
  const response = await server.pullRecords(cursor);
  return {...response, sentAt, receivedAt: workspace.getDeviceTime()};
}

async function storePage(
  transaction: Transaction,
  page: Page,
): Promise<PullState> {
  const {cursor, role} = page;
  const state = await pullState.read(transaction);
  const nextState = page.hasMore
    ? {...state, cursor, role}
    : {cursor, role, isComplete: true};
  await applyServerRecords(transaction, page.records, state);
  await pullState.write(transaction, nextState);
  await correctClock(transaction, page);
  // No screen reads during a restore, so the indexes and the caches are built once, with the last page.
  if (nextState.isComplete) {
    await refreshCaches(transaction);
  } else {
    await deferIndexes(transaction.connection);
  }
  return nextState;
}

/**
 * Pulls until the server has no more. Each page commits with its cursor, so an interrupted pull resumes.
 *
 * `outcome` commits with a page that holds everything since the push. The server's rows in it carry the versions of other
 * phones' work, and a lock must never be taken on work that this phone has not received. Returns false when the push has
 * to be repeated.
 */
export async function pullChanges(
  context: SyncContext,
  outcome: PushOutcome,
): Promise<boolean> {
  const {database, session} = context.workspace;
  let state = await database.read(pullState.read);
  let request: Promise<Page> | null = fetchPage(context, state.cursor);
  let isSettled = outcome.responses.length === 0;
  for (let isFirstPage = true; request; isFirstPage = false) {
    const page: Page = await request;
    if (state.role && state.role !== page.role) {
      await recreateDatabase(context, outcome, page.role);
      return false;
    }
    // The next page downloads while this one is stored. Its failure is thrown when it is awaited.
    request = page.hasMore ? fetchPage(context, page.cursor) : null;
    request?.catch(() => {});
    state = await database.write(async transaction => {
      if (!isSettled && isFirstPage && !page.hasMore) {
        isSettled = await settlePush(transaction, outcome);
      }
      return storePage(transaction, page);
    });
    context.onProgress?.({
      isRestored: isRestoredFor(state, session),
      pulledRatio: page.progress,
    });
  }
  return isSettled;
}
