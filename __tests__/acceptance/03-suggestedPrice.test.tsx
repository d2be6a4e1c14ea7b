import {screen} from '@testing-library/react-native';
import {openAppAs} from '../support/app';
import {typeOrder} from '../support/orderForm';
import {createOwnerPhone} from '../support/phones';
import {addCustomer, addOrder, addProduct} from '../support/records';

it("acceptance check 3: a new line pre-fills the customer's last price", async () => {
  const owner = await createOwnerPhone();
  const productId = await addProduct(owner, {listPrice: 20});
  await addOrder(owner, {
    customerId: await addCustomer(owner),
    productId,
    price: 18,
  });
  await openAppAs(owner);

  await typeOrder();

  expect(await screen.findByDisplayValue('18.00')).toHaveAccessibleName(
    'Price',
  );
});
