import type {calculator as english} from '../en/calculator';
import type {Translation} from '../messages';

export const calculator: Translation<typeof english> = {
  title: '面料计算器',
  fields: {
    gsm: '克重',
    widthCm: '门幅',
    length: '米数（选填）',
    fabricWeight: '坯布重量',
    loss: '损耗',
    usagePerPiece: '单件用料',
    pieceCount: '件数',
    waste: '裁剪损耗',
  },
  results: {woven: '总重量', knit: '用纱量', garment: '用布量'},
  formulas: {
    woven: '克重 × 门幅（米）÷ 1000',
    knit: '坯布重量 ÷（1 − 损耗）',
    garment: '单件用料 × 件数 ×（1 + 损耗）',
  },
  weightPerMetre: '每米重量',
  lengthHint: '填上米数，可算出总重量。',
  copy: '复制{{result}}',
  copied: '已复制 {{result}}',
  addToOrder: '加入销售单',
  errors: {lossTooHigh: '请输入小于 50% 的数。'},
};
