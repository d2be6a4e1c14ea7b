import {buildRollList, buildStockLine} from '../../../dev/inputs';
import {getRecord} from '../../../src/database/records';
import {DIRECTIONS} from '../../../src/domain/adjustment';
import {ADJUSTMENT_TYPES} from '../../../src/domain/enums';
import {STOCKTAKE_MODES} from '../../../src/domain/stocktake';
import {postAdjustment} from '../../../src/services/adjustments/postAdjustment.service';
import {
  countMissingRolls,
  countRoll,
  recordCount,
} from '../../../src/services/stocktakes/count.service';
import {postStocktake} from '../../../src/services/stocktakes/postStocktake.service';
import {
  cancelStocktake,
  resumeStocktake,
  reviewStocktake,
  startStocktake,
} from '../../../src/services/stocktakes/stocktake.service';
import {pickBusinessDate, pickRecord} from '../pickRecord';

const roles = ['owner', 'plant'];

async function adjustStock(phone, random) {
  const batch = await pickRecord(phone, random, 'batch');
  if (!batch) {
    return;
  }
  const {productId, colour} = batch;
  const {unit} = await phone.runQuery(context =>
    getRecord(context, 'product', productId),
  );
  const line = buildStockLine({
    productId,
    colour,
    unit: unit === 'm' ? random.pickItem(['m', 'yd']) : unit,
    batchId: random.pickItem([batch.id, null]),
    direction: random.pickItem(DIRECTIONS),
    quantity: random.nextInteger(1, 9000),
    ...(random.nextFraction() < 0.3 &&
      buildRollList([random.nextInteger(1, 9)])),
  });
  await phone.runCommand(postAdjustment, {
    type: random.pickItem(ADJUSTMENT_TYPES),
    lines: [line],
    businessDate: await pickBusinessDate(phone, random),
  });
}

function pickStocktake(phone, random, expectedState) {
  return pickRecord(
    phone,
    random,
    'stocktake',
    ({state}) => state === expectedState,
  );
}

/** Counts a batch or a roll, in a new stocktake if none is being counted. Returns the stocktake's id. */
async function countStock(phone, random) {
  const stocktakeId =
    (await pickStocktake(phone, random, 'counting'))?.id ??
    (await phone.runCommand(startStocktake, {
      mode: random.pickItem(STOCKTAKE_MODES),
    }));
  const batch = await pickRecord(phone, random, 'batch');
  if (batch) {
    const roll = await pickRecord(
      phone,
      random,
      'roll',
      ({batchId}) => batchId === batch.id,
    );
    const rollId = random.pickItem([roll?.id, null]);
    await phone.runCommand(
      rollId
        ? random.pickItem([recordCount, countRoll, countMissingRolls], 2)
        : recordCount,
      {
        stocktakeId,
        batchId: batch.id,
        rollId,
        countedQuantity: random.nextInteger(0, 200_000),
      },
    );
  }
  return stocktakeId;
}

async function countAndPost(phone, random) {
  const stocktakeId = await countStock(phone, random);
  await phone.runCommand(reviewStocktake, stocktakeId);
  await phone.runCommand(postStocktake, stocktakeId);
}

async function changeStocktakeState(phone, random) {
  const [state, command] = random.pickItem([
    ['counting', reviewStocktake],
    ['counting', cancelStocktake],
    ['review', resumeStocktake],
    ['review', postStocktake],
  ]);
  const stocktake = await pickStocktake(phone, random, state);
  if (stocktake) {
    await phone.runCommand(command, stocktake.id);
  }
}

export const stocktakesActions = [
  adjustStock,
  countStock,
  countAndPost,
  changeStocktakeState,
].map(run => ({name: run.name, roles, run}));
