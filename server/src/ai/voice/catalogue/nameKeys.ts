import {LRUCache} from 'lru-cache';
import {pinyin} from 'pinyin-pro';
import {DIGIT_WORDS, ENGLISH_NUMBER_WORDS} from '../numbers/numberWords.js';
import {isAlphanumeric, isChinese} from '../tokens.js';

/** Characters whose reading in the fabric trade is not their most frequent one. */
const TRADE_READINGS = new Map([
  ['藏', 'zang'],
  ['呢', 'ni'],
  ['行', 'hang'],
  ['仔', 'zai'],
  ['长', 'chang'],
]);

const pinyinCache = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: character =>
    TRADE_READINGS.get(character) ??
    pinyin(character, {toneType: 'none', mode: 'surname', v: true}),
});

export function convertToPinyin(character: string): string {
  return pinyinCache.memo(character);
}

function removePluralSuffix(word: string): string {
  return word.replace(/(?<=[a-z]{2}[^s])s$/, '');
}

/** Ignores spacing, except between two numbers. */
function joinWords(words: string[]): string {
  return words
    .filter(isAlphanumeric)
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

export function buildSpellingKey(words: string[]): string {
  return joinWords(words.map(removePluralSuffix));
}

function simplifySpelling(word: string): string {
  return removePluralSuffix(word)
    .replace(/ee|(?<=[^aeiou])(?:ey$|ie$|y)/g, 'i')
    .replaceAll('oo', 'u')
    .replaceAll('ph', 'f')
    .replace(/([a-z])\1/g, '$1');
}

/** Equal for homophones: 林, 琳, "Lin" and "Lynn". */
export function buildSoundKey(words: string[]): string {
  return joinWords(
    words.map(word =>
      simplifySpelling(isChinese(word) ? convertToPinyin(word) : word),
    ),
  );
}

/** Also merges zh/z, ch/c, sh/s, -ing/-in and -eng/-en, which southern Mandarin accents do not distinguish. */
export function buildAccentKey(words: string[]): string {
  return joinWords(
    words.map(word =>
      isChinese(word)
        ? convertToPinyin(word).replace(/(?<=^[zcs])h|(?<=[ie]n)g$/g, '')
        : word,
    ),
  );
}

/** Equal for "TW-8012", "t w eighty twelve" and "TW八零幺二". */
export function buildCodeKey(words: string[]): string {
  return words
    .filter(isAlphanumeric)
    .map((word, index, codeWords) => {
      const value = DIGIT_WORDS.get(word) ?? ENGLISH_NUMBER_WORDS.get(word);
      const nextDigit = DIGIT_WORDS.get(codeWords[index + 1] ?? '');
      if (value === undefined) {
        return word === 'double' ? (nextDigit ?? word) : word;
      }
      return value >= 20 && nextDigit ? value / 10 : value;
    })
    .join('');
}
