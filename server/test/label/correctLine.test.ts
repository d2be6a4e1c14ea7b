import {expect, it} from 'vitest';
import {correctLine} from '../../src/ai/label/ocr/correctLine.js';

it.each([
  ['9506棉 5%6氧纶', '95%棉 5%氨纶'],
  ['9 5 %棉 5%氨给', '95%棉 5%氨纶'],
  ['125 g/m?', '125 g/m2'],
  ['287GIM2', '287g/m2'],
  ['5 oz/yd?', '5 oz/yd2'],
  ['克重: 2208g', '克重: 220g'],
  ['Weight: 8.50z', 'Weight: 8.5oz'],
  ['Width\t185m', 'Width\t1.85m'],
  ['49150"', '49/50"'],
  ['455x455 133x72', '45s×45s 133x72'],
  ['Yarn count: 21/2%40/2', 'Yarn count: 21/2×40/2'],
  ['Dved Canvas', 'Dyed Canvas'],
  ['印花灯芯线', '印花灯芯绒'],
])('corrects %j to %j', (line, expected) => {
  expect(correctLine(line)).toBe(expected);
});

it.each([
  '40x40 135x105',
  '克重: 320g/m',
  'Width: 150cm Length: 120m',
  'Yarn: cotton 100% 40s',
  'T/R/SP 62/33/5',
  'Art No: 1208G',
  'Twin Mills',
])('leaves %j unchanged', line => {
  expect(correctLine(line)).toBe(line);
});
