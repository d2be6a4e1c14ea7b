import {screen} from '@testing-library/react-native';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';

it('acceptance check 4: GSM 200 and width 150 cm give 0.30 kg/m', async () => {
  const {capabilities} = await openAppAs(await createOwnerPhone());
  await pressLabel('More');
  await pressText('Calculator');

  await fillField('Weight (GSM)', '200');
  await fillField('Width', '150');

  expect(await screen.findByText('0.30 kg/m')).toBeOnTheScreen();
  await pressLabel('Copy: Weight per metre');
  expect(capabilities.clipboard.text).toBe('0.30');
});
