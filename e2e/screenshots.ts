// `npm run screenshots` writes every screen of the demo shop to `screenshots/`. Narrow it with `-- --grep`.
import {test} from '@playwright/test';
import {ROLES} from '../src/domain/enums';
import {TOUR_STOPS} from './stops';
import {defineTour} from './support/tour';

const SMALL_PHONE = {width: 360, height: 640};
const LARGE_PHONE = {width: 430, height: 932};
const SETTLING_TIME_MS = 300;

const VARIANTS = [
  {language: 'en', colorScheme: 'light', viewport: SMALL_PHONE},
  {language: 'zh', colorScheme: 'dark', viewport: LARGE_PHONE},
];

for (const {language, ...pageOptions} of VARIANTS) {
  const variantName = `${language}-${pageOptions.colorScheme}`;
  for (const role of [...ROLES, 'signedOut']) {
    test.describe(`${variantName}-${role}`, () => {
      defineTour({
        stops: TOUR_STOPS.filter(stop => stop.roles[0] === role),
        role,
        language,
        pageOptions,
        async inspectPage(page, {name}) {
          await page.waitForTimeout(SETTLING_TIME_MS);
          await page.screenshot({
            path: `screenshots/${name}.${variantName}.png`,
          });
        },
      });
    });
  }
}
