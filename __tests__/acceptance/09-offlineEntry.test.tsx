import {act, screen} from '@testing-library/react-native';
import {openAppAs, pressLabel, pressText, quitApp} from '../support/app';
import {typeOrder} from '../support/orderForm';
import {createOwnerPhone} from '../support/phones';
import {addCustomer, addProduct} from '../support/records';

it('acceptance check 9: an offline order appears at once, and on a second phone after reconnecting', async () => {
  const owner = await createOwnerPhone();
  await addProduct(owner);
  await addCustomer(owner);
  const {connectivity} = await openAppAs(owner);

  await act(async () => connectivity.setOnline(false));
  await typeOrder();
  await pressText('Save');
  expect(await screen.findByText('S-A2-00001')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline · \d$/)).toBeOnTheScreen();

  await act(async () => connectivity.setOnline(true));
  await screen.findByText('Synced');
  await quitApp();
  await openAppAs(owner);
  await pressLabel('Sales');
  expect(await screen.findByText(/S-A2-00001/)).toBeOnTheScreen();
});
