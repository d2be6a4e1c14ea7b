import type {reminders as english} from '../en/reminders';
import type {Translation} from '../messages';

export const reminders: Translation<typeof english> = {
  title: '催款提醒',
  filters: {due: '待催款', upcoming: '未到期', dismissed: '已忽略'},
  empty: {
    due: '今天没有要催的款',
    upcoming: '没有即将到期的账款',
    dismissed: '没有已忽略的提醒',
  },
  emptyHint: '开启了提醒的客户，有未结账单时会显示在这里。',
  emailed: '已发邮件',
  call: '打电话',
  share: '发消息',
  dismiss: '忽略',
  dismissed: '已忽略，下一张账单到期时再提醒',
  message:
    '{{name}}，您好！这里是{{shopName}}。温馨提醒：截至{{date}}到期的货款还有 {{amount}} 未结，麻烦您方便时安排一下。如已付款请忽略，谢谢！',
  permission: {
    off: '通知未开启，提醒只会显示在应用内。',
    turnOn: '开启',
    title: 'Weftbook 的通知权限已关闭',
    message: '请在系统设置中允许通知，货款到期当天就会提醒你。',
  },
  notification: {
    channel: '催款提醒',
    title: '今天有货款到期',
    single: '{{name}}有 {{amount}} 到期。',
    several: '{{customerCount}} 位客户共 {{amount}} 到期。',
  },
  actions: {
    dismissReminders: '忽略催款提醒',
    scheduleReminderEmails: '更新催款邮件计划',
    sendReminderEmail: '发送催款邮件',
  },
};
