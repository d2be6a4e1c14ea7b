import {act, screen} from '@testing-library/react-native';
import {formatLabelCode} from '../../src/domain/labelCode';
import {MESSAGES} from '../../src/i18n/messages';
import {startStocktake} from '../../src/services/stocktakes/stocktake.service';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {createRollShop, sellFromRoll} from './support';

async function openShop(prepareShop?) {
  const shop = await createRollShop(await createOwnerPhone());
  await prepareShop?.(shop);
  const {capabilities} = await openAppAs(shop.phone);
  return {
    ...shop,
    ...capabilities,
    rollCodes: shop.rollIds.map(id => formatLabelCode({entity: 'roll', id})),
  };
}

async function startOrder() {
  await pressLabel('Sales');
  await pressLabel('New order');
  await pressText('Lin');
}

async function scanCodes({scanner}, ...codes) {
  await screen.findByText('Light on');
  await act(async () => codes.forEach(code => scanner.getProps().onScan(code)));
}

it('joins the rolls of one batch on one order line, each once', async () => {
  const shop = await openShop();
  await startOrder();
  await pressText('Scan');
  await scanCodes(
    shop,
    shop.rollCodes[0],
    shop.rollCodes[1],
    shop.rollCodes[0],
  );
  await screen.findByText('2 rolls scanned');
  await pressText('Done');
  await screen.findAllByText('¥4,016.00');
  await pressText('Save');
  expect(
    await screen.findByText('G1 · 2 rolls · 200.8 m × 20.00'),
  ).toBeOnTheScreen();
});

it('says that a roll is already on the order', async () => {
  const shop = await openShop();
  await startOrder();
  await pressText('Scan');
  await scanCodes(shop, shop.rollCodes[0]);
  await screen.findByText('1 roll scanned');
  await pressText('Done');
  await pressText('Scan');
  await scanCodes(shop, shop.rollCodes[0]);
  expect(
    await screen.findByText('Already on this order: Twill 8012 · G1 · Roll 1'),
  ).toBeOnTheScreen();
});

it('returns to the order for the quantity of a scanned product', async () => {
  const shop = await openShop();
  await startOrder();
  await pressText('Scan');
  await scanCodes(shop, '8012');
  await screen.findByLabelText('Quantity');
  expect(shop.scanner.isMounted()).toBe(false);
});

it('offers the system settings when the camera is denied', async () => {
  const shop = await openShop();
  shop.cameraPermissionResults.enqueue('denied');
  await startOrder();
  await pressText('Scan');
  await pressText('Open settings');
  expect(shop.systemSettings.openCount).toBe(1);
});

it('opens the stock of a scanned roll', async () => {
  const shop = await openShop();
  await pressLabel('Stock');
  await pressLabel('Scan');
  await scanCodes(shop, shop.rollCodes[1]);
  await screen.findByText('Movements');
  expect(
    screen.getByText('Twill 8012 · G1 · Roll 2 · 102.3 m'),
  ).toBeOnTheScreen();
});

it('says that a scanned roll was sold', async () => {
  const shop = await openShop(newShop =>
    sellFromRoll(newShop, newShop.rollIds[0], 98.5),
  );
  await pressLabel('Stock');
  await pressLabel('Scan');
  await scanCodes(shop, shop.rollCodes[0]);
  expect(
    await screen.findByText(/Roll 1 of Twill 8012 is not in stock/),
  ).toBeOnTheScreen();
});

it('counts each scanned roll once in a stocktake', async () => {
  const shop = await openShop(({phone}) =>
    phone.runCommand(startStocktake, {mode: 'open'}),
  );
  await pressLabel('More');
  await pressText('Stocktakes');
  await pressText(/C-A1-00001/);
  await pressLabel('Scan');
  await scanCodes(shop, shop.rollCodes[0], shop.rollCodes[1]);
  await screen.findByText('2 rolls scanned');
  await pressText('Done');
  await pressLabel('Scan');
  await scanCodes(shop, shop.rollCodes[0]);
  await screen.findByText(/Already counted/);
  await scanCodes(shop, formatLabelCode({entity: 'batch', id: shop.batchId}));
  expect(await screen.findByText('200.8 m')).toBeOnTheScreen();
});

it("fills a product's barcode from a scan", async () => {
  const shop = await openShop();
  await pressLabel('More');
  await pressText('Products');
  await pressText('Twill 8012');
  await pressText(MESSAGES.en.products.moreDetails);
  await pressText('Scan');
  await scanCodes(shop, '6901234567892');
  expect(await screen.findByDisplayValue('6901234567892')).toBeOnTheScreen();
});
