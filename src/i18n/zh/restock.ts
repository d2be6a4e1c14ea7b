import type {restock as english} from '../en/restock';
import type {Translation} from '../messages';

export const restock: Translation<typeof english> = {
  title: '补货建议',
  orderToday: '今天下单',
  orderBy: '{{date}}前下单',
  reason: '{{sales}}。{{supply}}，{{cover}}。',
  sales: {
    steady: '近 90 天卖出 {{quantity}}',
    rising: '近 90 天卖出 {{quantity}}，最近走货变快',
    falling: '近 90 天卖出 {{quantity}}，最近走货变慢',
  },
  stock: '库存 {{stock}}',
  stockAndOrders: '库存 {{stock}}，在途 {{onOrder}}',
  cover_other: '够卖 {{count}} 天',
  noCover: '不够卖一天',
  noSupplier: '没有采购记录',
  leadTime_other: '交期 {{count}} 天',
  assumedLeadTime_other: '交期按 {{count}} 天估算',
  selectionHint: '勾选要补的货',
  selected: '已选 {{selectedCount}} 项',
  supplierChanged: '一张采购单只能有一个供应商，已改选{{name}}的货。',
  createOrder: '生成采购单',
  covered: {title: '暂时不用补货', message: '库存和在途的货够卖两周。'},
  noSales: {
    title: '还没有销售记录',
    message: '开单之后，会按近 90 天的销量给出建议。',
  },
  fallback: {
    notice: '{{cause}}以下按简单规则计算：库存不够卖 14 天时，补到够卖 30 天。',
    offline: '智能建议需要网络。',
    unavailable: '智能建议暂时不可用。',
  },
  prices: {
    title: '价格指数',
    fetched: '更新于 {{time}}',
    offline: '更新需要网络。以下是 {{time}} 保存的价格。',
    unavailable: '更新失败。以下是 {{time}} 保存的价格。',
    sample: '示例',
    change: '较{{date}} {{change}}',
    chart: '{{category}}价格走势',
    sources: {
      imported: '来源：{{source}}',
      shopMedian: '来源：至少五家店铺每周售价的中位数',
      sample: '虚构的示例价格，请勿作为交易依据。',
    },
    ownPurchase: '本店进价，{{date}}',
    share: '把本店售价计入指数',
    shareHint:
      '别人只能看到至少五家店铺按品类算出的每周中位价，看不到你的店名、客户和成本。',
    empty: '还没有发布价格',
    emptyHint: '有五家店铺共享售价，或服务商导入公开行情后，这里就会显示。',
  },
};
