import type {customers as english} from '../en/customers';
import type {Translation} from '../messages';

export const customers: Translation<typeof english> = {
  title: '客户',
  new: '新增客户',
  edit: '编辑客户',
  empty: '还没有客户',
  emptyHint: '添加客户和他们的账期。',
  walkIn: '散客',
  email: '邮箱',
  terms: '信用与账期',
  creditLimit: '信用额度',
  creditLimitHint: '不填为不限额；填 0 为只收现款',
  creditRating: '信用等级',
  dueDays: '账期天数',
  dueBasis: '起算方式',
  dueBases: {orderDate: '开单日', monthEnd: '月结'},
  remind: '货款到期时提醒我',
  remindByEmail: '同时发邮件给客户',
  owes: '欠款 {{amount}}',
  inCredit: '预收 {{amount}}',
  settled: '无欠款',
  limit: '额度 {{amount}}',
  errors: {invalidEmail: '请输入邮箱，例如 lin@example.com。'},
  actions: {createCustomer: '新增客户', updateCustomer: '修改客户'},
};
