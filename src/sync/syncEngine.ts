import {Mutex} from 'async-mutex';
import type {ChangeSubscription} from '../api/syncServer';
import {type ErrorCode, describeError} from '../domain/errors';
import type {Connectivity} from '../platform/connectivity';
import {pushAsInactiveMember} from './inactivePush';
import {runRestore, runSync} from './runSync';
import type {PullProgress, SyncContext} from './syncContext';
import {countUnsentEntries, isRestoredFor, pullState} from './syncState';

export interface SyncStatus extends PullProgress {
  isSyncing: boolean;
  /** Why the last run failed. Null after a successful run. */
  errorCode: ErrorCode | null;
}

export interface SyncEngineOptions extends Omit<SyncContext, 'onProgress'> {
  connectivity: Connectivity;
  onStatusChange(status: SyncStatus): void;
  onUnexpectedError(error: unknown): void;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  errorCode: null,
  isRestored: false,
  pulledRatio: 0,
};

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff. `jitter`, from 0 to 1, keeps a market's phones from retrying together. */
export function calculateRetryDelay(
  failureCount: number,
  jitter: number,
): number {
  return (
    Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount) *
    (0.5 + jitter / 2)
  );
}

/** Decides when to sync: after a commit, a server notification or a network change, and again after a failure. */
export class SyncEngine {
  private readonly options: SyncEngineOptions;
  private readonly runMutex = new Mutex();
  private status = INITIAL_SYNC_STATUS;
  private failureCount = 0;
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private queuedRun: Promise<void> | null = null;
  private serverSubscription: ChangeSubscription | null = null;
  private unsubscribeCallbacks: (() => void)[] = [];

  constructor(options: SyncEngineOptions) {
    this.options = options;
  }

  async start(): Promise<void> {
    const {
      workspace: {database, session},
      server,
      client,
      connectivity,
    } = this.options;
    this.updateStatus({
      isRestored: isRestoredFor(await database.read(pullState.read), session),
    });
    client.onRefreshRefused = () => pushAsInactiveMember(database, client);
    this.serverSubscription = server.subscribeToChanges(() =>
      this.requestSync(),
    );
    this.unsubscribeCallbacks = [
      connectivity.subscribe(() => this.requestSync()),
      database.subscribe(writtenTables => {
        if (writtenTables.includes('outbox')) {
          this.requestSyncIfPending().catch(this.options.onUnexpectedError);
        }
      }),
    ];
    this.requestSync();
  }

  /** A run in progress is abandoned. Its mutations stay pending, and pushing them again is idempotent. */
  stop(): void {
    this.isStopped = true;
    this.options.client.onRefreshRefused = undefined;
    clearTimeout(this.retryTimer);
    this.serverSubscription?.close();
    this.unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
  }

  /** Syncs in the background. A failure shows in the status and schedules a retry. */
  requestSync(): void {
    this.syncNow().catch(() => {});
  }

  /** Settles after a run that starts after this call. Calls during a run share the next one. */
  syncNow(): Promise<void> {
    this.queuedRun ??= this.runMutex.runExclusive(() => {
      this.queuedRun = null;
      return this.runOperation(runSync);
    });
    return this.queuedRun;
  }

  /** Sends the outbox, and pulls the whole shop again. If it is interrupted, the next run continues it. */
  restoreRecords(): Promise<void> {
    return this.runMutex.runExclusive(() => this.runOperation(runRestore));
  }

  private async requestSyncIfPending(): Promise<void> {
    if ((await this.options.workspace.database.read(countUnsentEntries)) > 0) {
      this.requestSync();
    }
  }

  private async runOperation(
    operation: (context: SyncContext) => Promise<void>,
  ): Promise<void> {
    if (this.isStopped) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.updateStatus({isSyncing: true});
    try {
      await operation({
        ...this.options,
        onProgress: progress => this.updateStatus(progress),
      });
    } catch (error) {
      this.handleFailure(error);
      throw error;
    }
    this.failureCount = 0;
    this.updateStatus({isSyncing: false, errorCode: null});
    if (!this.isStopped) {
      this.serverSubscription?.reconnect();
    }
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    const {code} = describeError(error);
    if (code === 'unexpected') {
      this.options.onUnexpectedError(error);
    }
    this.updateStatus({isSyncing: false, errorCode: code});
    this.retryTimer = setTimeout(
      () => this.requestSync(),
      calculateRetryDelay(this.failureCount++, Math.random()),
    );
  }

  private updateStatus(update: Partial<SyncStatus>): void {
    this.status = {...this.status, ...update};
    if (!this.isStopped) {
      this.options.onStatusChange(this.status);
    }
  }
}
