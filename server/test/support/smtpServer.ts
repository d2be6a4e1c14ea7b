import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';

/** Runs a local SMTP server until the test ends. It refuses its first `failureCount` messages with a temporary error. */
export async function startSmtpServer({failureCount = 0} = {}) {
  const messages = [];
  let attemptCount = 0;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, respond) {
      const source = await text(stream);
      if (++attemptCount <= failureCount) {
        respond(Object.assign(new Error('try later'), {responseCode: 451}));
        return;
      }
      messages.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        source,
      });
      respond();
    },
  });
  await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
  };
}
