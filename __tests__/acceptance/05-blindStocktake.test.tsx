import {screen} from '@testing-library/react-native';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addProduct} from '../support/records';

it('acceptance check 5: a blind count hides 100, and posting a count of 97 records a correction of −3', async () => {
  const owner = await createOwnerPhone();
  await addProduct(owner, {stock: 100});
  await openAppAs(owner);
  await pressLabel('More');
  await pressText('Stocktakes');
  await pressText('New stocktake');
  await pressText('Blind count');
  await pressText('Start counting');

  await fillField(/^Count of Twill/, '97');

  expect(screen.queryByText(/100 m/)).toBeNull();

  await pressText('Review');

  expect(await screen.findByText(/Books 100 m/)).toBeOnTheScreen();

  await pressText('Post');
  await pressText('Post and lock');
  await screen.findByText('Posted');
  await pressLabel('Back');
  await pressLabel('Back');
  await pressText('Adjustments');
  await pressText('−3 m');

  expect(await screen.findByText('Open the stocktake')).toBeOnTheScreen();
  expect(screen.getByText('Correction')).toBeOnTheScreen();
});
