import {eq} from 'drizzle-orm';
import type {ApiRequest, Tokens} from '../models';
import {ApiClient} from '../src/api/client';
import {type SyncServer, createSyncServer} from '../src/api/syncServer';
import {LocalDatabase} from '../src/database/localDatabase';
import {outboxTable} from '../src/database/schema/local';
import type {Role} from '../src/domain/enums';
import {AppError} from '../src/domain/errors';
import type {Session} from '../src/domain/session';
import type {SqliteDriver} from '../src/platform/sqlite';
import {
  type Workspace,
  createWorkspace,
  getDatabaseFileName,
} from '../src/services/workspace';
import {pushAsInactiveMember} from '../src/sync/inactivePush';
import {runSync} from '../src/sync/runSync';
import type {SyncContext} from '../src/sync/syncContext';
import {FakeFiles} from './fakes/capabilities/files';
import {FakeConnectivity} from './fakes/connectivity';
import {FakeTokenStorage} from './fakes/tokenStorage';
import {createNodeSqliteDriver} from './nodeSqlite';

export interface Account {
  login: string;
  password: string;
  name: string;
}

/** The real services and sync without screens. It syncs only when told to. */
export interface HeadlessPhone extends Workspace {
  account: Account;
  client: ApiClient;
  /** Pushes and pulls. Rejected mutations stay in the outbox. */
  syncAllowingRejections(): Promise<void>;
  /** Pushes and pulls, and throws if the outbox holds a rejected mutation. */
  syncChanges(): Promise<void>;
  getSyncContext(): SyncContext;
  /** Closes and reopens the database, which `PhoneOptions.sqlite` must keep in a file. */
  restartApp(): Promise<void>;
}

export interface PhoneOptions {
  sqlite?: SqliteDriver;
  getDeviceTime?(): number;
  /** Puts a stand-in, such as an unreliable network, between the phone and the server. */
  wrapServer?(server: SyncServer): SyncServer;
}

async function assertNoRejections({database}: Workspace): Promise<void> {
  const entries = await database.read(({db}) =>
    db.select().from(outboxTable).where(eq(outboxTable.state, 'rejected')),
  );
  if (entries.length > 0) {
    throw new Error(
      entries
        .map(
          ({action, error}) =>
            `the server rejected ${action}: ${error?.message}`,
        )
        .join('\n'),
    );
  }
}

function requireSession(client: ApiClient): Session {
  const session = client.getSession();
  if (!session) {
    throw new AppError('unauthenticated');
  }
  return session;
}

async function createPhone(
  apiUrl: string,
  account: Account,
  requestTokens: (client: ApiClient) => Promise<Tokens>,
  {
    sqlite = createNodeSqliteDriver(),
    getDeviceTime = Date.now,
    wrapServer = server => server,
  }: PhoneOptions = {},
): Promise<HeadlessPhone> {
  const client = new ApiClient({
    apiUrl,
    tokenStorage: new FakeTokenStorage(),
    connectivity: new FakeConnectivity(),
  });
  await client.setTokens(await requestTokens(client));
  const fileName = getDatabaseFileName(requireSession(client));
  const openDatabase = async (): Promise<LocalDatabase> =>
    LocalDatabase.open(await sqlite.openConnection(fileName));
  const buildWorkspace = (database: LocalDatabase): Workspace =>
    createWorkspace(database, requireSession(client), getDeviceTime);
  const server = wrapServer(createSyncServer(client));
  const files = new FakeFiles();
  const phone: HeadlessPhone = {
    ...buildWorkspace(await openDatabase()),
    account,
    client,
    getSyncContext: () => ({workspace: phone, server, client, files}),
    async syncAllowingRejections() {
      await runSync(phone.getSyncContext());
      Object.assign(phone, buildWorkspace(phone.database));
    },
    async syncChanges() {
      await phone.syncAllowingRejections();
      await assertNoRejections(phone);
    },
    async restartApp() {
      await phone.database.close();
      Object.assign(phone, buildWorkspace(await openDatabase()));
    },
  };
  client.onRefreshRefused = () => pushAsInactiveMember(phone.database, client);
  await phone.syncChanges();
  return phone;
}

export function signUpPhone(
  apiUrl: string,
  account: Account,
  shop: ApiRequest<'signUp'>['shop'],
  options?: PhoneOptions,
): Promise<HeadlessPhone> {
  return createPhone(
    apiUrl,
    account,
    client =>
      client.requestJson('post', '/auth/signup', {body: {...account, shop}}),
    options,
  );
}

export function signInPhone(
  apiUrl: string,
  account: Account,
  options?: PhoneOptions,
): Promise<HeadlessPhone> {
  return createPhone(
    apiUrl,
    account,
    client => client.requestJson('post', '/auth/login', {body: account}),
    options,
  );
}

export async function invitePhone(
  owner: HeadlessPhone,
  role: Role,
  account: Account,
  options?: PhoneOptions,
): Promise<HeadlessPhone> {
  const {code} = await owner.client.requestJson('post', '/auth/invite', {
    body: {login: account.login, role},
  });
  return createPhone(
    owner.client.apiUrl,
    account,
    client =>
      client.requestJson('post', '/auth/signup', {
        body: {...account, inviteCode: code},
      }),
    options,
  );
}
