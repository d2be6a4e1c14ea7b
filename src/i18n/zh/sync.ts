import type {sync as english} from '../en/sync';
import type {Translation} from '../messages';

export const sync: Translation<typeof english> = {
  rejected: {
    title: '未入账的改动',
    empty: '你的改动都已入账',
    emptyHint: '服务器没有接受的改动会保留在这里。',
    retry: '重新提交',
    discard: '放弃',
    resubmitted: '已提交，服务器接受后即入账。',
    winner: '另一台手机：{{description}}',
    standingPayment: '这张单已结的 {{amount}} 仍在账上，请勿重复记账。',
    deferred:
      '服务器从备份恢复过。这笔改动要等另一台手机补传数据，请在其他手机上打开 Weftbook。',
    remedies: {
      retry: '这笔没有入账。如果仍然需要，请重新提交。',
      retryEarlierFirst:
        '这笔没有入账。请先处理它用到的前一笔改动，或重新录入。',
      askOwner: '这笔没有入账。老板可以在操作日志里确认入账。',
      enterAgain: '这笔没有入账。请先查看最新情况，仍然需要再重新录入。',
      alreadyAccepted: '这笔后来已经入账。',
    },
  },
  backup: {
    title: '备份与恢复',
    lastBackup: '上次核对无误的备份',
    never: '还没有核对过',
    counts: '记录 {{records}} 条 · 图片和文件 {{media}} 个',
    explanation:
      '有网络时，录入的内容会自动传到服务器。备份会把剩下的传完，并核对服务器上的数据是否齐全。',
    pending_other: '有 {{count}} 笔改动只在本机上。',
    rejected_other: '有 {{count}} 笔改动未入账。',
    review: '查看',
    backUpNow: '立即备份',
    steps: {
      upload: '正在上传单据和图片',
      verification: '正在与服务器核对',
    },
    verified: '已备份，核对无误',
    restore: '恢复',
    restoreExplanation:
      '换新手机时直接登录即可。只有本机数字与其他手机不一致时，才需要在这里恢复。',
    restoreNow: '从服务器恢复',
    restoreQuestion: '重新下载账本？',
    restoreMessage: '未同步的内容会先上传，不会丢失。下载完成前无法使用应用。',
    restored: '账本已恢复',
  },
  errors: {
    notResubmittable: '这笔改动不能按原样重新提交。',
    backupMismatch:
      '录入的内容已上传，但本机账本与服务器不一致。请用“恢复”重新下载。',
  },
};
