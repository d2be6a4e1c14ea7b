import {FIBRES_BY_TERM, FIBRE_TERM} from './fibres.js';

/** Adjacent fibre terms ("T/R/SP"), or adjacent numbers ("62/33/5"). One of the two lists is empty. */
export interface TokenGroup {
  fibres: string[];
  percents: number[];
  text: string;
  start: number;
  end: number;
}

const PERCENT = String.raw`\d{1,3}(?:\.\d{1,2})?(?!\.?\d)`;
const OTHER_UNIT = String.raw` ?(?:["×*°米克支码]|x ?\d|(?:[sdfgm]|cm|mm|in|inch|gsm|gm|oz|kg|yds?)(?![a-z]))`;
const SHARE = `${PERCENT}(?!${OTHER_UNIT})(?: ?%)?`;
const RATIO = String.raw`(?<![\d×*]|\d\.|\dx)${SHARE}(?: ?[/:+-] ?${SHARE}){0,5}`;
const FIBRE_LIST = `(?:${FIBRE_TERM})(?: ?[/+&(-]? ?(?:${FIBRE_TERM})){0,5}`;
const GROUP_PATTERN = new RegExp(`${RATIO}|${FIBRE_LIST}`, 'g');
const FIBRE_PATTERN = new RegExp(FIBRE_TERM, 'g');

/** `text` must be lower case. */
export function findTokenGroups(text: string): TokenGroup[] {
  return [...text.matchAll(GROUP_PATTERN)].map(({0: groupText, index}) => {
    const terms = groupText.match(FIBRE_PATTERN) ?? [];
    return {
      fibres: terms.flatMap(term => FIBRES_BY_TERM.get(term) ?? []),
      percents: (
        groupText.replace(FIBRE_PATTERN, '').match(/[\d.]+/g) ?? []
      ).map(Number),
      text: groupText,
      start: index,
      end: index + groupText.length,
    };
  });
}
