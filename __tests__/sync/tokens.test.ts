import {createOwnerPhone} from '../support/phones';

let client;
let tokens;

beforeEach(async () => {
  const owner = await createOwnerPhone();
  client = owner.client;
  tokens = await client.requestJson('post', '/auth/login', {
    body: owner.account,
  });
  await client.setTokens(tokens);
});

it('stays signed in when the response to a refresh was lost', async () => {
  await client.requestJson('post', '/auth/refresh', {body: tokens});

  await client.refreshTokens();

  expect(client.getSession()).not.toBeNull();
});

it('is signed out when an old refresh token is reused after its successor', async () => {
  await client.refreshTokens();
  await client.refreshTokens();
  await expect(
    client.requestJson('post', '/auth/refresh', {
      body: tokens,
      skipsRefresh: true,
    }),
  ).rejects.toMatchObject({code: 'unauthenticated'});

  await client.refreshTokens();

  expect(client.getSession()).toBeNull();
});
