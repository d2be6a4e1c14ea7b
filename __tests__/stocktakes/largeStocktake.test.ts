import {postStocktake} from '../../src/services/stocktakes/postStocktake.service';
import {getStocktake} from '../../src/services/stocktakes/stocktakeList.service';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {readOutbox, syncPhones} from '../sync/support';
import {addLargeStocktake} from './largeStocktake';
import {listAdjustedQuantities, postCount} from './support';

const BATCH_COUNT = 1010;

it('resumes a posting of several mutations after the last one is rejected', async () => {
  const owner = await createOwnerPhone();
  const stocktakeId = await owner.runCommand(addLargeStocktake, BATCH_COUNT);
  const plant = await createStaffPhone(owner, 'plant');
  await plant.runCommand(postStocktake, stocktakeId);
  const entries = await readOutbox(plant, 'pending');

  expect(entries.map(entry => entry.action)).toEqual([
    'postStocktakePart',
    'postStocktake',
  ]);

  const batchId = entries[1].changes.find(({entity}) => entity === 'batch').id;
  await postCount(owner, {batchId}, 97);
  await syncPhones(owner, plant);
  await plant.runCommand(postStocktake, stocktakeId);
  await syncPhones(plant, owner);

  expect(await owner.runQuery(getStocktake, stocktakeId)).toMatchObject({
    state: 'posted',
  });
  expect(await listAdjustedQuantities(owner)).toEqual(
    Array(BATCH_COUNT).fill(-3),
  );
});
