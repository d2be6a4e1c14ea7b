import {postAdjustment} from '../../src/services/adjustments/postAdjustment.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {
  countRoll,
  recordCount,
} from '../../src/services/stocktakes/count.service';
import {postStocktake} from '../../src/services/stocktakes/postStocktake.service';
import {
  reviewStocktake,
  startStocktake,
} from '../../src/services/stocktakes/stocktake.service';
import type {BatchStock} from '../../src/domain/stockLine';
import type {HeadlessPhone} from '../headlessPhone';
import {buildStockLine, toQuantity} from '../inputs';
import type {DemoShop, DemoStep} from './demoShop';

async function listBatches(
  phone: HeadlessPhone,
  productId: string,
): Promise<BatchStock[]> {
  const {batches} = await phone.runQuery(getProductStock, productId);
  return batches.filter(batch => batch.quantity > toQuantity(10));
}

async function seedAdjustments({
  plant,
  products,
  getPastDate,
}: DemoShop): Promise<void> {
  const adjustments = [
    ['damage', products.pongee, 6.5, 'Water stain from the roof leak', 9],
    ['sample', products.corduroy, 2, 'Swatches for the spring fair', 5],
    ['surplus', products.button, 144, 'One gross found behind the shelf', 2],
  ] as const;
  for (const [
    type,
    {id: productId, unit},
    quantity,
    note,
    dayCount,
  ] of adjustments) {
    const [{id: batchId, colour}] = await listBatches(plant, productId);
    await plant.runCommand(postAdjustment, {
      type,
      note,
      businessDate: getPastDate(dayCount),
      lines: [
        buildStockLine({
          productId,
          batchId,
          colour,
          unit,
          quantity: toQuantity(quantity),
        }),
      ],
    });
  }
}

/** Counts the batches of a product with `variances`, and returns the id of the stocktake in review. */
async function countProduct(
  phone: HeadlessPhone,
  productId: string,
  variances: number[],
): Promise<string> {
  const stocktakeId = await phone.runCommand(startStocktake, {
    mode: 'blind',
    productIds: [productId],
  });
  for (const [index, batch] of (
    await listBatches(phone, productId)
  ).entries()) {
    await phone.runCommand(recordCount, {
      stocktakeId,
      batchId: batch.id,
      countedQuantity: batch.quantity + toQuantity(variances[index] ?? 0),
    });
  }
  await phone.runCommand(reviewStocktake, stocktakeId);
  return stocktakeId;
}

async function seedStocktakes({plant, products}: DemoShop): Promise<void> {
  await plant.runCommand(
    postStocktake,
    await countProduct(plant, products.button.id, [-120]),
  );
  await countProduct(plant, products.pongee.id, [-3.2, 1.5]);

  const stocktakeId = await plant.runCommand(startStocktake, {
    mode: 'open',
    category: 'Knit',
  });
  const [totalBatch] = await listBatches(plant, products.jersey.id);
  await plant.runCommand(recordCount, {
    stocktakeId,
    batchId: totalBatch.id,
    countedQuantity: totalBatch.quantity - toQuantity(0.8),
  });
  const [rollBatch] = await listBatches(plant, products.terry.id);
  for (const roll of rollBatch.rolls.slice(0, 2)) {
    await plant.runCommand(countRoll, {stocktakeId, rollId: roll.id});
  }
}

export const stocktakesSteps: DemoStep[] = [seedAdjustments, seedStocktakes];
