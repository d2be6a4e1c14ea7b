import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {MESSAGES} from '../src/i18n/messages';
import {
  fillField,
  getVisibleText,
  openPreview,
  pressControl,
  signIn,
} from './support/preview';

const {analysis, auth, common, lines} = MESSAGES.en;

async function createShop(page, {login, password}) {
  await openPreview(page);
  await pressControl(page, auth.goToCreateShop);
  await fillField(page, auth.shopName, 'Jinfeng Fabrics');
  await fillField(page, auth.yourName, 'Mei');
  await fillField(page, auth.login, login);
  await fillField(page, auth.password, password);
  await pressControl(page, auth.createShop);

  await pressControl(page, analysis.setup.product);
  await fillField(page, common.name, 'Twill');
  await fillField(page, 'Code', '8012');
  await fillField(page, 'Price', '20');
  await fillField(page, 'Opening stock', '100');
  await pressControl(page, common.save);

  await pressControl(page, analysis.setup.customer);
  await fillField(page, common.name, 'Lin');
  await pressControl(page, common.save);
}

test("a new shop's first sale, made offline, survives a reload and reaches a second profile", async ({
  page: seller,
  browser,
}) => {
  test.slow();
  const account = {
    login: `${randomUUID()}@example.com`,
    password: 'correct horse',
  };
  const serverUrlPattern = `${process.env.TEST_SERVER_URL}/**`;
  await createShop(seller, account);
  const observer = await browser.newPage();
  await signIn(observer, account);
  await pressControl(observer, common.tabs.Stock);
  await expect(getVisibleText(observer, /^100 m$/)).toBeVisible();

  await test.step('sell offline', async () => {
    await seller.context().setOffline(true);
    await pressControl(seller, analysis.setup.order);
    await pressControl(seller, 'Lin');
    await pressControl(seller, lines.addProduct);
    await pressControl(seller, 'Twill 8012');
    await fillField(seller, common.quantity, '50');
    await pressControl(seller, common.save);
    await expect(getVisibleText(seller, 'S-A1-00001')).toBeVisible();
    await expect(getVisibleText(seller, /^Offline · \d$/)).toBeVisible();
  });

  await test.step('reload without the server', async () => {
    // The preview's bundle needs the network, so only the API stays unreachable.
    await seller.route(serverUrlPattern, route => route.abort());
    await seller.context().setOffline(false);
    await seller.reload();
    await pressControl(seller, common.tabs.Sales);
    await expect(getVisibleText(seller, 'S-A1-00001')).toBeVisible();
    await expect(getVisibleText(observer, /^100 m$/)).toBeVisible();
  });

  await test.step('reconnect', async () => {
    await seller.context().setOffline(true);
    await seller.unroute(serverUrlPattern);
    await seller.context().setOffline(false);
    await expect(getVisibleText(observer, /^50 m$/)).toBeVisible();
    await pressControl(observer, common.tabs.Sales);
    await expect(getVisibleText(observer, '¥1,000.00')).toBeVisible();
  });
  await observer.close();
});
