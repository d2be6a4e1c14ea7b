/** PostgreSQL's `text` and `jsonb` types cannot hold NUL or a lone surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

export function replaceUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '\uFFFD');
}

/** Whether every key and string in `value` is storable, and its nesting is at most `maxDepth`. */
export function isStorableJson(value: unknown, maxDepth = 16): boolean {
  if (typeof value === 'string') {
    return isStorableText(value);
  }
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return (
    maxDepth > 0 &&
    (Array.isArray(value) || Object.keys(value).every(isStorableText)) &&
    Object.values(value).every(item => isStorableJson(item, maxDepth - 1))
  );
}
