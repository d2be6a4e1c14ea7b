import {expect} from '@playwright/test';
import {getPreviewUrl} from '../../dev/preview/addresses';
import {MESSAGES} from '../../src/i18n/messages';

/** Returns the open sheet, or else the page. */
export async function getTopLayer(page) {
  const dialogs = page.getByRole('dialog');
  return (await dialogs.count()) > 0 ? dialogs.last() : page;
}

/** Presses the first control that has the label `name`, or shows it as one of its texts. */
export async function pressControl(page, name) {
  await expect(async () => {
    const layer = await getTopLayer(page);
    const controls = ['button', 'tab', 'radio', 'checkbox', 'switch']
      .map(role => layer.getByRole(role))
      .reduce((all, next) => all.or(next));
    const labelledControls = controls.and(page.getByLabel(name, {exact: true}));
    const matches =
      (await labelledControls.count()) > 0
        ? labelledControls
        : controls.filter({has: page.getByText(name, {exact: true})});
    await matches.first().click({timeout: 5000});
  }).toPass({timeout: 30_000});
}

export function fillField(page, label, text) {
  return page
    .getByRole('textbox', {name: label, exact: true})
    .last()
    .fill(text);
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true}).first();
}

export function openPreview(page) {
  return page.goto(getPreviewUrl(process.env.TEST_SERVER_URL));
}

export async function signIn(page, {login, password}, messages = MESSAGES.en) {
  await openPreview(page);
  await fillField(page, messages.auth.login, login);
  await fillField(page, messages.auth.password, password);
  await pressControl(page, messages.auth.signIn);
  await expect(page.getByText(messages.common.syncStates.synced)).toBeVisible();
}

/** Chromium's own line for a request that the server refuses as invalid, which the app explains on screen. */
const INVALID_INPUT_PATTERN = /^Failed to load resource: .* status of 422/;

/** Returns the array to which the page's errors are added. */
export function collectErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !INVALID_INPUT_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}

export function scrollToEnd(page) {
  return page.evaluate(() =>
    document
      .querySelectorAll('div')
      .forEach(
        element =>
          getComputedStyle(element).overflowY === 'auto' &&
          (element.scrollTop = element.scrollHeight),
      ),
  );
}
