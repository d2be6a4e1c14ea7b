import {screen} from '@testing-library/react-native';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {createLedger} from '../finance/support';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';

it('acceptance check 7: a statement of two orders and one payment closes at opening + orders − payments', async () => {
  const owner = await createOwnerPhone();
  const ledger = await createLedger(owner);
  await ledger.runPartyCommand(setOpeningBalance, 200, {
    businessDate: '2026-01-01',
  });
  await ledger.addBill(1000);
  await ledger.addBill(450);
  await ledger.addReceipt(300);
  await openAppAs(owner);
  await pressLabel('Finance');
  await pressText('Lin');
  await pressText('Statement');

  await pressText('Generate statement');

  await screen.findByText('Closing balance');
  for (const figure of ['200.00', '1,450.00', '¥1,350.00']) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
  }
  expect(screen.getByText('Sale · S-A1-00002')).toBeOnTheScreen();
  expect(screen.getByText('Payment received · Cash')).toBeOnTheScreen();
});
