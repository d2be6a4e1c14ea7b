import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';
import {describe, expect, it} from 'vitest';
import {indexCatalogue} from '../../src/ai/voice/catalogue/catalogueIndex.js';
import {parseOrder} from '../../src/ai/voice/parseOrder.js';
import {tokenizeText} from '../../src/ai/voice/tokens.js';
import {voiceOrderResponseSchema} from '../../src/schemas/voiceOrder.js';
import {
  CHINESE_CATALOGUE,
  ENGLISH_CATALOGUE,
  buildCatalogue,
  parseSentence,
  parseTable,
} from './support.js';

function listDoubtfulFields(draft) {
  return [draft, ...draft.lines].flatMap(part => part.doubtfulFields);
}

it('gives integer amounts, the rolls and no doubtful field for a clear sentence', () => {
  const draft = parseSentence(
    'Wang, three rolls black jersey, 25.3, 24.8, 26.1, thirty-two a kilo, paid 500',
  );

  expect(draft).toEqual({
    customerId: 'Wang',
    customerCandidates: [],
    paidAmount: 50000,
    doubtfulFields: [],
    lines: [
      {
        productId: 'Jersey',
        productCandidates: [],
        colour: 'Black',
        quantity: 76200,
        unit: 'kg',
        unitPrice: 320000,
        rollCount: 3,
        rolls: [25300, 24800, 26100],
        doubtfulFields: [],
      },
    ],
  });
});

it('scales money for a currency without a minor unit', () => {
  const draft = parseSentence('Lin, 30 m navy twill at 2200, paid 5000', {
    ...ENGLISH_CATALOGUE,
    currency: 'JPY',
  });

  expect(draft).toMatchObject({paidAmount: 5000, lines: [{unitPrice: 220000}]});
});

describe('doubtful fields', () => {
  const rows = parseTable(`
    Lynn, 30 metres navy twill at 22 => customerId
    Lin Tao, 30 metres navy twill at 22 => customerId
    Lin, no, Zhao, 30 metres navy twill at 22 => customerId
    Lin, 30 metres navy twil at 22 => productId
    Lin, 30 metres purple twill at 22 => colour
    Lin, 30 bales navy twill at 22 => quantity
    Lin, 1 200 m navy twill at 22 => quantity
    Wang, four rolls black jersey, 25.3, 24.8, 26.1, at 32 => quantity
    Lin, 30 kilos navy twill at 22 => unit
    Lin, 200 yards white poplin at 850 => unitPrice
    Lin, 30 metres navy twill at 22, paid in full => paidAmount
  `);

  it.each(rows)('marks one field of %s', (sentence, field) => {
    expect(listDoubtfulFields(parseSentence(sentence))).toEqual([field]);
  });

  it('marks the quantity before an unpunctuated 不是', () => {
    const draft = parseSentence(
      '陈总红色斜纹四十米不是六十米二十二块',
      CHINESE_CATALOGUE,
    );

    expect(listDoubtfulFields(draft)).toEqual(['quantity']);
  });

  it('reads "eight fifty" as a doubtful 8.50 when there is no list price', () => {
    const catalogue = buildCatalogue(['Chen'], [['P1', 'Poplin', 'yd', null]]);

    const draft = parseSentence(
      'Chen, 200 yards poplin at eight fifty',
      catalogue,
    );

    expect(draft.lines).toMatchObject([
      {unitPrice: 85000, doubtfulFields: ['unitPrice']},
    ]);
  });

  it('reads a recognised "fifty" as a doubtful 15 when the list price is 15', () => {
    const draft = parseOrder(
      tokenizeText('Chen ten metres red satin at fifty'),
      indexCatalogue(ENGLISH_CATALOGUE),
      true,
    );

    expect(draft.lines).toMatchObject([
      {unitPrice: 150000, doubtfulFields: ['unitPrice']},
    ]);
  });
});

describe('candidates', () => {
  it.each([
    ['Lin', ['Lin Wei', 'Lin Fang']],
    ['林老板', ['林伟', '林芳']],
    ['张总', ['张伟', '老张']],
    ['璋伟', ['张伟', '章伟']],
  ])(
    'leaves the customer blank when %s matches %j',
    (spokenName, customerNames) => {
      const catalogue = buildCatalogue(customerNames, [
        ['8012', 'Twill', 'm', 22],
      ]);

      const draft = parseSentence(`${spokenName}, 30 m twill at 22`, catalogue);

      expect(draft).toMatchObject({
        customerId: null,
        customerCandidates: catalogue.customers,
      });
    },
  );

  it('leaves the product blank when two match', () => {
    const catalogue = buildCatalogue(
      ['Lin'],
      [
        ['A1', 'Cotton Twill', 'm', 22],
        ['A2', 'Poly Twill', 'm', 12],
      ],
    );

    const draft = parseSentence('Lin, 30 m twill at 22', catalogue);

    expect(draft.lines).toMatchObject([
      {productId: null, productCandidates: [{code: 'A1'}, {code: 'A2'}]},
    ]);
  });
});

it.each([
  'What time does the market close',
  'He ran five hundred metres to catch the bus',
  'Call Lin at 5',
  'Lin paid 500',
  'Lin returned 30 metres navy twill',
  'Do we have any navy twill',
  '我们下午三点去吃饭',
])('gives no draft for %s', sentence => {
  expect(parseSentence(sentence)).toBeNull();
});

it('gives a response that fits the schema for any sequence of words', () => {
  const words =
    `Lin twill navy 8012 0 0.0001 30 25.3 1,200 ${'9'.repeat(400)} a half point hundred fifty at paid no not and each rolls of
    x m kg dozen $ cents total # / , 一 二 十 百 万 点 半 块 毛 米 斤 条 号色 不对`.split(
      /\s+/,
    );
  const id = randomUUID();
  const catalogueIndex = indexCatalogue({
    ...ENGLISH_CATALOGUE,
    customers: [{id, name: 'Lin'}],
    products: [{...ENGLISH_CATALOGUE.products[0], id}],
  });

  const property = fc.property(
    fc.array(fc.constantFrom(...words), {maxLength: 14, size: 'max'}),
    sentenceWords => {
      const transcript = ['twill', ...sentenceWords].join(' ');
      const draft = parseOrder(tokenizeText(transcript), catalogueIndex);
      expect(
        v.safeParse(voiceOrderResponseSchema, {transcript, draft}).issues,
      ).toBeUndefined();
    },
  );

  fc.assert(property, {seed: 8, numRuns: 300});
});
