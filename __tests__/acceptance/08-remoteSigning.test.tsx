import {screen} from '@testing-library/react-native';
import axios from 'axios';
import {answerStatement} from '../../dev/signature';
import {createLedger} from '../finance/support';
import {MARCH, addStatement} from '../statements/support';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {TEST_SERVER_URL, createOwnerPhone} from '../support/phones';

it('acceptance check 8: a statement that is signed through its link shows as signed, and is no longer editable', async () => {
  const owner = await createOwnerPhone();
  const ledger = await createLedger(owner);
  await ledger.addBill(1000, {businessDate: '2026-03-10'});
  await addStatement(ledger, MARCH);
  const {capabilities} = await openAppAs(owner);
  await pressLabel('More');
  await pressText('Statements');
  await pressText('Mar 2026');
  await screen.findByText('Edit period');
  await pressText('Request signature');
  await screen.findByText('Withdraw to edit');
  const [, shareToken] = /\/s\/(\S+)$/.exec(
    capabilities.sharing.sharedTexts[0],
  );

  const page = await axios.get(`${TEST_SERVER_URL}/s/${shareToken}`);
  await answerStatement(TEST_SERVER_URL, shareToken, {name: 'Lin Wei'});

  expect(page.data).toContain('¥1,000.00');
  expect(await screen.findByText(/^Signed by Lin Wei/)).toBeOnTheScreen();
  for (const action of [
    'Edit period',
    'Remove',
    'Withdraw to edit',
    'Send a new link',
  ]) {
    expect(screen.queryByText(action)).toBeNull();
  }
});
