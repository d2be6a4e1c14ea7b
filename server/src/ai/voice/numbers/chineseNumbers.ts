import {CHINESE_DIGITS, type NumberReading, isNumeral} from './numberWords.js';

const MULTIPLIERS = new Map([
  ['十', 10],
  ['百', 100],
  ['千', 1000],
  ['万', 10_000],
  ['萬', 10_000],
]);

/** 一 before a unit means "per" when it follows a complete number: 八点五一码. */
const PER_UNIT_PATTERN = /^一(?:米|码|碼|斤|公斤|千克|个|件|kg|m)/;

function getMultiplier(words: string[], index: number): number | undefined {
  const isKilogram = words[index] === '千' && words[index + 1] === '克';
  return isKilogram ? undefined : MULTIPLIERS.get(words[index] ?? '');
}

function getDigit(word = ''): number | undefined {
  return isNumeral(word) ? Number(word) : CHINESE_DIGITS.get(word);
}

/** Reads a number below 10,000. A final digit takes the next lower place, so 一百二 is 120 and 一百零二 is 102. */
function readSection(
  words: string[],
  followsTenThousand: boolean,
): NumberReading {
  let value = 0;
  let index = 0;
  let lastMultiplier = 10_000;
  let finalDigitMultiplier = followsTenThousand ? 1000 : 1;
  while (index < words.length) {
    const digit = getDigit(words[index]);
    const isContinuation = index > 0 || followsTenThousand;
    if (digit === 0 && isContinuation && lastMultiplier > 10) {
      finalDigitMultiplier = 1;
      index++;
      continue;
    }
    const multiplierIndex = digit === undefined ? index : index + 1;
    const multiplier = getMultiplier(words, multiplierIndex);
    if (
      multiplier &&
      multiplier < lastMultiplier &&
      (digit || multiplier === 10)
    ) {
      value += (digit ?? 1) * multiplier;
      lastMultiplier = multiplier;
      finalDigitMultiplier = multiplier / 10;
      index = multiplierIndex + 1;
      continue;
    }
    const startsNextNumber = multiplier !== undefined && multiplier < 10_000;
    if (
      digit !== undefined &&
      !startsNextNumber &&
      (digit < 10 || !isContinuation)
    ) {
      value += digit * finalDigitMultiplier;
      index++;
    }
    break;
  }
  return {value, wordCount: index};
}

function readInteger(words: string[]): NumberReading {
  const section = readSection(words, false);
  if (
    section.wordCount === 0 ||
    getMultiplier(words, section.wordCount) !== 10_000
  ) {
    return section;
  }
  const remainder = readSection(words.slice(section.wordCount + 1), true);
  return {
    value: section.value * 10_000 + remainder.value,
    wordCount: section.wordCount + 1 + remainder.wordCount,
  };
}

/** Reads the words after 点. It leaves a digit that starts the next number. */
function readDecimalDigits(words: string[]): number[] {
  const digits: number[] = [];
  for (const [index, word] of words.entries()) {
    const digit = getDigit(word);
    const startsNextTerm =
      isNumeral(word) ||
      words[index + 1] === '点' ||
      getMultiplier(words, index + 1) !== undefined ||
      PER_UNIT_PATTERN.test(words.slice(index).join(''));
    if (digit === undefined || (index > 0 && startsNextTerm)) {
      break;
    }
    digits.push(digit);
  }
  return digits;
}

export function readChineseNumber(words: string[]): NumberReading | null {
  if (words[0] === '半') {
    return {value: 0.5, wordCount: 1};
  }
  const integer = readInteger(words);
  if (integer.wordCount === 0) {
    return null;
  }
  const digits = /[点點]/.test(words[integer.wordCount] ?? '')
    ? readDecimalDigits(words.slice(integer.wordCount + 1))
    : [];
  return digits.length > 0
    ? {
        value: integer.value + Number(`0.${digits.join('')}`),
        wordCount: integer.wordCount + 1 + digits.length,
      }
    : integer;
}

/** Lists the ways to read `words` as two numbers: 一百二十二 is also 一百二 and 十二. */
export function listNumberSplits(words: string[]): [number, number][] {
  return words.flatMap((_word, index): [number, number][] => {
    const left = readChineseNumber(words.slice(0, index));
    const right = readChineseNumber(words.slice(index));
    return left && right && left.wordCount + right.wordCount === words.length
      ? [[left.value, right.value]]
      : [];
  });
}
