import type {finance as english} from '../en/finance';
import type {Translation} from '../messages';

export const finance: Translation<typeof english> = {
  payment: {
    title: '登记收付款',
    received: '收款金额',
    paid: '付款金额',
    fullAmount: '全额',
    open: '待结 {{amount}}',
    save: '保存款项',
    saved: '款项已保存',
  },
  actions: {recordReceipt: '收款', recordPayment: '付款'},
};
