import {eq} from 'drizzle-orm';
import type {ApiRequest, Tokens} from '../models';
import {ApiClient} from '../src/api/client';
import {createSyncServer} from '../src/api/syncServer';
import {LocalDatabase} from '../src/database/localDatabase';
import {outboxTable} from '../src/database/schema/local';
import type {Role} from '../src/domain/enums';
import {
  type Workspace,
  createWorkspace,
  getDatabaseFileName,
} from '../src/services/workspace';
import {pullChanges} from '../src/sync/pull';
import {pushOutbox} from '../src/sync/push';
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

async function createPhone(
  apiUrl: string,
  account: Account,
  requestTokens: (client: ApiClient) => Promise<Tokens>,
): Promise<HeadlessPhone> {
  const client = new ApiClient({
    apiUrl,
    tokenStorage: new FakeTokenStorage(),
    connectivity: new FakeConnectivity(),
  });
  await client.setTokens(await requestTokens(client));
  const session = client.getSession();
  if (!session) {
    throw new Error(`signing in as ${account.login} returned no session`);
  }
  const database = await LocalDatabase.open(
    await createNodeSqliteDriver().openConnection(getDatabaseFileName(session)),
  );
  const workspace = createWorkspace(database, session, Date.now);
  const syncServer = createSyncServer(client);
  const phone: HeadlessPhone = {
    ...workspace,
    account,
    client,
    async syncAllowingRejections() {
      await pushOutbox(workspace, syncServer);
      await pullChanges(workspace, syncServer);
    },
    async syncChanges() {
      await phone.syncAllowingRejections();
      await assertNoRejections(workspace);
    },
  };
  await phone.syncChanges();
  return phone;
}

export function signUpPhone(
  apiUrl: string,
  account: Account,
  shop: ApiRequest<'signUp'>['shop'],
): Promise<HeadlessPhone> {
  return createPhone(apiUrl, account, client =>
    client.requestJson('post', '/auth/signup', {body: {...account, shop}}),
  );
}

export function signInPhone(
  apiUrl: string,
  account: Account,
): Promise<HeadlessPhone> {
  return createPhone(apiUrl, account, client =>
    client.requestJson('post', '/auth/login', {body: account}),
  );
}

export async function invitePhone(
  owner: HeadlessPhone,
  role: Role,
  account: Account,
): Promise<HeadlessPhone> {
  const {code} = await owner.client.requestJson('post', '/auth/invite', {
    body: {login: account.login, role},
  });
  return createPhone(owner.client.apiUrl, account, client =>
    client.requestJson('post', '/auth/signup', {
      body: {...account, inviteCode: code},
    }),
  );
}
