import {expect, test} from '@playwright/test';
import {createLedger} from '../__tests__/finance/support';
import {
  MARCH,
  freezeStatement,
  readStatement,
} from '../__tests__/statements/support';
import {TEST_SERVER_URL, createOwnerPhone} from '../__tests__/support/phones';
import {answerStatement} from '../dev/signature';
import {collectErrors} from './support/preview';

const CUSTOMER_NAME = "<b>O'Neil & 林</b>";

let ledger;
let shareToken;
let errors;
test.beforeEach(async ({page}) => {
  ledger = await createLedger(await createOwnerPhone(), {name: CUSTOMER_NAME});
  await ledger.addBill(1000, {businessDate: '2026-03-10'});
  ({shareToken} = await freezeStatement(ledger, MARCH));
  errors = collectErrors(page);
  await page.goto(`${TEST_SERVER_URL}/s/${shareToken}`);
  await page.getByLabel('Your name').fill('Lin Wei');
});

async function drawStrokes(page) {
  const canvas = page.getByRole('img', {name: 'Sign with your finger'});
  await canvas.scrollIntoViewIfNeeded();
  const {x, y} = await canvas.boundingBox();
  for (const [startY, endY] of [
    [30, 110],
    [110, 30],
  ]) {
    await page.mouse.move(x + 40, y + startY);
    await page.mouse.down();
    await page.mouse.move(x + 240, y + endY, {steps: 20});
    await page.mouse.up();
  }
}

function pressSign(page) {
  return page.getByRole('button', {name: 'Confirm and sign'}).click();
}

async function pullStatement() {
  await ledger.workspace.syncChanges();
  return (await readStatement(ledger, MARCH)).statement;
}

test('a customer reads a statement and signs it with pointer strokes', async ({
  page,
}) => {
  await expect(page.getByRole('heading', {name: CUSTOMER_NAME})).toBeVisible();

  await drawStrokes(page);
  await pressSign(page);

  await expect(page.getByRole('img', {name: 'Lin Wei'})).toBeVisible();
  expect(await pullStatement()).toMatchObject({
    signState: 'signed',
    signerName: 'Lin Wei',
  });
  expect(errors).toEqual([]);
});

test('a cleared signature is refused, and the name stays', async ({page}) => {
  await drawStrokes(page);
  await page.getByRole('button', {name: 'Clear'}).click();

  await pressSign(page);

  await expect(page.getByRole('alert')).toHaveText(
    'Sign in the box, then try again.',
  );
  await expect(page.getByLabel('Your name')).toHaveValue('Lin Wei');
});

test('the strokes survive a failed send and a turn of the phone', async ({
  page,
  context,
}) => {
  await drawStrokes(page);
  await context.setOffline(true);
  await pressSign(page);
  await expect(page.getByRole('alert')).toContainText('was not sent');

  await context.setOffline(false);
  await page.setViewportSize({width: 640, height: 360});
  await pressSign(page);

  await expect(page.getByRole('img', {name: 'Lin Wei'})).toBeVisible();
});

test('a second signer is told that the first signature stands', async ({
  page,
}) => {
  await answerStatement(TEST_SERVER_URL, shareToken, {name: 'Wang'});

  await drawStrokes(page);
  await pressSign(page);

  await expect(page.getByRole('status')).toContainText('already been answered');
  expect((await pullStatement()).signerName).toBe('Wang');
});

test('a customer disputes a statement with a comment', async ({page}) => {
  await page.getByText('Something is wrong').click();
  await page.getByLabel('What is wrong?').fill('I paid 300 on the 20th');

  await page.getByRole('button', {name: 'Send comment'}).click();

  await expect(page.getByRole('status')).toContainText('Your comment was sent');
  expect((await pullStatement()).disputeComment).toBe('I paid 300 on the 20th');
});
