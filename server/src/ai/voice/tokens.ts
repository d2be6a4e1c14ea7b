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
  /\[\?\]|\d+(?:\.\d+)?|\p{sc=Han}|(?:(?!\p{sc=Han})\p{L})+|[,@#/=+*×\p{Sc}]/gu;
const GROUPED_NUMBER_PATTERN =
  /(?<![\d.,])\d{1,2}(?:,\d{3})+(?!\d|,\d)|(?<![\d.,])\d{3},0\d\d(?!\d)/g;
const DECIMAL_COMMA_PATTERN =
  /(?<![\d.]|\d,)(\d{1,3})[,:](\d{1,2})(?![.,]?\d|号)/g;

function normalizeText(text: string): string {
  return (
    text
      // A full-width comma is never part of a number, and NFKD would make it an ASCII one.
      .replaceAll('，', ';')
      .normalize('NFKD')
      .toLowerCase()
      .replaceAll('&', ' and ')
      .replace(/\p{M}|['’]s\b|['’]/gu, '')
      .replace(GROUPED_NUMBER_PATTERN, number => number.replaceAll(',', ''))
      .replace(DECIMAL_COMMA_PATTERN, '$1.$2')
      .replace(/(?<=^|[\s@\p{Sc}])\.(?=\d)/gu, '0.')
      .replace(/\b(mrs?|ms|dr|no|co|[a-z])\./g, '$1 ')
      .replace(/[;!。、\n]|\?(?!\])|\.(?!\d)/g, SEPARATOR_TEXT)
  );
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
