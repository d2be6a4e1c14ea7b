import type {auth as english} from '../en/auth';
import type {Translation} from '../messages';

export const auth: Translation<typeof english> = {
  tagline: '布行的销售、库存和账本',
  login: '手机号或邮箱',
  password: '密码',
  passwordHint: '至少 8 位',
  showPassword: '显示',
  hidePassword: '隐藏',
  signIn: '登录',
  createShop: '创建店铺',
  goToCreateShop: '第一次用？开个新店',
  newShop: '新店铺',
  yourName: '你的姓名',
  shopName: '店铺名称',
  restoring: {
    title: '正在恢复账本',
    progress: '已完成 {{percent}}%，中断后会接着恢复。',
  },
  errors: {
    passwordTooShort: '密码至少 8 位。',
    invalidCredentials: '账号或密码不正确。',
    incorrectPassword: '密码不正确。',
    loginTaken: '这个账号已注册，请直接登录。',
    invalidLogin: '请输入手机号或邮箱。',
    invalidCode: '验证码不正确、已使用或已过期。',
    memberInactive: '老板已停用这个账号。',
    lastOwner: '店铺至少要有一位老板，请先指定另一位。',
    emailUnavailable: '服务器没有开通邮件发送。',
  },
  actions: {createShop: '创建店铺'},
};
