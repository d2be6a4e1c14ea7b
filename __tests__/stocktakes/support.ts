// Quantities are in metres.
import {buildRollList, buildStockLine, toQuantity} from '../../dev/inputs';
import {stockMoveTable} from '../../src/database/schema/stock';
import {addDays} from '../../src/domain/dates';
import {sumQuantities} from '../../src/domain/stockAllocation';
import {postAdjustment} from '../../src/services/adjustments/postAdjustment.service';
import {addOpeningStock} from '../../src/services/stock/openingStock.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {recordCount} from '../../src/services/stocktakes/count.service';
import {postStocktake} from '../../src/services/stocktakes/postStocktake.service';
import {
  reviewStocktake,
  startStocktake,
} from '../../src/services/stocktakes/stocktake.service';
import {groupBy} from '../../src/utils/collections';
import {addCustomer, addOrder, addProduct} from '../support/records';

export function getPastDate(phone, dayCount) {
  return phone.runQuery(async ({today}) => addDays(today, -dayCount));
}

/** Adds a customer, and 100 m of twill that arrived ten days ago in one batch. */
export async function addTwill(phone, rolls?) {
  const productId = await addProduct(phone, {stock: 0, category: 'Woven'});
  const batchId = await phone.runCommand(addOpeningStock, {
    productId,
    colour: '',
    batchNumber: 'G1',
    quantity: toQuantity(100),
    businessDate: await getPastDate(phone, 10),
    ...(rolls && buildRollList(rolls)),
  });
  const {batches} = await phone.runQuery(getProductStock, productId);
  const rollIds = batches[0].rolls.map(roll => roll.id);
  return {productId, batchId, rollIds, customerId: await addCustomer(phone)};
}

export function sellTwill(
  phone,
  {productId, customerId},
  quantity,
  fields = {},
) {
  return addOrder(phone, {productId, customerId, quantity, ...fields});
}

export function adjustTwill(phone, {productId}, type, quantity, line = {}) {
  const lines = [
    buildStockLine({productId, quantity: toQuantity(quantity), ...line}),
  ];
  return phone.runCommand(postAdjustment, {type, lines});
}

export function enterCount(
  phone,
  stocktakeId,
  {batchId, rollId = null},
  quantity,
) {
  const countedQuantity = quantity === null ? null : toQuantity(quantity);
  return phone.runCommand(recordCount, {
    stocktakeId,
    batchId,
    rollId,
    countedQuantity,
  });
}

/** Starts an open stocktake with one count, and returns its id. */
export async function startCount(phone, target, quantity) {
  const stocktakeId = await phone.runCommand(startStocktake, {mode: 'open'});
  await enterCount(phone, stocktakeId, target, quantity);
  return stocktakeId;
}

export async function finishStocktake(phone, stocktakeId) {
  await phone.runCommand(reviewStocktake, stocktakeId);
  await phone.runCommand(postStocktake, stocktakeId);
}

export async function postCount(phone, target, quantity) {
  const stocktakeId = await startCount(phone, target, quantity);
  await finishStocktake(phone, stocktakeId);
  return stocktakeId;
}

/** The net quantity of each adjustment, oldest first. */
export async function listAdjustedQuantities(phone) {
  const moves = await phone.database.read(({db}) =>
    db.select().from(stockMoveTable).orderBy(stockMoveTable.id),
  );
  const adjustmentMoves = moves.filter(
    move => move.documentType === 'adjustment',
  );
  return [...groupBy(adjustmentMoves, move => move.documentId).values()].map(
    documentMoves => sumQuantities(documentMoves) / 1000,
  );
}

export async function listRollLengths(phone, {productId}) {
  const {batches} = await phone.runQuery(getProductStock, productId);
  return batches.flatMap(batch =>
    batch.rolls.map(roll => roll.quantity / 1000),
  );
}
