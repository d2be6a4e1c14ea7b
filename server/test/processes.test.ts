import request from 'supertest';
import {describe, expect, it, vi} from 'vitest';
import {buildProductChange} from './support/changes.js';
import {
  PROCESS_TEST_OPTIONS,
  createTestDatabase,
  startServerProcess,
} from './support/serverProcess.js';
import {runWhileRequestWaits} from './support/shopLock.js';
import {connectSocket, waitForEvent} from './support/sockets.js';
import {
  buildMutation,
  createClient,
  logInDevice,
  signUpOwner,
} from './support/testServer.js';
import {waitUntil} from './support/waitUntil.js';

const WRITER_COUNT = 4;
const RETRY_OPTIONS = {timeout: 45_000, interval: 20};

/** Both processes start at once, so they also race to migrate the empty database. */
async function startCluster() {
  const {databaseUrl, database} = await createTestDatabase();
  const servers = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);
  const owner = await signUpOwner(servers[0]);
  const remoteDevice = await logInDevice(servers[1], owner);
  return {database, servers, owner, remoteDevice};
}

function queryServerConnections(database) {
  return database('pgStatActivity').whereRaw(
    "datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()",
  );
}

async function terminateConnections(database) {
  const connections = await queryServerConnections(database).select(
    'pid',
    database.raw('pg_terminate_backend(pid)'),
  );
  const pids = connections.map(connection => connection.pid);
  await waitUntil(
    async () =>
      !(await queryServerConnections(database).whereIn('pid', pids).first()),
  );
}

function waitForSocketListeners(database) {
  return waitUntil(async () => {
    const listeners = await queryServerConnections(database).whereLike(
      'query',
      'LISTEN "socket.io%',
    );
    return listeners.length === 2;
  });
}

/** Pushes from several writers before, during and after `injectFault`. A failed push is retried on the next process. */
async function pushDuringFault({servers, owner}, injectFault) {
  const clients = servers.map(server => createClient(server, owner.tokens));
  const acknowledgedIds = [];
  let attemptCount = 0;
  let targetCount = Infinity;
  const pushProducts = async () => {
    while (acknowledgedIds.length < targetCount) {
      const change = buildProductChange();
      const mutation = buildMutation('createProduct', [change]);
      await vi.waitFor(
        () => clients[attemptCount++ % clients.length].push(mutation),
        RETRY_OPTIONS,
      );
      acknowledgedIds.push(change.id);
    }
  };
  const writers = Array.from({length: WRITER_COUNT}, pushProducts);
  await waitUntil(() => acknowledgedIds.length >= 20);
  await injectFault();
  targetCount = acknowledgedIds.length + 20;
  await Promise.all(writers);
  return acknowledgedIds.sort();
}

function pushAndWaitForNotification(client, socket) {
  return Promise.all([
    waitForEvent(socket, 'changes'),
    client.pushChanges('createProduct', [buildProductChange()]),
  ]);
}

async function expectStoredOnce(client, expectedIds) {
  const {records} = await client.pull();
  const logEntries = records.auditEntry.filter(
    entry => entry.action === 'createProduct',
  );
  expect(records.product.map(product => product.id).sort()).toEqual(
    expectedIds,
  );
  expect(logEntries.map(entry => entry.entityId).sort()).toEqual(expectedIds);
}

describe('two processes on one database', PROCESS_TEST_OPTIONS, () => {
  it('lose nothing when one is killed during pushes', async () => {
    const cluster = await startCluster();
    const ids = await pushDuringFault(cluster, () =>
      cluster.servers[0].kill('SIGKILL'),
    );
    await expectStoredOnce(cluster.remoteDevice, ids);
  });

  it('lose nothing and keep running when every connection drops during pushes', async () => {
    const cluster = await startCluster();
    const ids = await pushDuringFault(cluster, () =>
      terminateConnections(cluster.database),
    );
    await expectStoredOnce(cluster.remoteDevice, ids);
    for (const server of cluster.servers) {
      await request(server.url).get('/health').expect(200);
    }
  });

  it("disconnect a revoked device from each other's sockets, also after repeated connection drops", async () => {
    const {database, servers, owner, remoteDevice} = await startCluster();
    const socket = await connectSocket(servers[1], remoteDevice);
    // The fan-out pool has three clients, so three drops exhaust it if a lost client is not released.
    for (let dropCount = 0; dropCount < 3; dropCount++) {
      await terminateConnections(database);
      await waitForSocketListeners(database);
    }
    await pushAndWaitForNotification(owner, socket);

    const reason = waitForEvent(socket, 'disconnect');
    await owner.http.delete(`/devices/${remoteDevice.deviceId}`).expect(204);
    expect(await reason).toBe('io server disconnect');
  });

  it('notify sockets of the changes made during and after a connection drop', async () => {
    const {database, servers, owner, remoteDevice} = await startCluster();
    const socket = await connectSocket(servers[1], remoteDevice);

    await terminateConnections(database);
    await pushAndWaitForNotification(owner, socket);
    await waitForSocketListeners(database);
    await pushAndWaitForNotification(owner, socket);
    expect((await remoteDevice.pull()).records.product).toHaveLength(2);
  });

  it('disconnect a device that was revoked during a connection drop', async () => {
    const {database, servers, owner, remoteDevice} = await startCluster();
    const reason = waitForEvent(
      await connectSocket(servers[1], remoteDevice),
      'disconnect',
    );
    await terminateConnections(database);
    await owner.http.delete(`/devices/${remoteDevice.deviceId}`).expect(204);
    expect(await reason).toBe('io server disconnect');
  });
});

describe('on SIGTERM a process', PROCESS_TEST_OPTIONS, () => {
  it('finishes the push in progress, then exits with status 0', async () => {
    const {databaseUrl, database} = await createTestDatabase();
    const server = await startServerProcess(databaseUrl);
    const owner = await signUpOwner(server);
    const disconnection = waitForEvent(
      await connectSocket(server, owner),
      'disconnect',
    );
    let exitCode;

    const result = await runWhileRequestWaits(
      database,
      owner.shopId,
      () => owner.pushChanges('createProduct', [buildProductChange()]),
      async () => {
        exitCode = server.kill('SIGTERM');
        await disconnection;
      },
    );
    expect([result.status, await exitCode]).toEqual([200, 0]);
  });

  it('exits with status 0 after a connection drop', async () => {
    const {databaseUrl, database} = await createTestDatabase();
    const server = await startServerProcess(databaseUrl);
    await terminateConnections(database);
    expect(await server.kill('SIGTERM')).toBe(0);
  });
});
