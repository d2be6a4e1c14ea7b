import type {analysis as english} from '../en/analysis';
import type {Translation} from '../messages';

export const analysis: Translation<typeof english> = {
  setup: {
    title: '欢迎来到你的店铺',
    message: '三步就能记下第一笔销售。',
    product: '添加第一个产品',
    productHint: '填上售价和期初库存',
    customer: '添加一位客户',
    customerHint: '只填名称也可以',
    order: '开出第一张单',
    orderHint: '库存和欠款会自动更新',
  },
};
