export const staff = {
  members: 'People',
  you: 'you',
  deactivated: 'Deactivated',
  role: 'Role',
  roleHints: {
    owner: 'Sees and changes everything, including cost and profit.',
    sales: 'Sells, takes payments and sends statements. Never sees cost.',
    plant:
      'Runs processing, adjustments and stocktakes. Never sees prices or customers.',
  },
  changeRole: {title: 'Make {{name}}: {{role}}?', confirm: 'Change role'},
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message:
      'They are signed out on every phone. Work they had not synced waits for you in the audit log.',
  },
  reactivate: 'Reactivate',
  invite: {
    action: 'Invite staff',
    open: 'Open invites',
    create: 'Create code',
    code: 'Invite code',
    expires: 'expires {{time}}',
    locked: 'Locked',
    cancel: 'Cancel the invite for {{login}}',
    instructions:
      'To join {{shop}} on Weftbook, choose “Join a shop”, then enter {{login}} and the code {{code}}. It works once, until {{time}}.',
  },
  resetCode: {
    action: 'Reset password',
    code: 'Reset code',
    instructions:
      'In Weftbook, choose “Forgot password”, then enter {{login}} and the code {{code}}. It works once, until {{time}}.',
  },
  devices: {
    title: 'Signed-in phones',
    unnamed: 'Phone',
    current: 'This phone',
    lastSeen: 'seen {{time}}',
    revoke: 'Sign out',
    question: 'Sign out {{device}}?',
    message: 'It stops syncing at once, and needs the password to get back in.',
  },
  copy: 'Copy',
  copied: 'Copied',
  account: {
    changePassword: 'Change password',
    changePasswordHint: 'Signs out your other phones',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordChanged: 'Password changed',
    recoveryCode: 'Recovery code',
    hasRecoveryCode: 'You have one. A new code replaces it.',
    noRecoveryCode: 'Lets you back in if you forget your password',
    recoveryAdvice:
      'You sign in with a phone number, so a forgotten password cannot be reset by e-mail. Create a recovery code.',
    recoveryInstructions:
      'Write it down and keep it away from this phone. It is shown only now, and works once under “Forgot password”.',
    delete: 'Delete account',
    deleted: 'Account deleted',
    deleteHint: 'This cannot be undone',
    deleteMessage:
      'Your login is deleted. The entries you made stay in the shop’s books.',
    deleteShopMessage:
      'You are the only owner, so this deletes the whole shop: every record and every staff account. Export the shop first if you need a copy.',
    deleteShop: 'Delete {{shop}} for good',
  },
  join: {
    link: 'Join a shop',
    submit: 'Join',
    codeHint: 'Six digits, from the owner',
  },
  reset: {
    link: 'Forgot password',
    code: 'Code',
    codeHint: 'From your e-mail, from the owner, or your recovery code',
    sendEmail: 'E-mail me a code',
    emailSent: 'If that address has an account, a code is on its way.',
    submit: 'Set password',
  },
  shop: {
    logo: 'Logo',
    paymentQr: 'Payment QR code',
    billTerms: 'Terms on bills',
    billTermsHint: 'Such as: check the cloth before cutting',
    accent: 'Colour of the app',
    accents: {
      indigo: 'Indigo',
      teal: 'Teal',
      blue: 'Blue',
      plum: 'Plum',
      rust: 'Rust',
    },
  },
  errors: {
    shopDeletionUnconfirmed: 'Switch on the confirmation to delete the shop.',
    emailLoginRequired:
      'Enter your e-mail address. With a phone number, use a code from the owner or your recovery code.',
  },
};
