export const ONES = 'one two three four five six seven eight nine'.split(' ');
export const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
export const TENS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const ENGLISH_NUMBER_WORDS = new Map<string, number>([
  ['zero', 0],
  ['fourty', 40],
  ...ONES.map((word, index) => [word, index + 1] as const),
  ...TEENS.map((word, index) => [word, index + 10] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);

export const CHINESE_DIGITS = new Map<string, number>([
  ['幺', 1],
  ['两', 2],
  ['兩', 2],
  ['俩', 2],
  ...[...'零一二三四五六七八九'].map((word, index) => [word, index] as const),
]);

export const DIGIT_WORDS = new Map<string, number>([
  ['zero', 0],
  ['oh', 0],
  ...ONES.map((word, index) => [word, index + 1] as const),
  ...CHINESE_DIGITS,
]);

/** A number at the start of a list of words. */
export interface NumberReading {
  value: number;
  wordCount: number;
}

export function isNumeral(word = ''): boolean {
  return /^\d/.test(word);
}
