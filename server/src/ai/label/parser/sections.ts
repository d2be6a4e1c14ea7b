import {CAPTION_PATTERN, type Field, getCaptionField} from './captions.js';

/** A caption and the text after it, up to the next caption or the end of the line. */
export interface Section {
  /** Null for text that has no caption. */
  field: Field | null;
  caption: string;
  value: string;
}

const LEADING_PUNCTUATION = /^[\s:;.=#|/)\]】_-]+/;
/** The value of an `ignored` or `code` caption. A specification may follow it on the same line. */
const LEADING_IDENTIFIER = /^[^\s\d]{0,6}\d[^\s,;]*/;

export function splitSections(text: string): Section[] {
  const matches = [...text.matchAll(CAPTION_PATTERN)];
  const sections: Section[] = [
    {field: null, caption: '', value: text.slice(0, matches[0]?.index)},
  ];
  matches.forEach((match, index) => {
    const [value = '', ...followingLines] = text
      .slice(match.index + match[0].length, matches[index + 1]?.index)
      .replace(LEADING_PUNCTUATION, '')
      .split('\n');
    const field = getCaptionField(match);
    sections.push(
      {field, caption: match[0], value: value.trim()},
      {field: null, caption: '', value: followingLines.join('\n')},
    );
  });
  return sections.filter(({value}) => /[\p{L}\d]/u.test(value));
}

export function getValues(sections: Section[], field: Field | null): string[] {
  return sections
    .filter(section => section.field === field)
    .map(({value}) => value);
}

/** Returns the text in which a value is identified by its unit or form, without a caption. */
export function getSpecificationText(sections: Section[]): string {
  return sections
    .map(({field, value}) =>
      field === 'ignored' || field === 'code'
        ? value.replace(LEADING_IDENTIFIER, '')
        : value.trim(),
    )
    .join('\n');
}
