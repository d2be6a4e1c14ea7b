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

export function buildSignupRequest(overrides = {}) {
  return {
    login: `${randomUUID()}@example.com`,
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

export async function signUpOwner(server, overrides = {}) {
  const response = await request(server.url)
    .post('/auth/signup')
    .send(buildSignupRequest(overrides))
    .expect(200);
  return createClient(server, response.body);
}
