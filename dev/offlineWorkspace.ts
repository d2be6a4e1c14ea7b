import {v7 as createId} from 'uuid';
import type {NewRecord} from '../src/database/entities';
import {LocalDatabase} from '../src/database/localDatabase';
import {memberTable, shopTable} from '../src/database/schema/shop';
import type {Session} from '../src/domain/session';
import type {SqliteDriver} from '../src/platform/sqlite';
import {
  type Workspace,
  createWorkspace,
  getDatabaseFileName,
} from '../src/services/workspace';
import {createNodeSqliteDriver} from './nodeSqlite';

interface OfflineWorkspaceOptions {
  shop?: Partial<NewRecord<'shop'>>;
  sqlite?: SqliteDriver;
  getDeviceTime?(): number;
}

/** Returns an owner's workspace on an empty shop that no server knows, for service tests and benchmarks. */
export async function createOfflineWorkspace({
  shop,
  sqlite = createNodeSqliteDriver(),
  getDeviceTime = Date.now,
}: OfflineWorkspaceOptions = {}): Promise<Workspace> {
  const session: Session = {
    userId: createId(),
    shopId: createId(),
    role: 'owner',
    deviceId: createId(),
    deviceCode: 'A1',
  };
  const database = await LocalDatabase.open(
    await sqlite.openConnection(getDatabaseFileName(session)),
  );
  await database.write(async ({db}) => {
    await db.insert(shopTable).values({
      name: 'Test Fabrics',
      currency: 'CNY',
      timeZone: 'Asia/Shanghai',
      createdAt: getDeviceTime(),
      ...shop,
      id: session.shopId,
    });
    await db
      .insert(memberTable)
      .values({id: session.userId, name: 'Mei', role: session.role});
  });
  return createWorkspace(database, session, getDeviceTime);
}
