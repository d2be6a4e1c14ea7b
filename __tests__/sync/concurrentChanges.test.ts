import {recordPayment} from '../../src/services/finance/payment.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {updateProduct} from '../../src/services/products/product.service';
import {addOpeningStock} from '../../src/services/stock/openingStock.service';
import {createOwnerPhone} from '../support/phones';
import {
  addCustomer,
  addOrder,
  addProduct,
  getStockTotal,
} from '../support/records';
import {
  commitLockedUpdate,
  createInterceptedPhone,
  dropRequest,
  expectSyncToFail,
  expectToMatchServer,
  listRejections,
  readOutbox,
  readRecord,
  syncPhones,
} from './support';

let owner;
let phone;
let customerId;
let productId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  customerId = await addCustomer(owner);
  productId = await addProduct(owner);
  phone = await createInterceptedPhone(owner);
});

describe('two phones lock one record', () => {
  beforeEach(async () => {
    await commitLockedUpdate(owner, 'customer', customerId, {note: 'first'});
    await commitLockedUpdate(phone, 'customer', customerId, {
      address: 'second',
    });
    await owner.syncChanges();
  });

  it('rejects the second, and tells it what the first did', async () => {
    await syncPhones(phone);

    const [{error}] = await readOutbox(phone, 'rejected');
    expect(error).toMatchObject({
      code: 'conflict',
      details: {winner: {action: 'updateCustomer', deviceCode: 'A1'}},
    });
    expect(await readRecord(phone, 'customer', customerId)).toMatchObject({
      note: 'first',
      address: '',
    });
  });

  it('rejects a further lock that builds on the second', async () => {
    await commitLockedUpdate(phone, 'customer', customerId, {phone: 'third'});

    await syncPhones(phone);

    expect(await listRejections(phone)).toHaveLength(2);
    await expectToMatchServer(phone);
  });

  it("grants the second phone no lock until it has pulled the first one's work", async () => {
    phone.interceptors.pull.push(dropRequest);
    await expectSyncToFail(phone);
    await commitLockedUpdate(phone, 'customer', customerId, {phone: 'third'});

    await syncPhones(phone);

    expect(await listRejections(phone)).toHaveLength(2);
  });

  it('accepts a new lock after the pull', async () => {
    await syncPhones(phone);
    await commitLockedUpdate(phone, 'customer', customerId, {phone: 'third'});

    await syncPhones(phone, owner);

    expect((await readRecord(owner, 'customer', customerId)).phone).toBe(
      'third',
    );
  });
});

describe('without a lock', () => {
  it('accepts the receipts of both phones', async () => {
    const receipt = {
      partyType: 'customer',
      partyId: customerId,
      paymentMethod: 'cash',
    };
    await owner.runCommand(recordPayment, {...receipt, amount: 300_00});
    await phone.runCommand(recordPayment, {...receipt, amount: 200_00});

    await syncPhones(owner, phone);

    expect(await phone.runQuery(getPartyBalance, customerId)).toBe(-500_00);
  });

  it('accepts both sales of the last roll', async () => {
    await addOrder(owner, {productId, customerId, quantity: 100});
    await addOrder(phone, {productId, customerId, quantity: 100});

    await syncPhones(owner, phone);

    expect(await getStockTotal(phone, productId)).toBe(-100);
  });

  it('accepts, at its own price, the sale of a product that another phone archived and repriced', async () => {
    await owner.runCommand(updateProduct, {
      id: productId,
      archived: true,
      listPrice: 1,
    });
    await addOrder(phone, {productId, customerId});

    await syncPhones(owner, phone, owner);

    expect(await owner.runQuery(getPartyBalance, customerId)).toBe(1000_00);
  });

  it("rejects a product's first batch when another phone changed its unit", async () => {
    const id = await addProduct(owner, {code: 'X2', stock: 0});
    await syncPhones(owner, phone);
    await owner.runCommand(updateProduct, {id, unit: 'kg'});
    await phone.runCommand(addOpeningStock, {
      productId: id,
      colour: '',
      quantity: 1000,
    });

    await syncPhones(owner, phone);

    expect(await listRejections(phone)).toEqual(['addOpeningStock: conflict']);
  });
});
