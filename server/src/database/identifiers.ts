import {camelCase, snakeCase} from 'change-case';
import {LRUCache} from 'lru-cache';

/** One sync request converts hundreds of identifiers, and the schema has only a few hundred. */
function memoizeConversion(
  convertName: (name: string) => string,
): (name: string) => string {
  const cache = new LRUCache<string, string>({
    max: 2000,
    memoMethod: name => convertName(name),
  });
  return name => cache.memo(name);
}

export const toSnakeCase = memoizeConversion(snakeCase);
export const toCamelCase = memoizeConversion(camelCase);
