import {act, screen, waitFor} from '@testing-library/react-native';
import {createLedger} from '../finance/support';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {FEBRUARY, addStatement} from './support';

async function openStatements() {
  const owner = await createOwnerPhone();
  const ledger = await createLedger(owner);
  await ledger.addBill(1000, {businessDate: '2026-03-10'});
  await addStatement(ledger, FEBRUARY);
  const app = await openAppAs(await createStaffPhone(owner, 'sales'));
  await pressLabel('More');
  await pressText('Statements');
  return app;
}

it('generates the monthly statements in one step', async () => {
  await openStatements();
  await pressLabel('New entry');
  await pressText('Monthly statements');

  await pressText('Generate 1 statement');

  expect(
    await screen.findByText('Everyone has a statement for this month.'),
  ).toBeOnTheScreen();
});

it('asks for the customer of a new statement', async () => {
  await openStatements();
  await pressLabel('New entry');
  await pressText('Customer statement');

  await pressText('Generate statement');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('shows the figures of an edited period', async () => {
  await openStatements();
  await pressText('Feb 2026');
  await pressText('Edit period');

  await pressText('Last month');
  await pressText('Save');

  expect(await screen.findByText('¥1,000.00')).toBeOnTheScreen();
});

describe('offline', () => {
  let sharing;
  beforeEach(async () => {
    const {connectivity, capabilities} = await openStatements();
    sharing = capabilities.sharing;
    await pressText('Feb 2026');
    await act(async () => connectivity.setOnline(false));
  });

  it('says that a signature request needs network', async () => {
    await pressText('Request signature');

    expect(await screen.findByText(/needs network/)).toBeOnTheScreen();
    expect(sharing.sharedTexts).toEqual([]);
  });

  it('shares the PDF', async () => {
    await pressText('Share PDF');

    await waitFor(() =>
      expect(sharing.sharedFiles).toMatchObject([
        {fileName: 'Statement 2026-02-01 2026-02-28 Lin.pdf'},
      ]),
    );
  });
});
