import {v7 as createId} from 'uuid';
import {
  buildCreation,
  buildLockedUpdate,
  buildUpdate,
} from '../../src/database/changes';
import {commitMutation} from '../../src/database/commitMutation';
import {getRecord} from '../../src/database/records';
import {getAuthorFields} from '../../src/services/documents';
import {buildLedgerEntry} from '../../src/services/finance/ledgerPostings';
import {buildFeeEntries} from '../../src/services/processing/charges.service';
import {buildStockMoves} from '../../src/services/stock/stockPostings';
import {createOwnerPhone} from '../support/phones';
import {createDyeingShop, sendOrder} from './dyeingShop';

const CASES = [
  {
    name: 'a change without a lock',
    expectedMessage: 'requires expectedVersion',
    buildChanges: (_context, order) => [
      buildUpdate('processingOrder', order, {state: 'closed'}),
    ],
  },
  {
    name: 'a return to the draft state',
    expectedMessage: 'cannot change from state sent to draft',
    buildChanges: (_context, order) => [
      buildLockedUpdate('processingOrder', order, {state: 'draft'}),
    ],
  },
  {
    name: 'other inputs',
    expectedMessage: 'cannot change after sending',
    buildChanges: (_context, order) => [
      buildLockedUpdate('processingOrder', order, {inputs: []}),
    ],
  },
  {
    name: 'a second outbound move',
    expectedMessage: 'must return an input',
    buildChanges: (context, order, reference) => [
      buildLockedUpdate('processingOrder', order),
      ...buildStockMoves(
        context,
        reference,
        {...order.inputs[0], moves: [{rollId: null, quantity: 1000}]},
        -1,
      ),
    ],
  },
  {
    name: 'a fee without a lock',
    expectedMessage: 'must be owed to the processor',
    buildChanges: (context, order, reference) =>
      buildFeeEntries(context, order, reference, 100),
  },
  {
    name: 'an extra that brings cash in',
    expectedMessage: 'either owed to a supplier or paid',
    buildChanges: (context, _order, reference) => [
      buildLedgerEntry(context, {
        ...reference,
        kind: 'processingExtra',
        amount: 0,
        cashAmount: 100,
      }),
    ],
  },
  {
    name: 'a lot without stock moves',
    expectedMessage: 'differ from its lines',
    buildChanges: (context, order) => [
      buildLockedUpdate('processingOrder', order),
      buildCreation('incomingGoods', {
        id: createId(),
        documentNumber: 'I-1',
        processingOrderId: order.id,
        batchId: order.inputs[0].batchId,
        quantity: 1000,
        fee: 0,
        businessDate: context.today,
        ...getAuthorFields(context),
      }),
    ],
  },
];

it.each(CASES)(
  'rejects $name on a sent order',
  async ({buildChanges, expectedMessage}) => {
    const shop = await createDyeingShop(await createOwnerPhone());
    const orderId = await sendOrder(shop);

    await shop.phone.runCommand(async context => {
      const order = await getRecord(context, 'processingOrder', orderId);
      const reference = {
        documentType: 'processingOrder',
        documentId: orderId,
        businessDate: context.today,
      };
      await commitMutation(
        context,
        'changeProcessingTerms',
        await buildChanges(context, order, reference),
      );
    });

    await expect(shop.phone.syncChanges()).rejects.toThrow(expectedMessage);
  },
);
