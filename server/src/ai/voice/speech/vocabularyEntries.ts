import {buildSoundKey, convertToPinyin} from '../catalogue/nameKeys.js';
import {MAX_NAME_WORD_COUNT} from '../catalogue/partialNames.js';
import {UNRECOGNIZED_TEXT, isChinese} from '../tokens.js';
import type {Lexicon} from './lexicon.js';
import {PHONES, isVowel} from './phones.js';
import {
  COSTS,
  FIXED_PHRASES,
  FREQUENCIES,
  type Frequency,
  type PhrasesByFrequency,
} from './phrases.js';

type PhraseClass = keyof typeof FIXED_PHRASES;
type NameClass =
  'customer' | 'product' | 'productWord' | 'colour' | 'codeLetters';

/** The words of one class are interchangeable in the grammar. */
export type WordClass = PhraseClass | NameClass | 'syllable' | 'pause';

/** One pronunciation of a name or a phrase. */
export interface VocabularyEntry {
  wordClass: WordClass;
  /** On the scale of `COSTS`. */
  cost: number;
  /** What the transcript shows. */
  text: string;
  phones: string;
}

const PHRASE_CLASSES = Object.keys(FIXED_PHRASES) as PhraseClass[];
const PHONE_COST = 9;
const SYLLABLE_COST = 16;

/**
 * A sequence of these absorbs a name that the catalogue lacks. Single phones alone fit worse than a wrong name does,
 * because the decoder models a word of one phone as if a pause followed it.
 */
export function listSyllableEntries(): VocabularyEntry[] {
  const syllables = PHONES.filter(
    phone => !isVowel(phone) && phone !== 'NG',
  ).flatMap(consonant =>
    PHONES.filter(isVowel).map(vowel => `${consonant} ${vowel}`),
  );
  return [...PHONES, ...syllables].map(phones => ({
    wordClass: 'syllable',
    cost: PHONES.includes(phones) ? PHONE_COST : SYLLABLE_COST,
    text: UNRECOGNIZED_TEXT,
    phones,
  }));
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
          ...pronunciations.map(phones => ({
            wordClass,
            cost: COSTS[frequency],
            text,
            phones,
          })),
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
  return [...namesByPhones].map(([phones, homophones]) => {
    const text = homophones
      .map(words => formatName(words, wordClass))
      .join(' or ');
    return {wordClass, cost: COSTS[frequency], text, phones};
  });
}
