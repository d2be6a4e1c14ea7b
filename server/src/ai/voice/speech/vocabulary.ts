import type {Catalogue} from '../catalogue/catalogue.js';
import {listShopColours} from '../catalogue/catalogueIndex.js';
import {COMMON_COLOURS} from '../catalogue/colours.js';
import {
  listPartialCustomerNames,
  listPartialProductNames,
  removeTitle,
} from '../catalogue/partialNames.js';
import {isReservedWord} from '../parser/readName.js';
import {isChinese, splitName} from '../tokens.js';
import type {Lexicon} from './lexicon.js';
import {
  type VocabularyEntry,
  listNameEntries,
  listPhoneEntries,
  listPhraseEntries,
} from './vocabularyEntries.js';

/** The entries by their word in the decoder's dictionary. */
export type Vocabulary = Map<string, VocabularyEntry>;

/** A longer list of names gets fewer entries per name, because compile time is quadratic in the entry count. */
const MAX_SMALL_LIST_LENGTH = 300;

function listSpokenPartialNames(
  names: string[],
  listPartialNames: (name: string) => string[][],
): string[][] {
  const isSmallList = names.length <= MAX_SMALL_LIST_LENGTH;
  return names
    .flatMap(listPartialNames)
    .filter(
      words => words.length === 1 || (isSmallList && !words.some(isChinese)),
    )
    .filter(words => !words.some(isReservedWord));
}

function listSpokenColours(colours: string[]): string[][] {
  return colours.filter(colour => !isChinese(colour)).map(splitName);
}

/** A large catalogue lists the words of its product names, which the parser joins again. */
function listProductEntries(
  {products}: Catalogue,
  lexicon: Lexicon,
): VocabularyEntry[] {
  const names = [...new Set(products.map(product => product.name))];
  if (names.length > MAX_SMALL_LIST_LENGTH) {
    const words = [...new Set(names.flatMap(splitName))].filter(
      word => !isChinese(word) && !isReservedWord(word),
    );
    return listNameEntries(
      'productWord',
      'common',
      words.map(word => [word]),
      lexicon,
    );
  }
  return [
    ...listNameEntries('product', 'common', names.map(splitName), lexicon),
    ...listNameEntries(
      'product',
      'uncommon',
      listSpokenPartialNames(names, listPartialProductNames),
      lexicon,
    ),
  ];
}

function listCatalogueEntries(
  catalogue: Catalogue,
  lexicon: Lexicon,
): VocabularyEntry[] {
  const customerNames = catalogue.customers.map(customer => customer.name);

  const customerWords = customerNames
    .map(splitName)
    .flatMap(words => [words, removeTitle(words)]);
  const codeLetters = catalogue.products.flatMap(
    ({code}) => /^[a-z]{1,3}(?=\W?\d)/.exec(code.toLowerCase()) ?? [],
  );
  return [
    listNameEntries('customer', 'common', customerWords, lexicon),
    listNameEntries(
      'customer',
      'occasional',
      listSpokenPartialNames(customerNames, listPartialCustomerNames),
      lexicon,
    ),
    listProductEntries(catalogue, lexicon),
    listNameEntries(
      'colour',
      'common',
      listSpokenColours(listShopColours(catalogue)),
      lexicon,
    ),
    listNameEntries(
      'colour',
      'uncommon',
      listSpokenColours(COMMON_COLOURS),
      lexicon,
    ),
    listNameEntries(
      'codeLetters',
      'common',
      codeLetters.map(letters => [...letters]),
      lexicon,
    ),
  ].flat();
}

export function buildBaseWord({
  wordClass,
  frequency,
}: Pick<VocabularyEntry, 'wordClass' | 'frequency'>): string {
  return `${wordClass}_${frequency}`;
}

/**
 * The entries of one class and frequency become alternative pronunciations of one word: `unit_common`, `unit_common(7)`
 * and so on. Separate words would each add a grammar state, and decoding time is proportional to the state count.
 */
export function buildVocabulary(
  catalogue: Catalogue,
  lexicon: Lexicon,
): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  for (const entry of [
    ...listPhraseEntries(lexicon),
    ...listPhoneEntries(),
    ...listCatalogueEntries(catalogue, lexicon),
  ]) {
    const baseWord = buildBaseWord(entry);
    vocabulary.set(
      vocabulary.has(baseWord) ? `${baseWord}(${vocabulary.size})` : baseWord,
      entry,
    );
  }
  return vocabulary;
}
