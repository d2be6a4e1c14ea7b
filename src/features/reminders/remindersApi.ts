import {
  hasNewCreditSale,
  listDueDays,
  listReminders,
} from '../../services/reminders/reminder.service';
import {
  dismissReminders,
  listEmailScheduleChanges,
  scheduleReminderEmails,
} from '../../services/reminders/reminderRecords.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const remindersApi = localApi.injectEndpoints({
  endpoints: build => ({
    hasNewCreditSale: defineQuery(build, hasNewCreditSale),
    listDueDays: defineQuery(build, listDueDays),
    listEmailScheduleChanges: defineQuery(build, listEmailScheduleChanges),
    listReminders: definePagedQuery(build, listReminders),
    dismissReminders: defineCommand(build, dismissReminders),
    scheduleReminderEmails: defineCommand(build, scheduleReminderEmails),
  }),
});
