import {getStockValue} from '../../src/services/cost/stockValue.service';
import {getProcessingDetails} from '../../src/services/processing/orderDetails.service';
import {
  cancelProcessingOrder,
  closeProcessingOrder,
  startProcessing,
} from '../../src/services/processing/orderState.service';
import {
  changeProcessingTerms,
  saveProcessingDraft,
  sendProcessingOrder,
} from '../../src/services/processing/saveOrder.service';
import {returnUnusedInput} from '../../src/services/processing/unusedInput.service';
import {expectCachesToEqualRebuild} from '../simulation/runRandomActions';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {getStockTotal} from '../support/records';
import {
  addFreight,
  buildDyeingInput,
  createDyeingShop,
  getDyerBalance,
  getUnitCost,
  receiveLot,
  sendOrder,
} from './dyeingShop';

let owner;
let plant;
beforeEach(async () => {
  owner = await createDyeingShop(await createOwnerPhone());
  plant = {...owner, phone: await createStaffPhone(owner.phone, 'plant')};
});

async function syncPlantToOwner() {
  await plant.phone.syncChanges();
  await owner.phone.syncChanges();
}

async function expectOwnerToConflict() {
  await expect(syncPlantToOwner()).rejects.toThrow(
    /processingOrder \S+ has version/,
  );
}

function cancelOrder({phone}, orderId) {
  return phone.runCommand(cancelProcessingOrder, {
    orderId,
    disposal: 'bringBack',
  });
}

it("gives the owner the payable and the cost of a plant manager's offline work", async () => {
  const input = buildDyeingInput(plant);
  await plant.phone.runCommand(saveProcessingDraft, input);
  await plant.phone.runCommand(sendProcessingOrder, input);
  await plant.phone.runCommand(changeProcessingTerms, {
    ...input,
    note: 'Soft finish',
  });
  await plant.phone.runCommand(startProcessing, input.id);
  const batchId = await receiveLot(plant, input.id, 500);
  await addFreight(plant, input.id, 110);
  await plant.phone.runCommand(returnUnusedInput, {
    orderId: input.id,
    lines: [
      {batchId: plant.greigeLine.batchId, rollId: null, quantity: 400_000},
    ],
  });
  await plant.phone.runCommand(closeProcessingOrder, input.id);

  await syncPlantToOwner();

  expect(await getDyerBalance(owner)).toBe(1250);
  expect(await getUnitCost(owner, batchId)).toBe(9.92);
});

it('refuses cost queries to a plant manager', async () => {
  await expect(plant.phone.runQuery(getStockValue)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('refuses processing to a salesperson', async () => {
  const sales = {...owner, phone: await createStaffPhone(owner.phone, 'sales')};

  await expect(sendOrder(sales)).rejects.toMatchObject({code: 'forbidden'});
});

it('takes the stock once when two phones send the same draft', async () => {
  const id = await plant.phone.runCommand(
    saveProcessingDraft,
    buildDyeingInput(plant),
  );
  await syncPlantToOwner();
  await sendOrder(plant, {id});
  await sendOrder(owner, {id});

  await expectOwnerToConflict();

  expect(await getStockTotal(owner.phone, owner.greigeId)).toBe(0);
});

describe('two phones on one sent order', () => {
  let orderId;
  beforeEach(async () => {
    orderId = await sendOrder(plant, {feeBasis: 'perInputUnit'});
    await syncPlantToOwner();
  });

  it('receive a lot once', async () => {
    await receiveLot(plant, orderId, 500);
    await receiveLot(owner, orderId, 500);

    await expectOwnerToConflict();

    expect(await getStockTotal(owner.phone, owner.twillId)).toBe(500);
    expect(await getDyerBalance(owner)).toBe(1315.79);
  });

  it('keep no cost of a rejected lot', async () => {
    await receiveLot(plant, orderId, 500);
    await receiveLot(owner, orderId, 940);

    await expectOwnerToConflict();

    await expectCachesToEqualRebuild(owner.phone);
  });

  it('post the closing fee once', async () => {
    await receiveLot(plant, orderId, 500);
    await syncPlantToOwner();
    await plant.phone.runCommand(closeProcessingOrder, orderId);
    await owner.phone.runCommand(closeProcessingOrder, orderId);

    await expectOwnerToConflict();

    expect(await getDyerBalance(owner)).toBe(2500);
  });

  it('bring the cloth back once', async () => {
    await cancelOrder(plant, orderId);
    await cancelOrder(owner, orderId);

    await expectOwnerToConflict();

    expect(await getStockTotal(owner.phone, owner.greigeId)).toBe(1000);
  });

  it('cannot cancel an order whose goods the other received', async () => {
    await receiveLot(plant, orderId, 500);
    await cancelOrder(owner, orderId);

    await expectOwnerToConflict();

    expect(
      await owner.phone.runQuery(getProcessingDetails, orderId),
    ).toMatchObject({state: 'partReceived', inputQuantity: 1_000_000});
  });

  it('keep the extras that both paid', async () => {
    await addFreight(plant, orderId, 110);
    await addFreight(owner, orderId, 40, {supplierId: owner.weaverId});

    await syncPlantToOwner();

    expect((await owner.phone.runQuery(getStockValue)).atProcessors).toBe(
      615_000,
    );
  });
});
