import type {FabricLabel} from '../../../schemas/fabricPhoto.js';
import {parseComposition} from './composition.js';
import {parseConstruction} from './construction.js';
import {roundToTenth} from './measurements.js';
import {normalizeText} from './normalizeText.js';
import {type Section, getValues, splitSections} from './sections.js';
import {parseGsm} from './weight.js';
import {parseWidthCm} from './width.js';

const NAME_PATTERN = /^[^;|]{0,99}[\p{L}\d)]/u;
const CODE_PATTERN =
  /^(?:[A-Z]{1,4} (?=\d))?(?=[\w./#-]*\d)[\w./#-]{0,39}[A-Za-z\d]/;

function findCaptionedMatch(
  sections: Section[],
  field: 'name' | 'code',
  pattern: RegExp,
): string | null {
  return (
    getValues(sections, field).flatMap(
      value => value.match(pattern) ?? [],
    )[0] ?? null
  );
}

/** Parses the English or Chinese text of a label. A field that is not printed is null. */
export function parseLabel(text: string): FabricLabel {
  const sections = splitSections(normalizeText(text));
  const widthCm = parseWidthCm(sections);
  const gsm = parseGsm(sections, widthCm);
  return {
    text,
    composition: parseComposition(sections),
    widthCm: widthCm === null ? null : roundToTenth(widthCm),
    gsm: gsm === null ? null : roundToTenth(gsm),
    ...parseConstruction(sections),
    name: findCaptionedMatch(sections, 'name', NAME_PATTERN),
    code: findCaptionedMatch(sections, 'code', CODE_PATTERN),
  };
}
