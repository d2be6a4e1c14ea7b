import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {
  fillField,
  openAppAs,
  pressLabel,
  pressText,
  quitApp,
} from '../support/app';
import {countPendingApprovals} from '../../src/services/sales/draftList.service';
import {typeOrder} from '../support/orderForm';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {createSalesShop} from './salesShop';

async function openPostedOrder(role = 'owner') {
  const owner = await createOwnerPhone();
  await (await createSalesShop({workspace: owner})).postOrder({quantity: 40});
  await openAppAs(
    role === 'owner' ? owner : await createStaffPhone(owner, role),
  );
  await pressLabel('Sales');
  await pressText(/S-A1-00001/);
  await screen.findByText('Still to pay');
}

async function openDraft() {
  await pressText('Drafts');
  await pressText('¥1,000.00');
}

function waitForPendingApprovals(owner, expectedCount) {
  return waitFor(async () => {
    await owner.syncChanges();
    expect(await owner.runQuery(countPendingApprovals)).toBe(expectedCount);
  });
}

it('counts the deposit of a draft towards its order', async () => {
  const {workspace} = await createSalesShop({
    workspace: await createOwnerPhone(),
  });
  await openAppAs(workspace);
  await typeOrder();
  await fillField('Paid now', '300');
  await pressText('Save as draft with deposit');
  await openDraft();
  await pressText('Open order');
  await screen.findByLabelText('Quantity');
  await pressText('Save');
  await screen.findByText('Still to pay');
  expect(screen.getByText('¥700.00')).toBeOnTheScreen();
});

it("sells to a customer rated D after the approval on the owner's phone", async () => {
  const {workspace: owner} = await createSalesShop({
    workspace: await createOwnerPhone(),
    customer: {creditRating: 'D'},
  });
  const sales = await createStaffPhone(owner, 'sales');
  await openAppAs(sales);
  await typeOrder();
  await pressText('Save');
  await pressText('Send to the owner');
  await waitForPendingApprovals(owner, 1);
  await quitApp();

  await openAppAs(owner);
  await pressLabel('Sales');
  await openDraft();
  await pressText('Approve');
  await waitForPendingApprovals(owner, 0);
  await quitApp();

  await openAppAs(sales);
  await pressLabel('Sales');
  await openDraft();
  await pressText('Open order');
  await screen.findByLabelText('Quantity');
  await pressText('Save');
  expect(await screen.findByText('Still to pay')).toBeOnTheScreen();
});

it('voids an order with a reason, and opens its copy', async () => {
  await openPostedOrder();
  await pressText('Void');
  await pressText('Void order');
  await screen.findByText('Fill this in.');
  await fillField('Reason', 'Wrong price');
  await fireEventAsync(
    screen.getByLabelText('Copy it to a new order'),
    'valueChange',
    true,
  );
  await pressText('Void and copy');
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('40');
  expect(screen.getByText('100 m in stock')).toBeOnTheScreen();
});

it('asks before a repeated order meets a half-typed one, and can join them', async () => {
  await openPostedOrder();
  await pressText('Repeat order');
  await fillField('Quantity', '5');
  await pressLabel('Back');
  await pressText('Repeat order');
  await pressText('Add these goods to it');
  expect(await screen.findByLabelText('Total ¥900.00')).toBeOnTheScreen();
});

it('shows the owner the profit of an order', async () => {
  await openPostedOrder();
  await screen.findByText('Cost of goods');
  expect(screen.getByText('¥320.00')).toBeOnTheScreen();
});

it('shows a salesperson neither cost nor Void', async () => {
  await openPostedOrder('sales');
  expect(screen.queryByText(/^(Void|Cost of goods)$/)).toBeNull();
});

it("starts an order from the customer's profile", async () => {
  await openPostedOrder();
  await pressText('Customer');
  await screen.findByText('¥20.00/m');
  await pressText('New order');
  expect(await screen.findByLabelText('Customer: Lin')).toBeOnTheScreen();
});

it("adds the calculator's result as a line in its unit", async () => {
  await openPostedOrder();
  await pressText('Repeat order');
  await pressLabel('Calculator');
  await pressText('Garment');
  await fillField('Usage per piece', '1.2');
  await fillField('Pieces', '10');
  await pressText('Add to order');
  await pressText('60 m');
  expect(await screen.findByLabelText('Total ¥1,040.00')).toBeOnTheScreen();
});
