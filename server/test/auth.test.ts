import {decodeJwt} from 'jose';
import {describe, expect, it} from 'vitest';
import {
  PASSWORD,
  buildSignupRequest,
  postJson,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();
const refreshTokens = refreshToken =>
  postJson(server, '/auth/refresh', {refreshToken});

describe('signup', () => {
  it('makes the user the owner of a new shop', async () => {
    const owner = await signUpOwner(server);
    const {records} = await owner.pull();
    expect(records.shop).toMatchObject([
      {id: owner.shopId, currency: 'CNY', allowNegativeStock: false},
    ]);
    expect(records.member).toMatchObject([{id: owner.userId, role: 'owner'}]);
  });

  it('rejects a taken login in another letter case', async () => {
    await signUpOwner(server, {login: 'taken@example.com'});
    const response = await postJson(
      server,
      '/auth/signup',
      buildSignupRequest({login: 'Taken@Example.com'}),
    );
    expect(response.body.error.code).toBe('loginTaken');
  });

  it('rejects a login that is neither a phone number nor an e-mail address', async () => {
    const response = await postJson(
      server,
      '/auth/signup',
      buildSignupRequest({login: 'mei'}),
    );
    expect(response.body.error.code).toBe('invalidLogin');
  });

  it('names the field of a blank name', async () => {
    const response = await postJson(
      server,
      '/auth/signup',
      buildSignupRequest({name: ' '}),
    );
    expect(response.body.error).toMatchObject({
      code: 'invalidRequest',
      details: {field: 'name'},
    });
  });
});

describe('login', () => {
  it.each([
    ['mei@example.com', ' MEI@Example.com '],
    ['138 0013 8001', '13800138001'],
    ['+86 138-0013-8002', '１３８００１３８００２'],
    ['13800138003', '0086 138 0013 8003'],
  ])('accepts %s typed as %s', async (login, typedLogin) => {
    const owner = await signUpOwner(server, {login});
    const response = await postJson(server, '/auth/login', {
      login: typedLogin,
      password: PASSWORD,
    });
    expect(decodeJwt(response.body.accessToken).userId).toBe(owner.userId);
  });

  it('gives each sign-in its own device code', async () => {
    const owner = await signUpOwner(server, {login: 'devices@example.com'});
    const response = await postJson(server, '/auth/login', {
      login: 'devices@example.com',
      password: PASSWORD,
    });
    expect([
      owner.deviceCode,
      decodeJwt(response.body.accessToken).deviceCode,
    ]).toEqual(['A1', 'A2']);
  });

  it('answers a wrong password and an unknown login identically', async () => {
    await signUpOwner(server, {login: 'known@example.com'});
    const wrongPassword = await postJson(server, '/auth/login', {
      login: 'known@example.com',
      password: 'incorrect',
    });
    const unknownLogin = await postJson(server, '/auth/login', {
      login: 'unknown@example.com',
      password: 'incorrect',
    });
    expect(wrongPassword.status).toBe(401);
    expect(unknownLogin.body).toEqual(wrongPassword.body);
  });
});

describe('refresh', () => {
  it('accepts the old token again after a lost response', async () => {
    const {tokens} = await signUpOwner(server);
    await refreshTokens(tokens.refreshToken);
    expect((await refreshTokens(tokens.refreshToken)).status).toBe(200);
  });

  it('revokes the family when a token is reused after its successor', async () => {
    const {tokens} = await signUpOwner(server);
    const second = await refreshTokens(tokens.refreshToken);
    const third = await refreshTokens(second.body.refreshToken);
    await refreshTokens(tokens.refreshToken);
    expect((await refreshTokens(third.body.refreshToken)).status).toBe(401);
  });
});

it('rejects the access token of a device that signed out', async () => {
  const owner = await signUpOwner(server);
  await owner.http.post('/auth/logout');
  expect((await owner.http.get('/sync/pull')).status).toBe(401);
});
