import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildRollList, toMoney} from '../../dev/inputs';
import {createKeyValueStorage} from '../../src/database/keyValueStorage';
import {saveSalesDraft} from '../../src/services/sales/draft.service';
import {
  fillField,
  launchApp,
  openAppAs,
  pressLabel,
  pressText,
  quitApp,
} from '../support/app';
import {typeOrder} from '../support/orderForm';
import {createOwnerPhone} from '../support/phones';
import {createSalesShop} from './salesShop';

async function openShop(options) {
  const shop = await createSalesShop({
    workspace: await createOwnerPhone(),
    ...options,
  });
  return {...shop, dependencies: await openAppAs(shop.workspace)};
}

/** Quits once the half-typed order is on disk, and returns the storage that holds it. */
async function quitAfterStoring({dependencies}, text) {
  const storage = createKeyValueStorage(dependencies.sqlite);
  await waitFor(async () =>
    expect(await storage.getItem('persist:orderDraft')).toContain(text),
  );
  await quitApp();
  return storage;
}

async function reopenForm({dependencies}) {
  await launchApp(dependencies);
  await pressLabel('Sales');
  await pressLabel('New order');
}

it('takes five taps from the Sales tab for a one-line order', async () => {
  await openShop();
  await pressLabel('Sales');

  await pressLabel('New order');
  await pressText('Lin');
  await pressText('Add product');
  await pressText('Twill 8012');
  expect(await screen.findByLabelText('Quantity')).toHaveProp(
    'autoFocus',
    true,
  );
  await fillField('Quantity', '50');
  await pressText('Save');

  expect(await screen.findByText('S-A2-00001')).toBeOnTheScreen();
});

it('saves once on a double tap', async () => {
  const shop = await openShop();
  await typeOrder();
  await fillField('Paid now', '300');
  const saveButton = screen.getByText('Save');
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByText('S-A2-00001');
  await waitFor(async () => {
    await shop.workspace.syncChanges();
    expect([await shop.getStock(), await shop.getBalance()]).toEqual([
      50,
      toMoney(700),
    ]);
  });
});

it('explains a zero, non-numeric or negative quantity beside its field', async () => {
  await openShop();
  await typeOrder();
  for (const [quantity, message] of [
    ['0', 'Enter more than 0.'],
    ['abc', 'Enter a number, such as 12.5.'],
    ['-5', 'Enter more than 0.'],
  ]) {
    await fillField('Quantity', quantity);
    await pressText('Save');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(quantity);
  }
});

it('asks for a missing customer in a toast as well as beside the field', async () => {
  await openShop();
  await pressLabel('Sales');
  await pressLabel('New order');
  await pressText('Save');
  expect(
    await screen.findAllByText('Choose a customer, or Walk-in.'),
  ).toHaveLength(2);
});

it('names the product that disables Save', async () => {
  await openShop();
  await typeOrder({quantity: '101'});
  expect(
    await screen.findByText('Not enough Twill 8012 in stock'),
  ).toBeOnTheScreen();
});

it('keeps a half-typed order when the app is killed', async () => {
  const shop = await openShop();
  await typeOrder({quantity: '37.5'});
  await quitAfterStoring(shop, '37.5');
  await reopenForm(shop);
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('37.5');
  expect(await screen.findByLabelText('Customer: Lin')).toBeOnTheScreen();
});

it('keeps a half-typed roll list when the app is killed', async () => {
  const shop = await openShop();
  await typeOrder({quantity: ''});
  await pressText('Rolls');
  await fillField('Roll list', '25.3 24.8');
  await quitAfterStoring(shop, '25.3 24.8');
  await reopenForm(shop);
  await pressText('Done');
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('50.1');
});

it('finishes a stored order whose product and customer no longer exist', async () => {
  const shop = await openShop();
  await typeOrder({quantity: '37.5'});
  const storage = await quitAfterStoring(shop, '37.5');
  const json = await storage.getItem('persist:orderDraft');
  await storage.setItem(
    'persist:orderDraft',
    json.replace(shop.productId, 'missing').replace(shop.customerId, 'missing'),
  );
  await reopenForm(shop);

  await pressText('Remove');
  await pressLabel('Customer: Choose a customer');
  await pressText('Lin');
  await screen.findByLabelText('Customer: Lin');
  await pressText('Add product');
  await pressText('Twill 8012');
  await fillField('Quantity', '5');
  await pressText('Save');
  expect(await screen.findByText('S-A2-00001')).toBeOnTheScreen();
});

