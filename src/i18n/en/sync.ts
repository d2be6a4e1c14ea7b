export const sync = {
  rejected: {
    title: 'Not accepted',
    empty: 'All your changes were accepted',
    emptyHint: 'If the server ever refuses one, it is kept here.',
    retry: 'Retry',
    discard: 'Discard',
    resubmitted: 'Queued. It is in the books once the server accepts it.',
    winner: 'The other phone: {{description}}',
    standingPayment:
      'The {{amount}} paid for it is in the books. Do not record that money again.',
    deferred:
      'The server was restored from a backup. This change waits for one from another phone, so open Weftbook on your other phones.',
    remedies: {
      retry: 'It is not in the books. Retry if it is still needed.',
      retryEarlierFirst:
        'It is not in the books. Deal with the earlier change that it needs, or enter it again.',
      askOwner:
        'It is not in the books. The owner can accept it in the audit log.',
      enterAgain:
        'It is not in the books. Check how things stand now, and enter it again if it is still needed.',
      alreadyAccepted: 'It has been accepted since, and is in the books.',
    },
  },
  backup: {
    title: 'Backup',
    lastBackup: 'Last verified backup',
    never: 'Not verified yet',
    counts: 'Records: {{records}} · Pictures and files: {{media}}',
    explanation:
      'Your entries go to the server whenever there is network. Backing up sends what is left, and checks that the server has it all.',
    pending_one: '{{count}} change is only on this phone.',
    pending_other: '{{count}} changes are only on this phone.',
    rejected_one: '{{count}} change was not accepted.',
    rejected_other: '{{count}} changes were not accepted.',
    review: 'Review',
    backUpNow: 'Back up now',
    steps: {
      upload: 'Sending',
      verification: 'Checking with the server',
    },
    verified: 'Backed up and verified',
    restore: 'Restore',
    restoreExplanation:
      'On a new phone, just sign in. Restore here only if this phone’s figures differ from the others’.',
    restoreNow: 'Restore from server',
    restoreQuestion: 'Download the books again?',
    restoreMessage:
      'Your unsent entries are sent first, so nothing is lost. You cannot use the app until the download ends.',
    restored: 'The books are restored',
  },
  errors: {
    notResubmittable: 'This change cannot be sent again as it is.',
    backupMismatch:
      'Your entries are sent, but this phone’s books differ from the server’s. Restore to download them again.',
  },
};
