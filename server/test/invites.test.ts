import {beforeEach, expect, it} from 'vitest';
import {
  buildJoinRequest,
  buildSignupRequest,
  createInvite,
  findAuditEntry,
  postJson,
  signUpMember,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();
let owner;
beforeEach(async () => {
  owner = await signUpOwner(server);
});

const joinShop = invite =>
  postJson(server, '/auth/signup', buildJoinRequest(invite));
const getJoinErrorCode = async invite =>
  (await joinShop(invite)).body.error?.code;
const listInvites = async () => (await owner.http.get('/invites')).body.invites;

async function sendWrongCodes(invite, count) {
  const code = invite.code === '000000' ? '111111' : '000000';
  await Promise.all(
    Array.from({length: count}, () => joinShop({...invite, code})),
  );
}

it('issues a six-digit code', async () => {
  expect((await createInvite(owner, 'sales')).code).toMatch(/^\d{6}$/);
});

it.each(['owner', 'sales', 'plant'])(
  'adds the invitee to the shop as %s',
  async role => {
    const member = await signUpMember(server, owner, role);
    expect((await owner.pull()).records.member).toContainEqual(
      expect.objectContaining({id: member.userId, role, active: true}),
    );
  },
);

it('accepts the invited phone number without its country code', async () => {
  const invite = await createInvite(owner, 'sales', '+86 139 0013 9001');
  await joinShop({...invite, login: '13900139001'}).expect(200);
});

it('rejects the code for another login', async () => {
  const invite = await createInvite(owner, 'sales');
  expect(await getJoinErrorCode({...invite, login: 'other@example.com'})).toBe(
    'invalidCode',
  );
});

it('accepts a code once when two signups race', async () => {
  const invite = await createInvite(owner, 'sales');
  const responses = await Promise.all([joinShop(invite), joinShop(invite)]);
  expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
});

it('rejects an expired code', async () => {
  const invite = await createInvite(owner, 'sales');
  await server.context
    .database('invite')
    .where({id: invite.id})
    .update({expiresAt: new Date(0)});
  expect(await getJoinErrorCode(invite)).toBe('invalidCode');
});

it('accepts the code after four wrong attempts', async () => {
  const invite = await createInvite(owner, 'sales');
  await sendWrongCodes(invite, 4);
  await joinShop(invite).expect(200);
});

it('locks the code after five wrong attempts', async () => {
  const invite = await createInvite(owner, 'sales');
  await sendWrongCodes(invite, 5);
  expect(await getJoinErrorCode(invite)).toBe('invalidCode');
  expect(await listInvites()).toMatchObject([{isLocked: true}]);
});

it('lists only the latest invite of a login, without its code', async () => {
  const {login} = await createInvite(owner, 'sales');
  const {id, expiresAt} = await createInvite(owner, 'plant', login);
  expect(await listInvites()).toEqual([
    {id, login, role: 'plant', expiresAt, isLocked: false},
  ]);
});

it('rejects a cancelled code', async () => {
  const invite = await createInvite(owner, 'sales');
  await owner.http.delete(`/invites/${invite.id}`).expect(204);
  expect(await getJoinErrorCode(invite)).toBe('invalidCode');
});

it('rejects the code of an owner who was since demoted', async () => {
  const secondOwner = await signUpMember(server, owner, 'owner');
  const invite = await createInvite(secondOwner, 'owner');
  await owner.http
    .patch(`/members/${secondOwner.userId}`)
    .send({role: 'sales'});
  expect(await getJoinErrorCode(invite)).toBe('invalidCode');
});

it('refuses to invite a member of the shop', async () => {
  const response = await owner.http
    .post('/auth/invite')
    .send({login: owner.login, role: 'sales'});
  expect(response.body.error.code).toBe('loginTaken');
});

it('refuses to join with a login that has an account in another shop', async () => {
  const otherOwner = await signUpOwner(server);
  const invite = await createInvite(owner, 'sales', otherOwner.login);
  expect(await getJoinErrorCode(invite)).toBe('loginTaken');
});

it.each([
  ['both shop and inviteCode', {inviteCode: '123456'}],
  ['neither shop nor inviteCode', {shop: undefined}],
])('rejects a signup with %s', async (_description, overrides) => {
  const response = await postJson(
    server,
    '/auth/signup',
    buildSignupRequest(overrides),
  );
  expect(response.body.error.code).toBe('invalidRequest');
});

it.each(['createInvite', 'cancelInvite'])('audits %s', async action => {
  const {id, login} = await createInvite(owner, 'sales');
  await owner.http.delete(`/invites/${id}`);
  expect((await findAuditEntry(owner, action)).differences).toEqual([
    {entity: 'member', id, before: null, after: {login, role: 'sales'}},
  ]);
});
