import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {runWhileRequestWaits} from './support/shopLock.js';
import {connectSocket, waitForEvent} from './support/sockets.js';
import {
  findAuditEntry,
  logInDevice,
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
  owner = await signUpOwner(server, {deviceName: 'Pixel 8'});
  salesperson = await signUpMember(server, owner, 'sales');
});

const updateMember = (caller, member, update) =>
  caller.http.patch(`/members/${member.userId}`).send(update);
const revokeDevice = client =>
  owner.http.delete(`/devices/${client.deviceId}`).expect(204);

it.each([
  ['post', '/auth/invite'],
  ['get', '/invites'],
  ['delete', '/invites/:id'],
  ['patch', '/members/:id'],
  ['post', '/members/:id/reset-code'],
  ['get', '/devices'],
  ['delete', '/devices/:id'],
])('refuses %s %s to staff', async (method, path) => {
  const plantManager = await signUpMember(server, owner, 'plant');
  for (const member of [salesperson, plantManager]) {
    await member.http[method](path.replace(':id', randomUUID())).expect(403);
  }
});

describe('a role change', () => {
  it("syncs to the member's phone", async () => {
    const {cursor} = await salesperson.pull();
    const notification = waitForEvent(
      await connectSocket(server, salesperson),
      'changes',
    );
    await updateMember(owner, salesperson, {role: 'plant'}).expect(204);
    await notification;
    expect((await salesperson.pull(cursor)).records.member).toMatchObject([
      {id: salesperson.userId, role: 'plant'},
    ]);
  });

  it('is audited with both roles', async () => {
    await updateMember(owner, salesperson, {role: 'plant'});
    expect(await findAuditEntry(owner, 'changeRole')).toMatchObject({
      userId: owner.userId,
      differences: [{before: {role: 'sales'}, after: {role: 'plant'}}],
    });
  });

  it('wins over a member row written by a faster clock', async () => {
    await server.context
      .database('member')
      .where({id: salesperson.userId})
      .update({baseTimestamp: Date.now() + 3_600_000});
    await updateMember(owner, salesperson, {role: 'plant'});
    expect((await logInDevice(server, salesperson)).role).toBe('plant');
  });

  it('is refused when the caller was demoted while it waited for the lock', async () => {
    const secondOwner = await signUpMember(server, owner, 'owner');
    const response = await runWhileRequestWaits(
      server.context.database,
      owner.shopId,
      () => updateMember(secondOwner, salesperson, {role: 'owner'}),
      transaction =>
        transaction('member')
          .where({id: secondOwner.userId})
          .update({role: 'sales'}),
    );
    expect(response.status).toBe(403);
  });
});

describe('the last owner', () => {
  it.each([{role: 'sales'}, {active: false}])(
    'cannot be updated with %o',
    async update => {
      const response = await updateMember(owner, owner, update);
      expect(response.body.error.code).toBe('lastOwner');
    },
  );

  it('remains when two owners demote themselves at once', async () => {
    const owners = [owner, await signUpMember(server, owner, 'owner')];
    const responses = await Promise.all(
      owners.map(member => updateMember(member, member, {role: 'sales'})),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      204, 409,
    ]);
  });
});

describe('a deactivated member', () => {
  it('cannot use an unexpired access token', async () => {
    await updateMember(owner, salesperson, {active: false});
    await salesperson.http.get('/sync/pull').expect(401);
  });

  it('cannot sign in', async () => {
    await updateMember(owner, salesperson, {active: false});
    const response = await postLogin(server, salesperson.login);
    expect(response.body.error.code).toBe('memberInactive');
  });

  it('is disconnected', async () => {
    const reason = waitForEvent(
      await connectSocket(server, salesperson),
      'disconnect',
    );
    await updateMember(owner, salesperson, {active: false});
    expect(await reason).toBe('io server disconnect');
  });

  it('regains access after reactivation', async () => {
    await updateMember(owner, salesperson, {active: false});
    await updateMember(owner, salesperson, {active: true});
    await salesperson.http.get('/sync/pull').expect(200);
  });
});

describe('a revoked device', () => {
  it('leaves the device list', async () => {
    await revokeDevice(salesperson);
    expect((await owner.http.get('/devices')).body.devices).toEqual([
      {
        id: owner.deviceId,
        userId: owner.userId,
        code: 'A1',
        name: 'Pixel 8',
        lastSeenAt: expect.any(Number),
      },
    ]);
  });

  it('cannot use either token', async () => {
    await revokeDevice(salesperson);
    await salesperson.http.get('/sync/pull').expect(401);
    await postJson(server, '/auth/refresh', salesperson.tokens).expect(401);
  });

  it('is disconnected and cannot reconnect', async () => {
    const reason = waitForEvent(
      await connectSocket(server, salesperson),
      'disconnect',
    );
    await revokeDevice(salesperson);
    expect(await reason).toBe('io server disconnect');
    await expect(connectSocket(server, salesperson)).rejects.toThrow(
      'unauthenticated',
    );
  });

  it("does not affect the user's other device", async () => {
    const otherDevice = await logInDevice(server, salesperson);
    await revokeDevice(salesperson);
    await otherDevice.http.get('/sync/pull').expect(200);
  });

  it('is audited', async () => {
    await revokeDevice(salesperson);
    expect(await findAuditEntry(owner, 'revokeDevice')).toMatchObject({
      entityId: salesperson.userId,
      differences: [{after: {deviceCode: 'A2'}}],
    });
  });
});
