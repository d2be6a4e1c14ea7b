import {fireEventAsync, screen} from '@testing-library/react-native';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {createLedger} from './support';

let ledger;
beforeEach(async () => {
  ledger = await createLedger(await createOwnerPhone());
});

async function openLedger(phone = ledger.workspace) {
  await openAppAs(phone);
  await pressLabel('Finance');
  await screen.findByText('Owed to you');
  await pressText(/^(Due |Paid in advance)/);
  await screen.findByText('Entries');
}

async function openNewEntry(label) {
  await pressLabel('New entry');
  await pressText(label);
}

it('records a payment and writes off the remainder', async () => {
  await ledger.addBill(7444.2);
  await openLedger();

  await pressText('Record payment');
  await fillField('Amount received', '7400');
  await fireEventAsync(
    await screen.findByLabelText('Write off the remaining ¥44.20'),
    'valueChange',
    true,
  );
  await pressText('Save payment');

  expect(await screen.findByText('Settled')).toBeOnTheScreen();
});

it('writes nothing off when the amount changes after the switch is turned on', async () => {
  await ledger.addBill(7444.2);
  await openLedger();

  await pressText('Record payment');
  await fillField('Amount received', '7400');
  await fireEventAsync(
    await screen.findByLabelText('Write off the remaining ¥44.20'),
    'valueChange',
    true,
  );
  await fillField('Amount received', '740');
  await pressText('Save payment');

  expect(await screen.findByText('Balance 6,704.20')).toBeOnTheScreen();
  expect(screen.queryByText('Write-off')).toBeNull();
});

it('refuses a write-off above the debt, and saves the corrected one', async () => {
  await ledger.addBill(40);
  await openLedger();
  await pressText('Write off');
  await fillField('Amount', '44');
  await pressText('Write off');
  await screen.findByText('Only ¥40.00 is open.');

  await pressText('Full amount');
  await pressText('Write off');

  expect(await screen.findByText('Settled')).toBeOnTheScreen();
});

it('pays an advance back', async () => {
  await ledger.addReceipt(300);
  await openLedger();

  await pressText('Pay back');
  await pressText('Full amount');
  await pressText('Save');

  expect(await screen.findByText('Settled')).toBeOnTheScreen();
});

it("sets a customer's opening balance", async () => {
  await openAppAs(ledger.workspace);
  await pressLabel('Finance');

  await openNewEntry('Opening balance');
  await pressText('Lin');
  await fillField('Amount', '8000');
  await pressText('Save');

  expect(await screen.findByText('Balance 8,000.00')).toBeOnTheScreen();
});

it('shows opening cash less an expense as the cash balance', async () => {
  await openAppAs(ledger.workspace);
  await pressLabel('Finance');
  await pressText('Cash book');

  await openNewEntry('Opening cash');
  await fillField('Cash', '20000');
  await pressText('Save');
  await screen.findByText('¥20,000.00');
  await openNewEntry('Expense');
  await fillField('Amount', '110');
  await pressText('Freight');
  await pressText('Save');

  expect(await screen.findByText('¥19,890.00')).toBeOnTheScreen();
});

it('reverses an entry with a reason', async () => {
  await ledger.addReceipt(300);
  await openLedger();

  await pressText('Payment received');
  await pressText('Reverse entry');
  await fillField('Reason', 'Wrong customer');
  await pressText('Reverse entry');

  expect(
    await screen.findByText('This entry has been reversed.'),
  ).toBeOnTheScreen();
});

it('offers a salesperson no payables, opening balance, write-off without a cap or reversal', async () => {
  await ledger.addBill(1000);
  await ledger.addReceipt(300);
  await openLedger(await createStaffPhone(ledger.workspace, 'sales'));

  await pressText('Payment received');
  await screen.findByText('Recorded by');

  expect(
    screen.queryAllByText(
      /^(Payables|Opening balance|Write off|Reverse entry)$/,
      {includeHiddenElements: true},
    ),
  ).toEqual([]);
});

it("saves the salesperson's write-off limit", async () => {
  await openAppAs(ledger.workspace);
  await pressLabel('More');
  await pressText('Settings');

  await pressLabel(/write-off limit/);
  await fillField('Amount', '50');
  await pressText('Save');

  expect(
    await screen.findByLabelText(/write-off limit: ¥50.00/),
  ).toBeOnTheScreen();
});
