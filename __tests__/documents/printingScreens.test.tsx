import {screen, waitFor} from '@testing-library/react-native';
import decodeQrCode from 'jsqr';
import {resolveScan} from '../../src/services/scanning/scan.service';
import {startStocktake} from '../../src/services/stocktakes/stocktake.service';
import {
  launchApp,
  openAppAs,
  pressLabel,
  pressText,
  quitApp,
} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {decodeReceipt} from './decodeReceipt';
import {createRollShop, sellGoods} from './support';

async function openPreview(action) {
  await pressLabel('Sales');
  await pressText(/S-A1-00001/);
  await pressText(action);
  await screen.findByText('Sales bill');
}

async function openBill(action) {
  const shop = await createRollShop(await createOwnerPhone());
  await sellGoods(shop);
  const dependencies = await openAppAs(shop.phone);
  await openPreview(action);
  return dependencies;
}

async function openLabels({phone}) {
  const {capabilities} = await openAppAs(phone);
  await pressLabel('More');
  await pressText('Purchases');
  await pressText(/P-A1-00001/);
  await pressText(/G-A1-00001/);
  await pressText('Labels');
  await screen.findByText('5 of 5 selected');
  return capabilities;
}

/** Without a printer, Print leads to the Printer screen. */
async function choosePrinter() {
  await pressText('Print');
  await pressText('Search for printers');
  await pressText('Test printer');
  await pressText('80 mm');
  await pressLabel('Back');
}

it('shares the bill as an image', async () => {
  const {sharing} = (await openBill('Share')).capabilities;
  await pressText('Share image');
  await waitFor(() =>
    expect(sharing.sharedFiles).toMatchObject([
      {fileName: 'Sales bill S-A1-00001.png'},
    ]),
  );
});

it('shares the delivery note as a PDF without the price', async () => {
  const {pdf, sharing} = (await openBill('Share')).capabilities;
  await pressText('Without prices');
  await pressText('Share PDF');
  await waitFor(() =>
    expect(sharing.sharedFiles).toMatchObject([
      {fileName: 'Delivery note S-A1-00001.pdf'},
    ]),
  );
  expect(pdf.renderedHtml[0]).not.toContain('20.00');
});

it('sends the same receipt again after a failure', async () => {
  const {printer} = (await openBill('Print')).capabilities;
  await choosePrinter();
  printer.writeResults.enqueue({status: 'failed', code: 'bluetoothOff'});
  await pressText('Print');
  await screen.findByText(/Bluetooth is off/);
  await pressText('Try again');
  await screen.findByText('Sent to the printer');
  expect(printer.writes).toEqual([printer.writes[0], printer.writes[0]]);
});

it('remembers the printer and its paper width after a restart', async () => {
  const dependencies = await openBill('Print');
  await choosePrinter();
  await pressText('Print');
  await screen.findByText('Sent to the printer');
  await quitApp();
  await launchApp(dependencies);
  await openPreview('Print');
  await pressText('Print');
  await screen.findByText('Sent to the printer');
  expect(
    decodeReceipt(dependencies.capabilities.printer.writes[1].bytes).text,
  ).toContain('='.repeat(48));
});

it('offers the system settings when Bluetooth is denied', async () => {
  const {printer, systemSettings} = (await openBill('Print')).capabilities;
  printer.scanResults.enqueue({status: 'failed', code: 'permissionDenied'});
  await pressText('Print');
  await pressText('Search for printers');
  await pressText('Open settings');
  expect(systemSettings.openCount).toBe(1);
});

it('prints a label whose QR code decodes to its roll', async () => {
  const shop = await createRollShop(await createOwnerPhone());
  const {printer} = await openLabels(shop);
  await choosePrinter();
  await pressText('Select none');
  await pressText('Batch G1 · Roll 2');
  await pressText('Print');
  await screen.findByText('Sent to the printer');
  const [{pixels, width, height}] = decodeReceipt(
    printer.writes[0].bytes,
  ).images;
  const {roll} = await shop.phone.runQuery(
    resolveScan,
    decodeQrCode(pixels, width, height).data,
  );
  expect(roll.id).toBe(shop.rollIds[1]);
});

it('leaves the quantities off labels during a blind count', async () => {
  const shop = await createRollShop(await createOwnerPhone());
  await shop.phone.runCommand(startStocktake, {mode: 'blind'});
  const {pdf} = await openLabels(shop);
  await pressText('Share PDF');
  await waitFor(() => expect(pdf.renderedHtml[0]).toContain('Roll 2'));
  expect(pdf.renderedHtml[0]).not.toContain('102.3');
});
