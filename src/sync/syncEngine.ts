import type {ChangeSubscription, SyncServer} from '../api/syncServer';
import {type ErrorCode, describeError} from '../domain/errors';
import type {Connectivity} from '../platform/connectivity';
import type {Workspace} from '../services/workspace';
import {pullChanges} from './pull';
import {pushOutbox} from './push';
import {getOutboxCounts, pullState} from './syncState';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last run failed. Null after a successful run. */
  errorCode: ErrorCode | null;
  isRestored: boolean;
  pulledRecordCount: number;
}

export interface SyncEngineOptions {
  workspace: Workspace;
  server: SyncServer;
  connectivity: Connectivity;
  onStatusChange(status: SyncStatus): void;
  onUnexpectedError(error: unknown): void;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  errorCode: null,
  isRestored: false,
  pulledRecordCount: 0,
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
  private status = INITIAL_SYNC_STATUS;
  private failureCount = 0;
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private serverSubscription: ChangeSubscription | null = null;
  private unsubscribeCallbacks: (() => void)[] = [];

  constructor(options: SyncEngineOptions) {
    this.options = options;
  }

  async start(): Promise<void> {
    const {
      workspace: {database},
      server,
      connectivity,
    } = this.options;
    this.updateStatus({
      isRestored: (await database.read(pullState.read)).isRestored,
    });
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
    if (!this.queuedRun) {
      this.queuedRun = this.lastRun.then(() => {
        this.queuedRun = null;
        return this.runSync();
      });
      this.lastRun = this.queuedRun.catch(() => {});
    }
    return this.queuedRun;
  }

  private async requestSyncIfPending(): Promise<void> {
    const {pendingCount} =
      await this.options.workspace.database.read(getOutboxCounts);
    if (pendingCount > 0) {
      this.requestSync();
    }
  }

  private async runSync(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const {workspace, server} = this.options;
    clearTimeout(this.retryTimer);
    this.updateStatus({isSyncing: true});
    try {
      await pushOutbox(workspace, server);
      await pullChanges(workspace, server, recordCount =>
        this.updateStatus({
          pulledRecordCount: this.status.pulledRecordCount + recordCount,
        }),
      );
    } catch (error) {
      this.handleFailure(error);
      throw error;
    }
    this.failureCount = 0;
    this.updateStatus({isSyncing: false, errorCode: null, isRestored: true});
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