it('takes twenty roll lengths in one field on the decimal pad', async () => {
  await openShop({product: {stock: 3000}});
  await typeOrder({quantity: ''});
  await pressText('Rolls');
  const input = await screen.findByLabelText('Roll list');
  for (let index = 0; index < 20; index++) {
    await fillField('Roll list', `${input.props.value}${90 + index}.5`);
    await pressText('Next roll');
  }
  expect(input).toHaveProp('keyboardType', 'decimal-pad');
  await pressText('Done');
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('2000');
});

it('picks all rolls in stock with one tap', async () => {
  await openShop({
    product: {
      openingStock: [{colour: '', ...buildRollList([98.5, 102.3, 100])}],
    },
  });
  await typeOrder({quantity: ''});
  await pressText('Rolls');
  await pressText('Select all');
  await pressText('Done');
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('300.8');
});

it('rounds off in two taps, and takes the rest from a walk-in without typing', async () => {
  await openShop({product: {stock: 600, listPrice: 12.8}});
  await typeOrder({customer: 'Walk-in', quantity: '500.2'});
  await pressText('Round off');
  await screen.findByLabelText('Total ¥6,402.00');
  await pressText('Round off');
  await screen.findByLabelText('Total ¥6,400.00');
  await pressText('Save');
  expect(await screen.findByText('−6,400.00')).toBeOnTheScreen();
});

it('bills less by a deduction per roll', async () => {
  await openShop({product: {unit: 'kg', listPrice: 32}});
  await typeOrder({quantity: '76.2'});
  await pressText('Roll count, deductions');
  await fillField('Number of rolls', '3');
  await fillField('Less per roll', '0.8');
  await screen.findByLabelText('Total ¥2,361.60');
  await pressText('Save');
  expect(
    await screen.findByText(
      '3 rolls · 76.2 kg before deductions · 73.8 kg × 32.00',
    ),
  ).toBeOnTheScreen();
});

it('puts a blank line in the unit of the chosen mode, at the converted price', async () => {
  await openShop({product: {gsm: 200, widthCm: 200}});
  await typeOrder({quantity: ''});
  await pressText('Knit · kg');
  expect(await screen.findByDisplayValue('50.00')).toHaveAccessibleName(
    'Price',
  );
});

it('asks for a typed price again after a change of unit', async () => {
  await openShop();
  await typeOrder();
  await fillField('Price', '18');
  await pressText('Twill 8012');
  await pressText('yd');
  await pressText('Done');
  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('');
});

it('warns when a line takes two batches', async () => {
  await openShop({
    product: {
      openingStock: [
        {colour: '', batchNumber: 'G2', quantity: 500_000},
        {colour: '', batchNumber: 'G3', quantity: 440_000},
      ],
    },
  });
  await typeOrder({quantity: '800'});
  expect(await screen.findByText(/more than one batch/)).toBeOnTheScreen();
});

it('warns about the credit limit until enough is paid', async () => {
  await openShop({customer: {creditLimit: toMoney(700)}});
  await typeOrder();
  await screen.findByText('This goes ¥300.00 over the credit limit.');
  await fillField('Paid now', '300');
  expect(screen.queryByText(/over the credit limit/)).toBeNull();
});

it('renders no other line of 200 while one is typed in', async () => {
  const shop = await createSalesShop({
    workspace: await createOwnerPhone(),
    product: {
      openingStock: Array.from({length: 200}, (_, index) => ({
        colour: `${index}#`,
        quantity: 100_000,
      })),
    },
  });
  const input = shop.buildInput();
  const lines = Array.from({length: 200}, (_, index) => ({
    ...input.lines[0],
    colour: `${index}#`,
  }));
  await shop.workspace.runCommand(saveSalesDraft, {...input, lines});
  await openAppAs(shop.workspace);
  await pressLabel('Sales');
  await pressText('Drafts');
  await pressText('Lin');
  await pressText('Open order');
  const inputs = await screen.findAllByLabelText('Quantity');
  // Each render of a line creates a new change handler.
  const handlers = inputs.map(({props}) => props.onChangeText);

  await act(async () => handlers[100]('51'));

  await screen.findByLabelText('Total ¥200,020.00');
  expect(
    inputs.flatMap(({props}, index) =>
      props.onChangeText === handlers[index] ? [] : index,
    ),
  ).toEqual([100]);
});
