import {
  listNumberSplits,
  readChineseNumber,
} from '../numbers/chineseNumbers.js';
import {readEnglishNumber} from '../numbers/englishNumbers.js';
import {
  DIGIT_WORDS,
  ENGLISH_NUMBER_WORDS,
  TENS,
} from '../numbers/numberWords.js';
import {isChinese} from '../tokens.js';
import {readKeyword, startsWithMeasureWord} from './keywords.js';
import {
  type Term,
  type TermReading,
  createAmount,
  hasKind,
  isAmount,
} from './terms.js';

/** Reads "eight oh five", "oh five" or "九零幺二". */
export function readDigitSequence(words: string[]): TermReading | null {
  const endIndex = words.findIndex(
    (word, index) =>
      !DIGIT_WORDS.has(word) ||
      // In 八块零五一米 the final 一 means "per".
      (word === '一' && startsWithMeasureWord(words.slice(index + 1))) ||
      /^(?:[十百千]|hundred|thousand)$/.test(words[index + 1] ?? ''),
  );
  const digits = words
    .slice(0, endIndex < 0 ? words.length : endIndex)
    .map(word => DIGIT_WORDS.get(word))
    .join('');
  if (!/^(?:0\d|\d{3})/.test(digits)) {
    return null;
  }
  const value = Number(digits);
  const decimalValue = /^\d0\d$/.test(digits) ? value / 100 : undefined;
  return {
    term: {...createAmount(value), digits, decimalValue},
    wordCount: digits.length,
  };
}

/** Returns the length of the sum in "paid five hundred thirty metres", whose last words are a quantity. */
function findSumWordCount(words: string[]): number | undefined {
  const wordCount = readEnglishNumber(words)?.wordCount ?? 0;
  const index = words
    .slice(0, wordCount)
    .findIndex(
      (word, wordIndex) =>
        wordIndex > 0 &&
        ENGLISH_NUMBER_WORDS.has(word) &&
        words[wordIndex - 1] !== 'point',
    );
  return index > 0 && hasKind(readKeyword(words.slice(wordCount))?.term, 'unit')
    ? index
    : undefined;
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
  const sumWordCount = hasKind(previousTerm, 'priceMarker', 'paidMarker')
    ? findSumWordCount(words)
    : undefined;
  const reading = readEnglishNumber(
    words.slice(0, endsPrice ? 1 : sumWordCount),
  );
  return (
    reading && {
      term: {
        ...createAmount(reading.value),
        digits: /^0\d+$/.test(firstWord) ? firstWord : undefined,
        isFraction: firstWord === 'and',
        isDoubtful:
          sumWordCount !== undefined ||
          (isAmount(previousTerm) && previousTerm.isDoubtful),
      },
      wordCount: reading.wordCount,
    }
  );
}

export function readChineseAmount(words: string[]): TermReading | null {
  // The 一 of a word such as 一共 is not a digit.
  const keywordIndex = words.findIndex(
    (word, index) => word === '一' && readKeyword(words.slice(index)),
  );
  const reading = readChineseNumber(
    keywordIndex < 0 ? words : words.slice(0, keywordIndex),
  );
  if (!reading) {
    return null;
  }
  const numberWords = words.slice(0, reading.wordCount);
  const endsWithOne =
    numberWords.at(-1) === '一' && Number.isInteger(reading.value);
  return {
    term: {
      ...createAmount(reading.value),
      isChinese: numberWords.some(isChinese),
      isFraction: words[0] === '半',
      splits: listNumberSplits(numberWords),
      perUnitValue: endsWithOne
        ? (readChineseNumber(numberWords.slice(0, -1))?.value ?? 0)
        : undefined,
    },
    wordCount: reading.wordCount,
  };
}
