import {v7 as createId} from 'uuid';
import {buildCreation} from '../../src/database/changes';
import {commitMutation} from '../../src/database/commitMutation';
import {
  reviewStocktake,
  startStocktake,
} from '../../src/services/stocktakes/stocktake.service';
import {splitIntoChunks} from '../../src/utils/collections';

const BATCHES_PER_PRODUCT = 5;

function buildCountedBatch(
  {now, today, session},
  stocktakeId,
  productId,
  batchNumber,
) {
  const batchId = createId();
  const fields = {batchId, businessDate: today};
  return [
    buildCreation('batch', {
      id: batchId,
      productId,
      batchNumber,
      colour: '藏青',
      source: 'adjustment',
      receivedDate: today,
    }),
    buildCreation('stockMove', {
      id: createId(),
      ...fields,
      productId,
      quantity: 100_000,
      documentType: 'openingStock',
      documentId: batchId,
      occurredAt: now,
    }),
    buildCreation('stocktakeLine', {
      id: createId(),
      ...fields,
      stocktakeId,
      systemQuantity: 100_000,
      countedQuantity: 97_000,
      countedAt: now,
      countedBy: session.userId,
    }),
  ];
}

/** Returns the id of a stocktake in review, in which each of `batchCount` batches of 100 m was counted as 97 m. */
export async function addLargeStocktake(context, batchCount) {
  const stocktakeId = await startStocktake(context, {mode: 'open'});
  const changes = [];
  let productId;
  for (let index = 0; index < batchCount; index++) {
    if (index % BATCHES_PER_PRODUCT === 0) {
      productId = createId();
      changes.push(
        buildCreation('product', {
          id: productId,
          name: `斜纹 ${index}`,
          code: `P${index}`,
          unit: 'm',
          cost: 95_000,
        }),
      );
    }
    changes.push(
      ...buildCountedBatch(context, stocktakeId, productId, `G${index}`),
    );
  }
  for (const chunk of splitIntoChunks(changes, 3000)) {
    await commitMutation(context, 'recordCount', chunk);
  }
  await reviewStocktake(context, stocktakeId);
  return stocktakeId;
}
