import type {FabricLabel} from '../../../schemas/fabricPhoto.js';
import {parseComposition} from './composition.js';
import {parseConstruction} from './construction.js';
import {parseCode, parseName} from './identity.js';
import {roundToTenth} from './measurements.js';
import {normalizeText} from './normalizeText.js';
import {splitSections} from './sections.js';
import {transposeTables} from './tables.js';
import {parseGsm} from './weight.js';
import {parseWidthCm} from './width.js';

/** A tab after a single character is letter spacing, as in "品\t名". */
const CELL_BOUNDARY = /(?<=\S\S)\t/g;

/** Parses the English or Chinese text of a label. A field that is not printed is null. */
export function parseLabel(text: string): FabricLabel {
  const lines = transposeTables(text);
  const sections = splitSections(normalizeText(lines));
  // A name ends with its cell, while a number's unit may be in the next cell.
  const cellSections = splitSections(
    normalizeText(lines.replace(CELL_BOUNDARY, '|')),
  );
  const widthCm = parseWidthCm(sections);
  const gsm = parseGsm(sections, widthCm);
  return {
    text,
    composition: parseComposition(sections),
    widthCm: widthCm === null ? null : roundToTenth(widthCm),
    gsm: gsm === null ? null : roundToTenth(gsm),
    ...parseConstruction(sections),
    name: parseName(cellSections),
    code: parseCode(sections),
  };
}

export function countLabelFields(text: string): number {
  return Object.values({...parseLabel(text), text: null}).filter(
    value => value !== null,
  ).length;
}
