import {isChinese, splitName} from '../tokens.js';

export const MAX_NAME_WORD_COUNT = 16;
const MAX_PARTIAL_WORD_COUNT = 4;

const TITLE_PREFIX_PATTERN =
  /^(?:老|小|阿|mr|mrs|ms|miss|mister|missus|madam|dr|boss|uncle|auntie|sister|brother|lao) /;
const TITLE_SUFFIX_PATTERN =
  / (?:老 板 娘|老 板|老 闆|先 生|小 姐|女 士|经 理|师 傅|厂 长|大 姐|大 哥|阿 姨|太 太|总|總|姐|哥|叔|姨|嫂|生|boss|laoban)$/;

/** Words that many businesses share, and that therefore identify none. */
const BUSINESS_WORD_PATTERN =
  /^(?:the|and|(?:garment|textile|fabric|fashion|tailor|trader|uniform|design|brother|son|mill)s?|trading|apparel|clothing|company|co|ltd|limited|inc|llc|factory|shop|store|studio|boutique|group|house|[厂店行司装饰])$/;

/** Returns "林" for "林老板", and "lin" for "Mr Lin". */
export function removeTitle(words: string[]): string[] {
  return words
    .join(' ')
    .replace(TITLE_SUFFIX_PATTERN, '')
    .replace(TITLE_PREFIX_PATTERN, '')
    .split(' ');
}

function listWordSequences(words: string[]): string[][] {
  const sequences: string[][] = [];
  const wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT);
  const maxLength = Math.min(words.length - 1, MAX_PARTIAL_WORD_COUNT);
  for (let length = 1; length <= maxLength; length++) {
    for (let start = 0; start + length <= wordCount; start++) {
      sequences.push(words.slice(start, start + length));
    }
  }
  return sequences;
}

function isDistinctive(words: string[]): boolean {
  return words.join('').replace(/[\d.]/g, '').length > 1;
}

export function listPartialProductNames(name: string): string[][] {
  return listWordSequences(splitName(name)).filter(isDistinctive);
}

/** Includes the first and last character of a Chinese name, which forms of address use: 张总 and 阿芳 for 张芳. */
export function listPartialCustomerNames(name: string): string[][] {
  const words = splitName(name);
  const untitledWords = removeTitle(words);
  const isPersonalName = untitledWords.length <= 3;
  const addressCharacters = untitledWords.filter(
    (word, index) =>
      isChinese(word) &&
      (index === 0 || (isPersonalName && index === untitledWords.length - 1)),
  );
  return [
    untitledWords,
    ...addressCharacters.map(character => [character]),
    ...listWordSequences(untitledWords).filter(isDistinctive),
  ].filter(
    partialName =>
      partialName.length < words.length &&
      !partialName.every(word => BUSINESS_WORD_PATTERN.test(word)),
  );
}
