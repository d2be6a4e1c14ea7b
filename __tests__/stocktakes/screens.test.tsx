import {screen} from '@testing-library/react-native';
import {startStocktake} from '../../src/services/stocktakes/stocktake.service';
import {
  fillField,
  launchApp,
  openAppAs,
  pressLabel,
  pressText,
  quitApp,
} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addTwill} from './support';

async function openAppAsPlantManager(stocktakeMode?) {
  const owner = await createOwnerPhone();
  await addTwill(owner, [61.5, 38.5]);
  if (stocktakeMode) {
    await owner.runCommand(startStocktake, {mode: stocktakeMode});
  }
  return openAppAs(await createStaffPhone(owner, 'plant'));
}

async function openAdjustmentForm() {
  await pressLabel('Stock');
  await pressText('G1');
  await pressText('Adjust');
}

async function openCount() {
  await pressLabel('More');
  await pressText('Stocktakes');
  await pressText('Counting');
}

it('refuses to subtract more than the stock, and then saves a signed correction', async () => {
  await openAppAsPlantManager();
  await openAdjustmentForm();
  await pressText('Correction');
  await fillField('Quantity', '120');
  await pressText('Save');

  expect(
    await screen.findByText('Twill has 100 m in stock, and this needs 120 m.'),
  ).toBeOnTheScreen();

  await pressText('+ Add');
  await pressText('Save');

  expect(await screen.findByText('Batch G1')).toBeOnTheScreen();
  expect(await screen.findByText('+120 m')).toBeOnTheScreen();
});

it('reveals no quantity in the stock list, history, roll picker or refusal during a blind count', async () => {
  await openAppAsPlantManager('blind');
  await openAdjustmentForm();
  await fillField('Quantity', '120');
  await pressText('Save');
  await screen.findByText(/^There is not enough Twill/);
  await pressText('Rolls');
  await pressText('Roll 1');

  const quantities = /100|61\.5|38\.5/;
  expect(
    screen.queryAllByText(quantities, {includeHiddenElements: true}),
  ).toHaveLength(0);
  expect(screen.queryAllByDisplayValue(quantities)).toHaveLength(0);
});

it('keeps typed roll counts when the app is killed', async () => {
  const dependencies = await openAppAsPlantManager('open');
  await openCount();
  await pressText('Count by roll');
  await fillField('Count of Roll 1', '60');
  await fillField('Count of Roll 2', '37');
  await screen.findByText('97 m');

  await quitApp();
  await launchApp(dependencies);
  await openCount();

  expect(await screen.findByText('2 rolls · 97 m')).toBeOnTheScreen();
});

it('does not review while a count is not a number', async () => {
  await openAppAsPlantManager('open');
  await openCount();
  await fillField(/^Count of Twill/, '9..7');
  await pressText('Review');

  expect(
    await screen.findByText('Enter 0 or more, such as 97.5.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9..7')).toBeOnTheScreen();
});
