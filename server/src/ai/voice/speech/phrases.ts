import {ONES, TEENS, TENS} from '../numbers/numberWords.js';

export const FREQUENCIES = [
  'common',
  'occasional',
  'uncommon',
  'rare',
] as const;

/** How often an order contains a phrase. */
export type Frequency = (typeof FREQUENCIES)[number];
export type PhrasesByFrequency = Partial<Record<Frequency, string[]>>;

/** Scales log-probabilities up to the acoustic scores, which count every frame as independent. */
export const LANGUAGE_WEIGHT = 6.5;

/** A cost is a negative log-probability times `LANGUAGE_WEIGHT`. */
export const COSTS: Record<Frequency, number> = {
  common: 0,
  occasional: 7,
  uncommon: 21,
  rare: 41,
};

function combinePhrases(prefixes: string[], suffixes: string[]): string[] {
  return prefixes.flatMap(prefix =>
    suffixes.map(suffix => `${prefix} ${suffix}`),
  );
}

const DIGITS = [...ONES, 'zero'];
const UNITS = ['meters', 'yards', 'kilos', 'kilograms', 'pieces', 'rolls'];
const SINGULAR_UNITS = ['meter', 'yard', 'kilo', 'kilogram', 'piece', 'roll'];
const CORRECTIONS = [
  'make it',
  'make that',
  'change it to',
  'change that to',
  'i mean',
  'actually',
  'sorry',
];

// Quantities tend to be round numbers, and prices do not.
const BELOW_HUNDRED = {
  common: [...ONES, ...TEENS.slice(0, 3), ...TENS],
  occasional: [...TEENS.slice(3), ...combinePhrases(TENS, ONES)],
};

/** The phrases that every shop shares, by word class, in the dictionary's American spelling. A comma is a pause. */
export const FIXED_PHRASES = {
  number: BELOW_HUNDRED,
  priceNumber: {common: Object.values(BELOW_HUNDRED).flat()},
  multiplicand: {common: [...ONES, 'a'], occasional: TEENS},
  remainder: BELOW_HUNDRED,
  cents: {
    common: TENS,
    uncommon: ['ten', 'ninety nine', ...combinePhrases(TENS, ['five'])],
    rare: [...TEENS.slice(1), ...combinePhrases([...TENS, 'oh'], ONES)],
  },
  multiplier: {
    common: [
      'hundred',
      'thousand',
      ...ONES.map(digit => `thousand ${digit} hundred`),
    ].flatMap(phrase => [phrase, `${phrase} and`]),
  },
  fraction: {
    common: combinePhrases(['point'], DIGITS),
    uncommon: ['and a half', 'point oh', 'point two five', 'point seven five'],
  },
  unit: {
    common: [...UNITS, ...combinePhrases(UNITS, ['of'])],
    uncommon: [
      'bolts',
      'bolts of',
      'roll of',
      ...combinePhrases(UNITS, ['each']),
    ],
    rare: [...SINGULAR_UNITS, 'dozen', 'pounds'],
  },
  priceMarker: {
    common: ['at', 'price'],
    uncommon: ['price is', 'for'],
    rare: ['all at', 'both at'],
  },
  priceUnit: {
    common: combinePhrases(['a', 'per'], SINGULAR_UNITS.slice(0, -1)),
    uncommon: ['each'],
  },
  currency: {
    common: ['dollars'],
    uncommon: ['yuan', 'euros', 'rupees', 'cents'],
  },
  paidMarker: {common: ['paid', 'deposit', 'deposit of']},
  opening: {
    common: ['customer', 'for'],
    uncommon: [
      'for customer',
      'client',
      'mister',
      'missus',
      'miss',
      'for mister',
      'sell to',
      'order for',
      'new order for',
    ],
    rare: ['boss', 'sell', 'send', 'give'],
  },
  command: {common: ['sell', 'send']},
  customerMarker: {
    common: ['for', 'for customer'],
    uncommon: [
      'customer',
      'for mister',
      'for missus',
      'for miss',
      'to customer',
      'to',
    ],
  },
  verb: {
    common: ['wants', 'needs'],
    uncommon: ['takes', 'bought', 'ordered', 'would like'],
  },
  correction: {
    common: [...CORRECTIONS, ...combinePhrases(['no', 'no,'], CORRECTIONS)],
    uncommon: ['no', 'no wait'],
  },
  codeMarker: {common: ['code', 'item', 'article']},
  colourMarker: {common: ['color', 'color number', 'shade']},
  colourPreposition: {common: ['in']},
  digit: {common: DIGITS, uncommon: ['oh']},
  conjunction: {common: ['and'], uncommon: ['plus', 'also']},
  closing: {common: ['please', 'thanks', 'thank you', 'cash']},
} satisfies Record<string, PhrasesByFrequency>;
