import request from 'supertest';
import {describe, expect, it} from 'vitest';
import {createSecretToken} from '../src/services/secretToken.js';
import {
  PROCESS_TEST_OPTIONS,
  createTestDatabase,
  startServerProcess,
} from './support/serverProcess.js';
import {startSmtpServer} from './support/smtpServer.js';
import {connectSocket} from './support/sockets.js';
import {
  PASSWORD,
  buildSignupRequest,
  postJson,
  postLogin,
  signUpOwner,
} from './support/testServer.js';
import {waitUntil} from './support/waitUntil.js';

describe('the debug log', PROCESS_TEST_OPTIONS, () => {
  it('holds no password, token, code or share link', async () => {
    const smtp = await startSmtpServer();
    const {databaseUrl} = await createTestDatabase();
    const server = await startServerProcess(databaseUrl, {SMTP_URL: smtp.url});
    const shareToken = createSecretToken();

    const owner = await signUpOwner(server);
    await connectSocket(server, owner);
    await postLogin(server, owner.login, 'mistyped-password');
    await request(server.url)
      .post('/auth/login')
      .type('json')
      .send(`{"password":"${PASSWORD}"`)
      .expect(400);
    const refresh = await postJson(
      server,
      '/auth/refresh',
      owner.tokens,
    ).expect(200);
    const recovery = await owner.http
      .post('/account/recovery-code')
      .send({password: PASSWORD})
      .expect(200);
    await request(server.url).get(`/s/${shareToken}`);
    await postJson(server, `/s/${shareToken}/sign`, {}).set(
      'Referer',
      `${server.url}/s/${shareToken}`,
    );
    await postJson(server, '/auth/reset-email', {login: owner.login});
    const message = await waitUntil(() => smtp.messages[0]);
    await server.kill('SIGTERM');

    const secrets = [
      PASSWORD,
      'mistyped-password',
      ...Object.values(owner.tokens),
      ...Object.values(refresh.body),
      recovery.body.code,
      /^\d{8}$/m.exec(message.source)[0],
      shareToken,
    ];
    expect(server.output).toContain('/auth/reset-email');
    expect(secrets.filter(secret => server.output.includes(secret))).toEqual(
      [],
    );
  });

  it('holds no row values from a database error', async () => {
    const {databaseUrl, database} = await createTestDatabase();
    const server = await startServerProcess(databaseUrl);
    await database.raw(
      'alter table account add constraint always_fails check (false)',
    );

    await postJson(server, '/auth/signup', buildSignupRequest()).expect(500);
    await server.kill('SIGTERM');

    expect(server.output).toContain('always_fails');
    expect(server.output).not.toContain('$argon2');
  });
});
