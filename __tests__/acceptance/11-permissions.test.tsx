import {screen} from '@testing-library/react-native';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addCustomer, addOrder, addProduct} from '../support/records';

const COST_PATTERN = /cost|profit|margin|12\.34|383\.00/i;

/** Returns, for each screen that can show cost or the audit log, whether it does. */
async function inspectScreens(phone) {
  await openAppAs(phone);
  await pressLabel('Sales');
  await pressText(/S-A1-00001/);
  await screen.findByText('Still to pay');
  const orderProfit = screen.queryAllByText(COST_PATTERN).length > 0;
  await pressLabel('Back');

  await pressLabel('More');
  await pressText('Products');
  await pressText('Twill 8012');
  await screen.findAllByText(/^(Specification|Opening stock)$/);
  const productCost = screen.queryAllByText(COST_PATTERN).length > 0;
  await pressLabel('Back');
  await pressLabel('Back');

  await pressText('Settings');
  await screen.findByText('Backup and restore');
  return {
    orderProfit,
    productCost,
    auditLog: screen.queryByText('Audit log') !== null,
  };
}

let owner;

beforeAll(async () => {
  owner = await createOwnerPhone();
  await addOrder(owner, {
    productId: await addProduct(owner, {cost: 12.34}),
    customerId: await addCustomer(owner),
  });
});

it('acceptance check 11: the sales role sees no cost and no audit log', async () => {
  expect(await inspectScreens(await createStaffPhone(owner, 'sales'))).toEqual({
    orderProfit: false,
    productCost: false,
    auditLog: false,
  });
});

it('acceptance check 11: the owner sees them on the same screens', async () => {
  expect(await inspectScreens(owner)).toEqual({
    orderProfit: true,
    productCost: true,
    auditLog: true,
  });
});
