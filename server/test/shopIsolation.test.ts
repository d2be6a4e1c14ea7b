import request from 'supertest';
import {beforeAll, expect, it} from 'vitest';
import {routes} from '../src/controllers/index.js';
import {buildSaleChanges} from './support/changes.js';
import {PDF_CONTENT, putMedia} from './support/mediaFiles.js';
import {connectSocket, waitForEvent} from './support/sockets.js';
import {
  buildMutation,
  createInvite,
  signUpMember,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();
const protectedRoutes = routes.filter(route => route.roles);
let owner;
let otherOwner;
let sale;
let ids;
beforeAll(async () => {
  owner = await signUpOwner(server);
  otherOwner = await signUpOwner(server);
  const member = await signUpMember(server, owner, 'sales');
  sale = buildSaleChanges(owner.userId);
  ids = {
    shop: owner.shopId,
    member: member.userId,
    device: member.deviceId,
    invite: (await createInvite(owner, 'plant')).id,
    mutation: (await owner.pushChanges('createSalesOrder', Object.values(sale)))
      .id,
    product: sale.product.id,
    media: 'private-logo',
  };
  await putMedia(owner, ids.media).expect(204);
});

it.each(protectedRoutes)(
  '$method $path requires an access token',
  async ({method, path}) => {
    await request(server.url)[method](path).expect(401);
  },
);

it.each(['/account', '/backup/summary', '/devices', '/invites', '/sync/pull'])(
  'GET %s returns no id of another shop',
  async path => {
    const newOwner = await signUpOwner(server);
    const {text} = await newOwner.http.get(path).expect(200);
    expect(Object.values(ids).filter(id => text.includes(id))).toEqual([]);
  },
);

it.each([
  ['patch', '/members/:member', {active: false}],
  ['post', '/members/:member/reset-code', undefined],
  ['delete', '/devices/:device', undefined],
  ['delete', '/invites/:invite', undefined],
  ['get', '/media/:media', undefined],
])(
  "%s %s does not find another shop's record",
  async (method, pattern, body) => {
    const path = pattern.replace(/:(\w+)/, (_match, name) => ids[name]);
    await otherOwner.http[method](path).send(body).expect(404);
  },
);

it('stores a media key separately for each shop', async () => {
  await putMedia(owner, 'logo').expect(204);
  await putMedia(otherOwner, 'logo', Buffer.from('%PDF-1.7')).expect(204);
  expect((await owner.http.get('/media/logo')).body).toEqual(PDF_CONTENT);
});

it("refuses another shop's cursor", async () => {
  const {cursor} = await owner.pull();
  await otherOwner.http.get('/sync/pull').query({since: cursor}).expect(409);
});

it("returns no row for a rejected change to another shop's record", async () => {
  const response = await otherOwner.push(
    buildMutation('updateProduct', [{...sale.product, fields: {}}]),
  );
  expect(response.records).toEqual({});
});

it("changes nothing when a push reuses another shop's mutation and record ids", async () => {
  const expectedPage = await owner.pull();
  const mutation = buildMutation('createCustomer', [
    {...sale.customer, fields: {name: 'Changed'}},
  ]);
  await otherOwner.push({...mutation, id: ids.mutation});
  expect(await owner.pull()).toEqual({
    ...expectedPage,
    serverTime: expect.any(Number),
  });
});

it("does not notify another shop's sockets", async () => {
  const newOwner = await signUpOwner(server);
  const socket = await connectSocket(server, newOwner);
  const eventNames = [];
  socket.onAny(name => eventNames.push(name));
  await createInvite(owner, 'sales');

  // Packets arrive in order, so a notification would precede the disconnection.
  await Promise.all([
    waitForEvent(socket, 'disconnect'),
    newOwner.http.post('/auth/logout'),
  ]);
  expect(eventNames).toEqual([]);
});
