import * as v from 'valibot';
import type {Job} from './job.js';

export const deleteExpiredRowsJob: Job = {
  name: 'deleteExpiredRows',
  payloadSchema: v.object({}),
  schedule: '17 * * * *',
  maxAttempts: 3,
  async run({database}) {
    for (const table of ['invite', 'resetCode', 'refreshToken']) {
      await database(table).where('expiresAt', '<', new Date()).delete();
    }
    await database('rateLimit').where('expire', '<', Date.now()).delete();
  },
};
