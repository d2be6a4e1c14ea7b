import {capitalCase} from 'change-case';
import {FABRIC_QUALIFIERS, FABRIC_TYPES} from '../parser/fabricTerms.js';

/** Characters that Tesseract reads in place of one another, mostly for their silk radical. */
const SILK_RADICAL_CHARACTERS = '[纟-缵给轮伦论]';
const CHINESE_TERMS = [
  ...FABRIC_TYPES,
  '涤纶',
  '锦纶',
  '氨纶',
  '腈纶',
  '粘纤',
  '色织',
  '针织',
  '纱支',
];

const CHINESE_CORRECTIONS = CHINESE_TERMS.map(term => ({
  term,
  pattern: new RegExp(
    term.replace(
      new RegExp(SILK_RADICAL_CHARACTERS, 'g'),
      SILK_RADICAL_CHARACTERS,
    ),
    'g',
  ),
}));

/** Maps letters that Tesseract reads in place of one another to the same letter. */
function getShapeKey(word: string): string {
  return word
    .toLowerCase()
    .replace(/[lj]/g, 'i')
    .replaceAll('y', 'v')
    .replaceAll('q', 'g')
    .replaceAll('rn', 'm');
}

const ENGLISH_TERMS_BY_SHAPE = new Map(
  [...FABRIC_TYPES, ...FABRIC_QUALIFIERS].map(term => [
    getShapeKey(term),
    term,
  ]),
);

function correctEnglishWord(word: string): string {
  const term = ENGLISH_TERMS_BY_SHAPE.get(getShapeKey(word));
  if (!term || term === word.toLowerCase()) {
    return word;
  }
  return /[A-Z]{2}/.test(word) ? term.toUpperCase() : capitalCase(term);
}

/** Restores a trade term that differs from the reading only by look-alike characters. */
export function correctFabricTerms(line: string): string {
  return CHINESE_CORRECTIONS.reduce(
    (text, {pattern, term}) => text.replace(pattern, term),
    line.replace(/[a-z]{4,}/gi, correctEnglishWord),
  );
}
