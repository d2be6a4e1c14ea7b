import {expect, it, vi} from 'vitest';
import {pullRecords} from '../src/services/sync/pull.service.js';
import {buildProductChange} from './support/changes.js';
import {connectSocket} from './support/sockets.js';
import {
  buildMutation,
  signUpMember,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();

it('misses no record that is committed during pulls', async () => {
  const owner = await signUpOwner(server);
  let isPushing = true;
  const pushes = Promise.all(
    Array.from({length: 60}, () =>
      owner.pushChanges('createProduct', [buildProductChange()]),
    ),
  ).finally(() => {
    isPushing = false;
  });

  const pulledIds = [];
  let cursor;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isPushing;
    const page = await owner.pull(cursor);
    pulledIds.push(...(page.records.product ?? []).map(product => product.id));
    cursor = page.cursor;
  }
  await pushes;
  expect(pulledIds).toHaveLength(60);
});

it('ends a page between mutations', async () => {
  const owner = await signUpOwner(server);
  for (let index = 0; index < 3; index++) {
    await owner.push(
      buildMutation(
        'importProducts',
        Array.from({length: 2500}, () => buildProductChange()),
      ),
    );
  }
  const page = await owner.pull();
  expect(page.hasMore).toBe(true);
  expect(page.records.product.length % 2500).toBe(0);
});

it('returns no records under a role that the caller lost after authentication', async () => {
  const owner = await signUpOwner(server);
  const salesperson = await signUpMember(server, owner, 'sales');
  const staleSession = {...salesperson, role: 'owner'};

  const page = await pullRecords(server.context.database, staleSession);

  expect(JSON.parse(page)).toEqual(
    expect.objectContaining({records: {}, cursor: '0', hasMore: false}),
  );
});

it("notifies the shop's connected devices of a change", async () => {
  const owner = await signUpOwner(server);
  const socket = await connectSocket(server, owner);
  const handleChanges = vi.fn();
  socket.on('changes', handleChanges);

  server.context.notifier.notifyChanges(owner.shopId);
  await vi.waitFor(() => expect(handleChanges).toHaveBeenCalledWith(), 10_000);
});
