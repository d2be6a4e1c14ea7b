import {
  type ResetEmailRequest,
  resetEmailRequestSchema,
} from '../schemas/account.js';
import {findAccount} from '../services/accounts/account.js';
import {
  EMAIL_CODE_MINUTES,
  createEmailResetCode,
} from '../services/accounts/resetCode.js';
import type {Job} from './job.js';

const TEMPLATES = {
  en: (code: string) => ({
    subject: 'Your Weftbook reset code',
    text: `Enter this code in Weftbook to choose a new password:\n\n${code}\n\nIt works once, for ${EMAIL_CODE_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
  }),
  zh: (code: string) => ({
    subject: 'Weftbook 密码重置验证码',
    text: `请在 Weftbook 中输入以下验证码，设置新密码：\n\n${code}\n\n验证码 ${EMAIL_CODE_MINUTES} 分钟内有效，只能使用一次。如非本人操作，请忽略此邮件。`,
  }),
};

/** Each attempt creates its own code, so the queue never stores one. */
export const sendResetEmailJob: Job<ResetEmailRequest> = {
  name: 'sendResetEmail',
  payloadSchema: resetEmailRequestSchema,
  maxAttempts: 8,
  async run(context, {login, language}) {
    if (!context.mailer) {
      throw new Error('SMTP_URL is not set');
    }
    const account = await findAccount(context.database, {
      login,
      nationalNumber: null,
    });
    if (account) {
      const {code} = await createEmailResetCode(context, account.id);
      await context.mailer.sendMail({to: login, ...TEMPLATES[language](code)});
    }
  },
};
