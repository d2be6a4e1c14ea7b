import {screen} from '@testing-library/react-native';
import {toQuantity} from '../../dev/inputs';
import {startStocktake} from '../../src/services/stocktakes/stocktake.service';
import {addReceipt, setUpShop} from '../purchases/support';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addOrder} from '../support/records';

/** The 7.3 m that are left of one roll, and their value at 6.00. */
const HIDDEN_FIGURES = /7\.3\b|43\.80/;

beforeEach(async () => {
  const shop = await setUpShop(await createOwnerPhone(), {
    reorderPoint: toQuantity(50),
  });
  const {phone, productId, customerId} = shop;
  await addReceipt(shop, {batchNumber: 'G1', rolls: [100]});
  await addOrder(phone, {productId, customerId, quantity: 92.7});
  await phone.runCommand(startStocktake, {mode: 'blind'});
  await openAppAs(phone);
});

async function openLink(title) {
  await pressLabel('More');
  await pressText(title);
}

async function openPurchaseReturn() {
  await openLink('Returns');
  await pressLabel('New return');
  await pressText('Purchase');
  await pressText(/^G-A1-00001/);
}

function listRevealedTexts() {
  return [
    ...screen.queryAllByText(HIDDEN_FIGURES).map(({props}) => props.children),
    ...screen
      .queryAllByDisplayValue(HIDDEN_FIGURES)
      .map(({props}) => props.value),
  ];
}

describe('a blind count hides the stock', () => {
  it('on the dashboard', async () => {
    await screen.findByText('Twill 8012 · ••• m');

    expect(listRevealedTexts()).toEqual([]);
  });

  it('in the ABC report', async () => {
    await openLink('ABC report');
    await screen.findByText('Twill 8012');

    expect(listRevealedTexts()).toEqual([]);
  });

  it('in a restock suggestion', async () => {
    await openLink('Restock suggestions');
    await screen.findByText('Twill 8012');

    expect(listRevealedTexts()).toEqual([]);
  });

  it('in the profit summary', async () => {
    await pressLabel('Finance');
    await pressText('Cash book');
    await pressText('Profit summary');
    await screen.findByText('At processors');

    expect(listRevealedTexts()).toEqual([]);
  });

  it("in a batch's trace", async () => {
    await pressLabel('Stock');
    await pressText('G1');
    await pressText(/^Trace/);
    await screen.findByText(/Shengze Weaving/);

    expect(listRevealedTexts()).toEqual([]);
  });

  it('when everything is returned to the supplier', async () => {
    await openPurchaseReturn();
    await pressText('Return all');
    await screen.findByText(/^There is not enough Twill/);

    expect(listRevealedTexts()).toEqual([]);
  });

  it("in a return's roll picker", async () => {
    await openPurchaseReturn();
    await pressText('Rolls');
    await pressText('Roll 1');

    expect(listRevealedTexts()).toEqual([]);
  });

  it('when a receipt cannot be voided', async () => {
    await openLink('Purchases');
    await pressText(/^P-A1-00001/);
    await pressText('G-A1-00001');
    await pressText('Void');
    await fillField('Reason', 'Keyed twice');
    await pressText('Void this receipt');
    await screen.findByText(/^There is not enough Twill/);

    expect(listRevealedTexts()).toEqual([]);
  });
});
