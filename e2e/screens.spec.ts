import {expect, test} from '@playwright/test';
import {MESSAGES} from '../src/i18n/messages';
import {TOUR_STOPS} from './stops';
import {defineTour} from './support/tour';

/** A translation key, an unfilled placeholder or a JavaScript value that reached the screen. */
const UNTRANSLATED_PATTERN = new RegExp(
  `\\b(${Object.keys(MESSAGES.en).join('|')})\\.[a-z]\\w{4,}|{{|\\b(undefined|NaN|null)\\b`,
);

/** Lists the texts that extend past the screen's edges outside a horizontal scroller. */
function listOverflowingTexts() {
  const isInScroller = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(element => {
      const {left, right} = element.getBoundingClientRect();
      return (
        (left < -1 || right > window.innerWidth + 1) &&
        !element.closest('[aria-hidden=true]') &&
        !isInScroller(element)
      );
    })
    .map(element => element.textContent);
}

/** Lists the numbers of which a field hides a digit, and the multi-line texts that end in an ellipsis. */
function listClippedTexts() {
  const numbers = [...document.querySelectorAll('input[inputmode=decimal]')]
    .filter(input => input.scrollWidth > input.clientWidth + 1)
    .map(input => input.value);
  const texts = [...document.querySelectorAll('[dir=auto][style*=line-clamp]')]
    .filter(element => element.scrollHeight > element.clientHeight + 4)
    .map(element => element.textContent);
  return [...numbers, ...texts];
}

const TOURS = [
  ['owner', 'en'],
  ['owner', 'zh'],
  ['sales', 'en'],
  ['plant', 'zh'],
  ['signedOut', 'en'],
  ['signedOut', 'zh'],
];

for (const [role, language] of TOURS) {
  test.describe(`${language}-${role} opens`, () => {
    defineTour({
      stops: TOUR_STOPS.filter(stop => stop.roles.includes(role)),
      role,
      language,
      async inspectPage(page) {
        expect(await page.locator('body').innerText()).not.toMatch(
          UNTRANSLATED_PATTERN,
        );
        expect(await page.evaluate(listOverflowingTexts)).toEqual([]);
        expect(await page.evaluate(listClippedTexts)).toEqual([]);
      },
    });
  });
}
