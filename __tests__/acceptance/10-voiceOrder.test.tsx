import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {getSetupProgress} from '../../src/services/shop/setup.service';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addCustomer, addProduct} from '../support/records';

const RECORDING = readFileSync('server/test/fixtures/voice/customerLin.m4a');

it('acceptance check 10: a spoken sentence fills a draft that is not saved', async () => {
  const owner = await createOwnerPhone();
  await addProduct(owner, {
    colours: ['Khaki', 'Navy'],
    openingStock: [{colour: 'Navy', quantity: 100_000}],
  });
  await addProduct(owner, {name: 'Poplin', code: '4510', colours: ['White']});
  await addCustomer(owner, {name: 'Wang'});
  await addCustomer(owner, {name: 'Lin'});
  const {recorder, files} = (await openAppAs(owner)).capabilities;
  recorder.stopResults.enqueue({
    status: 'recorded',
    file: files.createFile(RECORDING, 'audio/mp4'),
  });

  await pressLabel('Sales');
  await pressLabel('New order');
  await pressLabel('Say an order');
  await pressText('Stop and read');

  expect(await screen.findByText('Twill 8012 · Navy')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Customer: Lin')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('30');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('22.00');
  await screen.findByText('Synced');
  await owner.syncChanges();
  expect(await owner.runQuery(getSetupProgress)).toMatchObject({
    hasOrder: false,
  });
});
