import {pinyin, polyphonic} from 'pinyin-pro';
import {removeDuplicates} from '../utils/collections';
import {normalizeText} from '../utils/text';

const HAN_RUN_PATTERN = /[\u3400-\u9fff]+/g;
const MAX_READING_COUNT = 8;

/** Lists the readings of `hanRun` as syllables, the likeliest first. 藏青 reads "zang qing" or "cang qing". */
function listReadings(hanRun: string): string[][] {
  const options = {toneType: 'none', type: 'array', v: true} as const;
  const likeliestReading = pinyin(hanRun, options);
  const alternativeReadings = polyphonic(hanRun, options).flatMap(
    (syllables, index) =>
      removeDuplicates(syllables)
        .filter(syllable => syllable !== likeliestReading[index])
        .map(syllable => [
          ...likeliestReading.slice(0, index),
          syllable,
          ...likeliestReading.slice(index + 1),
        ]),
  );
  return [likeliestReading, ...alternativeReadings].slice(0, MAX_READING_COUNT);
}

/** Removes the separators of a phone number or a code, so that "138-0013" and "138 0013" match each other. */
function removeSeparators(text: string): string {
  return text.replace(/[\s()-]/g, '');
}

/** Builds the text in which the terms of `parseSearchTerms` are looked up: each value, its pinyin and its initials. */
export function buildSearchText(values: string[]): string {
  const normalizedValues = removeDuplicates(
    values.map(value => removeSeparators(normalizeText(value))),
  );
  const hanRuns = removeDuplicates(
    normalizedValues.flatMap(value => value.match(HAN_RUN_PATTERN) ?? []),
  );
  const romanizations = hanRuns
    .flatMap(listReadings)
    .flatMap(syllables => [
      syllables.join(''),
      syllables.map(syllable => syllable[0]).join(''),
    ]);
  return removeDuplicates([...normalizedValues, ...romanizations]).join(' ');
}

export function parseSearchTerms(query: string): string[] {
  return normalizeText(query)
    .split(/\s+/)
    .map(removeSeparators)
    .filter(Boolean);
}
