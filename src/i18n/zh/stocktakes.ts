import type {stocktakes as english} from '../en/stocktakes';
import type {Translation} from '../messages';

export const stocktakes: Translation<typeof english> = {
  actions: {
    postAdjustment: '调整库存',
    startStocktake: '开始盘点',
    recordCount: '录入实盘数',
    reviewStocktake: '结束清点',
    resumeStocktake: '继续清点',
    cancelStocktake: '取消盘点',
    postStocktakePart: '盘点分批过账',
    postStocktake: '盘点过账',
    reconcileCount: '按实盘数校正库存',
  },
  errors: {
    correctionBatchRequired: '这个颜色有多个缸号，请选择要更正的缸号。',
    stocktakeCounting: '这张盘点单还在清点中。',
    stocktakeInReview: '这张盘点单正在复核，请先返回清点再修改。',
    stocktakeClosed: '这张盘点单已结束，不能再修改。',
    nothingCounted: '请先清点至少一个缸号。',
    outsideStocktake: '{{product}}不在本次盘点范围内。',
    invalidCount: '请输入不小于 0 的数，如 97.5。',
    batchCountedAsTotal: '这个缸号已按总数清点，清空总数后才能逐匹清点。',
    countedRollNotInStock: '账上这一匹已用完，请量好后手工录入。',
    insufficientHiddenStock: '{{product}}库存不足。盲盘期间不显示库存数量。',
  },
};
