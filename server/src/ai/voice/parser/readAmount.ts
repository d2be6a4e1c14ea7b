import {
  listNumberSplits,
  readChineseNumber,
} from '../numbers/chineseNumbers.js';
import {readEnglishNumber} from '../numbers/englishNumbers.js';
import {DIGIT_WORDS, TENS} from '../numbers/numberWords.js';
import {type Term, type TermReading, createAmount, hasKind} from './terms.js';

/** Reads "eight oh five", "oh five" or "九零幺二". */
export function readDigitSequence(words: string[]): TermReading | null {
  const endIndex = words.findIndex(
    (word, index) =>
      !DIGIT_WORDS.has(word) ||
      /^(?:[十百千]|hundred|thousand)$/.test(words[index + 1] ?? ''),
  );
  const digits = words
    .slice(0, endIndex < 0 ? words.length : endIndex)
    .map(word => DIGIT_WORDS.get(word))
    .join('');
  if (!/^(?:0\d|\d{3})/.test(digits)) {
    return null;
  }
  // In 八块零五一米 the final 一 means "per".
  const ownDigits =
    words[2] === '一' && /^0\d1$/.test(digits) ? digits.slice(0, 2) : digits;
  const value = Number(ownDigits);
  const decimalValue = /^\d0\d$/.test(ownDigits) ? value / 100 : undefined;
  return {
    term: {...createAmount(value), digits: ownDigits, decimalValue},
    wordCount: ownDigits.length,
  };
}

export function readEnglishAmount(
  words: string[],
  previousTerm?: Term,
): TermReading | null {
  const [firstWord = ''] = words;
  // "At eight fifty two hundred yards" holds 8.50 and 200, not 5,200.
  const endsPrice =
    hasKind(previousTerm, 'priceMarker', 'amount') &&
    TENS.includes(firstWord) &&
    words[2] === 'hundred';
  const reading = readEnglishNumber(endsPrice ? [firstWord] : words);
  const digits = /^0\d+$/.test(firstWord) ? firstWord : undefined;
  return (
    reading && {
      term: {...createAmount(reading.value), digits},
      wordCount: reading.wordCount,
    }
  );
}

export function readChineseAmount(words: string[]): TermReading | null {
  const reading = readChineseNumber(words);
  if (!reading) {
    return null;
  }
  const numberWords = words.slice(0, reading.wordCount);
  const endsWithOne =
    numberWords.at(-1) === '一' && Number.isInteger(reading.value);
  return {
    term: {
      ...createAmount(reading.value),
      splits: listNumberSplits(numberWords),
      perUnitValue: endsWithOne
        ? (readChineseNumber(numberWords.slice(0, -1))?.value ?? 0)
        : undefined,
    },
    wordCount: reading.wordCount,
  };
}
