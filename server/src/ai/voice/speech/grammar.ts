import {COSTS} from './phrases.js';
import type {WordClass} from './vocabularyEntries.js';

/** Leads from one state to the next by a word of `wordClass`, or by no word when that is null. */
export type Transition = [
  source: string,
  wordClass: WordClass | null,
  target: string,
  cost?: number,
];

export const START_STATE = 'start';
export const FINAL_STATE = 'end';

const {occasional, uncommon, rare} = COSTS;
/** An unknown name pays part of its cost at its end, because the search prunes a path that starts far behind. */
const UNKNOWN_NAME_COSTS = {customerStart: 24, productStart: 45, end: 24};

function listUnknownNameTransitions(
  source: string,
  target: string,
  startCost: number,
): Transition[] {
  const beforeSyllable = `${source}.beforeSyllable`;
  const afterSyllable = `${source}.afterSyllable`;
  return [
    [source, null, beforeSyllable, startCost],
    [beforeSyllable, 'syllable', afterSyllable],
    [afterSyllable, null, beforeSyllable],
    [afterSyllable, null, target, UNKNOWN_NAME_COSTS.end],
  ];
}

function listCustomerTransitions(source: string, target: string): Transition[] {
  return [
    [source, 'customer', target],
    ...listUnknownNameTransitions(
      source,
      target,
      UNKNOWN_NAME_COSTS.customerStart,
    ),
  ];
}

function listIntegerTransitions(
  source: string,
  numberClass: WordClass,
  target: string,
): Transition[] {
  const beforeMultiplier = `${target}.beforeMultiplier`;
  const afterMultiplier = `${target}.afterMultiplier`;
  return [
    [source, numberClass, target],
    [source, 'multiplicand', beforeMultiplier],
    [source, numberClass, beforeMultiplier, uncommon],
    [beforeMultiplier, 'multiplier', afterMultiplier],
    [afterMultiplier, null, target],
    [afterMultiplier, 'remainder', target],
  ];
}

const ITEM_TRANSITIONS: Transition[] = [
  ['item', 'colour', 'afterColour'],
  ['afterColour', 'product', 'afterItem'],
  ['afterColour', null, 'productWords'],
  ['afterColour', null, 'afterItem', uncommon],
  ...listUnknownNameTransitions(
    'afterColour',
    'afterItem',
    UNKNOWN_NAME_COSTS.productStart,
  ),
  ['item', 'product', 'afterProduct', occasional],
  ['item', null, 'productWords', occasional],
  ['productWords', 'productWord', 'afterProductWord'],
  ['afterProductWord', null, 'productWords'],
  ['afterProductWord', null, 'afterProduct'],
  ['item', 'codeMarker', 'code', occasional],
  ['item', 'codeLetters', 'code', uncommon],
  ['item', 'digit', 'code', uncommon],
  ['code', 'digit', 'codeDigits'],
  ['codeDigits', 'digit', 'codeDigits'],
  ['codeDigits', 'digit', 'afterProduct'],
  ['afterProduct', null, 'afterItem'],
  ['afterProduct', null, 'colour', occasional],
  ['afterProduct', 'colourPreposition', 'colour', occasional],
  ['item', 'colourPreposition', 'colour', uncommon],
  ['item', 'colourMarker', 'colourNumber', uncommon],
  ['colour', 'colour', 'afterItem'],
  ['colour', 'colourMarker', 'colourNumber'],
  ['colourNumber', 'number', 'afterItem'],
];

/** An amount has no marker: it is a quantity, a roll in a list, or a price such as "eight fifty a yard". */
const AMOUNT_TRANSITIONS: Transition[] = [
  ...listIntegerTransitions('amount', 'number', 'afterInteger'),
  ['afterInteger', 'unit', 'afterQuantity'],
  ['afterInteger', 'correction', 'afterCorrection'],
  ['afterInteger', 'fraction', 'afterFraction'],
  ['afterInteger', null, 'priceSuffix', occasional],
  ['afterInteger', 'cents', 'priceSuffix', occasional],
  ['afterInteger', null, 'afterQuantity', rare],
  ['afterInteger', 'remainder', 'afterDecimal', rare],
  ['afterInteger', null, 'afterFields', uncommon],
  ['afterFraction', null, 'afterDecimal'],
  ['afterFraction', 'digit', 'afterDecimal', uncommon],
  ['afterDecimal', null, 'afterQuantity', occasional],
  ['afterDecimal', null, 'amount'],
  ['afterDecimal', 'unit', 'afterQuantity'],
  ['afterDecimal', null, 'priceSuffix'],
  ['afterInteger', 'pause', 'amount', uncommon],
];

