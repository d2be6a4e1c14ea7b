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
import {SILENCE_PHONE} from './phones.js';
import {COSTS, LANGUAGE_WEIGHT} from './phrases.js';
import {
  type VocabularyEntry,
  type WordClass,
  listNameEntries,
  listPhraseEntries,
  listSyllableEntries,
} from './vocabularyEntries.js';

/** The entries by their word in the decoder's dictionary. */
export type Vocabulary = Map<string, VocabularyEntry>;

/** A longer list of names gets fewer entries per name, because compile time is quadratic in the entry count. */
const MAX_SMALL_LIST_LENGTH = 300;
const WORD_INSERTION_COST = 4;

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

/** Makes the probabilities in each class sum to 1. Otherwise a large class has a cheap match for any stray sound. */
function normalizeCosts(entries: VocabularyEntry[]): VocabularyEntry[] {
  const phrases = new Map(
    entries.map(entry => [`${entry.wordClass} ${entry.text}`, entry]),
  );
  const probabilitySums = new Map<WordClass, number>();
  for (const {wordClass, cost} of phrases.values()) {
    probabilitySums.set(
      wordClass,
      (probabilitySums.get(wordClass) ?? 0) + Math.exp(-cost / LANGUAGE_WEIGHT),
    );
  }
  return entries.map(entry => {
    const classCost =
      LANGUAGE_WEIGHT * Math.log(probabilitySums.get(entry.wordClass) ?? 1);
    return {
      ...entry,
      cost: Math.max(0, entry.cost + classCost) + WORD_INSERTION_COST,
    };
  });
}

export function buildVocabulary(
  catalogue: Catalogue,
  lexicon: Lexicon,
): Vocabulary {
  const entries = [
    ...normalizeCosts([
      ...listPhraseEntries(lexicon),
      ...listCatalogueEntries(catalogue, lexicon),
    ]),
    ...listSyllableEntries(),
  ];
  return new Map([
    [
      '<sil>',
      {wordClass: 'pause', cost: COSTS.common, text: '', phones: SILENCE_PHONE},
    ],
    [
      '[NOISE]',
      {wordClass: 'pause', cost: COSTS.rare, text: '', phones: '+NSN+'},
    ],
    ...entries.map((entry, index) => [`word${index}`, entry] as const),
  ]);
}
