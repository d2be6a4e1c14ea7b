import type {stock as english} from '../en/stock';
import type {Translation} from '../messages';

export const stock: Translation<typeof english> = {
  conditions: {low: '不足', negative: '负库存', atProcessor: '在加工厂'},
  noneInCondition: {
    low: '没有库存不足的产品',
    negative: '没有负库存',
    atProcessor: '没有布在加工厂',
  },
  showAll: '查看全部库存',
  moreBatches: '还有 {{number}} 个缸号',
  fewerBatches: '收起',
  hiddenByCount: '盲盘进行中，库存数量已隐藏。',
  adjust: '调整',
  trace: '追溯',
  labels: '标签',
  movements: '库存流水',
  noMovements: '还没有流水',
  noMovementsHint: '入库、销售和调整会显示在这里。',
  balance: '结存 {{quantity}}',
  reversal: '{{document}}（作废）',
  adjustments: {
    new: '调整库存',
    search: '产品、单号或备注',
    empty: '还没有调整单',
    emptyHint: '报损、剪样、调拨等库存变动都记在这里。',
    type: '类型',
    effects: {out: '减少库存', in: '增加库存', correction: '可增可减'},
    directions: {out: '− 调减', in: '+ 调增'},
    openStocktake: '查看盘点单',
    isFinal: '调整单不能修改，录错了请再开一张更正单。',
  },
};
