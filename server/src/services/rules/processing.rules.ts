import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {
  type ConsistencyRule,
  assertConsistent,
  assertLedgerAmount,
  assertStockMoves,
} from './rule.js';

type Order = EntityRecord<'processingOrder'>;

const NEXT_STATES: Record<Order['state'], Order['state'][]> = {
  draft: ['draft', 'sent', 'cancelled'],
  sent: ['sent', 'inProcess', 'closed', 'cancelled'],
  inProcess: ['inProcess', 'closed', 'cancelled'],
  closed: ['closed'],
  cancelled: ['cancelled'],
};
const FIELDS_FIXED_BY_SENDING = [
  'documentNumber',
  'processorId',
  'draftLines',
  'inputs',
  'businessDate',
];

/** Returns the order `orderId` if the mutation creates or locks it. */
function findChangedOrder(
  staged: StagedMutation,
  orderId: string | null,
): Order | undefined {
  return [
    ...staged.listCreated('processingOrder'),
    ...staged.listUpdated('processingOrder').map(update => update.after),
  ].find(order => order.id === orderId);
}

function checkOrderUpdates(staged: StagedMutation): void {
  for (const {before, after, changedFields, isLocked} of staged.listUpdated(
    'processingOrder',
  )) {
    assertConsistent(
      isLocked,
      `a change to processingOrder ${after.id} requires expectedVersion`,
    );
    assertConsistent(
      NEXT_STATES[before.state].includes(after.state),
      `processingOrder ${after.id} cannot change from state ${before.state} to ${after.state}`,
    );
    const fixedField = changedFields.find(field =>
      FIELDS_FIXED_BY_SENDING.includes(field),
    );
    assertConsistent(
      before.state === 'draft' || !fixedField,
      `${fixedField} of processingOrder ${after.id} cannot change after sending`,
    );
  }
}

/** Sending removes exactly the inputs. Any later move puts an input back, under the order's lock. */
function checkInputMoves(staged: StagedMutation): void {
  const unsentOrders = [
    ...staged.listCreated('processingOrder'),
    ...staged
      .listUpdated('processingOrder')
      .flatMap(({before, after}) => (before.state === 'draft' ? after : [])),
  ];
  for (const {id, state, inputs} of unsentOrders) {
    assertConsistent(
      NEXT_STATES.draft.includes(state) &&
        inputs.length > 0 === (state === 'sent'),
      `processingOrder ${id} cannot enter state ${state} with ${inputs.length} inputs`,
    );
    assertStockMoves(
      staged,
      id,
      inputs.map(({batchId, quantity}) => ({batchId, quantity: -quantity})),
    );
  }
  for (const move of staged.listCreated('stockMove')) {
    if (
      move.documentType === 'processingOrder' &&
      !unsentOrders.some(order => order.id === move.documentId)
    ) {
      const order = findChangedOrder(staged, move.documentId);
      assertConsistent(
        move.quantity > 0 &&
          order?.inputs.some(input => input.batchId === move.batchId),
        `stockMove ${move.id} must return an input of a processingOrder that the mutation locks`,
      );
    }
  }
}

function checkIncomingGoods(staged: StagedMutation): void {
  const lots = staged.listCreated('incomingGoods');
  for (const lot of lots) {
    const order = findChangedOrder(staged, lot.processingOrderId);
    assertConsistent(
      order && order.state !== 'draft' && order.state !== 'cancelled',
      `incomingGoods ${lot.id} must lock a processingOrder that is sent and not cancelled`,
    );
    assertStockMoves(staged, lot.id, [lot]);
    assertLedgerAmount(staged, lot.id, order.processorId, lot.fee);
  }
  for (const part of [
    ...staged.listCreated('stockMove'),
    ...staged.listCreated('ledgerEntry'),
  ]) {
    assertConsistent(
      part.documentType !== 'incomingGoods' ||
        part.reversesId ||
        lots.some(lot => lot.id === part.documentId),
      `incomingGoods ${part.documentId} must be posted in the same mutation as its parts`,
    );
  }
}

function checkFees(staged: StagedMutation): void {
  for (const entry of staged.listCreated('ledgerEntry')) {
    if (entry.kind === 'processingFee' && !entry.reversesId) {
      const lot = staged
        .listCreated('incomingGoods')
        .find(({id}) => id === entry.documentId);
      const order = findChangedOrder(
        staged,
        lot?.processingOrderId ?? entry.documentId,
      );
      assertConsistent(
        entry.partyType === 'supplier' &&
          entry.partyId === order?.processorId &&
          entry.cashAmount === 0,
        `processingFee ${entry.id} must be owed to the processor of a processingOrder that the mutation locks`,
      );
    }
  }
}

async function checkExtras(staged: StagedMutation): Promise<void> {
  for (const entry of staged.listCreated('ledgerEntry')) {
    if (entry.kind === 'processingExtra' && !entry.reversesId) {
      const {id, documentId, partyType, amount, cashAmount} = entry;
      const isOwed = partyType === 'supplier' && amount > 0 && cashAmount === 0;
      const isPaid = partyType === null && amount === 0 && cashAmount < 0;
      assertConsistent(
        documentId && (isOwed || isPaid),
        `processingExtra ${id} must name its order, and be either owed to a supplier or paid`,
      );
      if (!(await staged.findRecord('processingOrder', documentId))) {
        throw new ApiError(
          'missingReference',
          `processingOrder ${documentId} does not exist`,
          {
            entity: 'processingOrder',
            id: documentId,
          },
        );
      }
    }
  }
}

export const processingRules: ConsistencyRule[] = [
  checkOrderUpdates,
  checkInputMoves,
  checkIncomingGoods,
  checkFees,
  checkExtras,
];
