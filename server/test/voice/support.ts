import {readFileSync} from 'node:fs';
import {indexCatalogue} from '../../src/ai/voice/catalogue/catalogueIndex.js';
import {parseOrder} from '../../src/ai/voice/parseOrder.js';
import {tokenizeText} from '../../src/ai/voice/tokens.js';
import {buildChange} from '../support/changes.js';
import {buildMutation, signUpOwner} from '../support/testServer.js';

/** Each record's id is its name, so that a draft can be read without a lookup. */
export function buildCatalogue(customerNames, productRows, colours = []) {
  return {
    currency: 'CNY',
    batchColours: [],
    customers: customerNames.map(name => ({id: name, name})),
    products: productRows.map(([code, name, unit, price]) => ({
      id: name,
      code,
      name,
      unit,
      listPrice: price && price * 10_000,
      colours,
    })),
  };
}

export const ENGLISH_CATALOGUE = buildCatalogue(
  [
    'Lin',
    'Chen',
    'Wang',
    'Brown',
    'Golden Needle Garments',
    'Mary Smith',
    "O'Neil",
  ],
  [
    ['8012', 'Twill', 'm', 22],
    ['PP-200', 'Poplin', 'yd', 8],
    ['3301', 'Jersey', 'kg', 32],
    ['500', 'Satin', 'm', 15],
    ['D10', 'Denim', 'm', 30],
    ['D11', 'Stretch Denim', 'm', 35],
    ['C1', 'Cashmere', 'm', 800],
    ['B7', 'Button', 'pcs', 0.05],
  ],
  [
    'Navy',
    'White',
    'Black',
    'Red',
    'Grey',
    'Brown',
    'Sky Blue',
    'Off-white',
    '32',
  ],
);

export const CHINESE_CATALOGUE = buildCatalogue(
  [
    '林老板',
    '王姐',
    '陈总',
    '老李',
    '阿芳',
    '刘总',
    '张建国',
    '金丰制衣厂',
    '三和服饰',
  ],
  [
    ['1001', '斜纹', 'm', 22],
    ['1002', '府绸', 'yd', 8],
    ['1003', '汗布', 'kg', 32],
    ['8012', '雪纺', 'm', 13],
    ['1005', '罗纹', 'kg', 32],
    ['1006', '春亚纺', 'm', 4],
    ['1007', '四面弹', 'm', 18],
    ['1008', '拉链', 'pcs', 1.5],
    ['1009', '40支全棉贡缎', 'm', 26],
  ],
  ['藏青', '白色', '黑色', '红色', '米白', '米色', '32'],
);

function formatLine({productId, colour, quantity, unit, unitPrice, rolls}) {
  const quantities = (rolls.length > 0 ? rolls : [quantity]).map(value =>
    value === null ? '?' : value / 1000,
  );
  const price = unitPrice === null ? null : `@ ${unitPrice / 10_000}`;
  return [quantities.join('+'), unit, colour, productId ?? '?', price]
    .filter(Boolean)
    .join(' ');
}

/** Returns "Lin: 30 m Navy Twill @ 22; paid 500". A blank customer, quantity or product is "?". */
export function formatDraft(draft) {
  if (!draft) {
    return null;
  }
  const payments =
    draft.paidAmount === null ? [] : [`paid ${draft.paidAmount / 100}`];
  return `${draft.customerId ?? '?'}: ${[...draft.lines.map(formatLine), ...payments].join('; ')}`;
}

export function parseSentence(sentence, catalogue = ENGLISH_CATALOGUE) {
  return parseOrder(tokenizeText(sentence), indexCatalogue(catalogue));
}

export function readRecording(fileName) {
  return readFileSync(
    new URL(`../fixtures/voice/${fileName}`, import.meta.url),
  );
}

/** Splits lines of "input => expected" into rows for `it.each`. */
export function parseTable(table) {
  return table
    .trim()
    .split('\n')
    .map(row => row.trim().split(' => '));
}

/** Signs up a shop with three customers and four products, and adds their ids, by name, to its owner's client. */
export async function signUpFabricShop(server) {
  const owner = await signUpOwner(server);
  const changes = [
    ...['Lin', 'Chen', 'Wang'].map(name => buildChange('customer', {name})),
    ...ENGLISH_CATALOGUE.products
      .slice(0, 4)
      .map(product => buildChange('product', {...product, id: undefined})),
  ];
  await owner.push(
    ...changes.map(change =>
      buildMutation(
        change.entity === 'customer' ? 'createCustomer' : 'createProduct',
        [change],
      ),
    ),
  );
  return {
    ...owner,
    ids: Object.fromEntries(changes.map(({id, fields}) => [fields.name, id])),
  };
}

export function postTranscript(client, transcript) {
  return client.http.post('/ai/voice-order').send({transcript});
}

export function postAudio(client, content, contentType = 'audio/mp4') {
  return client.http.post('/ai/voice-order').type(contentType).send(content);
}
