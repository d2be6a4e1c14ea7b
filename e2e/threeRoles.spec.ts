import {expect, test} from '@playwright/test';
import {createOwnerPhone, createStaffPhone} from '../__tests__/support/phones';
import {addCustomer, addProduct} from '../__tests__/support/records';
import {createSupplier} from '../src/services/parties/supplier.service';
import {
  fillField,
  getVisibleText,
  pressControl,
  signIn,
} from './support/preview';

/** Creates a shop without stock. Returns the accounts of its owner, plant manager and salesperson. */
async function createAccounts() {
  const owner = await createOwnerPhone();
  await addProduct(owner, {name: 'Greige', code: 'G1', stock: 0});
  await addProduct(owner, {
    name: 'Twill',
    code: '8012',
    stock: 0,
    listPrice: 20,
  });
  await addCustomer(owner, {name: 'Lin'});
  await owner.runCommand(createSupplier, {name: 'Weaver'});
  await owner.runCommand(createSupplier, {name: 'Dyer', isProcessor: true});
  const plant = await createStaffPhone(owner, 'plant');
  const sales = await createStaffPhone(owner, 'sales');
  return [owner.account, plant.account, sales.account];
}

async function pressControls(page, ...names) {
  for (const name of names) {
    await pressControl(page, name);
  }
}

test('cloth is bought, dyed, sold and paid for on three phones', async ({
  browser,
}) => {
  test.slow();
  const pages = await Promise.all(
    (await createAccounts()).map(async account => {
      const page = await browser.newPage({reducedMotion: 'reduce'});
      await signIn(page, account);
      return page;
    }),
  );
  const [owner, plant, sales] = pages;

  await test.step('the owner buys 1,000 m at 6.00', async () => {
    await pressControls(owner, 'New entry', 'Buy stock', 'Receive now');
    await pressControls(owner, 'Choose a supplier', 'Weaver');
    await pressControls(owner, 'Add product', 'Greige G1');
    await fillField(owner, 'Quantity', '1000');
    await fillField(owner, 'Price', '6');
    await pressControl(owner, 'Receive');
  });

  await test.step('the plant manager has it dyed at 2.50, and 960 m come back', async () => {
    await pressControls(plant, 'New entry', 'Send for processing');
    await pressControls(plant, 'Choose a processor', 'Dyer', 'Dyeing');
    await pressControls(plant, 'Add product', 'Greige G1');
    await expect(getVisibleText(plant, '1,000 m in stock')).toBeVisible();
    await fillField(plant, 'Quantity', '1000');
    await pressControls(plant, 'Choose a product', 'Twill 8012');
    await fillField(plant, 'Expected output', '960');
    await fillField(plant, 'Processing fee', '2.5');
    await pressControls(plant, 'Send', 'Record incoming goods');
    await fillField(plant, 'Quantity', '960');
    await pressControl(plant, 'Save');
  });

  await test.step('the salesperson sells half at 20.00, and is paid', async () => {
    await pressControls(sales, 'Sales', 'New order', 'Lin');
    await pressControls(sales, 'Add product', 'Twill 8012');
    await expect(getVisibleText(sales, '960 m in stock')).toBeVisible();
    await fillField(sales, 'Quantity', '480');
    await pressControls(sales, 'Save', 'Record payment');
    await pressControls(sales, 'Full amount', 'Save payment');
  });

  await test.step('the owner sees the cash, and a profit of 9,600 − (6,000 + 2,400) / 2', async () => {
    await pressControls(owner, 'Back', 'Finance', 'Cash book');
    await expect(getVisibleText(owner, 'Cash 9,600.00')).toBeVisible();
    await pressControl(owner, 'Profit summary');
    await expect(getVisibleText(owner, '¥5,400.00')).toBeVisible();
  });
  await Promise.all(pages.map(page => page.close()));
});
