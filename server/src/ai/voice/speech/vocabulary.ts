import type {Catalogue} from '../catalogue/catalogue.js';
import {listColourNames} from '../catalogue/catalogueIndex.js';
import {buildSoundKey} from '../catalogue/nameKeys.js';
import {
  MAX_NAME_WORD_COUNT,
  listPartialCustomerNames,
  listPartialProductNames,
} from '../catalogue/partialNames.js';
import {isReservedWord} from '../parser/readName.js';
import {UNRECOGNIZED_TEXT, isChinese, splitName} from '../tokens.js';
import type {Lexicon} from './lexicon.js';
import {PHONES} from './phones.js';

export const WORD_CLASSES = [
  'customer',
  'product',
  'colour',
  'codeLetters',
  'phone',
] as const;
export type WordClass = (typeof WORD_CLASSES)[number];

/** One pronunciation of a whole name. As a single decoder word, a name adds no state to the grammar. */
export interface VocabularyEntry {
  word: string;
  wordClass: WordClass;
  phones: string;
  /** What the transcript shows. */
  text: string;
}

function formatName(words: string[], wordClass: WordClass): string {
  const text = words.join(words.every(isChinese) ? '' : ' ');
  return wordClass === 'customer'
    ? text.replace(/\b[a-z]/g, letter => letter.toUpperCase())
    : text;
}

function createEntry(
  wordClass: WordClass,
  phones: string,
  text: string,
): VocabularyEntry {
  return {
    word: `${wordClass}_${phones.replaceAll(' ', '_')}`,
    wordClass,
    phones,
    text,
  };
}

function listEntries(
  wordClass: WordClass,
  names: string[][],
  lexicon: Lexicon,
): VocabularyEntry[] {
  const uniqueNames = new Map(
    names.map(words => [words.join(' '), words.slice(0, MAX_NAME_WORD_COUNT)]),
  );
  const namesByPhones = new Map<string, string[][]>();
  for (const words of uniqueNames.values()) {
    for (const phones of lexicon.listPronunciations(words)) {
      const homophones = namesByPhones.get(phones) ?? [];
      // The parser finds the homophones that share a sound key. The transcript names the other customers.
      if (
        homophones.every(
          other =>
            wordClass === 'customer' &&
            buildSoundKey(other) !== buildSoundKey(words),
        )
      ) {
        namesByPhones.set(phones, [...homophones, words]);
      }
    }
  }
  return [...namesByPhones].map(([phones, homophones]) =>
    createEntry(
      wordClass,
      phones,
      homophones.map(words => formatName(words, wordClass)).join(' or '),
    ),
  );
}

function listSpokenNames(
  records: {name: string}[],
  listPartialNames: (name: string) => string[][],
): string[][] {
  const partialNames = records
    .flatMap(({name}) => listPartialNames(name))
    .filter(
      words =>
        !words.some(isReservedWord) &&
        (words.length === 1 || !words.some(isChinese)),
    );
  return [...records.map(({name}) => splitName(name)), ...partialNames];
}

export function buildVocabulary(
  catalogue: Catalogue,
  lexicon: Lexicon,
): VocabularyEntry[] {
  const {customers, products} = catalogue;
  const colours = listColourNames(catalogue).filter(
    colour => !isChinese(colour),
  );
  const codeLetters = products.flatMap(
    ({code}) => /^[a-z]{1,3}(?=\W?\d)/.exec(code.toLowerCase()) ?? [],
  );
  return [
    ...listEntries(
      'customer',
      listSpokenNames(customers, listPartialCustomerNames),
      lexicon,
    ),
    ...listEntries(
      'product',
      listSpokenNames(products, listPartialProductNames),
      lexicon,
    ),
    ...listEntries('colour', colours.map(splitName), lexicon),
    ...listEntries(
      'codeLetters',
      codeLetters.map(letters => [...letters]),
      lexicon,
    ),
    ...PHONES.map(phone => createEntry('phone', phone, UNRECOGNIZED_TEXT)),
  ];
}
