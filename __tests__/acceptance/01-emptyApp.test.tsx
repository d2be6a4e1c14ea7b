import {screen} from '@testing-library/react-native';
import {fillField, launchApp, pressLabel, pressText} from '../support/app';
import {createAccount} from '../support/phones';

it('acceptance check 1: a new owner sells 50 m at 20.00, and stock drops by 50', async () => {
  const {login, password} = createAccount();
  await launchApp();
  await pressText('New here? Create a shop');
  await fillField('Shop name', 'Jinfeng Fabrics');
  await fillField('Your name', 'Mei');
  await fillField('Phone number or e-mail', login);
  await fillField('Password', password);
  await pressText('Create shop');

  await pressText('Add your first product');
  await fillField('Name', 'Twill');
  await fillField('Code', '8012');
  await fillField('Price', '20');
  await fillField('Opening stock', '100');
  await pressText('Save');

  await pressText('Add a customer');
  await fillField('Name', 'Lin');
  await pressText('Save');

  await pressText('Write your first order');
  await pressText('Lin');
  await pressText('Add product');
  await pressText('Twill 8012');
  await fillField('Quantity', '50');
  expect(await screen.findByLabelText('Total ¥1,000.00')).toBeOnTheScreen();
  await pressText('Save');

  await screen.findByText('S-A1-00001');
  await pressLabel('Back');
  await pressLabel('Stock');
  expect(await screen.findByText('50 m')).toBeOnTheScreen();
});
