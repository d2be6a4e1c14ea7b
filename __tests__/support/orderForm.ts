import {fillField, pressLabel, pressText} from './app';

/** From any tab, types a one-line order without saving it. */
export async function typeOrder({
  customer = 'Lin',
  product = 'Twill 8012',
  quantity = '50',
} = {}) {
  await pressLabel('Sales');
  await pressLabel('New order');
  await pressText(customer);
  await pressText('Add product');
  await pressText(product);
  await fillField('Quantity', quantity);
}
