import {screen} from '@testing-library/react-native';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addCustomer} from '../support/records';

beforeEach(async () => {
  const owner = await createOwnerPhone();
  await addCustomer(owner, {name: 'Lin'});
  await openAppAs(owner);
  await pressLabel('More');
  await pressText('Customers');
  await pressLabel('New customer');
});

it('marks an optional field', async () => {
  expect(await screen.findByLabelText('Phone')).toHaveProp(
    'placeholder',
    'Optional',
  );
});

it('warns about a name that another customer has', async () => {
  await fillField('Name', 'lin ');
  expect(await screen.findByText(/already in your list/)).toBeOnTheScreen();
});

it('saves a duplicate name regardless', async () => {
  await fillField('Name', 'Lin');
  await pressText('Save');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});
