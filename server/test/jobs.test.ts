import * as v from 'valibot';
import {expect, it, onTestFinished, vi} from 'vitest';
import {deleteExpiredRowsJob} from '../src/jobs/deleteExpiredRows.job.js';
import {startJobRunner} from '../src/jobs/runner.js';
import {
  createInvite,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';
import {waitUntil} from './support/waitUntil.js';

const server = useTestServer();

it('runs a scheduled occurrence that was missed while no process ran', async () => {
  const missedAt = new Date(Date.now() - 5 * 60_000);
  const job = {
    name: 'scheduledExample',
    payloadSchema: v.object({}),
    schedule: `${missedAt.getUTCMinutes()} * * * *`,
    maxAttempts: 1,
    run: vi.fn(),
  };
  await server.context.database.raw(
    "insert into graphile_worker._private_known_crontabs (identifier, known_since) values (?, now() - interval '1 day')",
    [job.name],
  );
  const runner = await startJobRunner(server.context, [job]);
  onTestFinished(() => runner.close());
  await waitUntil(() => job.run.mock.calls.length > 0);
  expect(job.run).toHaveBeenCalledOnce();
});

it('deletes expired invites and keeps the others', async () => {
  const {database} = server.context;
  const owner = await signUpOwner(server);
  const expiredInvite = await createInvite(owner, 'sales');
  const openInvite = await createInvite(owner, 'sales');
  await database('invite')
    .where({id: expiredInvite.id})
    .update({expiresAt: new Date(0)});
  await deleteExpiredRowsJob.run(server.context, {});
  expect(await database('invite').pluck('id')).toEqual([openInvite.id]);
});
