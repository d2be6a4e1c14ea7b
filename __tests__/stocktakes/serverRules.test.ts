import {v7 as createId} from 'uuid';
import {buildCreation, buildLockedUpdate} from '../../src/database/changes';
import {getStocktake} from '../../src/services/stocktakes/stocktakeList.service';
import {createOwnerPhone} from '../support/phones';
import {commitChanges} from '../sync/support';
import {addTwill, getPastDate, postCount} from './support';

it('rejects damage that adds stock', async () => {
  const owner = await createOwnerPhone();
  const {productId, batchId} = await addTwill(owner);
  const documentId = createId();
  const businessDate = await getPastDate(owner, 0);
  await commitChanges(owner, [
    buildCreation('adjustment', {
      id: documentId,
      documentNumber: 'A-1',
      type: 'damage',
      businessDate,
      createdBy: owner.session.userId,
      createdAt: Date.now(),
    }),
    buildCreation('stockMove', {
      id: createId(),
      productId,
      batchId,
      quantity: 1000,
      documentType: 'adjustment',
      documentId,
      businessDate,
      occurredAt: Date.now(),
    }),
  ]);

  await expect(owner.syncChanges()).rejects.toThrow('wrong sign');
});

it('rejects reopening a posted stocktake', async () => {
  const owner = await createOwnerPhone();
  const stocktake = await owner.runQuery(
    getStocktake,
    await postCount(owner, await addTwill(owner), 97),
  );
  await commitChanges(owner, [
    buildLockedUpdate('stocktake', stocktake, {state: 'counting'}),
  ]);

  await expect(owner.syncChanges()).rejects.toThrow('is posted');
});