const PRICE_TRANSITIONS: Transition[] = [
  ['price', 'priceMarker', 'afterPriceMarker'],
  ...listIntegerTransitions('afterPriceMarker', 'priceNumber', 'priceInteger'),
  ['priceInteger', null, 'priceEnd'],
  ['priceInteger', 'cents', 'priceEnd'],
  ['priceInteger', 'fraction', 'priceFraction'],
  ['priceFraction', null, 'priceEnd'],
  ['priceFraction', 'digit', 'priceEnd', uncommon],
  ['priceEnd', null, 'afterPrice'],
  ['priceEnd', null, 'priceSuffix'],
  ['priceSuffix', 'priceUnit', 'afterPrice'],
  ['priceSuffix', 'currency', 'afterCurrency', uncommon],
  ['afterCurrency', null, 'afterPrice'],
  ['afterCurrency', 'priceUnit', 'afterPrice'],
];

const PAYMENT_TRANSITIONS: Transition[] = [
  ['payment', 'paidMarker', 'afterPaidMarker'],
  ...listIntegerTransitions('afterPaidMarker', 'number', 'paidAmount'),
  ['paidAmount', null, 'afterPrice'],
  ['paidAmount', 'currency', 'afterPrice', uncommon],
];

/** Any field may follow any other, but the usual sequences cost least. */
const SEQUENCE_TRANSITIONS: Transition[] = [
  ['field', null, 'amount'],
  ['field', null, 'item'],
  ['field', null, 'price', rare],
  ['field', null, 'payment', uncommon],
  ['afterQuantity', null, 'item'],
  ['afterQuantity', null, 'price'],
  ['afterQuantity', null, 'amount', uncommon],
  ['afterQuantity', null, 'afterField'],
  ['afterItem', null, 'amount'],
  ['afterItem', null, 'price'],
  ['afterItem', null, 'item', rare],
  ['afterItem', null, 'afterField'],
  ['afterPrice', null, 'field', uncommon],
  ['afterPrice', null, 'afterField'],
  ['afterField', null, 'payment', occasional],
  ['afterField', 'conjunction', 'field', occasional],
  ['afterField', 'correction', 'afterCorrection', uncommon],
  ['afterCorrection', null, 'field'],
  ['afterCorrection', null, 'price', occasional],
  ['afterField', null, 'afterFields'],
];

/** The fields before and after the customer have separate states, so that an order names one customer. */
function listFieldTransitions(prefix: 'leading' | 'trailing'): Transition[] {
  return [
    ITEM_TRANSITIONS,
    AMOUNT_TRANSITIONS,
    PRICE_TRANSITIONS,
    PAYMENT_TRANSITIONS,
    SEQUENCE_TRANSITIONS,
  ]
    .flat()
    .map(([source, wordClass, target, cost]) => [
      `${prefix}.${source}`,
      wordClass,
      `${prefix}.${target}`,
      cost,
    ]);
}

const ORDER_TRANSITIONS: Transition[] = [
  [START_STATE, 'pause', START_STATE],
  [START_STATE, null, 'name'],
  [START_STATE, 'opening', 'name'],
  ...listCustomerTransitions('name', 'afterName'),
  ['afterName', 'correction', 'name', uncommon],
  ['afterName', 'verb', 'trailing.field'],
  ['afterName', null, 'trailing.field'],

  [START_STATE, null, 'leading.field', occasional],
  [START_STATE, 'command', 'leading.field', uncommon],
  ...listFieldTransitions('leading'),
  ['leading.afterFields', 'customerMarker', 'laterName'],
  ['leading.afterFields', 'pause', 'laterName', uncommon],
  ['leading.afterFields', null, 'trailing.afterFields', rare],
  ...listCustomerTransitions('laterName', 'trailing.afterItem'),

  ...listFieldTransitions('trailing'),
  ['trailing.afterFields', null, FINAL_STATE],
  ['trailing.afterFields', 'closing', FINAL_STATE, rare],
];

/** A pause may follow any word, but seldom follows one that only introduces the next. */
function listPauseTransitions([, wordClass, target]: Transition): Transition[] {
  if (wordClass === null || wordClass === 'pause' || wordClass === 'syllable') {
    return [];
  }
  const introducesNextWord = ['priceMarker', 'paidMarker'].includes(wordClass);
  return [[target, 'pause', target, introducesNextWord ? uncommon : 0]];
}

/** A weighted finite-state grammar of a spoken order. */
export const TRANSITIONS = [
  ...ORDER_TRANSITIONS,
  ...ORDER_TRANSITIONS.flatMap(listPauseTransitions),
];
