import {signInPhone} from '../../dev/headlessPhone';
import {buildRollList} from '../../dev/inputs';
import {getStockValue} from '../../src/services/cost/stockValue.service';
import {countRoll} from '../../src/services/stocktakes/count.service';
import {postStocktake} from '../../src/services/stocktakes/postStocktake.service';
import {
  cancelStocktake,
  resumeStocktake,
  reviewStocktake,
  startStocktake,
} from '../../src/services/stocktakes/stocktake.service';
import {
  TEST_SERVER_URL,
  createOwnerPhone,
  createStaffPhone,
} from '../support/phones';
import {getStockTotal} from '../support/records';
import {readOutbox, syncPhones} from '../sync/support';
import {
  addTwill,
  adjustTwill,
  enterCount,
  finishStocktake,
  getPastDate,
  listAdjustedQuantities,
  listRollLengths,
  postCount,
  sellTwill,
  startCount,
} from './support';

const MINUTE_MS = 60_000;

/** `elapsedMinutes` sets each offline phone's clock, which makes the order of their entries certain. */
async function createShop(rolls?) {
  const founder = await createOwnerPhone();
  const twill = await addTwill(founder, rolls);
  const {account} = await createStaffPhone(founder, 'plant');
  const elapsedMinutes = {owner: 0, plant: 0};
  const signIn = (role, roleAccount) =>
    signInPhone(TEST_SERVER_URL, roleAccount, {
      getDeviceTime: () => Date.now() + elapsedMinutes[role] * MINUTE_MS,
    });
  return {
    owner: await signIn('owner', founder.account),
    plant: await signIn('plant', account),
    twill,
    elapsedMinutes,
  };
}

async function expectStock({owner, plant, twill}, expectedQuantity) {
  expect(await getStockTotal(owner, twill.productId)).toBe(expectedQuantity);
  expect(await getStockTotal(plant, twill.productId)).toBe(expectedQuantity);
}

describe.each([
  ['owner', 'plant'],
  ['plant', 'owner'],
])('when the %s syncs before the %s', (firstRole, secondRole) => {
  const syncInOrder = shop =>
    syncPhones(shop[firstRole], shop[secondRole], shop[firstRole]);

  it('corrects once for a stocktake that both posted', async () => {
    const shop = await createShop();
    const stocktakeId = await startCount(shop.plant, shop.twill, 97);
    await shop.plant.runCommand(reviewStocktake, stocktakeId);
    await syncPhones(shop.plant, shop.owner);
    await shop.owner.runCommand(postStocktake, stocktakeId);
    await shop.plant.runCommand(postStocktake, stocktakeId);

    await syncInOrder(shop);

    await expectStock(shop, 97);
    expect(await listAdjustedQuantities(shop[secondRole])).toEqual([-3]);
  });

  it('corrects once for two stocktakes of one batch', async () => {
    const shop = await createShop();
    shop.elapsedMinutes.plant = 1;
    const stocktakeIds = {
      owner: await postCount(shop.owner, shop.twill, 97),
      plant: await postCount(shop.plant, shop.twill, 97),
    };

    await syncInOrder(shop);
    await shop[secondRole].runCommand(postStocktake, stocktakeIds[secondRole]);
    await syncInOrder(shop);

    await expectStock(shop, 97);
    expect(await listAdjustedQuantities(shop.owner)).toEqual([-3]);
  });

  it('keeps the counted quantity after an earlier sale that the counter had not seen', async () => {
    const shop = await createShop();
    await sellTwill(shop.owner, shop.twill, 20);
    shop.elapsedMinutes.plant = 1;
    await postCount(shop.plant, shop.twill, 77);

    await syncInOrder(shop);

    await expectStock(shop, 77);
    expect(await listAdjustedQuantities(shop.owner)).toEqual([-23, 20]);
  });

  it('keeps a count without variance after a backdated sale', async () => {
    const shop = await createShop();
    await postCount(shop.plant, shop.twill, 100);
    await sellTwill(shop.owner, shop.twill, 20, {
      businessDate: await getPastDate(shop.owner, 2),
    });

    await syncInOrder(shop);

    await expectStock(shop, 100);
  });

  it('subtracts a sale that followed the count', async () => {
    const shop = await createShop();
    await postCount(shop.plant, shop.twill, 97);
    shop.elapsedMinutes.owner = 1;
    await sellTwill(shop.owner, shop.twill, 20);

    await syncInOrder(shop);

    await expectStock(shop, 77);
  });

  it('keeps the counted length of a roll after an unseen cut', async () => {
    const shop = await createShop([60, 40]);
    const {batchId, rollIds} = shop.twill;
    await sellTwill(shop.owner, shop.twill, 10);
    shop.elapsedMinutes.plant = 1;
    await postCount(shop.plant, {batchId, rollId: rollIds[1]}, 29);

    await syncInOrder(shop);

    expect(await listRollLengths(shop.owner, shop.twill)).toEqual([60, 29]);
  });

  it('restores the roll that a batch total cut, when another roll was sold', async () => {
    const shop = await createShop([60, 40]);
    const rolls = [{rollId: shop.twill.rollIds[0], quantity: 30_000}];
    await sellTwill(shop.owner, shop.twill, 30, {line: {rolls}});
    shop.elapsedMinutes.plant = 1;
    await postCount(shop.plant, shop.twill, 70);

    await syncInOrder(shop);

    expect(await listRollLengths(shop.owner, shop.twill)).toEqual([30, 40]);
  });
});

