import {buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {calculateClosingFee} from '../../domain/processing';
import type {CommandContext} from '../context';
import type {DocumentReference} from '../documents';
import {buildFeeEntries} from './charges.service';
import {requireOperation} from './orderStatus';
import {buildInputReturns, listReturnableLines} from './unusedInput.service';

/** What becomes of the cloth of an order that is cancelled after sending. */
export type InputDisposal = 'bringBack' | 'writeOff';

function getOrderReference(
  {today}: CommandContext,
  orderId: string,
): DocumentReference {
  return {
    documentType: 'processingOrder',
    documentId: orderId,
    businessDate: today,
  };
}

export async function startProcessing(
  context: CommandContext,
  orderId: string,
): Promise<void> {
  const {order} = await requireOperation(context, orderId, 'start');
  await commitMutation(context, 'startProcessing', [
    buildLockedUpdate('processingOrder', order, {
      state: 'inProcess',
      startedDate: context.today,
    }),
  ]);
}

/** Completes an order short of its expected output, and posts the rest of a fixed fee. */
export async function closeProcessingOrder(
  context: CommandContext,
  orderId: string,
): Promise<void> {
  const status = await requireOperation(context, orderId, 'close');
  const {order} = status;
  await commitMutation(context, 'closeProcessingOrder', [
    buildLockedUpdate('processingOrder', order, {
      state: 'closed',
      closedDate: context.today,
    }),
    ...(await buildFeeEntries(
      context,
      order,
      getOrderReference(context, orderId),
      calculateClosingFee(order, status),
    )),
  ]);
}

/** Cancels an order that has no output. Its extras, and the cost of cloth that is written off, become a loss. */
export async function cancelProcessingOrder(
  context: CommandContext,
  {orderId, disposal}: {orderId: string; disposal: InputDisposal},
): Promise<void> {
  const {order, inputs} = await requireOperation(context, orderId, 'cancel');
  const returnedLines =
    disposal === 'bringBack' ? inputs.flatMap(listReturnableLines) : [];
  await commitMutation(context, 'cancelProcessingOrder', [
    buildLockedUpdate('processingOrder', order, {
      state: 'cancelled',
      closedDate: context.today,
    }),
    ...buildInputReturns(
      context,
      getOrderReference(context, orderId),
      inputs,
      returnedLines,
    ),
  ]);
}
