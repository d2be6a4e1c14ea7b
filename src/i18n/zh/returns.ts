import type {returns as english} from '../en/returns';
import type {Translation} from '../messages';

export const returns: Translation<typeof english> = {
  title: '退货',
  new: '新建退货',
  return: '退货单',
  search: '名称或单号',
  empty: '还没有退货',
  emptyHint: '可以在这里新建，也可以从原单发起。',
  allKinds: '全部类型',
  kinds: {sales: '销售', purchase: '采购', processing: '加工'},
  states: {pending: '待退款', partRefunded: '部分退款', refunded: '已退清'},
  partialLedger:
    '付给加工厂的款只在老板的手机上，已抵扣的退款在这里仍显示为待退款。',
  sources: {
    sales: '请选择这批货的销售单。',
    purchase: '请选择这批货的入库单。',
    processing: '请选择这批货的加工单。',
  },
  noSources: '还没有可退的单据',
  noSourcesHint: '卖出或入库之后才能退货。',
  allReturned: '这张单没有可退的货',
  allReturnedHint: '请换一张单据。',
  quantity: '退货数量',
  returnable: '可退 {{quantity}}',
  returnAll: '全退',
  credit: '退货金额',
  saved: '退货已保存',
  method: '退款方式',
  methods: {offset: '抵扣货款', payout: '退钱'},
  methodHints: {
    offset: '不动现金，直接冲减欠款。',
    payout: '多付的部分退钱，其余冲减欠款。',
  },
  refundAmount: '应退金额',
  paidOut: '已退款',
  offset: '已抵扣',
  unsettled: '未结清',
  awaitingSettlement:
    '退货金额已从欠款中扣除。{{number}} 的余款结清后即显示为已退清。',
  payout: {
    customer: '退款给客户',
    supplier: '收到退款',
    limit: '最多 {{amount}}',
    save: '保存退款',
    saved: '退款已保存',
    reverse: '冲销退款',
    reverseHint: '用一笔相反的记录冲销，这笔钱重新变为待退。',
  },
  errors: {
    noReturnedGoods: '请至少填写一行退货数量。',
    returnExceedsSource:
      '{{product}} 最多还能退 {{available, quantity}}，不能退 {{requested, quantity}}。',
    rollAlreadyReturned: '其中有一匹已经退过了。',
    sourceVoided: '{{number}} 已作废。',
    returnPrecedesSource: '退货日期不能早于交货日期。',
    payoutPrecedesReturn: '退款日期不能早于退货日期。',
    payoutExceedsLimit:
      '最多可退 {{limit, money}}，不能退 {{requested, money}}。',
    walkInCannotOffset: '散客没有往来账，不能抵扣。',
  },
  actions: {
    postReturn: '登记退货',
    recordPayout: '登记退款',
    reversePayout: '冲销退款',
    changeRefundMethod: '修改退款方式',
  },
};
