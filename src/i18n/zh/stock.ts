import type {stock as english} from '../en/stock';
import type {Translation} from '../messages';

export const stock: Translation<typeof english> = {
  low: '不足',
  negative: '负库存',
  movements: '库存流水',
  noMovements: '还没有流水',
  noMovementsHint: '入库、销售和调整会显示在这里。',
  balance: '结存 {{quantity}}',
  reversal: '{{document}}（作废）',
};
