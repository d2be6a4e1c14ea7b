import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {createAppendOnlyTable} from '../migrations/tableBuilders.js';
import {buildSaleChanges} from './support/changes.js';
import {putMedia} from './support/mediaFiles.js';
import {connectSocket, waitForEvent} from './support/sockets.js';
import {
  PASSWORD,
  createInvite,
  postJson,
  postLogin,
  signUpMember,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();
let owner;
let salesperson;
beforeEach(async () => {
  owner = await signUpOwner(server);
  salesperson = await signUpMember(server, owner, 'sales');
  await owner.pushChanges(
    'createSalesOrder',
    Object.values(buildSaleChanges(salesperson.userId)),
  );
});

const deleteAccount = (user, overrides = {}) =>
  user.http
    .post('/account/delete')
    .send({password: PASSWORD, deleteShop: true, ...overrides});
const deleteInactiveAccount = ({login}) =>
  postJson(server, '/account/delete-inactive', {login, password: PASSWORD});

async function listTablesContaining(text) {
  const {database} = server.context;
  const tableNames = await database('pgTables')
    .where({schemaname: 'public'})
    .pluck('tablename');
  const matchingNames = [];
  for (const name of tableNames) {
    if (
      await database({record: name})
        .whereRaw('strpos(record::text, ?) > 0', [text])
        .first()
    ) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}

it('requires the password', async () => {
  await deleteAccount(owner, {password: 'incorrect'}).expect(403);
});

describe("deleting a staff member's account", () => {
  it('ends their access', async () => {
    await deleteAccount(salesperson).expect(204);
    await salesperson.http.get('/sync/pull').expect(401);
    await postLogin(server, salesperson.login).expect(401);
  });

  it('keeps their name and documents, without their login', async () => {
    await deleteAccount(salesperson);
    const {records} = await owner.pull();
    expect(records.member).toContainEqual(
      expect.objectContaining({
        id: salesperson.userId,
        name: 'Mei',
        login: null,
        active: false,
      }),
    );
    expect(records.salesOrder).toMatchObject([{createdBy: salesperson.userId}]);
  });

  it('cannot be undone by reactivation', async () => {
    await deleteAccount(salesperson);
    await owner.http
      .patch(`/members/${salesperson.userId}`)
      .send({active: true})
      .expect(404);
  });
});

describe('deletion without signing in', () => {
  it('releases the login of a deactivated member', async () => {
    await owner.http
      .patch(`/members/${salesperson.userId}`)
      .send({active: false});
    await deleteInactiveAccount(salesperson).expect(204);
    expect((await signUpOwner(server, {login: salesperson.login})).role).toBe(
      'owner',
    );
  });

  it('is refused for an active member', async () => {
    await deleteInactiveAccount(owner).expect(409);
  });
});

it('keeps the shop when another owner remains', async () => {
  const secondOwner = await signUpMember(server, owner, 'owner');
  await deleteAccount(owner).expect(204);
  expect((await secondOwner.pull()).records.salesOrder).toHaveLength(1);
});

describe("deleting the last owner's account", () => {
  it('requires deleteShop', async () => {
    const response = await deleteAccount(owner, {deleteShop: undefined});
    expect(response.body.error.code).toBe('lastOwner');
  });

  it('leaves no row of the shop in any table', async () => {
    await createInvite(owner, 'plant');
    await putMedia(owner, 'statement-1.pdf');
    expect(await listTablesContaining(owner.shopId)).toEqual(
      expect.arrayContaining([
        'device',
        'invite',
        'media',
        'mutation',
        'stock_move',
      ]),
    );
    await deleteAccount(owner).expect(204);
    expect(await listTablesContaining(owner.shopId)).toEqual([]);
  });

  it('covers a table that a later migration adds', async () => {
    const {database} = server.context;
    await createAppendOnlyTable(database, 'added_later', table => {
      table.foreign('shop_id').references('tenant.shop_id');
    });
    await database('addedLater').insert({
      shopId: owner.shopId,
      id: randomUUID(),
      sequence: 1,
    });
    await deleteAccount(owner).expect(204);
    expect(await database('addedLater')).toEqual([]);
  });

  it("ends the staff's access", async () => {
    const reason = waitForEvent(
      await connectSocket(server, salesperson),
      'disconnect',
    );
    await deleteAccount(owner);
    expect(await reason).toBe('io server disconnect');
    await postLogin(server, salesperson.login).expect(401);
  });

  it('leaves other shops unchanged', async () => {
    const {records: expectedRecords} = await owner.pull();
    await deleteAccount(await signUpOwner(server)).expect(204);
    expect((await owner.pull()).records).toEqual(expectedRecords);
  });
});
