import {getRatingSuggestion} from '../../src/services/analysis/ratingSuggestion.service';
import {
  findCustomerSegment,
  isScoringDue,
  scoreCustomers,
} from '../../src/services/analysis/rfm.service';
import {listCustomers} from '../../src/services/parties/customerList.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {setUpShop} from '../purchases/support';
import {addSale, receiveMoney} from '../returns/support';
import {addCustomer} from '../support/records';
import {createDatedPhone} from './support';

let phone;
let shop;

beforeEach(async () => {
  phone = await createDatedPhone('2027-03-01');
  shop = await setUpShop(phone, {stock: 5000});
});

async function scoreCustomerOn(date) {
  phone.setDate(date);
  await phone.runCommand(scoreCustomers);
  return phone.runQuery(findCustomerSegment, shop.customerId);
}

describe('RFM', () => {
  it('is not due in a shop without orders', async () => {
    expect(await phone.runQuery(isScoringDue)).toBe(false);
  });

  it('scores an only customer in the middle', async () => {
    await addSale(shop);
    expect(await scoreCustomerOn('2027-03-01')).toMatchObject({
      segment: 'regular',
      recencyScore: 3,
      frequencyScore: 3,
      monetaryScore: 3,
    });
  });

  it('scores once per shop day', async () => {
    await addSale(shop);
    await scoreCustomerOn('2027-03-01');
    await addSale(shop);
    expect((await scoreCustomerOn('2027-03-01')).orderCount).toBe(1);
    expect((await scoreCustomerOn('2027-03-02')).orderCount).toBe(2);
  });

  it('does not rank a customer with no order in 365 days', async () => {
    await addSale(shop);
    expect(await scoreCustomerOn('2028-02-28')).not.toBeNull();
    expect(await scoreCustomerOn('2028-02-29')).toBeNull();
  });

  it('does not rank a customer whose only order was voided', async () => {
    const {sourceId: orderId} = await addSale(shop);
    await phone.runCommand(voidSalesOrder, {orderId, reason: 'Mistake'});
    expect(await scoreCustomerOn('2027-03-01')).toBeNull();
  });

  it('filters the customer list by segment', async () => {
    for (const [index, name] of ['Ai', 'Bo', 'Chen', 'Du', 'En'].entries()) {
      const customerId = await addCustomer(phone, {name});
      phone.setDate(`2027-03-0${index + 1}`);
      await addSale({...shop, customerId}, {quantity: index + 1});
    }
    await phone.runCommand(scoreCustomers);
    expect(
      await phone.runQuery(listCustomers, {
        search: '',
        archived: false,
        segment: 'champion',
        limit: 30,
        offset: 0,
      }),
    ).toMatchObject([{name: 'En'}]);
  });
});

describe('rating suggestion', () => {
  it('is C for a bill that was paid 20 days late', async () => {
    await addSale(shop);
    phone.setDate('2027-04-20');
    await receiveMoney(shop, 1000);
    expect(
      await phone.runQuery(getRatingSuggestion, shop.customerId),
    ).toMatchObject({rating: 'C', averageDaysLate: 20, overdueAmount: 0});
  });

  it('is D for a bill that is unpaid after more than a year', async () => {
    await addSale(shop);
    phone.setDate('2028-06-01');
    expect(
      await phone.runQuery(getRatingSuggestion, shop.customerId),
    ).toMatchObject({rating: 'D', overdueAmount: 100_000});
  });

  it('does not take a late void for a late payment', async () => {
    const {sourceId: orderId} = await addSale(shop);
    phone.setDate('2027-09-01');
    await phone.runCommand(voidSalesOrder, {orderId, reason: 'Mistake'});
    expect(
      (await phone.runQuery(getRatingSuggestion, shop.customerId)).rating,
    ).toBeNull();
  });
});