it('corrects a backdated sale at the first count that followed it', async () => {
  const shop = await createShop();
  await postCount(shop.plant, shop.twill, 97);
  await postCount(shop.plant, shop.twill, 95);
  await sellTwill(shop.owner, shop.twill, 2, {
    businessDate: await getPastDate(shop.owner, 2),
  });

  await syncPhones(shop.plant, shop.owner);

  expect(await listAdjustedQuantities(shop.owner)).toEqual([-3, -2, 2]);
});

it('subtracts once a sale that the counter saw and that a fast clock dated later', async () => {
  const shop = await createShop();
  shop.elapsedMinutes.owner = 60;
  await sellTwill(shop.owner, shop.twill, 20);
  await syncPhones(shop.owner, shop.plant);

  await postCount(shop.plant, shop.twill, 80);
  await syncPhones(shop.plant, shop.owner);

  await expectStock(shop, 80);
});

it('rejects a count that arrives after the stocktake was posted', async () => {
  const shop = await createShop();
  const stocktakeId = await startCount(shop.owner, shop.twill, 97);
  await syncPhones(shop.owner, shop.plant);
  await finishStocktake(shop.owner, stocktakeId);
  await enterCount(shop.plant, stocktakeId, shop.twill, 90);

  await syncPhones(shop.owner, shop.plant);

  expect(await readOutbox(shop.plant, 'rejected')).toMatchObject([
    {error: {code: 'conflict'}},
  ]);
  await expectStock(shop, 97);
});

it('corrects once for a total and a roll count that two phones entered', async () => {
  const {owner, plant, twill} = await createShop([60, 40]);
  const stocktakeId = await owner.runCommand(startStocktake, {mode: 'open'});
  await syncPhones(owner, plant);
  await enterCount(owner, stocktakeId, twill, 97);
  await enterCount(
    plant,
    stocktakeId,
    {...twill, rollId: twill.rollIds[0]},
    57,
  );
  await syncPhones(plant, owner);

  await finishStocktake(owner, stocktakeId);
  await owner.syncChanges();

  expect(await listAdjustedQuantities(owner)).toEqual([-3]);
});

it('applies a recount that the posting phone had not seen', async () => {
  const shop = await createShop();
  const stocktakeId = await startCount(shop.owner, shop.twill, 97);
  await syncPhones(shop.owner, shop.plant);
  shop.elapsedMinutes.plant = 1;
  await enterCount(shop.plant, stocktakeId, shop.twill, 90);
  await finishStocktake(shop.owner, stocktakeId);

  await syncPhones(shop.plant, shop.owner, shop.plant);

  await expectStock(shop, 90);
});

it('shows the owner the value of what a plant manager adjusted and counted offline', async () => {
  const {owner, plant, twill} = await createShop([60, 40]);
  const {batchId, rollIds} = twill;
  await adjustTwill(plant, twill, 'damage', 5);
  await adjustTwill(plant, twill, 'surplus', 20, {
    batchId,
    ...buildRollList([20]),
  });
  await plant.runCommand(cancelStocktake, await startCount(plant, twill, 1));
  const stocktakeId = await plant.runCommand(startStocktake, {
    mode: 'blind',
    category: 'Woven',
  });
  await plant.runCommand(countRoll, {stocktakeId, rollId: rollIds[0]});
  await plant.runCommand(reviewStocktake, stocktakeId);
  await plant.runCommand(resumeStocktake, stocktakeId);
  await enterCount(plant, stocktakeId, {batchId, rollId: rollIds[1]}, 33);
  await finishStocktake(plant, stocktakeId);

  await plant.syncChanges();
  await owner.syncChanges();

  expect(await listRollLengths(owner, twill)).toEqual([60, 33, 20]);
  expect((await owner.runQuery(getStockValue)).total).toBe(135_600);
});
