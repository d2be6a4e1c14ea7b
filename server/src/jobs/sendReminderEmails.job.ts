import * as v from 'valibot';
import {
  listRecipients,
  sendReminderEmail,
} from '../services/reminders/reminderEmail.service.js';
import type {Job} from './job.js';

/** A reminder stays scheduled until SMTP accepts it, so each retry and each later run sends only what is left. */
export const sendReminderEmailsJob: Job = {
  name: 'sendReminderEmails',
  payloadSchema: v.object({}),
  schedule: '2 * * * *',
  maxAttempts: 3,
  async run(context) {
    const {database, logger, mailer} = context;
    if (!mailer) {
      return;
    }
    const now = Date.now();
    let failureCount = 0;
    for (const recipient of await listRecipients(database, now)) {
      try {
        await sendReminderEmail(context, mailer, recipient, now);
      } catch (error) {
        failureCount++;
        logger.warn({err: error, ...recipient}, 'reminder e-mail failed');
      }
    }
    if (failureCount > 0) {
      throw new Error(`${failureCount} reminder e-mails failed`);
    }
  },
};
