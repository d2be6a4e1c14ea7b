import {FABRIC_TYPES} from './fabricTerms.js';
import {type Section, getValues} from './sections.js';

const NAME_PATTERN = /^[^;|]{0,99}[\p{L}\d)]/u;
const CODE_PATTERN =
  /^(?:[A-Z]{1,4} (?=\d))?(?=[\w./#-]*\d)[\w./#-]{0,39}[A-Za-z\d]/;
/** A few words that end with a kind of cloth: "Stretch Poplin", but not "Oxford Mills". */
const TITLE_PATTERN = new RegExp(
  String.raw`^[\p{L} -]{0,30}(?<![a-z])(?:${FABRIC_TYPES.join('|')})(?: fabric|布|面料)?$`,
  'iu',
);

function findFirstMatch(values: string[], pattern: RegExp): string | null {
  return values.flatMap(value => value.match(pattern) ?? [])[0] ?? null;
}

export function parseName(sections: Section[]): string | null {
  const uncaptionedCells = getValues(sections, null).flatMap(value =>
    value.split(/[\n|]/).map(cell => cell.trim()),
  );
  return (
    findFirstMatch(getValues(sections, 'name'), NAME_PATTERN) ??
    findFirstMatch(uncaptionedCells, TITLE_PATTERN)
  );
}

export function parseCode(sections: Section[]): string | null {
  return findFirstMatch(getValues(sections, 'code'), CODE_PATTERN);
}
