import {screen} from '@testing-library/react-native';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addCustomer, addOrder, addProduct} from '../support/records';

it('acceptance check 6: a return of 60 m of 50 m is rejected, and one of 20 m is a pending refund of 400.00', async () => {
  const owner = await createOwnerPhone();
  await addOrder(owner, {
    customerId: await addCustomer(owner),
    productId: await addProduct(owner),
    quantity: 50,
    price: 20,
  });
  await openAppAs(owner);
  await pressLabel('Sales');
  await pressText(/^S-A1-00001/);
  await pressText('Return');

  await fillField('Quantity to return', '60');
  await pressText('Save');

  expect(
    await screen.findAllByText(
      'Only 50 m of Twill can still be returned, not 60 m.',
    ),
  ).not.toHaveLength(0);

  await fillField('Quantity to return', '20');
  await screen.findByRole('button', {name: 'Save', disabled: false});
  await pressText('Save');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText(/^R-.*-00001$/)).toBeOnTheScreen();
  expect(screen.getAllByText('¥400.00')).not.toHaveLength(0);
});
