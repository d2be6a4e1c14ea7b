import type {sales as english} from '../en/sales';
import type {Translation} from '../messages';

export const sales: Translation<typeof english> = {
  new: '销售开单',
  search: '客户或单号',
  empty: '还没有销售单',
  emptyHint: '点几下就能开出第一张单。',
  modes: {woven: '梭织', knit: '针织', garment: '成衣'},
  states: {
    draft: '草稿',
    confirmed: '未收款',
    partPaid: '部分收款',
    paid: '已结清',
    voided: '已作废',
  },
  lastPrice: '上次价 {{price}}，{{date}}',
  listPrice: '标价 {{price}}',
  discount: '优惠',
  otherCharges: '其他费用',
  paidNow: '本次收款',
  payInFull: '全额',
  saved: '销售单已保存',
  startOver: '重新开单',
  order: '销售单',
  by: '{{name}}开单',
  due: '{{date}}到期',
  stillToPay: '待收金额',
  errors: {
    customerRequired: '请选择客户或散客。',
    discountExceedsLines: '优惠不能超过货款。',
    walkInMustPayInFull: '散客需付清 {{total, money}}。赊账请先选择客户。',
  },
  actions: {createSalesOrder: '销售开单'},
};
