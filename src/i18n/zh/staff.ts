import type {staff as english} from '../en/staff';
import type {Translation} from '../messages';

export const staff: Translation<typeof english> = {
  members: '成员',
  you: '本人',
  deactivated: '已停用',
  role: '角色',
  roleHints: {
    owner: '可查看和修改全部内容，包括成本和利润。',
    sales: '可开单、收款、发对账单，看不到成本。',
    plant: '负责加工、库存调整和盘点，看不到价格和客户。',
  },
  changeRole: {title: '把{{name}}改为{{role}}？', confirm: '更改角色'},
  deactivate: {
    action: '停用',
    title: '停用{{name}}？',
    message:
      '对方的所有手机都会退出登录。尚未同步的记录会留在操作日志里等你处理。',
  },
  reactivate: '重新启用',
  invite: {
    action: '邀请员工',
    open: '待加入',
    create: '生成验证码',
    code: '邀请码',
    expires: '{{time}} 过期',
    locked: '已锁定',
    cancel: '取消对 {{login}} 的邀请',
    instructions:
      '在 Weftbook 中点“加入店铺”，输入 {{login}} 和邀请码 {{code}}，即可加入{{shop}}。{{time}} 前有效，只能用一次。',
  },
  resetCode: {
    action: '重置密码',
    code: '重置码',
    instructions:
      '在 Weftbook 中点“忘记密码”，输入 {{login}} 和重置码 {{code}}。{{time}} 前有效，只能用一次。',
  },
  devices: {
    title: '已登录的手机',
    unnamed: '手机',
    current: '本机',
    lastSeen: '{{time}} 在线',
    revoke: '强制退出',
    question: '让 {{device}} 退出登录？',
    message: '它会立即停止同步，需要密码才能重新登录。',
  },
  copy: '复制',
  copied: '已复制',
  account: {
    changePassword: '修改密码',
    changePasswordHint: '你的其他手机会退出登录',
    currentPassword: '当前密码',
    newPassword: '新密码',
    passwordChanged: '密码已修改',
    recoveryCode: '恢复码',
    hasRecoveryCode: '已有恢复码，重新生成后旧码失效。',
    noRecoveryCode: '忘记密码时可用它找回账号',
    recoveryAdvice:
      '你用手机号登录，忘记密码时无法通过邮件重置。请生成一个恢复码。',
    recoveryInstructions:
      '请抄下来，和手机分开保管。它只显示这一次，可在“忘记密码”中使用一次。',
    delete: '注销账号',
    deleted: '账号已注销',
    deleteHint: '注销后无法恢复',
    deleteMessage: '你的登录账号会被删除，你记的账仍保留在店铺里。',
    deleteShopMessage:
      '你是唯一的老板，注销会删除整个店铺，包括全部记录和员工账号。如需留底，请先导出。',
    deleteShop: '永久删除{{shop}}',
  },
  join: {link: '加入店铺', submit: '加入', codeHint: '老板给你的 6 位数字'},
  reset: {
    link: '忘记密码',
    code: '验证码',
    codeHint: '邮件里的验证码、老板给的重置码，或你的恢复码',
    sendEmail: '发送验证码到邮箱',
    emailSent: '如果该邮箱已注册，验证码很快会送达。',
    submit: '设置密码',
  },
  shop: {
    logo: '店标',
    paymentQr: '收款码',
    billTerms: '单据条款',
    billTermsHint: '例如：请先验布，开剪后概不退换',
    accent: '主题色',
    accents: {
      indigo: '靛蓝',
      teal: '青绿',
      blue: '宝蓝',
      plum: '梅紫',
      rust: '铁锈红',
    },
  },
  errors: {
    shopDeletionUnconfirmed: '请先打开确认开关，才能删除店铺。',
    emailLoginRequired:
      '请输入邮箱。用手机号登录的，请使用老板给的重置码或你的恢复码。',
  },
};
