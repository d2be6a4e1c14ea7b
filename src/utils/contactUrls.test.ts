import {buildEmailUrl, buildPhoneUrl} from './contactUrls';

it.each([
  ['+86 138-0013-8002', 'tel:+8613800138002'],
  ['(020) 8888 1234 / 13800138002', 'tel:02088881234'],
  ['老板１３８００１３８００２', 'tel:13800138002'],
])('dials %s as %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

it('keeps an e-mail address from adding a header', () => {
  expect(buildEmailUrl('a?cc=b@example.com')).toBe(
    'mailto:a%3Fcc%3Db@example.com',
  );
});
