import {describe, expect, it} from 'vitest';
import {finishDatabaseRestore} from '../src/services/databaseRestore.js';
import {runServerCommand} from './support/commands.js';
import {
  buildJoinRequest,
  createInvite,
  logInDevice,
  postJson,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();

function finishRestore(time = '2027-03-03T08:00Z') {
  return finishDatabaseRestore(server.context.database, new Date(time));
}

/** Leaves the shop's devices as a dump from just after its signup holds them. */
async function rollBackDevices({shopId, deviceId}) {
  const {database} = server.context;
  await database('device').where({shopId}).whereNot({id: deviceId}).delete();
  await database('tenant').where({shopId}).update({deviceCount: 1});
}

async function issueTwoDeviceCodes(owner) {
  const devices = [
    await logInDevice(server, owner),
    await logInDevice(server, owner),
  ];
  return devices.map(device => device.deviceCode);
}

describe('finishing a restore', () => {
  it('ends access tokens, when run as a command', async () => {
    const owner = await signUpOwner(server);
    await runServerCommand(server, 'finishRestore');
    await owner.http.get('/sync/pull').expect(401);
  });

  it('ends refresh tokens', async () => {
    const {refreshToken} = (await signUpOwner(server)).tokens;
    await finishRestore();
    await postJson(server, '/auth/refresh', {refreshToken}).expect(401);
  });

  it('ends invite codes', async () => {
    const invite = await createInvite(await signUpOwner(server), 'sales');
    await finishRestore();
    const response = await postJson(
      server,
      '/auth/signup',
      buildJoinRequest(invite),
    );
    expect(response.clientError).toBe(true);
  });

  it('does not reissue a device code that the dump lacks', async () => {
    const owner = await signUpOwner(server);
    const lostCodes = await issueTwoDeviceCodes(owner);
    await rollBackDevices(owner);

    await finishRestore();

    expect(lostCodes).not.toContain(
      (await logInDevice(server, owner)).deviceCode,
    );
  });

  it('starts another range of device codes when the same dump is restored again', async () => {
    const owner = await signUpOwner(server);
    await finishRestore('2027-03-03T08:00Z');
    const lostCodes = await issueTwoDeviceCodes(owner);
    await rollBackDevices(owner);

    await finishRestore('2027-03-03T08:10Z');

    expect(lostCodes).not.toContain(
      (await logInDevice(server, owner)).deviceCode,
    );
  });
});
