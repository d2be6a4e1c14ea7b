import {
  DIGIT_WORDS,
  ENGLISH_NUMBER_WORDS,
  type NumberReading,
  ONES,
  isNumeral,
} from './numberWords.js';

const MULTIPLIERS = new Map([
  ['hundred', 100],
  ['thousand', 1000],
  ['grand', 1000],
  ['k', 1000],
]);
const FRACTIONS = new Map([
  ['and a half', 0.5],
  ['and a quarter', 0.25],
  ['and three quarters', 0.75],
]);

type Reader = (words: string[]) => NumberReading | null;

function readBelowHundred([
  first = '',
  second = '',
]: string[]): NumberReading | null {
  const value = ENGLISH_NUMBER_WORDS.get(first);
  if (value === undefined) {
    return null;
  }
  return value >= 20 && ONES.includes(second)
    ? {value: value + ONES.indexOf(second) + 1, wordCount: 2}
    : {value, wordCount: 1};
}

function readCoefficient(words: string[]): NumberReading | null {
  const [first = '', second = ''] = words;
  if (isNumeral(first)) {
    return {value: Number(first), wordCount: 1};
  }
  if (first === 'a' && MULTIPLIERS.has(second)) {
    return {value: 1, wordCount: 1};
  }
  return first === 'hundred' || first === 'thousand'
    ? {value: 1, wordCount: 0}
    : readBelowHundred(words);
}

/** Reads `<part> [<multiplier> [and] [<part>]]`. */
function readMultiple(
  words: string[],
  multiplier: number,
  readPart: Reader,
): NumberReading | null {
  const coefficient = readPart(words);
  if (
    !coefficient ||
    MULTIPLIERS.get(words[coefficient.wordCount] ?? '') !== multiplier
  ) {
    return coefficient;
  }
  const value = coefficient.value * multiplier;
  const wordCount = coefficient.wordCount + 1;
  const remainderIndex = words[wordCount] === 'and' ? wordCount + 1 : wordCount;
  const remainder = readPart(words.slice(remainderIndex));
  return remainder?.wordCount &&
    remainder.value < multiplier &&
    !isNumeral(words[remainderIndex])
    ? {
        value: value + remainder.value,
        wordCount: remainderIndex + remainder.wordCount,
      }
    : {value, wordCount};
}

/** Reads the words after "point". It leaves a digit that starts the next number. */
function readDecimals(words: string[]): NumberReading | null {
  let digits = '';
  for (const [index, word] of words.entries()) {
    const nextWord = words[index + 1] ?? '';
    const startsNextNumber =
      index > 0 && (nextWord === 'point' || MULTIPLIERS.has(nextWord));
    if (!DIGIT_WORDS.has(word) || startsNextNumber) {
      break;
    }
    digits += DIGIT_WORDS.get(word);
  }
  if (digits) {
    return {value: Number(`0.${digits}`), wordCount: digits.length};
  }
  if (/^\d+$/.test(words[0] ?? '')) {
    return {value: Number(`0.${words[0]}`), wordCount: 1};
  }
  const hundredths = readBelowHundred(words);
  return hundredths && {...hundredths, value: hundredths.value / 100};
}

function readFraction(words: string[]): NumberReading | null {
  const fraction = FRACTIONS.get(words.slice(0, 3).join(' '));
  if (fraction) {
    return {value: fraction, wordCount: 3};
  }
  const decimals = words[0] === 'point' ? readDecimals(words.slice(1)) : null;
  return decimals && {value: decimals.value, wordCount: decimals.wordCount + 1};
}

export function readEnglishNumber(words: string[]): NumberReading | null {
  if (words[0] === 'half' && words[1] === 'a') {
    return {value: 0.5, wordCount: 2};
  }
  const integer = readMultiple(words, 1000, part =>
    readMultiple(part, 100, readCoefficient),
  );
  const fraction = readFraction(words.slice(integer?.wordCount));
  return integer && fraction
    ? {
        value: integer.value + fraction.value,
        wordCount: integer.wordCount + fraction.wordCount,
      }
    : (integer ?? fraction);
}
