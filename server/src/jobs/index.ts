import {deleteExpiredRowsJob} from './deleteExpiredRows.job.js';
import type {Job} from './job.js';
import {sendReminderEmailsJob} from './sendReminderEmails.job.js';
import {sendResetEmailJob} from './sendResetEmail.job.js';

export const jobs: Job[] = [
  deleteExpiredRowsJob,
  sendReminderEmailsJob,
  sendResetEmailJob,
];
