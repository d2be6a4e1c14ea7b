import {type Page, expect, test} from '@playwright/test';
import {DEMO_ACCOUNTS} from '../../dev/demo/accounts';
import type {Role} from '../../src/domain/enums';
import {MESSAGES, type Messages} from '../../src/i18n/messages';
import {collectErrors, pressControl, signIn} from './preview';

/** A control to press, or any other action. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface TourStop {
  name: string;
  /** The roles that can take the steps. The screenshot is of the first. */
  roles: Role[];
  /** The steps from the dashboard. They must not change the demo shop, which all stops share. */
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
    await signIn(page, DEMO_ACCOUNTS[role], messages);
  });
  test.afterAll(() => page.close());

  for (const stop of stops) {
    test(stop.name, async () => {
      await page.evaluate(() => window.restartApp());
      try {
        await page.getByRole('tablist').waitFor();
        for (const step of stop.getSteps(messages)) {
          await (typeof step === 'function'
            ? step(page)
            : pressControl(page, step));
        }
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
