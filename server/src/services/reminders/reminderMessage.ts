import {formatMoney} from '../../currency.js';
import type {MailMessage} from '../../mailer.js';

export interface ReminderContent {
  language: keyof typeof TEMPLATES;
  email: string;
  customerName: string;
  shopName: string;
  shopPhone: string;
  currency: string;
  amount: number;
  /** The latest due date that `amount` includes. */
  dueDate: string;
}

interface TemplateValues extends Pick<
  ReminderContent,
  'customerName' | 'shopName'
> {
  amount: string;
  date: string;
}

interface Template {
  locale: string;
  buildSubject(values: TemplateValues): string;
  buildBody(values: TemplateValues): string;
}

const TEMPLATES: Record<'en' | 'zh', Template> = {
  en: {
    locale: 'en-GB',
    buildSubject: ({shopName}) => `Payment reminder from ${shopName}`,
    buildBody: ({customerName, amount, date}) =>
      `Dear ${customerName},\n\nThis is a friendly reminder that ${amount} is open on your account, due by ${date}.\n\nIf you have already paid, please ignore this e-mail. Thank you for your business.`,
  },
  zh: {
    locale: 'zh-CN',
    buildSubject: ({shopName}) => `${shopName}货款到期提醒`,
    buildBody: ({customerName, amount, date}) =>
      `${customerName}，您好：\n\n温馨提醒：截至${date}到期的货款还有 ${amount} 未结，麻烦您方便时安排付款。\n\n如已付款，请忽略此邮件。感谢您的支持！`,
  },
};

/** The message is plain text, so names need no escaping. */
export function buildReminderMessage(content: ReminderContent): MailMessage {
  const template = TEMPLATES[content.language];
  const values = {
    ...content,
    amount: formatMoney(content.amount, content.currency, template.locale),
    date: new Date(content.dueDate).toLocaleDateString(template.locale, {
      dateStyle: 'long',
      timeZone: 'UTC',
    }),
  };
  return {
    to: content.email,
    subject: template.buildSubject(values),
    text: `${template.buildBody(values)}\n\n${content.shopName}\n${content.shopPhone}`,
  };
}
