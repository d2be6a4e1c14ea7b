import * as en from './en';
import {MESSAGES} from './messages';

function listPlaceholders(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    const placeholders = key.endsWith('_one')
      ? []
      : (value.match(/{{.*?}}/g) ?? []);
    return placeholders.map(placeholder => `${prefix}${key} ${placeholder}`);
  });
}

it('uses the same placeholders in both languages', () => {
  expect(new Set(listPlaceholders(MESSAGES.zh))).toEqual(
    new Set(listPlaceholders(MESSAGES.en)),
  );
});

it.each(['errors', 'actions'])(
  'defines each key of %s in one area only',
  group => {
    const keys = Object.values(en).flatMap(area =>
      Object.keys(area[group] ?? {}),
    );
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual(
      [],
    );
  },
);
