import {screen} from '@testing-library/react-native';
import {toMoney} from '../../dev/inputs';
import {saveSalesDraft} from '../../src/services/sales/draft.service';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {createSalesShop} from './salesShop';

describe('a customer with a bill of 1,000 and a deposit of 300', () => {
  beforeEach(async () => {
    const shop = await createSalesShop({workspace: await createOwnerPhone()});
    await shop.postOrder();
    await shop.workspace.runCommand(
      saveSalesDraft,
      shop.buildInput({paidAmount: toMoney(300)}),
    );
    await openAppAs(shop.workspace);
  });

  it('has the balance beside the open bills in Receivables', async () => {
    await pressLabel('Finance');
    expect(
      await screen.findByText(/¥700\.00 after a deposit of ¥300\.00/),
    ).toBeOnTheScreen();
  });

  it('has the deposit beside the balance in Customers', async () => {
    await pressLabel('More');
    await pressText('Customers');
    expect(
      await screen.findByText('After a deposit of ¥300.00'),
    ).toBeOnTheScreen();
  });

  it('has the deposit on the profile', async () => {
    await pressLabel('Sales');
    await pressText(/S-A1-00001/);
    await pressText('Customer');
    expect(
      await screen.findByText('After a deposit of ¥300.00'),
    ).toBeOnTheScreen();
  });
});
