import {describe, expect, it} from 'vitest';
import {
  PROCESS_TEST_OPTIONS,
  createTestDatabase,
  startServerProcess,
} from './support/serverProcess.js';
import {startSmtpServer} from './support/smtpServer.js';
import {createLogin, postJson, signUpOwner} from './support/testServer.js';
import {waitUntil} from './support/waitUntil.js';

describe('a reset e-mail', PROCESS_TEST_OPTIONS, () => {
  it('delivers a working code over SMTP after a temporary failure', async () => {
    const smtp = await startSmtpServer({failureCount: 1});
    const {databaseUrl} = await createTestDatabase();
    const server = await startServerProcess(databaseUrl, {
      SMTP_URL: smtp.url,
      MAIL_FROM: 'books@example.com',
    });
    const {login} = await signUpOwner(server);

    await postJson(server, '/auth/reset-email', {login}).expect(204);
    const message = await waitUntil(() => smtp.messages[0]);

    expect(message).toMatchObject({from: 'books@example.com', to: login});
    const [code] = /^\d{8}$/m.exec(message.source);
    await postJson(server, '/auth/reset-password', {
      login,
      code,
      newPassword: 'new-password',
    }).expect(200);
  });

  it('is refused without SMTP_URL', async () => {
    const {databaseUrl} = await createTestDatabase();
    const server = await startServerProcess(databaseUrl, {SMTP_URL: undefined});
    const response = await postJson(server, '/auth/reset-email', {
      login: createLogin(),
    });
    expect(response.body.error.code).toBe('emailUnavailable');
  });
});
