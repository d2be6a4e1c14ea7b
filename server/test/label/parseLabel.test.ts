import fc from 'fast-check';
import * as v from 'valibot';
import {expect, it} from 'vitest';
import {parseLabel} from '../../src/ai/label/parser/parseLabel.js';
import {fabricPhotoResponseSchema} from '../../src/schemas/fabricPhoto.js';

it('reads a woven specification without captions', () => {
  const text = 'TC 65/35 45s×45s 133×72 57/58" 115 gsm';

  expect(parseLabel(text)).toEqual({
    text,
    composition: [
      {fibre: 'polyester', percent: 65},
      {fibre: 'cotton', percent: 35},
    ],
    widthCm: 147.3,
    gsm: 115,
    yarnCount: '45 × 45',
    density: '133 × 72',
    name: null,
    code: null,
  });
});

it('reads a knit specification with a tolerance', () => {
  expect(parseLabel('CVC 60/40 260 GSM (±5) 72" open width')).toMatchObject({
    composition: [
      {fibre: 'cotton', percent: 60},
      {fibre: 'polyester', percent: 40},
    ],
    widthCm: 182.9,
    gsm: 260,
  });
});

it('reads Chinese captions on one line', () => {
  expect(
    parseLabel('成分：９５％棉 5%氨纶 门幅:1.8米 克重:220g'),
  ).toMatchObject({
    composition: [
      {fibre: 'cotton', percent: 95},
      {fibre: 'spandex', percent: 5},
    ],
    widthCm: 180,
    gsm: 220,
  });
});

it.each(['190T', '75D/72F', 'twill 3/1', '40/2*40/2'])(
  'does not take %s for a blend, a width or a weight',
  text => {
    expect(parseLabel(text)).toMatchObject({
      composition: null,
      widthCm: null,
      gsm: null,
    });
  },
);

it.each([
  ['40x40 133x72', '40 × 40', '133 × 72'],
  ['Construction: 40*40/133*72', '40 × 40', '133 × 72'],
  ['128X60 / 20X16', '20 × 16', '128 × 60'],
  ['规格：32S*32S+40D 130*70', '32 × 32 + 40D', '130 × 70'],
  ['纱支：40支 密度：110/76', '40', '110 × 76'],
  ['Yarn count: 21 x 21', '21 × 21', null],
  ['40/2*40/2', '40/2 × 40/2', null],
  ['75D/72F', '75D/72F', null],
  ['75dx150d 190T', '75D × 150D', '190T'],
  ['32s jersey', '32', null],
  ['2x2 rib 32s', '32', null],
  ['JC60*JC60 90*88', 'JC60 × JC60', '90 × 88'],
  ['规格：185*220', null, null],
  ['Yarn count: 75D x 3000', null, null],
  ['133×72', null, '133 × 72'],
  ['twill 3/1', null, null],
  ['Swatch 20x30cm 57/58"', null, null],
])('reads the yarn count and density of %s', (text, yarnCount, density) => {
  expect(parseLabel(text)).toMatchObject({yarnCount, density});
});

it.each([
  [
    'Art. No.: JF-8012\nName: Stretch Twill\nColour: Navy',
    'JF-8012',
    'Stretch Twill',
  ],
  [
    'ITEM# 2231 Description: Heavy weight canvas Width: 150cm',
    '2231',
    'Heavy weight canvas',
  ],
  ['货号：8012 品名：全棉府绸 色号：32', '8012', '全棉府绸'],
  ['编号 Code: A17\n品名/Name: 罗纹', 'A17', '罗纹'],
  ['Article: TW2040\nFabric: Poplin', 'TW2040', 'Poplin'],
  ['STRETCH POPLIN\n97% cotton 3% spandex', null, 'STRETCH POPLIN'],
  ['品\t名\t罗纹\t黑色', null, '罗纹'],
  ['Oxford Mills\n100% wool', null, null],
  ['Item: 190T Taffeta', null, '190T Taffeta'],
  ['Company name: Harbour Mills\nColour code: 32\nLot No: 2407', null, null],
])('reads the code and name of %j', (text, code, name) => {
  expect(parseLabel(text)).toMatchObject({code, name});
});

it.each([
  'Width  Weight\n150  200',
  'Colour\tWidth (cm)\tWeight (g/m2)\nNavy\t150\t200',
  '货号 门幅 克重\n8012 150 200',
  '门幅/克重：150/200',
])('assigns each value of %j to its header', text => {
  expect(parseLabel(text)).toMatchObject({widthCm: 150, gsm: 200});
});

it('assigns no value when a row has fewer cells than its header', () => {
  expect(parseLabel('Width\tWeight\n150')).toMatchObject({
    widthCm: null,
    gsm: null,
  });
});

it('returns a valid response for any text', () => {
  const fragment = fc.oneof(
    fc.string({unit: 'binary', maxLength: 3}),
    fc.nat(400).map(String),
    fc.constantFrom(
      '%',
      '/',
      '"',
      'x',
      ' ',
      'g/y',
      'cm',
      'cotton',
      'TC',
      '门幅',
      '米重',
      'Weight:',
      'Name:',
    ),
  );

  fc.assert(
    fc.property(fc.array(fragment, {maxLength: 30}), fragments => {
      expect(
        v.is(fabricPhotoResponseSchema, parseLabel(fragments.join(''))),
      ).toBe(true);
    }),
    {seed: 1},
  );
});
