import {createTransport} from 'nodemailer';
import type {Config} from './config.js';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Returns null when `SMTP_URL` is not set. */
export function createSmtpMailer(config: Config): Mailer | null {
  if (!config.SMTP_URL) {
    return null;
  }
  const transport = createTransport(config.SMTP_URL);
  const from =
    config.MAIL_FROM ??
    `Weftbook <no-reply@${new URL(config.PUBLIC_URL).hostname}>`;
  return {
    async sendMail(message) {
      await transport.sendMail({from, ...message});
    },
  };
}
