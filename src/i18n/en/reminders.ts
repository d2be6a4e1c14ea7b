export const reminders = {
  title: 'Reminders',
  filters: {due: 'Due', upcoming: 'Upcoming', dismissed: 'Dismissed'},
  empty: {
    due: 'Nobody to chase today',
    upcoming: 'Nothing is about to fall due',
    dismissed: 'Nothing dismissed',
  },
  emptyHint:
    'A customer with reminders switched on appears here while a bill is open.',
  emailed: 'E-mailed',
  call: 'Call',
  share: 'Message',
  dismiss: 'Dismiss',
  dismissed: 'Dismissed until their next bill falls due',
  message:
    'Hello {{name}}, this is {{shopName}}. A friendly reminder that {{amount}} is open on your account, due by {{date}}. If you have already paid, please ignore this message. Thank you!',
  permission: {
    off: 'Notifications are off, so reminders appear only in the app.',
    turnOn: 'Turn on',
    title: 'Notifications are switched off for Weftbook',
    message:
      'Allow them in settings to be told on the day a payment falls due.',
  },
  notification: {
    channel: 'Payment reminders',
    title: 'Payment due today',
    single: '{{name}} is due to pay {{amount}}.',
    several: '{{customerCount}} customers are due to pay {{amount}} in total.',
  },
  actions: {
    dismissReminders: 'Dismissed a reminder',
    scheduleReminderEmails: 'Updated reminder e-mails',
    sendReminderEmail: 'Sent a reminder e-mail',
  },
};
