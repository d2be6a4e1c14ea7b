import {buildAccentKey, buildSoundKey, buildSpellingKey} from './nameKeys.js';

export interface NameMatch<Value> {
  /** The values that match equally well. */
  values: Value[];
  /** Further values whose name contains the words. */
  alternatives: Value[];
  /** 0 for a full name as it is spelled; higher for a looser match. */
  rank: number;
  isPartial: boolean;
}

interface Entry<Value> {
  fullMatches: Value[];
  partialMatches: Value[];
}

/** Finds records by a full or partial name: by spelling first, then by sound. */
export class NameIndex<Value> {
  private readonly tables = [
    buildSpellingKey,
    buildSoundKey,
    buildAccentKey,
  ].map(buildKey => ({buildKey, entries: new Map<string, Entry<Value>>()}));

  addName(words: string[], value: Value): void {
    this.getEntries(words).forEach(entry => entry.fullMatches.push(value));
  }

  addPartialName(words: string[], value: Value): void {
    this.getEntries(words).forEach(entry => entry.partialMatches.push(value));
  }

  /** `isSpoken` ranks homophones equally, because a speech decoder's spelling is arbitrary. */
  findName(words: string[], isSpoken = false): NameMatch<Value> | null {
    for (const [tableIndex, {buildKey, entries}] of this.tables
      .slice(isSpoken ? 1 : 0)
      .entries()) {
      const entry = entries.get(buildKey(words));
      if (entry) {
        const isPartial = entry.fullMatches.length === 0;
        return {
          values: [
            ...new Set(isPartial ? entry.partialMatches : entry.fullMatches),
          ],
          alternatives: isPartial ? [] : [...new Set(entry.partialMatches)],
          rank: tableIndex * 2 + Number(isPartial),
          isPartial,
        };
      }
    }
    return null;
  }

  private getEntries(words: string[]): Entry<Value>[] {
    return this.tables.map(({buildKey, entries}) => {
      const key = buildKey(words);
      const entry = entries.get(key) ?? {fullMatches: [], partialMatches: []};
      entries.set(key, entry);
      return entry;
    });
  }
}
