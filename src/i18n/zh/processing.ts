import type {processing as english} from '../en/processing';
import type {Translation} from '../messages';

export const processing: Translation<typeof english> = {
  states: {
    draft: '草稿',
    sent: '已发料',
    inProcess: '加工中',
    partReceived: '部分回货',
    completed: '已完成',
    cancelled: '已取消',
  },
  errors: {
    processingNotSent: '这张加工单还是草稿，请先发料。',
    processingAlreadySent:
      '布已发到加工厂，预计的 {{expected, quantity}} 还没有回货。',
    processingPartReceived:
      '预计 {{expected, quantity}}，已回货 {{received, quantity}}。请结单，或先把这些货退回。',
    processingCompleted:
      '这张加工单已完成：预计 {{expected, quantity}}，回货 {{received, quantity}}。',
    processingCancelled: '这张加工单已取消。',
    dateBeforeSending: '发料日期是 {{sentDate}}，请选当天或之后的日期。',
    inputUnitsDiffer: '各项原料的单位不同，请按成品数量或按包干价计费。',
    unusedInputExceedsSent:
      '{{product}} 净发料 {{available, quantity}}，不能退回 {{requested, quantity}}。',
    unusedInputIsEverything:
      '这是全部发出的原料。如果都没有用，请直接取消加工单。',
  },
  actions: {
    saveProcessingDraft: '保存加工单草稿',
    sendProcessingOrder: '加工发料',
    changeProcessingTerms: '修改加工单',
    startProcessing: '标记为加工中',
    receiveIncomingGoods: '加工回货',
    addProcessingExtra: '登记加工杂费',
    returnUnusedInput: '余料退回',
    closeProcessingOrder: '加工单结单',
    cancelProcessingOrder: '取消加工单',
  },
};
