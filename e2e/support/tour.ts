import {type Page, expect, test} from '@playwright/test';
import {DEMO_ACCOUNTS} from '../../dev/demo/accounts';
import type {Role} from '../../src/domain/enums';
import {MESSAGES, type Messages} from '../../src/i18n/messages';
import {collectErrors, openPreview, pressControl, signIn} from './preview';

/** A control to press, or any other action. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface TourStop {
  name: string;
  /** The route that the steps end on. */
  route: string;
  /** The roles that can take the steps. The screenshot is of the first. */
  roles: (Role | 'signedOut')[];
  /** The steps from the first screen. They must not change the demo shop, which all stops share. */
  getSteps(messages: Messages): Step[];
}

/** Declares one test per stop, on a page that signs in once. */
export function defineTour({stops, role, language, pageOptions, inspectPage}) {
  const messages = MESSAGES[language];
  let page;
  let errors;

  test.describe.configure({mode: 'default'});
  test.beforeAll(async ({browser}) => {
    page = await browser.newPage({
      locale: language,
      reducedMotion: 'reduce',
      ...pageOptions,
    });
    errors = collectErrors(page);
    await (role === 'signedOut'
      ? openPreview(page)
      : signIn(page, DEMO_ACCOUNTS[role], messages));
    await page.getByRole('heading').first().waitFor();
  });
  test.afterAll(() => page.close());

  for (const stop of stops) {
    test(stop.name, async () => {
      await page.evaluate(() => window.restartApp());
      try {
        await page.getByRole('heading').first().waitFor();
        for (const step of stop.getSteps(messages)) {
          await (typeof step === 'function'
            ? step(page)
            : pressControl(page, step));
        }
        // React Navigation sets the page's title to the route's name.
        await expect(page).toHaveTitle(stop.route);
        await expect(
          page.getByLabel(messages.common.loading).filter({visible: true}),
        ).toHaveCount(0);
        await inspectPage(page, stop);
      } finally {
        expect.soft(errors).toEqual([]);
      }
    });
  }
}
