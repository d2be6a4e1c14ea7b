import {beforeAll, expect, it} from 'vitest';
import {resetDevices} from '../src/services/sync/resetDevices.js';
import {logInDevice, signUpOwner, useTestServer} from './support/testServer.js';

const server = useTestServer();
let owner;
beforeAll(async () => {
  owner = await signUpOwner(server);
  await resetDevices(server.context.database);
});

it('signs every device out', async () => {
  expect((await owner.http.get('/sync/pull')).status).toBe(401);
});

it('starts a new range of device codes', async () => {
  expect((await logInDevice(server, owner)).deviceCode).toBe('Y4');
});
