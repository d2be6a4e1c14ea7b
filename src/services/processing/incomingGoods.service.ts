import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord} from '../../database/records';
import type {BusinessDate} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import {splitProportionally} from '../../domain/numbers';
import {calculateLotFee} from '../../domain/processing';
import type {StockLine} from '../../domain/stockLine';
import type {CommandContext} from '../context';
import {getAuthorFields, issueDocumentNumber} from '../documents';
import {buildInboundPosting} from '../stock/stockPostings';
import {buildFeeEntries} from './charges.service';
import {requireDateAfterSending, requireOperation} from './orderStatus';

export interface IncomingGoodsInput {
  /** Chosen when the form opens, so that saving the same form twice posts once. */
  id: string;
  orderId: string;
  /** A lot of the order's output product. */
  line: StockLine;
  note?: string;
  businessDate?: BusinessDate;
}

/** Receives one lot into stock, and posts its fee. Returns the id of its batch. */
export async function receiveIncomingGoods(
  context: CommandContext,
  {id, orderId, line, note, businessDate = context.today}: IncomingGoodsInput,
): Promise<string> {
  const status = await requireOperation(context, orderId, 'receive');
  const postedLot = await findRecord(context, 'incomingGoods', id);
  if (postedLot) {
    return postedLot.batchId;
  }
  const {order} = status;
  requireDateAfterSending(order, businessDate);
  if (line.productId !== order.outputProductId) {
    throw new AppError('conflict');
  }
  const reference = {
    documentType: 'incomingGoods',
    documentId: id,
    businessDate,
  } as const;
  const {batchId, stockQuantity, rolls, changes} = await buildInboundPosting(
    context,
    {...reference, lineId: id},
    {...line, source: 'processing'},
  );
  const rollQuantities = splitProportionally(
    stockQuantity,
    rolls.map(roll => roll.quantity),
  );
  const fee = calculateLotFee(order, status, stockQuantity);
  await commitMutation(context, 'receiveIncomingGoods', [
    buildCreation('incomingGoods', {
      id,
      documentNumber: await issueDocumentNumber(context, 'incomingGoods'),
      processingOrderId: orderId,
      batchId,
      quantity: stockQuantity,
      rolls: rolls
        .map(({rollId}, index) => ({rollId, quantity: rollQuantities[index]}))
        .filter(roll => roll.quantity > 0),
      fee,
      note,
      businessDate,
      ...getAuthorFields(context),
    }),
    buildLockedUpdate('processingOrder', order),
    ...changes,
    ...(await buildFeeEntries(context, order, reference, fee)),
  ]);
  return batchId;
}
