import type {ApiClient} from '../api/client';
import type {SyncServer} from '../api/syncServer';
import type {Files} from '../platform/files';
import type {Workspace} from '../services/workspace';

export interface PullProgress {
  /** Whether the phone holds all of the shop's records. Until then the figures would be partial. */
  isRestored: boolean;
  /** The pulled share of the shop's log, from 0 to 1. */
  pulledRatio: number;
}

export interface SyncContext {
  workspace: Workspace;
  server: SyncServer;
  client: ApiClient;
  files: Files;
  onProgress?(progress: PullProgress): void;
}
