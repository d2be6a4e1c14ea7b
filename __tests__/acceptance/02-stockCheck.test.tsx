import {screen} from '@testing-library/react-native';
import {createPalette} from '../../src/utils/theme';
import {openAppAs} from '../support/app';
import {typeOrder} from '../support/orderForm';
import {createOwnerPhone} from '../support/phones';
import {addCustomer, addProduct} from '../support/records';

it('acceptance check 2: 12 kg against 10 kg shows a red badge and disables Save', async () => {
  const owner = await createOwnerPhone();
  await addProduct(owner, {
    name: 'Jersey',
    code: '3218',
    unit: 'kg',
    stock: 10,
  });
  await addCustomer(owner);
  await openAppAs(owner);

  await typeOrder({product: 'Jersey 3218', quantity: '12'});

  expect(await screen.findByText('Only 10 kg in stock')).toHaveStyle({
    color: createPalette('light', 'indigo').dangerText,
  });
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});
