import type {Dispatch} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {shallowEqual} from 'react-redux';
import {ApiClient} from '../api/client';
import type {RemoteServices} from '../api/remoteServices';
import {LocalDatabase} from '../database/localDatabase';
import {defineLocalValue} from '../database/localState';
import {AppError, describeError, isErrorDescription} from '../domain/errors';
import type {Session} from '../domain/session';
import {
  type Workspace,
  createWorkspace,
  getDatabaseFileName,
} from '../services/workspace';
import {getMediaDirectory} from '../sync/media';
import {INITIAL_SYNC_STATUS, SyncEngine} from '../sync/syncEngine';
import {setAuthState} from './auth/authSlice';
import type {Dependencies} from './dependencies';
import {buildTableTags, localApi} from './localApi';
import {setSyncStatus} from './sync/syncSlice';

interface OpenSession {
  workspace: Workspace;
  syncEngine: SyncEngine;
}

const signedInDeviceId = defineLocalValue('deviceId', '');

/** Holds what lives outside Redux: the API client, and the signed-in user's database and sync engine. */
export class Runtime {
  readonly dependencies: Dependencies;
  readonly client: ApiClient;
  readonly remote: RemoteServices;
  private readonly dispatch: Dispatch;
  private readonly sessionMutex = new Mutex();
  private current: OpenSession | null = null;
  private isStopped = false;

  constructor(dependencies: Dependencies, dispatch: Dispatch) {
    this.dependencies = dependencies;
    this.dispatch = dispatch;
    this.client = new ApiClient(dependencies);
    this.remote = dependencies.createRemoteServices(this.client);
    this.client.addSessionListener(() =>
      this.runTransition(() => this.applySession({isResumed: false})),
    );
  }

  start(): Promise<void> {
    this.isStopped = false;
    return this.runTransition(async () => {
      await this.client.loadStoredTokens();
      await this.applySession({isResumed: true});
    });
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.runTransition(() => this.closeSession());
  }

  /** Signs out, and deletes the database and the media of `session` from the phone. */
  async deleteLocalData(session: Session): Promise<void> {
    const {sqlite, capabilities} = this.dependencies;
    await this.client.setTokens(null);
    await this.runTransition(async () => {
      await (
        await sqlite.openConnection(getDatabaseFileName(session))
      ).deleteFile();
      await capabilities.files.deleteDirectory(getMediaDirectory(session));
    });
  }

  getWorkspace(): Workspace {
    return this.requireSession().workspace;
  }

  getSyncEngine(): SyncEngine {
    return this.requireSession().syncEngine;
  }

  reportIfUnexpected(error: unknown): void {
    if (!isErrorDescription(error)) {
      this.dependencies.capabilities.crashReporter.reportError(error);
    }
  }

  private requireSession(): OpenSession {
    if (!this.current) {
      throw new AppError('unauthenticated');
    }
    return this.current;
  }

  private runTransition(transition: () => Promise<void>): Promise<void> {
    return this.sessionMutex.runExclusive(transition).catch(error => {
      this.reportIfUnexpected(error);
      this.dispatch(
        setAuthState({status: 'failed', error: describeError(error)}),
      );
    });
  }

  private async applySession({isResumed}: {isResumed: boolean}): Promise<void> {
    const session = this.client.getSession();
    if (
      this.isStopped ||
      (session && shallowEqual(session, this.current?.workspace.session))
    ) {
      return;
    }
    this.dispatch(setAuthState({status: session ? 'opening' : 'signedOut'}));
    await this.closeSession();
    if (!session) {
      return;
    }
    const database = await LocalDatabase.open(
      await this.dependencies.sqlite.openConnection(
        getDatabaseFileName(session),
      ),
    );
    // The iOS keychain outlives a reinstall. Reusing its device code with a new database would repeat document numbers.
    if (
      isResumed &&
      (await database.read(signedInDeviceId.read)) !== session.deviceId
    ) {
      await database.close();
      await this.client.setTokens(null);
      return;
    }
    await database.write(transaction =>
      signedInDeviceId.write(transaction, session.deviceId),
    );
    await this.openSession(session, database);
  }

  private async openSession(
    session: Session,
    database: LocalDatabase,
  ): Promise<void> {
    const workspace = createWorkspace(database, session, Date.now);
    const syncEngine = new SyncEngine({
      workspace,
      server: this.remote.syncServer,
      client: this.client,
      files: this.dependencies.capabilities.files,
      connectivity: this.dependencies.connectivity,
      onStatusChange: status => this.dispatch(setSyncStatus(status)),
      onUnexpectedError: error => this.reportIfUnexpected(error),
    });
    database.subscribe(writtenTables =>
      this.dispatch(
        localApi.util.invalidateTags(buildTableTags(writtenTables)),
      ),
    );
    this.current = {workspace, syncEngine};
    await syncEngine.start();
    this.dispatch(setAuthState({status: 'signedIn', session}));
  }

  private async closeSession(): Promise<void> {
    const closingSession = this.current;
    this.current = null;
    closingSession?.syncEngine.stop();
    this.dispatch(setSyncStatus(INITIAL_SYNC_STATUS));
    await closingSession?.workspace.database.close();
    this.dispatch(localApi.util.resetApiState());
  }
}
