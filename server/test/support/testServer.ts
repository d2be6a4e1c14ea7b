import {randomUUID} from 'node:crypto';
import {decodeJwt} from 'jose';
import request from 'supertest';
import {afterAll, beforeAll} from 'vitest';
import {
  type TemporaryServer,
  startTemporaryServer,
} from '../../dev/temporaryServer.js';

export const PASSWORD = 'correct-password';

/** Runs one real server, on its own database, for the calling test file. */
export function useTestServer(environment = {}) {
  const server = {} as TemporaryServer;
  beforeAll(async () => {
    Object.assign(server, await startTemporaryServer(environment));
  });
  afterAll(() => server.close());
  return server;
}

export function createLogin() {
  return `${randomUUID()}@example.com`;
}

export function buildSignupRequest(overrides = {}) {
  return {
    login: createLogin(),
    password: PASSWORD,
    name: 'Mei',
    shop: {name: 'Jinfeng Fabrics', currency: 'CNY', timeZone: 'Asia/Shanghai'},
    ...overrides,
  };
}

export function buildMutation(action, changes, timestamp = Date.now()) {
  return {id: randomUUID(), action, timestamp, changes};
}

export function createClient(server, tokens) {
  const http = request
    .agent(server.url)
    .auth(tokens.accessToken, {type: 'bearer'});
  const push = async (...mutations) =>
    (await http.post('/sync/push').send({mutations}).expect(200)).body;
  return {
    ...decodeJwt(tokens.accessToken),
    tokens,
    http,
    push,
    /** Pushes one mutation and returns its result. */
    pushChanges: async (action, changes) =>
      (await push(buildMutation(action, changes))).results[0],
    pull: async (since?) =>
      (await http.get('/sync/pull').query({since}).expect(200)).body,
  };
}

export function postJson(server, path, body) {
  return request(server.url).post(path).send(body);
}

async function signUp(server, signupRequest) {
  const response = await postJson(server, '/auth/signup', signupRequest).expect(
    200,
  );
  return {...createClient(server, response.body), login: signupRequest.login};
}

export function signUpOwner(server, overrides = {}) {
  return signUp(server, buildSignupRequest(overrides));
}

export async function createInvite(owner, role, login = createLogin()) {
  const response = await owner.http
    .post('/auth/invite')
    .send({login, role})
    .expect(200);
  return {...response.body, login};
}

export function buildJoinRequest({login, code}) {
  return buildSignupRequest({login, inviteCode: code, shop: undefined});
}

/** Invites a new user to the shop of `owner`, and returns that user's client. */
export async function signUpMember(server, owner, role) {
  return signUp(server, buildJoinRequest(await createInvite(owner, role)));
}

export function postLogin(server, login, password = PASSWORD) {
  return postJson(server, '/auth/login', {login, password});
}

/** Returns a client for a new device of `user`. */
export async function logInDevice(server, user) {
  const response = await postLogin(server, user.login).expect(200);
  return createClient(server, response.body);
}

export async function findAuditEntry(owner, action) {
  const {records} = await owner.pull();
  return records.auditEntry.findLast(entry => entry.action === action);
}
