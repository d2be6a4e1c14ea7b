import {normalizeNumberPunctuation} from './numbers/numberPunctuation.js';

/** A lower-case word, a number in digits, one Chinese character, or a symbol. */
export interface Token {
  text: string;
  /** Whether the speech decoder gave the word a low score. */
  isDoubtful: boolean;
}

/** Stands in a transcript for speech that matched no word of the grammar. */
export const UNRECOGNIZED_TEXT = '[?]';
export const SEPARATOR_TEXT = ',';

const TOKEN_PATTERN =
  /\[\?\]|\d+(?:\.\d+)?|\p{sc=Han}|(?:(?!\p{sc=Han})\p{L})+|[,@#%/=+*×\p{Sc}]/gu;

/** A homophone of 幺 inside a code, as in 八零要二. */
const DICTATED_ONE_PATTERN =
  /(?<=[零二三四五六七八九])[要妖腰](?=[零二三四五六七八九](?![十百千万点米码条匹卷斤公个件吨块元毛号]))/g;

function convertFinancialNumerals(numerals: string): string {
  return [...numerals]
    .map(
      numeral =>
        '一二三四五六七八九十百千'['壹贰叁肆伍陆柒捌玖拾佰仟'.indexOf(numeral)],
    )
    .join('');
}

function normalizeText(text: string): string {
  const plainText = text
    // A full-width comma is never part of a number, and NFKD would make it an ASCII one.
    .replaceAll('，', ';')
    .replace(/[¼½¾]/g, ' $&')
    .replace(/[壹贰叁肆伍陆柒捌玖拾佰仟]{2,}/g, convertFinancialNumerals)
    .replaceAll('〇', '零')
    .replace(DICTATED_ONE_PATTERN, '幺')
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(/(?<=\d)["”]/g, ' inch ')
    .replace(/\p{M}|['’]s\b|['’]/gu, '');
  return normalizeNumberPunctuation(plainText)
    .replace(/\b(mrs?|ms|dr|no|co|[a-z])\./g, '$1 ')
    .replace(/[;!。、\n]|\?(?!\])|\.(?!\d)/g, SEPARATOR_TEXT);
}

export function tokenizeText(text: string, isDoubtful = false): Token[] {
  return (normalizeText(text).match(TOKEN_PATTERN) ?? []).map(tokenText => ({
    text: tokenText,
    isDoubtful,
  }));
}

/** Returns the token texts of a catalogue name, without punctuation and symbols. */
export function splitName(name: string): string[] {
  return tokenizeText(name)
    .map(token => token.text)
    .filter(isAlphanumeric);
}

export function isAlphanumeric(word: string): boolean {
  return /^[\p{L}\d]/u.test(word);
}

export function isChinese(word: string): boolean {
  return /^\p{sc=Han}/u.test(word);
}
