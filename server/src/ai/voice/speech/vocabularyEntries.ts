import {buildSoundKey, convertToPinyin} from '../catalogue/nameKeys.js';
import {MAX_NAME_WORD_COUNT} from '../catalogue/partialNames.js';
import {UNRECOGNIZED_TEXT, isChinese} from '../tokens.js';
import type {Lexicon} from './lexicon.js';
import {PHONES} from './phones.js';
import {
  FIXED_PHRASES,
  FREQUENCIES,
  type Frequency,
  type PhrasesByFrequency,
} from './phrases.js';

const NAME_CLASSES = [
  'customer',
  'product',
  'productWord',
  'colour',
  'codeLetters',
] as const;
const PHONE_CLASSES = ['firstPhone', 'phone'] as const;
const PHRASE_CLASSES = Object.keys(
  FIXED_PHRASES,
) as (keyof typeof FIXED_PHRASES)[];
export const WORD_CLASSES = [
  ...NAME_CLASSES,
  ...PHONE_CLASSES,
  ...PHRASE_CLASSES,
];

/** Each class is one rule of the grammar. */
export type WordClass = (typeof WORD_CLASSES)[number];

/** One pronunciation of a name or a phrase. */
export interface VocabularyEntry {
  wordClass: WordClass;
  frequency: Frequency;
  /** What the transcript shows. */
  text: string;
  phones: string;
  followsPause: boolean;
}

const PHRASE_START_CLASSES: WordClass[] = [
  'opening',
  'customerMarker',
  'customer',
  'firstPhone',
  'colour',
  'number',
  'priceMarker',
  'paidMarker',
  'conjunction',
  'correction',
];

/** The decoder ignores the left context of a word's first phone, so the form after a pause is an entry of its own. */
function createEntries(
  fields: Omit<VocabularyEntry, 'followsPause'>,
): VocabularyEntry[] {
  const entry = {...fields, followsPause: false};
  return PHRASE_START_CLASSES.includes(entry.wordClass)
    ? [entry, {...entry, phones: `SIL ${entry.phones}`, followsPause: true}]
    : [entry];
}

/** A sequence of single phones absorbs a name that the catalogue lacks. */
export function listPhoneEntries(): VocabularyEntry[] {
  return PHONE_CLASSES.flatMap(wordClass =>
    PHONES.flatMap(phones =>
      createEntries({
        wordClass,
        frequency: 'common',
        text: UNRECOGNIZED_TEXT,
        phones,
      }),
    ),
  );
}

export function listPhraseEntries(lexicon: Lexicon): VocabularyEntry[] {
  const entries: VocabularyEntry[] = [];
  for (const wordClass of PHRASE_CLASSES) {
    const phrasesByFrequency: PhrasesByFrequency = FIXED_PHRASES[wordClass];
    for (const frequency of FREQUENCIES) {
      for (const phrase of phrasesByFrequency[frequency] ?? []) {
        const text = phrase
          .replace('meter', 'metre')
          .replace('color', 'colour');
        const pronunciations = lexicon.listPronunciations(phrase.split(' '));
        entries.push(
          ...pronunciations.flatMap(phones =>
            createEntries({wordClass, frequency, text, phones}),
          ),
        );
      }
    }
  }
  return entries;
}

/** One character alone is written in pinyin, because the parser takes no single character for a partial name. */
function formatName(words: string[], wordClass: WordClass): string {
  const isChineseName = words.every(isChinese);
  const name = words.join(isChineseName ? '' : ' ');
  const text =
    isChineseName && words.length === 1 ? convertToPinyin(name) : name;
  return wordClass === 'customer'
    ? text.replace(/\b[a-z]/g, letter => letter.toUpperCase())
    : text;
}

export function listNameEntries(
  wordClass: WordClass,
  frequency: Frequency,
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
  return [...namesByPhones].flatMap(([phones, homophones]) => {
    const text = homophones
      .map(words => formatName(words, wordClass))
      .join(' or ');
    return createEntries({wordClass, frequency, text, phones});
  });
}
